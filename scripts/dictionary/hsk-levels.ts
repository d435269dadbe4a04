import { groupBy, sortByKeys } from './collections'
import { findWord, type Headwords } from './headwords'
import {
  parseWordField,
  readDataLines,
  readPackageFile,
  type ReportFault,
} from './source-files'
import { NO_LEVEL, type Word } from './words'

const LEVEL_FIELDS = ['hskNew', 'hskOld'] as const
type LevelField = (typeof LEVEL_FIELDS)[number]

export const NEW_HSK_FILES = ['1', '2', '3', '4', '5', '6', '7-9'].map(
  (level) => `data/hsk/level-${level}.txt`,
)

/** A word that is listed twice keeps its lowest level. */
export function assignNewLevels(
  headwords: Headwords,
  reportFault: ReportFault,
): void {
  NEW_HSK_FILES.forEach((filePath, index) => {
    for (const { location, fields } of readDataLines(filePath)) {
      const word = findWord(headwords, fields[0])
      if (word) word.hskNew ??= index + 1
      else if (headwords.has(parseWordField(fields[0]).headword)) {
        reportFault(location, `no entry has the reading "${fields[0]}"`)
      }
    }
  })
}

export function readOldHskListings(): { headword: string; level: number }[] {
  const source = readPackageFile('chinese-lexicon/statistics/hsk.js')
  const levelArrays = Array.from(source.matchAll(/\["[^\]]*\]/g))
  return levelArrays.flatMap(([levelArray], index) =>
    Array.from(levelArray.matchAll(/"([^"]+)"/g), (match) => ({
      headword: match[1],
      level: index + 1,
    })),
  )
}

/**
 * Old HSK gives no Pinyin, and lists a headword once for each reading that it
 * teaches. The readings are taken in the order in which New HSK teaches them.
 */
export function assignOldLevels(headwords: Headwords): void {
  const listings = readOldHskListings()
  for (const [headword, group] of groupBy(listings, (item) => item.headword)) {
    const words =
      headwords.get(headword)?.filter((word) => word.simplified === headword) ??
      []
    const sortedWords = sortByKeys(words, (word) => [word.hskNew ?? NO_LEVEL])
    sortedWords.forEach((word, index) => {
      if (index > 0 && word.hskNew === null) return
      const isTaughtFirst = word.hskNew === sortedWords[0].hskNew
      word.hskOld =
        group[index]?.level ?? (isTaughtFirst ? group[0].level : null)
    })
  }
}

/** A list has 一点儿 or 一点, and the other form takes the same level. */
export function assignErhuaLevels(words: Word[], headwords: Headwords): void {
  for (const word of words.filter(({ pinyin }) => pinyin.endsWith(' r5'))) {
    const baseWord = findWord(
      headwords,
      `${word.simplified.slice(0, -1)} ${word.pinyin.replace(/ r5$/, '')}`,
    )
    if (!baseWord) continue
    for (const field of LEVEL_FIELDS) {
      word[field] ??= baseWord[field]
      baseWord[field] ??= word[field]
    }
  }
}

/** The level of the first word that teaches each character. */
function getCharacterLevels(
  words: Word[],
  field: LevelField,
): Map<string, number> {
  const levels = new Map<string, number>()
  for (const word of words) {
    const level = word[field]
    if (level === null) continue
    for (const character of word.simplified) {
      levels.set(character, Math.min(level, levels.get(character) ?? NO_LEVEL))
    }
  }
  return levels
}

/** A compound takes the highest level among its characters. */
export function assignCompoundLevels(
  words: Word[],
  headwords: Headwords,
  reportFault: ReportFault,
): void {
  const compounds = readDataLines('data/hsk/compounds.txt').flatMap(
    ({ location, fields }) => {
      const word = findWord(headwords, fields[0])
      if (!word) reportFault(location, `no entry is "${fields[0]}"`)
      return word ?? []
    },
  )
  for (const field of LEVEL_FIELDS) {
    const characterLevels = getCharacterLevels(words, field)
    for (const compound of compounds) {
      const level = Math.max(
        ...Array.from(
          compound.simplified,
          (character) => characterLevels.get(character) ?? NO_LEVEL,
        ),
      )
      if (level < NO_LEVEL) compound[field] ??= level
    }
  }
}
