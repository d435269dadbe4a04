import { create } from 'zustand'

import type { Folder } from '@/core/saved-words/schemas'
import {
  createWordListReader,
  type WordList,
} from '@/core/saved-words/word-list'
import type { RecordStorage } from '@/core/storage/record-storage'

export type WordsState = WordList & { status: 'loading' | 'ready' | 'failed' }

/** A read-only copy of the stored records. Changes go through the storage. */
export const useWordsStore = create<WordsState>(() => ({
  status: 'loading',
  words: [],
  knownWords: [],
  folders: [],
}))

const readWordList = createWordListReader()
let isReading = false
let isOutdated = false

export const wordsActions = {
  /** Any number of calls during a read cause one more read after it. */
  async loadWordList(storage: RecordStorage): Promise<void> {
    isOutdated = true
    if (isReading) return
    isReading = true
    while (isOutdated) {
      isOutdated = false
      await readWordList(storage).then(
        (wordList) => useWordsStore.setState({ ...wordList, status: 'ready' }),
        () => useWordsStore.setState({ status: 'failed' }),
      )
    }
    isReading = false
  },

  /** Shows an order before it is stored, so that a dropped row does not jump. */
  previewFolderOrder(folders: Folder[]): void {
    useWordsStore.setState({ folders })
  },
}
