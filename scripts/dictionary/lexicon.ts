import { readFileSync } from 'node:fs'

import { parseCedict, readCedictText, type SourceEntry } from './cedict'
import { groupBy, sortByKeys } from './collections'
import { collectHeadwords, type Headwords, sortHomographs } from './headwords'
import {
  assignCompoundLevels,
  assignErhuaLevels,
  assignNewLevels,
  assignOldLevels,
} from './hsk-levels'
import { applySenseOrder } from './sense-order'
import type { ReportFault } from './source-files'
import { createUnihanEntries, readUnihanCharacters } from './unihan'
import { groupWords, NO_LEVEL, type Word } from './words'

export type Lexicon = {
  /** From the most common to the rarest. */
  words: Word[]
  headwords: Headwords
  getWordIndex: (word: Word) => number
}

/** In units of log frequency, for each level below the top of each HSK list. */
const LEVEL_WEIGHT = 0.5
/** Frequencies are per headword, so they overstate its secondary readings. */
const SECONDARY_READING_PENALTY = { listed: 3, unlisted: 8 }

function getCommonness(word: Word, headwords: Headwords): number {
  const levelScore =
    2 * NO_LEVEL - (word.hskNew ?? NO_LEVEL) - (word.hskOld ?? NO_LEVEL)
  const isDefaultReading = headwords.get(word.simplified)?.[0] === word
  const penalty =
    SECONDARY_READING_PENALTY[levelScore > 0 ? 'listed' : 'unlisted']
  return (
    Math.log(word.frequency + 1) +
    levelScore * LEVEL_WEIGHT -
    (isDefaultReading ? 0 : penalty)
  )
}

function assertUniqueIds(entries: SourceEntry[]): void {
  for (const [id, group] of groupBy(entries, (entry) => entry.id)) {
    if (group.length === 1) continue
    const names = group.map((entry) => `${entry.traditional} ${entry.pinyin}`)
    throw new Error(`Entry id ${id} is shared by ${names.join(' and ')}`)
  }
}

/** `defaultReadings` gives the reading that comes first for a headword. */
export function buildLexicon(
  defaultReadings: Map<string, string>,
  reportFault: ReportFault,
): Lexicon {
  const characters = readUnihanCharacters()
  const cedictEntries = parseCedict(readCedictText())
  const extraEntries = parseCedict(
    readFileSync('data/extra-entries.txt', 'utf8'),
  )
  const entries = cedictEntries.concat(
    extraEntries,
    createUnihanEntries(characters, cedictEntries),
  )
  assertUniqueIds(entries)

  const words = groupWords(entries)
  const headwords = collectHeadwords(words)
  applySenseOrder(headwords, reportFault)
  const readings = {
    listed: defaultReadings,
    customary: new Map(characters.map((item) => [item.character, item.pinyin])),
  }
  // An HSK line without Pinyin means the default among the published readings.
  const publishedHeadwords = groupBy(
    words.filter((word) => !extraEntries.includes(word.entries[0])),
    (word) => word.simplified,
  )
  sortHomographs(publishedHeadwords, readings)
  assignNewLevels(publishedHeadwords, reportFault)
  sortHomographs(headwords, readings)
  assignOldLevels(headwords)
  assignErhuaLevels(words, headwords)
  assignCompoundLevels(words, headwords, reportFault)

  const rankedWords = sortByKeys(words, (word) => [
    -getCommonness(word, headwords),
  ])
  const wordIndexes = new Map(rankedWords.map((word, index) => [word, index]))
  return {
    words: rankedWords,
    headwords,
    getWordIndex: (word) => wordIndexes.get(word) ?? -1,
  }
}
