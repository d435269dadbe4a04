import type { DictWord } from '../dictionary/types'
import { createDeletion, createWrite, readRecord } from '../storage/records'
import {
  AUTO_SAVED_FOLDER,
  AUTO_SAVED_FOLDER_ID,
  resolveFolderId,
} from './folders'
import {
  applyTranslation,
  createSavedWord,
  toWordSnapshot,
  updateSavedWord,
  type WordInput,
  type WordTranslation,
} from './saved-word'
import {
  type Folder,
  KNOWN_WORD_KEY_PREFIX,
  type KnownWord,
  LAST_FOLDER_ID_KEY,
  LOOKUP_COUNT_KEY_PREFIX,
  SAVED_WORD_KEY_PREFIX,
  type SavedWord,
  savedWordSchema,
} from './schemas'
import {
  createWordWrite,
  readWordRecords,
  type RepositoryContext,
} from './word-records'

const AUTO_SAVE_LOOKUP_COUNT = 2

export type EntryTranslation = WordTranslation & { entryId: number }

export type WordStatus = {
  savedWord: SavedWord | null
  isKnown: boolean
  /** The folders that can hold a word, in order, with Auto-saved first. */
  folders: Folder[]
  /** The word's folder, or the last used folder if the word is not saved. */
  folderId: string
}

export async function getWordStatus(
  { storage }: RepositoryContext,
  entryId: number,
): Promise<WordStatus> {
  const { entries, folders, lastFolderId } = await readWordRecords(
    storage,
    [entryId],
    { includeFolders: true },
  )
  const [{ savedWord, isKnown }] = entries
  const folderId = resolveFolderId(savedWord?.folderId ?? lastFolderId, folders)
  return {
    savedWord: savedWord && { ...savedWord, folderId },
    isKnown,
    folders: [AUTO_SAVED_FOLDER, ...folders],
    folderId,
  }
}

export async function recordLookup(
  { storage, createId }: RepositoryContext,
  input: WordInput,
  { autoSave }: { autoSave: boolean },
): Promise<{ wasAutoSaved: boolean }> {
  const [entry] = (await readWordRecords(storage, [input.word.id])).entries
  const lookupCount = entry.lookupCount + 1
  const lookupCountKey = LOOKUP_COUNT_KEY_PREFIX + input.word.id

  if (entry.savedWord) {
    await storage.applyChanges([
      createWordWrite({ ...entry.savedWord, lookupCount }),
    ])
    return { wasAutoSaved: false }
  }
  if (!autoSave || lookupCount < AUTO_SAVE_LOOKUP_COUNT) {
    await storage.applyChanges([createWrite(lookupCountKey, lookupCount)])
    return { wasAutoSaved: false }
  }
  const savedWord = createSavedWord(input, {
    id: createId(),
    folderId: AUTO_SAVED_FOLDER_ID,
    source: 'auto',
    lookupCount,
  })
  await storage.applyChanges([createWordWrite(savedWord)])
  return { wasAutoSaved: true }
}

export async function saveWords(
  { storage, createId }: RepositoryContext,
  inputs: WordInput[],
  options: { folderId?: string } = {},
): Promise<void> {
  const { entries, folders, lastFolderId } = await readWordRecords(
    storage,
    inputs.map(({ word }) => word.id),
    { includeFolders: true },
  )
  const changes = inputs.map((input, index) => {
    const { savedWord, lookupCount } = entries[index]
    const folderId = resolveFolderId(
      options.folderId ?? savedWord?.folderId ?? lastFolderId,
      folders,
    )
    return createWordWrite(
      savedWord
        ? updateSavedWord(savedWord, input, folderId)
        : createSavedWord(input, {
            id: createId(),
            folderId,
            source: 'manual',
            lookupCount,
          }),
    )
  })
  if (options.folderId) {
    changes.push(createWrite(LAST_FOLDER_ID_KEY, options.folderId))
  }
  await storage.applyChanges(changes)
}

export function unsaveWord(
  { storage }: RepositoryContext,
  entryId: number,
): Promise<void> {
  // The count goes first: left behind, it would auto-save the next lookup.
  return storage.applyChanges([
    createDeletion(LOOKUP_COUNT_KEY_PREFIX + entryId),
    createDeletion(SAVED_WORD_KEY_PREFIX + entryId),
  ])
}

function readSavedWord(
  { storage }: RepositoryContext,
  entryId: number,
): Promise<SavedWord | null> {
  return readRecord(storage, SAVED_WORD_KEY_PREFIX + entryId, savedWordSchema)
}

export async function restoreWord(
  context: RepositoryContext,
  savedWord: SavedWord,
): Promise<void> {
  if (await readSavedWord(context, savedWord.entryId)) return
  await context.storage.applyChanges([createWordWrite(savedWord)])
}

export async function moveWord(
  context: RepositoryContext,
  entryId: number,
  folderId: string,
): Promise<void> {
  const savedWord = await readSavedWord(context, entryId)
  if (!savedWord) return
  await context.storage.applyChanges([
    createWordWrite({ ...savedWord, folderId }),
  ])
}

export async function setTranslations(
  { storage }: RepositoryContext,
  translations: EntryTranslation[],
): Promise<void> {
  const { entries } = await readWordRecords(
    storage,
    translations.map(({ entryId }) => entryId),
  )
  const changes = entries.flatMap(({ savedWord }, index) =>
    savedWord
      ? createWordWrite(applyTranslation(savedWord, translations[index]))
      : [],
  )
  if (changes.length > 0) await storage.applyChanges(changes)
}

export function setKnown(
  { storage }: RepositoryContext,
  entryId: number,
  { isKnown, word }: { isKnown: boolean; word: DictWord },
): Promise<void> {
  const key = KNOWN_WORD_KEY_PREFIX + entryId
  const knownWord: KnownWord = {
    ...toWordSnapshot(word),
    entryId,
    createdAt: new Date().toISOString(),
  }
  return storage.applyChanges([
    isKnown ? createWrite(key, knownWord) : createDeletion(key),
  ])
}
