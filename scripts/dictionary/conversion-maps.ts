import { CHARACTER_SCRIPTS } from '@/core/dictionary/detect-script'
import type { DictionaryTables } from '@/core/dictionary/format'
import { applyReplacements } from '@/core/dictionary/replacement-map'

import type { Lexicon } from './lexicon'
import {
  convertFromHongKong,
  convertFromOpenCc,
  convertFromTaiwan,
  type ConvertText,
  convertToTaiwan,
  readOpenCcTables,
} from './opencc'
import { addPhraseOverlaps } from './phrase-overlaps'
import { createVocabulary, HONG_KONG, TAIWAN } from './region-vocabulary'
import { buildReplacementMap, type Replacements } from './table-builders'
import { readRadicalEquivalents } from './unihan'
import type { Word } from './words'

type ConversionTables = Pick<
  DictionaryTables,
  | 'characters'
  | 'lookalikes'
  | 'simplifiedForms'
  | 'traditionalForms'
  | 'taiwanVariants'
  | 'hongKongVariants'
  | 'taiwanVocabulary'
  | 'hongKongVocabulary'
>

const FULL_WIDTH_OFFSET = 0xfee0
const ALPHANUMERICS =
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz'

function convertKeys(tableNames: string[], convert: ConvertText): Replacements {
  const keys = [...readOpenCcTables(...tableNames).keys()]
  return new Map(keys.map((key) => [key, convert(key)]))
}

/** Adds the words of `expected` that `replacements` would get wrong. */
function addCorrections(
  replacements: Replacements,
  expected: [string, string][],
): Replacements {
  const map = buildReplacementMap(replacements)
  const corrections = expected.filter(
    ([key, value]) =>
      applyReplacements(map, key) !== value && Array.from(key).length > 1,
  )
  return new Map([...corrections, ...replacements])
}

/** One map for text in any script, which leaves Simplified words unchanged. */
function createSimplifiedForms(words: Word[]): Replacements {
  const replacements = new Map([
    ...convertKeys(
      ['CJK_Compatibility_Ideographs', 'TSCharacters', 'TSPhrases'],
      convertFromOpenCc,
    ),
    ...convertKeys(
      ['HKVariantsRev', 'HKVariantsRevPhrases'],
      convertFromHongKong,
    ),
    ...convertKeys(
      ['TWVariantsRev', 'TWVariantsRevPhrases'],
      convertFromTaiwan,
    ),
  ])
  // Taiwan's form of 幺 is also the Simplified 么 of 什么.
  replacements.delete('么')
  return addCorrections(
    replacements,
    words
      .filter((word) => word.frequency > 0 && word.entries[0].redirect === null)
      .flatMap(({ simplified }): [string, string][] => [
        [convertToTaiwan(simplified), simplified],
        [simplified, simplified],
      ]),
  )
}

/** Leaves Traditional words unchanged, such as 干擾, whose 干 is not 幹. */
function createTraditionalForms(words: Word[]): Replacements {
  const phrases = readOpenCcTables(
    'CJK_Compatibility_Ideographs',
    'STCharacters',
    'STPhrases_GeneratedFromRegionalPhrases',
    'STPhrases',
  )
  return addCorrections(
    addPhraseOverlaps(phrases, words),
    words
      .map((word) => convertToTaiwan(word.simplified))
      .map((form) => [form, form]),
  )
}

/** Radicals, compatibility ideographs, and full-width letters and digits. */
function createLookalikes(): Replacements {
  const lookalikes = new Map([
    ...readRadicalEquivalents(),
    ...readOpenCcTables('CJK_Compatibility_Ideographs'),
  ])
  for (const character of ALPHANUMERICS) {
    lookalikes.set(
      String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET),
      character,
    )
  }
  // A replacement of another length would move the offsets after it.
  return new Map(
    [...lookalikes].filter(
      ([key, value]) => key.length === 1 && value.length === 1,
    ),
  )
}

/** Marks the characters that the words of only one script use. */
function buildCharacterScripts(words: Word[]): Uint8Array {
  const entries = words
    .filter((word) => word.frequency > 0)
    .flatMap((word) => word.entries)
    .filter((entry) => entry.redirect === null)
  const simplified = new Set(entries.map((entry) => entry.simplified).join(''))
  const traditional = new Set(
    entries.map((entry) => entry.traditional).join(''),
  )
  const scripts = new Uint8Array(0x10000)
  const markKeys = (
    tableName: string,
    otherScript: Set<string>,
    script: number,
  ): void => {
    for (const [key, value] of readOpenCcTables(tableName)) {
      if (key.length > 1 || key === value || otherScript.has(key)) continue
      scripts[key.charCodeAt(0)] = script
    }
  }
  markKeys('STCharacters', traditional, CHARACTER_SCRIPTS.simplified)
  markKeys('TSCharacters', simplified, CHARACTER_SCRIPTS.traditional)
  return scripts
}

export function buildConversionTables(lexicon: Lexicon): ConversionTables {
  return {
    characters: { scripts: buildCharacterScripts(lexicon.words) },
    lookalikes: buildReplacementMap(createLookalikes()),
    simplifiedForms: buildReplacementMap(createSimplifiedForms(lexicon.words)),
    traditionalForms: buildReplacementMap(
      createTraditionalForms(lexicon.words),
    ),
    taiwanVariants: buildReplacementMap(
      readOpenCcTables('TWVariants', 'TWVariantsPhrases'),
    ),
    hongKongVariants: buildReplacementMap(
      readOpenCcTables('HKVariants', 'HKVariantsPhrases'),
    ),
    taiwanVocabulary: buildReplacementMap(createVocabulary(TAIWAN, lexicon)),
    hongKongVocabulary: buildReplacementMap(
      createVocabulary(HONG_KONG, lexicon),
    ),
  }
}
