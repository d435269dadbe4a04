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
import { getLowestLevel, type Word } from './words'

const MAX_EXACT_COUNT = 0xff
const MAX_BASIC_LEVEL = 2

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
      const extraTermCount = terms.length - 1
      // "Milk" is an exact match for a basic word that means "cow's milk".
      const isBasicGloss =
        glossIndex === 0 &&
        extraTermCount === 1 &&
        getLowestLevel(word) <= MAX_BASIC_LEVEL
      terms.forEach((term, termIndex) => {
        if (extraTermCount > 0 && STOP_WORDS.has(term)) return
        const isExact =
          extraTermCount === 0 || (isBasicGloss && termIndex === 1)
        appendToList(matchesByTerm, term, {
          wordIndex,
          glossIndex,
          extraTermCount,
          isExact,
        })
      })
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
        const exactMatches = matches.filter((match) => match.isExact)
        return Math.min(
          getDistinctWordIndexes(exactMatches).length,
          MAX_EXACT_COUNT,
        )
      }),
    },
  }
}
