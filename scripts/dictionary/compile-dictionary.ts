import { openDictionary } from '@/core'
import type { DictionaryTables } from '@/core/dictionary/format'
import { encodeSentenceRecord } from '@/core/dictionary/word-records'

import { buildConversionTables } from './conversion-maps'
import { parseExamples, readExampleLines } from './example-checks'
import { selectExamples } from './example-selection'
import { buildHeadwordTables, getHomographs } from './headword-tables'
import { buildLexicon } from './lexicon'
import {
  buildRuleTables,
  getDefaultReadings,
  readReadingLines,
} from './reading-rules'
import { buildEnglishIndex, buildPinyinIndex } from './search-indexes'
import { serializeDictionary } from './serialize-dictionary'
import type { ReportFault } from './source-files'
import { buildTextTable } from './table-builders'
import {
  buildSyllableTables,
  buildWordRecords,
  buildWordTables,
} from './word-tables'

/** The same sources and `version` always give the same bytes. */
export function compileDictionary(
  version: number,
  reportFault: ReportFault,
): Uint8Array {
  const readingLines = readReadingLines()
  const lexicon = buildLexicon(getDefaultReadings(readingLines), reportFault)
  const { words } = lexicon
  const homographs = getHomographs(lexicon)
  const tables: DictionaryTables = {
    ...buildHeadwordTables(homographs, lexicon, reportFault),
    ...buildRuleTables(readingLines, homographs, lexicon, reportFault),
    ...buildWordTables(words),
    ...buildSyllableTables(words),
    ...buildConversionTables(lexicon),
    ...buildEnglishIndex(words),
    pinyinIndex: buildPinyinIndex(words),
    wordRecords: buildWordRecords(words, new Map()),
    examples: buildTextTable([]),
  }

  // The examples are segmented with the dictionary that they then become part of.
  const dictionary = openDictionary(serializeDictionary(tables, version))
  const sentences = parseExamples(dictionary, readExampleLines(), reportFault)
  return serializeDictionary(
    {
      ...tables,
      wordRecords: buildWordRecords(words, selectExamples(sentences)),
      examples: buildTextTable(sentences.map(encodeSentenceRecord)),
    },
    version,
  )
}
