import { convertScript, type Dictionary, getWords } from '..'
import type { DictWord, Example } from '../dictionary/types'
import type { Settings } from '../settings/settings-schema'
import { convertPinyinToZhuyin } from '../text/sentence-zhuyin'
import { getSpokenPinyin } from '../text/tone-sandhi'
import type {
  ExampleView,
  PopupMatch,
  WordContent,
  WordNote,
} from './popup-model'
import { getHeadword, getSyllables, summarizeWord } from './word-summary'

function formatReading(pinyin: string, settings: Settings): string {
  return getSyllables(pinyin, settings)
    .map((syllable) => syllable.text)
    .join(' ')
}

/** Of several Traditional forms (面, 麵), prefers the one on the page. */
function selectHeadword(
  word: DictWord,
  match: PopupMatch,
  settings: Settings,
): string {
  const pageForm = match.converted?.displayText ?? match.text
  return settings.script !== 'simp' && word.traditionalForms.includes(pageForm)
    ? pageForm
    : getHeadword(word, settings)
}

function listForms(word: DictWord): string[] {
  return [...new Set([word.simplified, ...word.traditionalForms])]
}

function buildNotes(
  word: DictWord,
  { converted }: PopupMatch,
  settings: Settings,
): WordNote[] {
  const notes: WordNote[] = []
  if (converted && !listForms(word).includes(converted.displayText)) {
    const reading = formatReading(converted.pinyin, settings)
    notes.push({
      kind: 'converted',
      value: `${converted.displayText} ${reading}`,
    })
  }
  const spokenPinyin = getSpokenPinyin(word.simplified, word.pinyin)
  if (spokenPinyin) {
    notes.push({ kind: 'spoken', value: formatReading(spokenPinyin, settings) })
  }
  if (word.taiwanPinyin) {
    const value = formatReading(word.taiwanPinyin, settings)
    notes.push({ kind: 'taiwan', value })
  }
  if (word.measureWords.length > 0) {
    const values = word.measureWords.map(
      (measureWord) =>
        `${getHeadword(measureWord, settings)} ${formatReading(measureWord.pinyin, settings)}`,
    )
    notes.push({ kind: 'measureWord', value: values.join(', ') })
  }
  return notes
}

function buildExampleView(
  dictionary: Dictionary,
  example: Example,
  { script, zhuyinOn }: Settings,
): ExampleView {
  // Regional vocabulary would contradict the stored Pinyin and offsets, so only
  // the characters are converted.
  const sentence =
    script === 'simp'
      ? example.zh
      : convertScript(dictionary, example.zh, 'trad')
  return {
    prefix: sentence.slice(0, example.startOffset),
    word: sentence.slice(example.startOffset, example.endOffset),
    suffix: sentence.slice(example.endOffset),
    pinyin: zhuyinOn ? convertPinyinToZhuyin(example.pinyin) : example.pinyin,
    translation: example.en,
  }
}

export function buildWordContent(
  dictionary: Dictionary,
  word: DictWord,
  match: PopupMatch,
  settings: Settings,
): WordContent {
  const { defMode, nativeLang } = settings
  const headword = selectHeadword(word, match, settings)
  return {
    ...summarizeWord(word, settings),
    kind: 'word',
    word,
    headword,
    otherForms: listForms(word).filter((form) => form !== headword),
    notes: buildNotes(word, match, settings),
    otherReadings: getWords(dictionary, match.text)
      .filter(({ id }) => id !== word.id)
      .map((otherWord) => summarizeWord(otherWord, settings)),
    examples: word.examples.map((example) =>
      buildExampleView(dictionary, example, settings),
    ),
    translationTarget:
      defMode === 'en' || nativeLang === 'en'
        ? null
        : { lang: nativeLang, replacesEnglish: defMode === 'native' },
  }
}
