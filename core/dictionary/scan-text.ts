import { isHanCodePoint } from '../text/han'
import type { Dictionary } from './format'
import { findLongestMatch, type TrieMatch } from './trie'

/** The values of spans that are not headwords. */
export const UNKNOWN_HAN_SPAN = -1
export const NUMBER_SPAN = -2
export const LATIN_SPAN = -3
export const PUNCTUATION_SPAN = -4

/** `value` is a value of the headword trie, or one of the constants above. */
export type Span = TrieMatch

/** Spaces, quotation marks and title marks do not end a clause. */
const SKIPPED_CHARACTERS = ' \u00a0\u3000"“”‘’「」『』《》〈〉'

function isDigit(codeUnit: number): boolean {
  return codeUnit >= 0x30 && codeUnit <= 0x39
}

function isAlphanumeric(codeUnit: number): boolean {
  return (
    codeUnit <= 0x7a &&
    (codeUnit >= 0x61 ||
      (codeUnit >= 0x41 && codeUnit <= 0x5a) ||
      isDigit(codeUnit))
  )
}

function readUnmatchedSpan(text: string, startOffset: number): Span {
  const codePoint = text.codePointAt(startOffset) ?? 0
  let endOffset = startOffset + (codePoint > 0xffff ? 2 : 1)
  if (!isAlphanumeric(codePoint)) {
    const value = isHanCodePoint(codePoint)
      ? UNKNOWN_HAN_SPAN
      : PUNCTUATION_SPAN
    return { startOffset, endOffset, value }
  }
  // Reading the whole run keeps A股 from matching inside NBA股东.
  while (
    endOffset < text.length &&
    isAlphanumeric(text.charCodeAt(endOffset))
  ) {
    endOffset++
  }
  const value = isDigit(codePoint) ? NUMBER_SPAN : LATIN_SPAN
  return { startOffset, endOffset, value }
}

/**
 * Splits normalized text by forward maximum matching. The spans that are not
 * Chinese are kept as context for the reading rules.
 */
export function scanText(dictionary: Dictionary, text: string): Span[] {
  const { headwords } = dictionary
  const { length } = text
  const spans: Span[] = []
  let offset = 0
  while (offset < length) {
    const match = findLongestMatch(headwords, text, offset, length)
    if (match === null && SKIPPED_CHARACTERS.includes(text[offset])) {
      offset++
      continue
    }
    const span = match ?? readUnmatchedSpan(text, offset)
    spans.push(span)
    offset = span.endOffset
  }
  return spans
}
