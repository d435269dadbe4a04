import type { SourceEntry } from './cedict'
import { groupBy, sortByKeys } from './collections'
import { convertToTaiwan } from './opencc'
import { readWordStatistics, type WordStatistics } from './word-statistics'

/** The entries that share a Simplified headword and a reading, best first. */
export type Word = WordStatistics & {
  simplified: string
  /** Numbered and in lower case. */
  pinyin: string
  entries: SourceEntry[]
  hskNew: number | null
  hskOld: number | null
}

/** Sorts after every HSK level. */
export const NO_LEVEL = 8

const MINOR_DEFINITION = /^(surname |used in |see |(\S+ ){0,2}variant of )/

export function isProperNoun(entry: SourceEntry): boolean {
  return /^[A-Z][a-z:]*[1-5]/.test(entry.pinyin)
}

/** Surnames, variants, and characters that only refer to a longer word. */
export function isMinorEntry(entry: SourceEntry): boolean {
  return (
    entry.redirect !== null ||
    entry.defs.every((definition) => MINOR_DEFINITION.test(definition))
  )
}

export function getLowestLevel({
  hskNew,
  hskOld,
}: Pick<Word, 'hskNew' | 'hskOld'>): number {
  return Math.min(hskNew ?? NO_LEVEL, hskOld ?? NO_LEVEL)
}

export function groupWords(entries: SourceEntry[]): Word[] {
  const statistics = readWordStatistics()
  const groups = groupBy(
    entries,
    (entry) => `${entry.simplified} ${entry.pinyin.toLowerCase()}`,
  )
  return Array.from(groups.values(), (group) => {
    const { simplified, pinyin } = group[0]
    return {
      simplified,
      pinyin: pinyin.toLowerCase(),
      entries: sortByKeys(group, (entry) => [
        isMinorEntry(entry),
        entry.redirect !== null,
        isProperNoun(entry),
        entry.traditional !== convertToTaiwan(simplified),
      ]),
      hskNew: null,
      hskOld: null,
      frequency: statistics.get(simplified)?.frequency ?? 0,
      partOfSpeech: statistics.get(simplified)?.partOfSpeech ?? '',
    }
  })
}
