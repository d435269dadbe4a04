import { findClauseEnd, findClauseStart } from './clauses'
import type { Dictionary, ReplacementMap } from './format'
import { findValue, hasPrefix, matchKeys, UNMATCHED } from './trie'

type RegionalWord = {
  startOffset: number
  endOffset: number
  value: number
}

/** The longest key from the boundary at `startIndex` to a later boundary. */
function findLongestWord(
  vocabulary: ReplacementMap,
  text: string,
  boundaries: number[],
  startIndex: number,
): RegionalWord | null {
  const startOffset = boundaries[startIndex]
  let word: RegionalWord | null = null
  for (let index = startIndex + 1; index < boundaries.length; index++) {
    const endOffset = boundaries[index]
    const key = text.slice(startOffset, endOffset)
    if (!hasPrefix(vocabulary, key)) break
    const value = findValue(vocabulary, key)
    if (value !== null) word = { startOffset, endOffset, value }
  }
  return word
}

/**
 * The keys of `vocabulary` that lie on word boundaries, so not 数组 in
 * 多数组员. Only the clauses that contain a key are segmented.
 */
export function findRegionalWords(
  dictionary: Dictionary,
  vocabulary: ReplacementMap,
  text: string,
): RegionalWord[] {
  const candidates = matchKeys(vocabulary, text)
  const words: RegionalWord[] = []
  let clauseEnd = 0
  let wordEnd = 0
  for (let index = 0; index < candidates.spanCount; index++) {
    const offset = candidates.offsets[index]
    if (candidates.values[index] === UNMATCHED || offset < clauseEnd) {
      continue
    }
    const clauseStart = findClauseStart(text, offset)
    clauseEnd = findClauseEnd(text, offset)
    const spans = matchKeys(
      dictionary.headwords,
      text.slice(clauseStart, clauseEnd),
    )
    const boundaries = spans.offsets
      .slice(0, spans.spanCount + 1)
      .map((boundary) => clauseStart + boundary)
    for (let startIndex = 0; startIndex < spans.spanCount; startIndex++) {
      if (boundaries[startIndex] < wordEnd) continue
      const word = findLongestWord(vocabulary, text, boundaries, startIndex)
      if (word === null) continue
      words.push(word)
      wordEnd = word.endOffset
    }
  }
  return words
}
