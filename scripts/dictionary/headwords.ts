import { containsHan } from '@/core/text/han'

import { appendToList, sortByKeys } from './collections'
import { convertToHongKong, convertToOpenCc, convertToTaiwan } from './opencc'
import { parseWordField } from './source-files'
import { getLowestLevel, isMinorEntry, isProperNoun, type Word } from './words'

/** The words of each headword in either script. */
export type Headwords = Map<string, Word[]>

type DefaultReadings = {
  /** From data/readings.tsv, by headword. */
  listed: Map<string, string>
  /** From Unihan, by character. */
  customary: Map<string, string>
}

/** Spellings that CC-CEDICT may lack: 衞生, 因爲 and 卡拉ok. */
function getAlternativeSpellings({ simplified }: Word): string[] {
  const spellings = [
    simplified,
    convertToTaiwan(simplified),
    convertToHongKong(simplified),
    convertToOpenCc(simplified),
  ]
  return /[A-Z]/.test(simplified) && containsHan(simplified)
    ? spellings.flatMap((spelling) => [spelling, spelling.toLowerCase()])
    : spellings
}

export function collectHeadwords(words: Word[]): Headwords {
  const headwords: Headwords = new Map()
  for (const word of words) {
    const forms = word.entries.map((entry) => entry.traditional)
    for (const form of new Set([word.simplified, ...forms])) {
      appendToList(headwords, form, word)
    }
  }
  const alternatives: Headwords = new Map()
  for (const word of words) {
    for (const spelling of new Set(getAlternativeSpellings(word))) {
      if (!headwords.has(spelling)) appendToList(alternatives, spelling, word)
    }
  }
  return new Map([...headwords, ...alternatives])
}

/** Puts the most likely word of each headword first. */
export function sortHomographs(
  headwords: Headwords,
  { listed, customary }: DefaultReadings,
): void {
  for (const [headword, words] of headwords) {
    if (words.length === 1) continue
    const sortedWords = sortByKeys(words, (word) => {
      const entries = word.entries.filter(
        (entry) =>
          entry.simplified === headword || entry.traditional === headword,
      )
      return [
        word.pinyin !== (listed.get(headword) ?? listed.get(word.simplified)),
        entries.every(isMinorEntry),
        word.pinyin !== customary.get(headword),
        getLowestLevel(word),
        entries.every(isProperNoun),
        -word.frequency,
        -entries.flatMap((entry) => entry.defs).length,
      ]
    })
    headwords.set(headword, sortedWords)
  }
}

/**
 * The word that a word field names: `学习`, or `长 chang2`. A headword without
 * Pinyin stands for its default reading.
 */
export function findWord(
  headwords: Headwords,
  wordField: string,
): Word | undefined {
  const { headword, pinyin } = parseWordField(wordField)
  const words = headwords
    .get(headword)
    ?.filter((word) => pinyin === '' || word.pinyin === pinyin)
  return words?.find((word) => word.simplified === headword) ?? words?.[0]
}
