import {
  type ConvertedToken,
  convertTokens,
} from '../dictionary/convert-script'
import type { Dictionary } from '../dictionary/format'
import { segmentText } from '../dictionary/segment-text'
import type { Token } from '../dictionary/types'
import type { AnnotationColor, WordAnnotation } from '../protocol/host-messages'
import { getHskLevel, isAboveTarget } from '../settings/hsk-levels'
import type { Settings } from '../settings/settings-schema'
import { containsHan } from '../text/han'
import {
  formatPinyinWord,
  NEUTRAL_TONE,
  parseSyllables,
} from '../text/pinyin-format'
import { parseZhuyinSyllables } from '../text/zhuyin'

type AnnotationOptions = {
  settings: Settings
  knownEntryIds: ReadonlySet<number>
}

type WordStyle = Omit<WordAnnotation, 'startOffset' | 'endOffset'>

/** One numbered syllable per character; empty for a character with none. */
function alignSyllables({ displayText, pinyin }: ConvertedToken): string[] {
  const characters = Array.from(displayText)
  const syllables = pinyin.split(' ')
  if (syllables.length === characters.length) return syllables
  const hanSyllables = syllables.filter((syllable) => /[1-5]$/.test(syllable))
  return characters.map((character) =>
    containsHan(character) ? (hanSyllables.shift() ?? '') : '',
  )
}

function formatZhuyinWord(numbered: string): string {
  return parseZhuyinSyllables(numbered)
    .map((syllable) => syllable.text)
    .join(' ')
}

function getToneColor(syllable: string): AnnotationColor {
  return `tone${parseSyllables(syllable)[0]?.tone ?? NEUTRAL_TONE}`
}

function getWordStyle(
  token: Token,
  displayed: ConvertedToken,
  { settings, knownEntryIds }: AnnotationOptions,
): WordStyle {
  const isMarkedKnown =
    token.entryId !== null && knownEntryIds.has(token.entryId)
  const isKnown = isMarkedKnown || !isAboveTarget(token, settings)
  const style: WordStyle = {}
  if (isKnown && settings.aboveLevelOnly) return style

  const levelColor: AnnotationColor = `hsk${getHskLevel(token, settings.hskScheme) ?? 0}`
  if (settings.underlineOn && !isKnown) style.underline = levelColor
  if (settings.colorMode === 'hsk') style.colors = [levelColor]
  if (displayed.pinyin === '') return style

  if (settings.colorMode === 'tone') {
    style.colors = alignSyllables(displayed).map(getToneColor)
  }
  if (settings.pinyinOn) {
    const formatRuby = settings.zhuyinOn ? formatZhuyinWord : formatPinyinWord
    style.ruby = formatRuby(displayed.pinyin)
    style.characterRuby = alignSyllables(displayed).map(formatRuby)
  }
  return style
}

/**
 * How to draw the words of `text` that `settings` change. The level comes from
 * the original word; ruby and tone colors follow the displayed one.
 */
export function annotateText(
  dictionary: Dictionary,
  text: string,
  options: AnnotationOptions,
): WordAnnotation[] {
  const { script, scriptConversionOn } = options.settings
  const tokens = segmentText(dictionary, text)
  const convertedTokens = scriptConversionOn
    ? convertTokens(dictionary, text, tokens, script)
    : null
  return tokens.flatMap((token, index) => {
    const { startOffset, endOffset, pinyin } = token
    const sourceText = text.slice(startOffset, endOffset)
    const displayed = convertedTokens?.[index] ?? {
      displayText: sourceText,
      pinyin,
    }
    const style = getWordStyle(token, displayed, options)
    if (displayed.displayText !== sourceText) {
      style.displayText = displayed.displayText
    }
    const isUnchanged = Object.keys(style).length === 0
    return isUnchanged ? [] : { startOffset, endOffset, ...style }
  })
}
