import {
  compareGlossMatches,
  type GlossMatch,
  splitGlosses,
  STOP_WORDS,
} from '@/core/dictionary/english-glosses'
import type { DictionaryTables } from '@/core/dictionary/format'
import { getPinyinKey } from '@/core/text/pinyin-query'

import { appendToList, sortByKeys } from './collections'
import { buildListTable, buildTextTable } from './table-builders'
import type { Word } from './words'

const MAX_EXACT_COUNT = 0xff

export function buildPinyinIndex(
  words: Word[],
): DictionaryTables['pinyinIndex'] {
  const wordIndexes = sortByKeys([...words.keys()], (index) => [
    getPinyinKey(words[index].pinyin),
  ])
  return { wordIndexes: new Uint32Array(wordIndexes) }
}

function collectGlossMatches(words: Word[]): Map<string, GlossMatch[]> {
  const matchesByTerm = new Map<string, GlossMatch[]>()
  words.forEach((word, wordIndex) => {
    const glosses = splitGlosses(word.entries.flatMap((entry) => entry.defs))
    glosses.forEach((terms, glossIndex) => {
      const match = { wordIndex, glossIndex, extraTermCount: terms.length - 1 }
      for (const term of terms) {
        if (terms.length === 1 || !STOP_WORDS.has(term)) {
          appendToList(matchesByTerm, term, match)
        }
      }
    })
  })
  return matchesByTerm
}

function getDistinctWordIndexes(matches: GlossMatch[]): number[] {
  return [...new Set(matches.map((match) => match.wordIndex))]
}

export function buildEnglishIndex(
  words: Word[],
): Pick<DictionaryTables, 'englishTerms' | 'englishPostings'> {
  const terms = sortByKeys([...collectGlossMatches(words)], ([term]) => [term])
  const matchLists = terms.map(([, matches]) =>
    matches.sort(compareGlossMatches),
  )
  return {
    englishTerms: buildTextTable(terms.map(([term]) => term)),
    englishPostings: {
      ...buildListTable(matchLists.map(getDistinctWordIndexes)),
      exactCounts: Uint8Array.from(matchLists, (matches) => {
        const exactMatches = matches.filter(
          (match) => match.extraTermCount === 0,
        )
        return Math.min(
          getDistinctWordIndexes(exactMatches).length,
          MAX_EXACT_COUNT,
        )
      }),
    },
  }
}
