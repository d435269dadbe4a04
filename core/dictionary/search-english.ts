import { findPrefixRange, type PrefixRange } from '../binary-search'
import {
  compareGlossMatches,
  type GlossMatch,
  splitGlosses,
  splitTerms,
  STOP_WORDS,
} from './english-glosses'
import type { Dictionary } from './format'
import { getList, getText } from './tables'
import type { SearchMatches } from './types'
import { readWordRecord } from './words'

/** A shorter term matches only itself, not the terms that it starts. */
const MIN_PREFIX_LENGTH = 3
const WORDS_PER_COMPLETION = 3
/** Bounds the records that one query of several terms decodes. */
const MAX_PHRASE_CANDIDATE_COUNT = 80

/** Each inflection's pattern, and the ending of its base form. */
const INFLECTIONS: [RegExp, string][] = [
  [/ie[sd]$/, 'y'],
  [/s$/, ''],
  [/(ed|ing)$/, 'e'],
  [/(es|ed|ing)$/, ''],
  [/(.)\1(ed|ing)$/, '$1'],
]

function findTermRange(dictionary: Dictionary, term: string): PrefixRange {
  const { englishTerms } = dictionary
  return findPrefixRange(
    englishTerms.starts.length - 1,
    (index) => getText(englishTerms, index),
    term,
  )
}

function searchTerm(dictionary: Dictionary, term: string): SearchMatches {
  const { englishPostings } = dictionary
  const { start, exactEnd, end } = findTermRange(dictionary, term)
  const postings =
    start < exactEnd ? Array.from(getList(englishPostings, start)) : []
  const completions: number[] = []
  const completionEnd = term.length < MIN_PREFIX_LENGTH ? exactEnd : end
  for (let index = exactEnd; index < completionEnd; index++) {
    completions.push(
      ...getList(englishPostings, index).subarray(0, WORDS_PER_COMPLETION),
    )
  }
  completions.sort((left, right) => left - right)
  const exactCount = englishPostings.exactCounts[start]
  return {
    exact: postings.slice(0, exactCount),
    partial: postings.slice(exactCount).concat(completions),
  }
}

/** Falls back to the base form, since no gloss is "cats" or "walked". */
function searchInflectedTerm(
  dictionary: Dictionary,
  term: string,
): SearchMatches {
  const matches = searchTerm(dictionary, term)
  if (matches.exact.length > 0) return matches
  for (const [pattern, ending] of INFLECTIONS) {
    const baseForm = term.replace(pattern, ending)
    if (baseForm === term || baseForm.length < MIN_PREFIX_LENGTH) continue
    const { exact } = searchTerm(dictionary, baseForm)
    if (exact.length > 0) {
      return { exact: [], partial: exact.concat(matches.partial) }
    }
  }
  return matches
}

/** The words that have every term, commonest first. The last is a prefix. */
function findPhraseCandidates(
  dictionary: Dictionary,
  terms: string[],
): Uint32Array {
  const { starts, items } = dictionary.englishPostings
  const postingLists = terms.flatMap((term, index) => {
    if (term.length === 1 || STOP_WORDS.has(term)) return []
    const isLast = index === terms.length - 1
    const { start, exactEnd, end } = findTermRange(dictionary, term)
    return items.subarray(starts[start], starts[isLast ? end : exactEnd])
  })
  let candidates = new Set(postingLists[0])
  for (const postings of postingLists.slice(1)) {
    candidates = new Set(
      postings.filter((wordIndex) => candidates.has(wordIndex)),
    )
  }
  return Uint32Array.from(candidates).sort()
}

function findGlossMatches(
  dictionary: Dictionary,
  wordIndex: number,
  terms: string[],
): GlossMatch[] {
  const { entries } = readWordRecord(dictionary, wordIndex)
  const glosses = splitGlosses(entries.flatMap((entry) => entry.defs))
  return glosses.flatMap((gloss, glossIndex) => {
    const extraTermCount = gloss.length - terms.length
    const hasEveryTerm = terms.every((term) =>
      gloss.some((glossTerm) => glossTerm.startsWith(term)),
    )
    return hasEveryTerm && extraTermCount >= 0
      ? { wordIndex, glossIndex, extraTermCount, isExact: extraTermCount === 0 }
      : []
  })
}

function searchPhrase(dictionary: Dictionary, terms: string[]): SearchMatches {
  const candidates = findPhraseCandidates(dictionary, terms)
  const glossMatches = Array.from(
    candidates.subarray(0, MAX_PHRASE_CANDIDATE_COUNT),
  )
    .flatMap((wordIndex) => findGlossMatches(dictionary, wordIndex, terms))
    .sort(compareGlossMatches)
  const matches: SearchMatches = { exact: [], partial: [] }
  for (const { wordIndex, isExact } of glossMatches) {
    matches[isExact ? 'exact' : 'partial'].push(wordIndex)
  }
  return matches
}

/** A match is exact when `query` is a whole gloss of the word. */
export function searchEnglish(
  dictionary: Dictionary,
  query: string,
): SearchMatches {
  const terms = splitTerms(query)
  return terms.length === 1
    ? searchInflectedTerm(dictionary, terms[0])
    : searchPhrase(dictionary, terms)
}
