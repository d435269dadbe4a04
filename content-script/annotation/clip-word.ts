import type { TextRange, WordAnnotation } from '@/core/protocol/host-messages'

import { getRangeLength, intersectRanges } from '../dom/source-text'

/**
 * The annotation of the characters of `word` within `range`, for a word that
 * continues in another text node. Returns null when there are none.
 */
export function clipWord(
  word: WordAnnotation,
  text: string,
  range: TextRange,
): WordAnnotation | null {
  const overlap = intersectRanges(word, range)
  if (!overlap) return null
  if (getRangeLength(overlap) === getRangeLength(word)) return word

  const countCharactersBefore = (offset: number): number =>
    [...text.slice(word.startOffset, offset)].length
  const startIndex = countCharactersBefore(overlap.startOffset)
  // The last piece takes the characters that a conversion added.
  const endIndex =
    overlap.endOffset < word.endOffset
      ? countCharactersBefore(overlap.endOffset)
      : undefined
  const { displayText, characterRuby, colors, underline } = word
  return {
    ...overlap,
    displayText:
      displayText && [...displayText].slice(startIndex, endIndex).join(''),
    ruby: characterRuby?.slice(startIndex, endIndex).join(''),
    colors: colors?.length === 1 ? colors : colors?.slice(startIndex, endIndex),
    underline,
  }
}
