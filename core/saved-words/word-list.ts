import type { ZodType } from 'zod'

import type { RecordStorage } from '../storage/record-storage'
import { parseJson } from '../storage/records'
import { processInSlices } from '../time-slicing'
import { ALL_FOLDER_ID, AUTO_SAVED_FOLDER_ID, sortFolders } from './folders'
import {
  type Folder,
  FOLDER_KEY_PREFIX,
  folderSchema,
  KNOWN_WORD_KEY_PREFIX,
  type KnownWord,
  knownWordSchema,
  SAVED_WORD_KEY_PREFIX,
  type SavedWord,
  savedWordSchema,
} from './schemas'

/** A change to a key with one of these prefixes outdates a `WordList`. */
export const WORD_LIST_KEY_PREFIXES = [
  SAVED_WORD_KEY_PREFIX,
  KNOWN_WORD_KEY_PREFIX,
  FOLDER_KEY_PREFIX,
]

export type WordList = {
  /** Newest first. Each `folderId` is Auto-saved's or that of one of `folders`. */
  words: SavedWord[]
  /** Newest first. */
  knownWords: KnownWord[]
  /** The learner's own folders, in order. */
  folders: Folder[]
}

/** The returned function parses only the records that changed since its last call. */
function createRecordReader<Value>(
  keyPrefix: string,
  schema: ZodType<Value>,
): (storage: RecordStorage) => Promise<Value[]> {
  let previousRecordsByJson = new Map<string | null, Value>()

  return async (storage) => {
    const recordsByJson = new Map<string | null, Value>()
    const values = await storage.readValues(await storage.listKeys(keyPrefix))
    await processInSlices(values, (json) => {
      const record = previousRecordsByJson.get(json) ?? parseJson(schema, json)
      if (record) recordsByJson.set(json, record)
    })
    previousRecordsByJson = recordsByJson
    return [...recordsByJson.values()]
  }
}

function compareNewestFirst(left: KnownWord, right: KnownWord): number {
  if (left.createdAt === right.createdAt) return left.entryId - right.entryId
  return left.createdAt < right.createdAt ? 1 : -1
}

/**
 * Returns a function that reads the whole list. It runs outside the repository's
 * queue and yields while it parses, so a lookup never waits for it.
 */
export function createWordListReader(): (
  storage: RecordStorage,
) => Promise<WordList> {
  const readWords = createRecordReader(SAVED_WORD_KEY_PREFIX, savedWordSchema)
  const readKnownWords = createRecordReader(
    KNOWN_WORD_KEY_PREFIX,
    knownWordSchema,
  )
  const readFolders = createRecordReader(FOLDER_KEY_PREFIX, folderSchema)

  return async (storage) => {
    const [words, knownWords, folders] = await Promise.all([
      readWords(storage),
      readKnownWords(storage),
      readFolders(storage),
    ])
    const folderIds = new Set([
      AUTO_SAVED_FOLDER_ID,
      ...folders.map(({ id }) => id),
    ])
    return {
      words: words
        .map((word) =>
          folderIds.has(word.folderId)
            ? word
            : { ...word, folderId: AUTO_SAVED_FOLDER_ID },
        )
        .sort(compareNewestFirst),
      knownWords: knownWords.sort(compareNewestFirst),
      folders: sortFolders(folders),
    }
  }
}

export function selectFolderWords(
  words: SavedWord[],
  folderId: string,
): SavedWord[] {
  return folderId === ALL_FOLDER_ID
    ? words
    : words.filter((word) => word.folderId === folderId)
}

/** Includes All. A folder with no words has no entry. */
export function countWordsByFolder(words: SavedWord[]): Map<string, number> {
  const counts = new Map([[ALL_FOLDER_ID, words.length]])
  for (const { folderId } of words) {
    counts.set(folderId, (counts.get(folderId) ?? 0) + 1)
  }
  return counts
}
