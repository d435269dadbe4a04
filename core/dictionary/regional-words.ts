import type { Dictionary, ReplacementMap } from './format'
import { scanText } from './scan-text'
import { findLongestMatch, type TrieMatch } from './trie'

/** No token contains one of these, so a clause can be segmented on its own. */
export const CLAUSE_DELIMITERS = '，。、；：！？\n'

function findClauseStart(text: string, offset: number): number {
  let start = offset
  while (start > 0 && !CLAUSE_DELIMITERS.includes(text[start - 1])) start--
  return start
}

function findClauseEnd(text: string, offset: number): number {
  let end = offset
  while (end < text.length && !CLAUSE_DELIMITERS.includes(text[end])) end++
  return end
}

/** The longest keys that start and end on the clause's word boundaries. */
function findClauseMatches(
  dictionary: Dictionary,
  vocabulary: ReplacementMap,
  clause: string,
): TrieMatch[] {
  const spans = scanText(dictionary, clause)
  const matches: TrieMatch[] = []
  for (let index = 0; index < spans.length; index++) {
    const { startOffset } = spans[index]
    let match = findLongestMatch(vocabulary, clause, startOffset, clause.length)
    while (match !== null) {
      let lastIndex = index
      while (spans[lastIndex].endOffset < match.endOffset) lastIndex++
      if (spans[lastIndex].endOffset === match.endOffset) {
        matches.push(match)
        index = lastIndex
        break
      }
      if (lastIndex === index) break
      const { endOffset } = spans[lastIndex - 1]
      match = findLongestMatch(vocabulary, clause, startOffset, endOffset)
    }
  }
  return matches
}

/**
 * The keys of `vocabulary` that lie on word boundaries, so not 数组 in
 * 多数组员. Only the clauses that contain a key are segmented.
 */
export function findRegionalWords(
  dictionary: Dictionary,
  vocabulary: ReplacementMap,
  text: string,
): TrieMatch[] {
  const { rootChildren } = vocabulary
  const { length } = text
  const matches: TrieMatch[] = []
  for (let offset = 0; offset < length; offset++) {
    if (
      rootChildren[text.charCodeAt(offset)] === 0 ||
      findLongestMatch(vocabulary, text, offset, length) === null
    ) {
      continue
    }
    const clauseStart = findClauseStart(text, offset)
    offset = findClauseEnd(text, offset)
    const clause = text.slice(clauseStart, offset)
    for (const match of findClauseMatches(dictionary, vocabulary, clause)) {
      matches.push({
        startOffset: clauseStart + match.startOffset,
        endOffset: clauseStart + match.endOffset,
        value: match.value,
      })
    }
  }
  return matches
}
