import { findPartitionIndex } from '../binary-search'
import type { Dictionary } from './format'
import { normalizeText } from './normalize-text'
import { findValue } from './trie'
import type { DictEntry, DictWord } from './types'
import { getWordIndexes, readEntries, readWord } from './words'

export function normalizeHeadword(
  dictionary: Dictionary,
  headword: string,
): string {
  return normalizeText(dictionary, headword).text.trim()
}

/** The words of a normalized headword, best first. */
export function findWordIndexes(
  dictionary: Dictionary,
  headword: string,
): number[] {
  const value = findValue(dictionary.headwords, headword)
  return value === null ? [] : getWordIndexes(dictionary, value)
}

/** The entries of `headword` in either script, best first. */
export function getEntries(
  dictionary: Dictionary,
  headword: string,
): DictEntry[] {
  const key = normalizeHeadword(dictionary, headword)
  return findWordIndexes(dictionary, key).flatMap((wordIndex) =>
    readEntries(dictionary, wordIndex, key),
  )
}

/** The entries of `headword` merged by reading, best first. */
export function getWords(dictionary: Dictionary, headword: string): DictWord[] {
  const key = normalizeHeadword(dictionary, headword)
  return findWordIndexes(dictionary, key).map((wordIndex) =>
    readWord(dictionary, wordIndex, key),
  )
}

/** The word that includes the entry with `entryId`. */
export function findWordById(
  dictionary: Dictionary,
  entryId: number,
): DictWord | null {
  const { ids, wordIndexes, idOrder } = dictionary.entries
  const position = findPartitionIndex(
    ids.length,
    (index) => ids[idOrder[index]] < entryId,
  )
  const entryIndex = idOrder[position]
  return ids[entryIndex] === entryId
    ? readWord(dictionary, wordIndexes[entryIndex])
    : null
}
