import type { DictionaryTables, TextTable } from '@/core/dictionary/format'
import {
  encodeWordRecord,
  type ExampleReference,
} from '@/core/dictionary/word-records'

import { buildListStarts, buildTextTable } from './table-builders'
import { getWordClasses } from './word-classes'
import type { Word } from './words'

export function buildWordTables(
  words: Word[],
): Pick<DictionaryTables, 'words' | 'entries'> {
  const entryLists = words.map((word, wordIndex) =>
    word.entries.map(({ id }) => ({ id, wordIndex })),
  )
  const entries = entryLists
    .map((list) => list[0])
    .concat(entryLists.flatMap((list) => list.slice(1)))
  return {
    words: {
      hskNew: Uint8Array.from(words, (word) => word.hskNew ?? 0),
      hskOld: Uint8Array.from(words, (word) => word.hskOld ?? 0),
      classes: Uint16Array.from(words, getWordClasses),
    },
    entries: {
      ids: Float64Array.from(entries, (entry) => entry.id),
      wordIndexes: Uint32Array.from(entries, (entry) => entry.wordIndex),
      idOrder: Uint32Array.from(entries.keys()).sort(
        (left, right) => entries[left].id - entries[right].id,
      ),
    },
  }
}

export function buildSyllableTables(
  words: Word[],
): Pick<DictionaryTables, 'syllableNames' | 'wordSyllables'> {
  const syllableLists = words.map((word) => word.pinyin.split(' '))
  const syllableIds = new Map<string, number>()
  const items = Uint16Array.from(syllableLists.flat(), (syllable) => {
    const id = syllableIds.get(syllable) ?? syllableIds.size
    syllableIds.set(syllable, id)
    return id
  })
  return {
    syllableNames: { text: Buffer.from([...syllableIds.keys()].join(' ')) },
    wordSyllables: { starts: buildListStarts(syllableLists), items },
  }
}

export function buildWordRecords(
  words: Word[],
  examplesByWordId: Map<number, ExampleReference[]>,
): TextTable {
  return buildTextTable(
    words.map(({ entries, pinyin }) => {
      const { id } = entries[0]
      const examples = examplesByWordId.get(id) ?? []
      return encodeWordRecord({ entries, examples }, { id, pinyin })
    }),
  )
}
