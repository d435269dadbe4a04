import { randomUUID } from 'node:crypto'

import type { DictWord } from '@/core/dictionary/types'
import { AUTO_SAVED_FOLDER_ID } from '@/core/saved-words/folders'
import { createSavedWord, type WordInput } from '@/core/saved-words/saved-word'
import type { SavedWord } from '@/core/saved-words/schemas'
import { createWordListReader } from '@/core/saved-words/word-list'
import { createWordRepository } from '@/core/saved-words/word-repository'
import type { RecordStorage } from '@/core/storage/record-storage'

import { createMemoryStorage } from './memory-storage'

export function buildDictWord(overrides: Partial<DictWord> = {}): DictWord {
  return {
    id: 1,
    simplified: '经济',
    traditional: '經濟',
    traditionalForms: [overrides.traditional ?? '經濟'],
    pinyin: 'jing1 ji4',
    taiwanPinyin: null,
    defs: ['economy', 'economic'],
    measureWords: [],
    hskNew: 3,
    hskOld: 4,
    examples: [],
    ...overrides,
  }
}

export function buildWordInput(
  entryId: number,
  overrides: Partial<WordInput> = {},
): WordInput {
  return {
    word: buildDictWord({ id: entryId }),
    headword: '经济',
    sourceUrl: null,
    contextSentence: null,
    translation: null,
    ...overrides,
  }
}

export function buildSavedWord(
  word: DictWord,
  overrides: Partial<SavedWord> = {},
): SavedWord {
  const input = buildWordInput(word.id, { word, headword: word.simplified })
  return {
    ...createSavedWord(input, {
      id: randomUUID(),
      folderId: AUTO_SAVED_FOLDER_ID,
      source: 'manual',
      lookupCount: 1,
    }),
    ...overrides,
  }
}

export function createTestRepository(storage = createMemoryStorage()) {
  const repository = createWordRepository({ storage, createId: randomUUID })
  const readWordList = createWordListReader()
  return {
    storage,
    repository,
    readWordList: () => readWordList(storage),
    readSavedWord: async (entryId: number) =>
      (await repository.getWordStatus(entryId)).savedWord,
    /** Returns the new folder's id. */
    async addFolder(name: string) {
      const result = await repository.createFolder(name, [])
      if (!result.ok) throw new Error(`Folder name ${name} is ${result.error}`)
      return result.value.id
    },
  }
}

/** Wraps `storage` so that every write after the first `writeCount` fails. */
export function interruptAfterWrites(
  storage: RecordStorage,
  writeCount: number,
): RecordStorage {
  let remainingWriteCount = writeCount
  return {
    ...storage,
    async applyChanges(changes) {
      for (const change of changes) {
        if (remainingWriteCount-- <= 0) throw new Error('Interrupted')
        await storage.applyChanges([change])
      }
    },
  }
}
