import * as z from 'zod'

import type { RecordChange, RecordStorage } from '../storage/record-storage'
import { createWrite, parseJson } from '../storage/records'
import { sortFolders } from './folders'
import {
  type Folder,
  FOLDER_KEY_PREFIX,
  folderSchema,
  KNOWN_WORD_KEY_PREFIX,
  LAST_FOLDER_ID_KEY,
  LOOKUP_COUNT_KEY_PREFIX,
  SAVED_WORD_KEY_PREFIX,
  type SavedWord,
  savedWordSchema,
} from './schemas'

export type RepositoryContext = {
  storage: RecordStorage
  createId: () => string
}

type EntryRecords = {
  savedWord: SavedWord | null
  /** From the saved word if there is one, and otherwise from its own key. */
  lookupCount: number
  isKnown: boolean
}

type WordRecords = {
  /** One item per requested entry id, in order. */
  entries: EntryRecords[]
  /** The stored folders in order; empty unless `includeFolders` is set. */
  folders: Folder[]
  lastFolderId: string | null
}

const lastFolderIdSchema = z.string()

/**
 * Reads all that one operation needs with one `readValues` call, plus one
 * `listKeys` call for folders: in the extension each call is a native message.
 */
export async function readWordRecords(
  storage: RecordStorage,
  entryIds: number[],
  { includeFolders = false } = {},
): Promise<WordRecords> {
  const folderKeys = includeFolders
    ? await storage.listKeys(FOLDER_KEY_PREFIX)
    : []
  const keys = [
    LAST_FOLDER_ID_KEY,
    ...folderKeys,
    ...entryIds.flatMap((entryId) => [
      SAVED_WORD_KEY_PREFIX + entryId,
      LOOKUP_COUNT_KEY_PREFIX + entryId,
      KNOWN_WORD_KEY_PREFIX + entryId,
    ]),
  ]
  const values = await storage.readValues(keys)
  const valuesByKey = new Map(keys.map((key, index) => [key, values[index]]))

  function parseValue<Value>(
    key: string,
    schema: z.ZodType<Value>,
  ): Value | null {
    return parseJson(schema, valuesByKey.get(key) ?? null)
  }

  function parseEntry(entryId: number): EntryRecords {
    const savedWord = parseValue(
      SAVED_WORD_KEY_PREFIX + entryId,
      savedWordSchema,
    )
    const unsavedLookupCount = parseValue(
      LOOKUP_COUNT_KEY_PREFIX + entryId,
      savedWordSchema.shape.lookupCount,
    )
    return {
      savedWord,
      lookupCount: savedWord?.lookupCount ?? unsavedLookupCount ?? 0,
      isKnown: valuesByKey.get(KNOWN_WORD_KEY_PREFIX + entryId) !== null,
    }
  }

  return {
    entries: entryIds.map(parseEntry),
    folders: sortFolders(
      folderKeys.flatMap((key) => parseValue(key, folderSchema) ?? []),
    ),
    lastFolderId: parseValue(LAST_FOLDER_ID_KEY, lastFolderIdSchema),
  }
}

export function createWordWrite(savedWord: SavedWord): RecordChange {
  return createWrite(SAVED_WORD_KEY_PREFIX + savedWord.entryId, savedWord)
}

export function createFolderWrite(folder: Folder): RecordChange {
  return createWrite(FOLDER_KEY_PREFIX + folder.id, folder)
}

export async function listEntryIds(
  storage: RecordStorage,
  keyPrefix: string,
): Promise<number[]> {
  const keys = await storage.listKeys(keyPrefix)
  return keys.map((key) => Number(key.slice(keyPrefix.length)))
}
