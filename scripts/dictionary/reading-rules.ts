// Compiles data/readings.tsv. docs/dictionary.md describes its syntax.
import type { DictionaryTables } from '@/core/dictionary/format'

import { groupBy } from './collections'
import type { Lexicon } from './lexicon'
import { type Condition, createConditionParser } from './reading-conditions'
import { readDataLines, type ReportFault } from './source-files'
import { buildListStarts, buildListTable } from './table-builders'

/** A line with no conditions gives the headword's default reading. */
type ReadingLine = {
  location: string
  headword: string
  pinyin: string
  conditions: string[]
}

type Rule = { wordIndex: number; conditions: Condition[] }

export function readReadingLines(): ReadingLine[] {
  return readDataLines('data/readings.tsv').map(({ location, fields }) => {
    const [headword, pinyin, conditions] = fields
    return {
      location,
      headword,
      pinyin,
      conditions: conditions?.split(/\s+/) ?? [],
    }
  })
}

export function getDefaultReadings(lines: ReadingLine[]): Map<string, string> {
  return new Map(
    lines
      .filter((line) => line.conditions.length === 0)
      .map((line) => [line.headword, line.pinyin]),
  )
}

/** The rules of each of `homographs`, in the same order. */
export function buildRuleTables(
  lines: ReadingLine[],
  homographs: string[],
  lexicon: Lexicon,
  reportFault: ReportFault,
): Pick<DictionaryTables, 'rules' | 'conditions' | 'conditionWords'> {
  const parseCondition = createConditionParser(lexicon, reportFault)
  const parsedLines = lines.map(
    ({ location, headword, pinyin, conditions }) => {
      if (
        !lexicon.headwords.get(headword)?.some((word) => word.pinyin === pinyin)
      ) {
        reportFault(location, `no entry is "${headword} ${pinyin}"`)
      }
      return {
        headword,
        pinyin,
        conditions: conditions.map((text) => parseCondition(text, location)),
      }
    },
  )
  const linesByHeadword = groupBy(parsedLines, (line) => line.headword)

  const ruleLists = homographs.map((headword): Rule[] => {
    const words = lexicon.headwords.get(headword) ?? []
    // A Traditional headword also follows the rules of its Simplified form.
    return [...new Set([headword, words[0].simplified])]
      .flatMap((form) => linesByHeadword.get(form) ?? [])
      .flatMap(({ pinyin, conditions }) => {
        const word = words.find((candidate) => candidate.pinyin === pinyin)
        if (!word || conditions.length === 0) return []
        return { wordIndex: lexicon.getWordIndex(word), conditions }
      })
  })

  const conditionLists = ruleLists.flat().map((rule) => rule.conditions)
  const conditions = conditionLists.flat()
  return {
    rules: buildListTable(
      ruleLists.map((rules) => rules.map((rule) => rule.wordIndex)),
    ),
    conditions: {
      starts: buildListStarts(conditionLists),
      items: Uint8Array.from(conditions, (item) => item.positionIndex),
      isNegated: Uint8Array.from(conditions, (item) => Number(item.isNegated)),
      classMasks: Uint16Array.from(conditions, (item) => item.classMask),
    },
    conditionWords: buildListTable(conditions.map((item) => item.wordIndexes)),
  }
}
