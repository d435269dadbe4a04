import type { TextRange } from '../protocol/host-messages'
import { containsHan } from '../text/han'
import { alignToCodePoint, findClauseEnds } from '../text/sentences'

const ALPHANUMERIC = '[0-9A-Za-zÀ-ÖØ-öø-ɏ０-９Ａ-Ｚａ-ｚ]'
const ALPHANUMERIC_WORD_PATTERN = new RegExp(
  `${ALPHANUMERIC}(?:[.,:．'’]?${ALPHANUMERIC})*[%％]?`,
  'g',
)
// A number, a Latin word or one hanzi, with the opening marks before it.
const INDIVISIBLE_PATTERN = new RegExp(
  `[“‘「『（《【(]*(?:${ALPHANUMERIC_WORD_PATTERN.source}|[^“‘「『（《【(])`,
  'gu',
)

function isSpeakable(text: string): boolean {
  return containsHan(text) || /[\p{L}\p{N}]/u.test(text)
}

/** Numbers and words in Latin letters, such as 3.14, 50% and iPhone. */
export function findAlphanumericWords(text: string): TextRange[] {
  return Array.from(text.matchAll(ALPHANUMERIC_WORD_PATTERN), (match) => ({
    startOffset: match.index,
    endOffset: match.index + match[0].length,
  }))
}

/** `range` without its outer whitespace, or null if it has nothing to say. */
export function trimToSpeakable(
  text: string,
  { startOffset, endOffset }: TextRange,
): TextRange | null {
  const part = text.slice(startOffset, endOffset)
  if (!isSpeakable(part)) return null
  return {
    startOffset: endOffset - part.trimStart().length,
    endOffset: startOffset + part.trimEnd().length,
  }
}

/**
 * Where to cut a sentence that exceeds `maxLength`: after its last clause that
 * fits, or else before a word, so that no part is only punctuation.
 */
export function findSentenceCut(sentence: string, maxLength: number): number {
  if (sentence.length <= maxLength) return sentence.length
  // The text after the limit shows whether a mark at the limit is a boundary.
  const text = sentence.slice(0, 2 * maxLength)
  const isUsableCut = (offset: number): boolean =>
    offset <= maxLength &&
    isSpeakable(text.slice(0, offset)) &&
    isSpeakable(text.slice(offset))

  return (
    findClauseEnds(text).findLast(isUsableCut) ??
    Array.from(text.matchAll(INDIVISIBLE_PATTERN)).findLast(
      (match) => isUsableCut(match.index) && isSpeakable(match[0]),
    )?.index ??
    alignToCodePoint(text, maxLength)
  )
}
