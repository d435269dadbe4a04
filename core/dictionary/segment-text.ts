import type { Dictionary } from './format'
import { normalizeText, restoreOffsets } from './normalize-text'
import { selectWordIndex } from './readings'
import { scanText, type Span, UNKNOWN_HAN_SPAN } from './scan-text'
import type { Token } from './types'
import { getWordId, getWordPinyin } from './words'

/** `wordIndex` is negative for a character that has no entry. */
export function createToken(
  dictionary: Dictionary,
  { startOffset, endOffset }: Span,
  wordIndex: number,
): Token {
  if (wordIndex < 0) {
    return {
      startOffset,
      endOffset,
      entryId: null,
      pinyin: '',
      hskNew: null,
      hskOld: null,
    }
  }
  const { hskNew, hskOld } = dictionary.words
  return {
    startOffset,
    endOffset,
    entryId: getWordId(dictionary, wordIndex),
    pinyin: getWordPinyin(dictionary, wordIndex),
    hskNew: hskNew[wordIndex] || null,
    hskOld: hskOld[wordIndex] || null,
  }
}

/** The Chinese tokens of `text` in order, each with its reading in context. */
export function segmentText(dictionary: Dictionary, text: string): Token[] {
  const normalized = normalizeText(dictionary, text)
  const spans = scanText(dictionary, normalized.text)
  const tokens: Token[] = []
  for (let index = 0; index < spans.length; index++) {
    const span = spans[index]
    if (span.value < UNKNOWN_HAN_SPAN) continue
    const wordIndex = selectWordIndex(dictionary, spans, index)
    tokens.push(createToken(dictionary, span, wordIndex))
  }
  restoreOffsets(tokens, normalized)
  return tokens
}
