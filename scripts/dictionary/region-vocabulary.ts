import { Converter } from 'opencc-js'

import { groupBy } from './collections'
import type { Lexicon } from './lexicon'
import {
  convertFromOpenCc,
  type ConvertText,
  convertToHongKong,
  convertToOpenCc,
  convertToTaiwan,
  readOpenCcTables,
} from './opencc'
import { readDataLines } from './source-files'
import type { Replacements } from './table-builders'
import { getLowestLevel, isProperNoun, NO_LEVEL, type Word } from './words'

type Region = {
  tableName: string
  convertForms: ConvertText
  /** OpenCC's conversion with the region's vocabulary. */
  convertPhrases: ConvertText
}

export const TAIWAN: Region = {
  tableName: 'TWPhrases',
  convertForms: convertToTaiwan,
  convertPhrases: Converter({ from: 'cn', to: 'twp' }),
}

export const HONG_KONG: Region = {
  tableName: 'HKPhrases',
  convertForms: convertToHongKong,
  convertPhrases: Converter({ from: 'cn', to: 'hkp' }),
}

/** Bounds the spellings of a key, which double with each character. */
const MAX_MIXED_SCRIPT_LENGTH = 4

/** OpenCC keys a region's words by their Traditional forms. */
function readSimplifiedVocabulary(tableName: string): Replacements {
  const spellingsByKey = groupBy(
    readOpenCcTables('STPhrases_GeneratedFromRegionalPhrases', 'STPhrases'),
    ([, traditional]) => traditional,
  )
  const vocabulary: Replacements = new Map()
  for (const [key, value] of readOpenCcTables(tableName)) {
    vocabulary.set(convertFromOpenCc(key), value)
    for (const [spelling] of spellingsByKey.get(key) ?? []) {
      vocabulary.set(spelling, value)
    }
  }
  return vocabulary
}

/** The two most frequent words that make up `word`: 软件 and 开发. */
function splitCompound({ simplified }: Word, lexicon: Lexicon): Word[] {
  let bestParts: Word[] = []
  let bestScore = 0
  for (let length = 1; length < simplified.length; length++) {
    const head = lexicon.headwords.get(simplified.slice(0, length))?.[0]
    const tail = lexicon.headwords.get(simplified.slice(length))?.[0]
    if (!head || !tail) continue
    const score = (head.frequency + 1) * (tail.frequency + 1)
    if (score <= bestScore) continue
    bestParts = [head, tail]
    bestScore = score
  }
  return bestParts
}

/** A compound such as 软件开发 is one token, so it needs a key of its own. */
function findCompounds(
  vocabulary: Replacements,
  lexicon: Lexicon,
  { convertForms }: Region,
): Replacements {
  const convertPart = ({ simplified }: Word): string =>
    vocabulary.get(simplified) ?? convertForms(simplified)
  const compounds: Replacements = new Map()
  for (const word of lexicon.words) {
    if (word.simplified.length < 3 || getLowestLevel(word) < NO_LEVEL) continue
    const parts = splitCompound(word, lexicon)
    const hasRegionalPart = parts.some(
      (part) =>
        vocabulary.has(part.simplified) &&
        convertPart(part) !== convertForms(part.simplified) &&
        // A name contains a common noun only by chance.
        (isProperNoun(part.entries[0]) || !isProperNoun(word.entries[0])),
    )
    if (hasRegionalPart) {
      compounds.set(word.simplified, parts.map(convertPart).join(''))
    }
  }
  return compounds
}

/** Phrases whose forms depend on a regional word at one end: 咖喱面 has 麵. */
function findDependentPhrases(
  vocabulary: Replacements,
  { convertForms, convertPhrases }: Region,
): Replacements {
  const phrases: Replacements = new Map()
  for (const phrase of readOpenCcTables('STPhrases').keys()) {
    for (let length = 1; length < phrase.length; length++) {
      const parts = [phrase.slice(0, length), phrase.slice(length)]
      const isDependent =
        parts.some((part) => vocabulary.has(part)) &&
        parts.map((part) => convertForms(part)).join('') !==
          convertForms(phrase)
      if (isDependent) phrases.set(phrase, convertPhrases(phrase))
    }
  }
  return phrases
}

/** The word in each script, and in mixtures of scripts such as 数據库. */
function getSpellings(simplified: string): string[] {
  const spellings = [
    simplified,
    convertToOpenCc(simplified),
    convertToTaiwan(simplified),
    convertToHongKong(simplified),
  ]
  if (simplified.length > MAX_MIXED_SCRIPT_LENGTH) return spellings
  let prefixes = ['']
  for (const index of Array.from(simplified).keys()) {
    const forms = new Set(
      spellings.map((spelling) => Array.from(spelling)[index]),
    )
    prefixes = prefixes.flatMap((prefix) =>
      Array.from(forms, (form) => prefix + form),
    )
  }
  return prefixes
}

/** A region's own words, keyed by every spelling of the mainland word. */
export function createVocabulary(
  region: Region,
  lexicon: Lexicon,
): Replacements {
  const exclusions = new Set(
    readDataLines('data/region-exclusions.txt').map(({ fields }) => fields[0]),
  )
  const isIncluded = ([key]: [string, string]): boolean => !exclusions.has(key)
  const listedWords = new Map(
    [...readSimplifiedVocabulary(region.tableName)].filter(isIncluded),
  )
  return new Map(
    [
      ...findCompounds(listedWords, lexicon, region),
      ...findDependentPhrases(listedWords, region),
      ...listedWords,
    ]
      .filter(isIncluded)
      .flatMap(([key, value]) =>
        getSpellings(key).map((spelling) => [spelling, value]),
      ),
  )
}
