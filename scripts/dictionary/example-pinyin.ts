import {
  type Dictionary,
  findWordById,
  getWords,
  segmentText,
  type Token,
} from '@/core'
import { formatPinyinWord } from '@/core/text/pinyin-format'

export type ExampleToken = Token & {
  /** The capitalized reading that an override gives a name, such as `Wang2`. */
  namePinyin?: string
}

const OVERRIDE = /^([^#=\s]+)(?:#(\d+))?\s*=\s*(.+)$/

/** Full-width punctuation, and its Latin form with the spaces around it. */
const LATIN_PUNCTUATION: Record<string, string> = {
  '，': ', ',
  '、': ', ',
  '。': '. ',
  '！': '! ',
  '？': '? ',
  '：': ': ',
  '；': '; ',
  '“': ' “',
  '”': '” ',
  '‘': ' ‘',
  '’': '’ ',
  '《': ' “',
  '》': '” ',
  '（': ' (',
  '）': ') ',
}

/** The tokens that `得=dei3` (every 得) or `得#2=dei3` (the second) pins. */
function parseOverride(
  dictionary: Dictionary,
  sentence: string,
  override: string,
  reportCause: (cause: string) => void,
): ExampleToken[] {
  const match = OVERRIDE.exec(override)
  if (!match) {
    reportCause(`override "${override}" is not word=pinyin or word#n=pinyin`)
    return []
  }
  const [, headword, occurrence, reading] = match
  const pinyin = reading.toLowerCase()
  const word = getWords(dictionary, headword).find(
    (candidate) => candidate.pinyin.toLowerCase() === pinyin,
  )
  if (!word) {
    reportCause(`override "${override}" names no entry`)
    return []
  }
  const startOffsets = Array.from(
    { length: sentence.length },
    (_, offset) => offset,
  )
    .filter((offset) => sentence.startsWith(headword, offset))
    .filter((_, index) => !occurrence || index + 1 === Number(occurrence))
  if (startOffsets.length === 0) {
    reportCause(`override "${override}" matches nothing in the sentence`)
  }
  return startOffsets.map((startOffset) => ({
    startOffset,
    endOffset: startOffset + headword.length,
    entryId: word.id,
    pinyin,
    hskNew: word.hskNew,
    hskOld: word.hskOld,
    namePinyin: reading === pinyin ? undefined : reading,
  }))
}

function segmentRange(
  dictionary: Dictionary,
  sentence: string,
  start: number,
  end: number,
): Token[] {
  return segmentText(dictionary, sentence.slice(start, end)).map((token) => ({
    ...token,
    startOffset: start + token.startOffset,
    endOffset: start + token.endOffset,
  }))
}

/** Segments `sentence` around the tokens that its override field pins. */
export function segmentExample(
  dictionary: Dictionary,
  sentence: string,
  overrideField: string,
  reportCause: (cause: string) => void,
): ExampleToken[] {
  const contextTokens = segmentText(dictionary, sentence)
  if (overrideField === '') return contextTokens

  const pinnedTokens = overrideField
    .split(';')
    .flatMap((override) =>
      parseOverride(dictionary, sentence, override.trim(), reportCause),
    )
    .sort((left, right) => left.startOffset - right.startOffset)
  // A token that the whole sentence has too keeps the reading that it has there.
  const segmentGap = (start: number, end: number): Token[] =>
    segmentRange(dictionary, sentence, start, end).map(
      (token) =>
        contextTokens.find(
          (other) =>
            other.startOffset === token.startOffset &&
            other.endOffset === token.endOffset,
        ) ?? token,
    )

  const tokens: ExampleToken[] = []
  let offset = 0
  for (const token of pinnedTokens) {
    if (token.startOffset < offset) {
      reportCause(`overrides "${overrideField}" overlap`)
    }
    tokens.push(...segmentGap(offset, token.startOffset), token)
    offset = token.endOffset
  }
  return [...tokens, ...segmentGap(offset, sentence.length)]
}

const formattedWords = new Map<number, string>()

/** A word's Pinyin has the capitals of a name, which a token's lacks. */
function formatWord(dictionary: Dictionary, entryId: number): string {
  const formatted =
    formattedWords.get(entryId) ??
    formatPinyinWord(findWordById(dictionary, entryId)?.pinyin ?? '')
  formattedWords.set(entryId, formatted)
  return formatted
}

function formatPunctuation(text: string): string {
  return Array.from(
    text,
    (character) => LATIN_PUNCTUATION[character] ?? character,
  ).join('')
}

/** 我爱北京。 gives "Wǒ ài Běijīng." */
export function formatSentencePinyin(
  dictionary: Dictionary,
  sentence: string,
  tokens: ExampleToken[],
): string {
  let pinyin = ''
  let offset = 0
  for (const { startOffset, endOffset, entryId, namePinyin } of tokens) {
    pinyin += formatPunctuation(sentence.slice(offset, startOffset)) || ' '
    if (namePinyin) pinyin += formatPinyinWord(namePinyin)
    else if (entryId !== null) pinyin += formatWord(dictionary, entryId)
    offset = endOffset
  }
  return (pinyin + formatPunctuation(sentence.slice(offset)))
    .replace(/ (r(?!\p{Letter}))/gu, '$1')
    .replace(/ +(?=[ ,.!?:;”’)])/g, '')
    .trim()
    .replace(/(?<=^“?|[.!?]”? “?|: “)\p{Ll}/gu, (letter) =>
      letter.toUpperCase(),
    )
}
