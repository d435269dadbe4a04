// Access to words by index. A word is the entries that share a Simplified
// headword and a reading.
import type { Dictionary } from './format'
import { getList, getText } from './tables'
import type { DictEntry, DictWord } from './types'
import {
  decodeSentenceRecord,
  decodeWordRecord,
  type WordRecord,
} from './word-records'

/**
 * The words of a value in the headword trie, best first. A value below
 * `wordCount` is a word index, and the others select a homograph: a headword
 * that several words share.
 */
export function getWordIndexes(
  dictionary: Dictionary,
  headwordValue: number,
): number[] {
  const homographIndex = headwordValue - dictionary.wordCount
  return homographIndex < 0
    ? [headwordValue]
    : Array.from(getList(dictionary.homographs, homographIndex))
}

/** The first of `getWordIndexes`, without an allocation. */
export function getDefaultWordIndex(
  dictionary: Dictionary,
  headwordValue: number,
): number {
  const homographIndex = headwordValue - dictionary.wordCount
  if (homographIndex < 0) return headwordValue
  const { starts, items } = dictionary.homographs
  return items[starts[homographIndex]]
}

/** Numbered and in lower case. Decodes no text. */
export function getWordPinyin(
  dictionary: Dictionary,
  wordIndex: number,
): string {
  const { syllables } = dictionary
  const { starts, items } = dictionary.wordSyllables
  const start = starts[wordIndex]
  const end = starts[wordIndex + 1]
  let pinyin = syllables[items[start]]
  for (let index = start + 1; index < end; index++) {
    pinyin += ' ' + syllables[items[index]]
  }
  return pinyin
}

export function readWordRecord(
  dictionary: Dictionary,
  wordIndex: number,
): WordRecord {
  return decodeWordRecord(getText(dictionary.wordRecords, wordIndex), {
    id: dictionary.entries.ids[wordIndex],
    pinyin: getWordPinyin(dictionary, wordIndex),
  })
}

function readAllEntries(
  dictionary: Dictionary,
  wordIndex: number,
): DictEntry[] {
  const record = readWordRecord(dictionary, wordIndex)
  const examples = record.examples.map(({ sentenceIndex, startOffset }) => ({
    ...decodeSentenceRecord(getText(dictionary.examples, sentenceIndex)),
    startOffset,
    endOffset: startOffset + record.entries[0].simplified.length,
  }))
  return record.entries.map((entry) => ({
    ...entry,
    hskNew: dictionary.words.hskNew[wordIndex] || null,
    hskOld: dictionary.words.hskOld[wordIndex] || null,
    examples,
  }))
}

function filterByHeadword(
  entries: DictEntry[],
  headword?: string,
): DictEntry[] {
  const matchingEntries = entries.filter(
    (entry) => entry.simplified === headword || entry.traditional === headword,
  )
  return matchingEntries.length > 0 ? matchingEntries : entries
}

function removeDuplicates<Item>(items: Item[]): Item[] {
  return Array.from(new Set(items))
}

/** The word's entries that are written `headword`, or all of them if none is. */
export function readEntries(
  dictionary: Dictionary,
  wordIndex: number,
  headword: string,
): DictEntry[] {
  return filterByHeadword(readAllEntries(dictionary, wordIndex), headword)
}

/** The entries that are written `headword` come first: "noodles" for 麵. */
export function readWord(
  dictionary: Dictionary,
  wordIndex: number,
  headword?: string,
): DictWord {
  const allEntries = readAllEntries(dictionary, wordIndex)
  const entries = removeDuplicates([
    ...filterByHeadword(allEntries, headword),
    ...allEntries,
  ])
  // A variant such as 麪 repeats the definitions of its standard form.
  const distinctEntries = entries.filter(
    (entry, index) =>
      entries.findIndex((other) => other.defs[0] === entry.defs[0]) === index,
  )
  const measureWordsByForm = new Map(
    entries
      .flatMap((entry) => entry.measureWords)
      .map((measureWord) => [measureWord.simplified, measureWord]),
  )
  return {
    ...entries[0],
    id: allEntries[0].id,
    defs: removeDuplicates(entries.flatMap((entry) => entry.defs)),
    measureWords: Array.from(measureWordsByForm.values()),
    traditionalForms: removeDuplicates(
      distinctEntries.map((entry) => entry.traditional),
    ),
  }
}
