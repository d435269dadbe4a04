import { CLAUSE_DELIMITERS } from '@/core/dictionary/clauses'
import type { DictionaryTables } from '@/core/dictionary/format'
import { containsHan } from '@/core/text/han'

import type { Lexicon } from './lexicon'
import { addOverlaps } from './overlaps'
import { readDataLines, type ReportFault } from './source-files'
import { buildListTable, buildTrie } from './table-builders'
import { getLowestLevel, NO_LEVEL } from './words'

const MAX_TOKEN_CHARACTER_COUNT = 8

function readExclusions(
  lexicon: Lexicon,
  reportFault: ReportFault,
): Set<string> {
  const lines = readDataLines('data/segmentation-exclusions.txt')
  for (const {
    location,
    fields: [headword],
  } of lines) {
    const words = lexicon.headwords.get(headword)
    if (!words) reportFault(location, `no entry is "${headword}"`)
    else if (words.some((word) => getLowestLevel(word) < NO_LEVEL)) {
      reportFault(location, `"${headword}" is an HSK word`)
    }
  }
  return new Set(lines.map(({ fields }) => fields[0]))
}

function canBeToken(headword: string): boolean {
  const characters = Array.from(headword)
  return (
    containsHan(headword) &&
    characters.length <= MAX_TOKEN_CHARACTER_COUNT &&
    !characters.some((character) => CLAUSE_DELIMITERS.includes(character))
  )
}

/** The headwords that several words share. */
export function getHomographs(lexicon: Lexicon): string[] {
  return [...lexicon.headwords]
    .filter(([, words]) => words.length > 1)
    .map(([headword]) => headword)
}

export function buildHeadwordTables(
  homographs: string[],
  lexicon: Lexicon,
  reportFault: ReportFault,
): Pick<DictionaryTables, 'headwords' | 'homographs'> {
  const { headwords, getWordIndex } = lexicon
  const exclusions = readExclusions(lexicon, reportFault)
  const homographValues = new Map(
    homographs.map((headword, index) => [
      headword,
      lexicon.words.length + index,
    ]),
  )
  const headwordKeys = Array.from(headwords, ([key, [word]]) => ({
    key,
    value: homographValues.get(key) ?? getWordIndex(word),
    isExcluded:
      !canBeToken(key) ||
      exclusions.has(key) ||
      exclusions.has(word.simplified),
  }))
  const overlapLines = readDataLines('data/segmentation-overlaps.tsv')
  return {
    headwords: buildTrie(addOverlaps(headwordKeys, overlapLines, reportFault)),
    homographs: buildListTable(
      homographs.map(
        (headword) => headwords.get(headword)?.map(getWordIndex) ?? [],
      ),
    ),
  }
}
