import { findPrefixRange } from '../binary-search'
import { createPinyinMatcher, getPinyinKey } from '../text/pinyin-query'
import type { Dictionary } from './format'
import type { SearchMatches } from './types'
import { getWordPinyin } from './words'

/** Bounds the time of a query such as "z1", which no candidate matches. */
const MAX_CANDIDATE_COUNT = 4_000

/**
 * A match is exact when `query` spells the whole reading. Each kind has at
 * most `maxResultCount` words.
 */
export function searchPinyin(
  dictionary: Dictionary,
  query: string,
  maxResultCount: number,
): SearchMatches {
  const isMatch = createPinyinMatcher(query)
  if (isMatch === null) return { exact: [], partial: [] }
  const { wordIndexes } = dictionary.pinyinIndex

  // The index ignores tones and syllable breaks, which the matcher checks.
  const selectMatches = (start: number, end: number): number[] => {
    const candidates = wordIndexes.slice(start, end).sort()
    const matches: number[] = []
    for (const wordIndex of candidates.subarray(0, MAX_CANDIDATE_COUNT)) {
      if (matches.length >= maxResultCount) break
      if (isMatch(getWordPinyin(dictionary, wordIndex))) matches.push(wordIndex)
    }
    return matches
  }

  const { start, exactEnd, end } = findPrefixRange(
    wordIndexes.length,
    (index) => getPinyinKey(getWordPinyin(dictionary, wordIndexes[index])),
    getPinyinKey(query),
  )
  return {
    exact: selectMatches(start, exactEnd),
    partial: selectMatches(exactEnd, end),
  }
}
