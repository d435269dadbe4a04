import type { DictWord } from '../dictionary/types'
import type { Result } from '../result'
import {
  createFolder,
  deleteFolder,
  renameFolder,
  reorderFolders,
} from './folder-operations'
import type { FolderNameError } from './folders'
import type { WordInput, WordTranslation } from './saved-word'
import { type Folder, SAVED_WORD_KEY_PREFIX, type SavedWord } from './schemas'
import {
  type EntryTranslation,
  getWordStatus,
  moveWord,
  recordLookup,
  restoreWord,
  saveWords,
  setKnown,
  setTranslations,
  unsaveWord,
  type WordStatus,
} from './word-operations'
import { listEntryIds, type RepositoryContext } from './word-records'

export type { WordInput, WordStatus }

/**
 * Every change to saved words, known words and folders. Arguments and results
 * are JSON-serializable. A method rejects when the storage fails.
 */
export type WordRepository = {
  getWordStatus: (entryId: number) => Promise<WordStatus>
  /** Counts a popup opened from a page. Auto-save never moves a saved word. */
  recordLookup: (
    input: WordInput,
    options: { autoSave: boolean },
  ) => Promise<{ wasAutoSaved: boolean }>
  /**
   * Saves or updates the words. `folderId` moves them and becomes the last used
   * folder. Without it, a saved word stays and a new one goes to the last used.
   */
  saveWords: (
    inputs: WordInput[],
    options?: { folderId?: string },
  ) => Promise<void>
  /** Deletes the word and resets its lookup count. */
  unsaveWord: (entryId: number) => Promise<void>
  /** Undoes `unsaveWord`. No-op if the word has been saved again since. */
  restoreWord: (savedWord: SavedWord) => Promise<void>
  /** No-op unless the word is saved. */
  moveWord: (entryId: number, folderId: string) => Promise<void>
  /** No-op unless the word is saved. */
  setTranslation: (
    entryId: number,
    translation: WordTranslation,
  ) => Promise<void>
  /** Skips the words that are not saved. */
  setTranslations: (translations: EntryTranslation[]) => Promise<void>
  setKnown: (
    entryId: number,
    options: { isKnown: boolean; word: DictWord },
  ) => Promise<void>
  listSavedEntryIds: () => Promise<number[]>
  /** `reservedNames` are the localized names of the system folders. */
  createFolder: (
    name: string,
    reservedNames: string[],
  ) => Promise<Result<Folder, FolderNameError>>
  renameFolder: (
    folderId: string,
    name: string,
    reservedNames: string[],
  ) => Promise<Result<Folder, FolderNameError>>
  /** Moves the folder's words to Auto-saved, then deletes the folder. */
  deleteFolder: (folderId: string) => Promise<void>
  reorderFolders: (folderIds: string[]) => Promise<void>
}

/**
 * Another process writes to the same storage, so the repository caches nothing:
 * each operation reads, then writes. Operations run one at a time, in call order.
 */
export function createWordRepository(
  context: RepositoryContext,
): WordRepository {
  let queueTail: Promise<unknown> = Promise.resolve()

  function serializeOperation<Args extends unknown[], Value>(
    operation: (context: RepositoryContext, ...args: Args) => Promise<Value>,
  ): (...args: Args) => Promise<Value> {
    return (...args) => {
      const result = queueTail.then(() => operation(context, ...args))
      // The caller receives the rejection; the queue continues past it.
      queueTail = result.catch(() => undefined)
      return result
    }
  }

  const writeTranslations = serializeOperation(setTranslations)

  return {
    getWordStatus: serializeOperation(getWordStatus),
    recordLookup: serializeOperation(recordLookup),
    saveWords: serializeOperation(saveWords),
    unsaveWord: serializeOperation(unsaveWord),
    restoreWord: serializeOperation(restoreWord),
    moveWord: serializeOperation(moveWord),
    setTranslation: (entryId, translation) =>
      writeTranslations([{ ...translation, entryId }]),
    setTranslations: writeTranslations,
    setKnown: serializeOperation(setKnown),
    listSavedEntryIds: serializeOperation(({ storage }) =>
      listEntryIds(storage, SAVED_WORD_KEY_PREFIX),
    ),
    createFolder: serializeOperation(createFolder),
    renameFolder: serializeOperation(renameFolder),
    deleteFolder: serializeOperation(deleteFolder),
    reorderFolders: serializeOperation(reorderFolders),
  }
}
