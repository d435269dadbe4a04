// Composes OpenCC's chains of tables into one map for each target script, so
// that conversion is a single pass.
import type { DictionaryTables } from '@/core/dictionary/format'
import { applyReplacements } from '@/core/dictionary/replacement-map'

import {
  convertFromHongKong,
  convertFromOpenCc,
  convertFromTaiwan,
  type ConvertText,
  convertToHongKong,
  convertToTaiwan,
  readOpenCcKeys,
  readOpenCcTable,
} from './opencc'
import { readDataLines } from './source-files'
import { buildReplacementMap } from './table-builders'
import { readRadicalEquivalents } from './unihan'
import type { Word } from './words'

type Replacements = Map<string, string>

type ConversionTables = Pick<
  DictionaryTables,
  | 'lookalikes'
  | `${'simplified' | 'taiwan' | 'hongKong'}Forms`
  | `${'taiwan' | 'hongKong'}Vocabulary`
>

function mapKeys(keys: string[], convert: ConvertText): Replacements {
  return new Map(keys.map((key) => [key, convert(key)]))
}

function createConverter(replacements: Replacements): ConvertText {
  const map = buildReplacementMap(replacements)
  return (text) => applyReplacements(map, text)
}

/**
 * Drops the keys that change nothing. A phrase that converts character by
 * character stays only where it stops an irregular phrase from matching.
 */
function removeRedundantKeys(replacements: Replacements): Replacements {
  const isIrregular = (key: string): boolean =>
    Array.from(
      key,
      (character) => replacements.get(character) ?? character,
    ).join('') !== replacements.get(key)
  const irregularPrefixes = new Set(
    [...replacements.keys()].filter(isIrregular).map((key) => key[0]),
  )
  return new Map(
    [...replacements].filter(([key, value]) =>
      Array.from(key).length === 1
        ? key !== value
        : key.split('').some((unit) => irregularPrefixes.has(unit)),
    ),
  )
}

/** Keeps `headwords`, which are in the target script already, as they are. */
function preserveHeadwords(
  replacements: Replacements,
  headwords: Replacements,
): Replacements {
  const convert = createConverter(replacements)
  const corrections = [...headwords].filter(
    ([key, value]) =>
      key.length > 1 && !replacements.has(key) && convert(key) !== value,
  )
  return new Map([...replacements, ...corrections])
}

function createSimplifiedForms(words: Word[]): Replacements {
  const replacements = new Map([
    ...mapKeys(
      readOpenCcKeys(
        'TSCharacters',
        'TSPhrases',
        'CJK_Compatibility_Ideographs',
      ),
      convertFromOpenCc,
    ),
    ...mapKeys(
      readOpenCcKeys('HKVariantsRev', 'HKVariantsRevPhrases'),
      convertFromHongKong,
    ),
    ...mapKeys(
      readOpenCcKeys('TWVariantsRev', 'TWVariantsRevPhrases'),
      convertFromTaiwan,
    ),
  ])
  // Taiwan's form of 幺 is also the Simplified 么 of 什么.
  replacements.delete('么')
  const commonWords = words.filter(
    (word) => word.frequency > 0 && word.entries[0].redirect === null,
  )
  return preserveHeadwords(
    replacements,
    new Map(commonWords.map(({ simplified }) => [simplified, simplified])),
  )
}

function createTraditionalForms(
  words: Word[],
  convert: ConvertText,
): Replacements {
  const keys = readOpenCcKeys(
    'STCharacters',
    'STPhrases',
    'STPhrases_GeneratedFromRegionalPhrases',
    'CJK_Compatibility_Ideographs',
    'TWVariants',
    'HKVariants',
  )
  const variantPhrases = readOpenCcKeys(
    'TWVariantsPhrases',
    'HKVariantsPhrases',
  )
  return preserveHeadwords(
    mapKeys(
      [...keys, ...variantPhrases, ...variantPhrases.map(convertFromOpenCc)],
      convert,
    ),
    new Map(
      words.map(({ simplified }) => [
        convertToTaiwan(simplified),
        convert(simplified),
      ]),
    ),
  )
}

/** OpenCC keys a region's words by its own forms; text comes in any script. */
function createVocabulary(tableName: string): Replacements {
  const exclusions = new Set(
    readDataLines('data/region-exclusions.txt').map(({ fields }) => fields[0]),
  )
  const vocabulary: Replacements = new Map()
  for (const [key, value] of readOpenCcTable(tableName)) {
    const simplified = convertFromOpenCc(key)
    if (exclusions.has(simplified)) continue
    for (const form of [
      key,
      simplified,
      convertToTaiwan(simplified),
      convertToHongKong(simplified),
    ]) {
      vocabulary.set(form, value)
    }
  }
  return vocabulary
}

/** Radicals, compatibility ideographs, and full-width letters and digits. */
function createLookalikes(): Replacements {
  const alphanumerics = Array.from({ length: 0x5e }, (_, index) =>
    String.fromCharCode(0xff01 + index),
  ).filter((character) => /[\p{Letter}\p{Number}]/u.test(character))
  const pairs = [
    ...readRadicalEquivalents(),
    ...readOpenCcTable('CJK_Compatibility_Ideographs'),
    ...mapKeys(alphanumerics, (character) => character.normalize('NFKC')),
  ]
  return new Map(
    pairs.filter(([key, value]) => key.length === 1 && value.length === 1),
  )
}

export function buildConversionTables(words: Word[]): ConversionTables {
  const buildForms = (
    replacements: Replacements,
  ): ConversionTables['taiwanForms'] =>
    buildReplacementMap(removeRedundantKeys(replacements))
  return {
    lookalikes: buildReplacementMap(createLookalikes()),
    simplifiedForms: buildForms(createSimplifiedForms(words)),
    taiwanForms: buildForms(createTraditionalForms(words, convertToTaiwan)),
    hongKongForms: buildForms(createTraditionalForms(words, convertToHongKong)),
    taiwanVocabulary: buildReplacementMap(createVocabulary('TWPhrases')),
    hongKongVocabulary: buildReplacementMap(createVocabulary('HKPhrases')),
  }
}
