import * as z from 'zod'

import { bookmarkBackupSection } from '../browser/bookmarks'
import {
  foldFolderName,
  getNextFolderOrder,
  isSystemFolderId,
  SYSTEM_FOLDERS,
  validateFolderName,
} from '../saved-words/folders'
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
  type WordSnapshot,
} from '../saved-words/schemas'
import { MAX_HSK_LEVEL } from '../settings/hsk-levels'
import { SETTING_KEY_PREFIX } from '../settings/settings-records'
import { SETTING_NAMES, settingsSchema } from '../settings/settings-schema'
import {
  type BackupSection,
  type RecordEntry,
  selectMissingEntries,
} from './backup-section'

function matchesEntryId(id: string, word: WordSnapshot): boolean {
  return id === String(word.entryId)
}

const folders: BackupSection<Folder> = {
  keyPrefix: FOLDER_KEY_PREFIX,
  schema: folderSchema,
  isValidEntry: (id, folder) =>
    id === folder.id &&
    !isSystemFolderId(id) &&
    !folder.system &&
    validateFolderName(
      folder.name,
      SYSTEM_FOLDERS.map(({ name }) => name),
    ).ok,
  mergeEntries(backupEntries, storedRecords, { folderIdAliases }) {
    const storedFolders = [...storedRecords.values()]
    const storedIdsByName = new Map(
      storedFolders.map(({ id, name }) => [foldFolderName(name), id]),
    )
    const firstOrder = getNextFolderOrder(storedFolders)
    const additions: RecordEntry<Folder>[] = []
    for (const [id, folder] of selectMissingEntries(
      backupEntries,
      storedRecords,
    )) {
      const storedId = storedIdsByName.get(foldFolderName(folder.name))
      if (storedId) folderIdAliases.set(id, storedId)
      else additions.push([id, { ...folder, order: firstOrder + folder.order }])
    }
    return additions
  },
}

const words: BackupSection<SavedWord> = {
  keyPrefix: SAVED_WORD_KEY_PREFIX,
  schema: savedWordSchema,
  isValidEntry: matchesEntryId,
  mergeEntries: (backupEntries, storedRecords, { folderIdAliases }) =>
    selectMissingEntries(backupEntries, storedRecords).map(([id, word]) => [
      id,
      {
        ...word,
        folderId: folderIdAliases.get(word.folderId) ?? word.folderId,
      },
    ]),
}

const knownWords: BackupSection<KnownWord> = {
  keyPrefix: KNOWN_WORD_KEY_PREFIX,
  schema: knownWordSchema,
  isValidEntry: matchesEntryId,
  mergeEntries: selectMissingEntries,
}

/** The backup's value wins, because a new phone's first launch stores some. */
const settings: BackupSection<unknown> = {
  keyPrefix: SETTING_KEY_PREFIX,
  schema: z.unknown(),
  isValidEntry(id, value) {
    // A name that only another release defines is valid, and is not restored.
    const name = SETTING_NAMES.find((settingName) => settingName === id)
    return !name || settingsSchema.shape[name].unwrap().safeParse(value).success
  },
  mergeEntries(backupEntries, storedRecords) {
    const values = new Map([...storedRecords, ...backupEntries])
    const merged = settingsSchema.parse(Object.fromEntries(values))
    // The scheme and the level can come from different sides.
    merged.targetLevel = Math.min(
      merged.targetLevel,
      MAX_HSK_LEVEL[merged.hskScheme],
    )
    return SETTING_NAMES.filter(
      (name) =>
        values.has(name) &&
        JSON.stringify(merged[name]) !==
          JSON.stringify(storedRecords.get(name)),
    ).map((name) => [name, merged[name]])
  },
}

/** In merge and write order: a word's folder is written before the word. */
export const BACKUP_SECTIONS = {
  folders,
  words,
  knownWords,
  bookmarks: bookmarkBackupSection,
  settings,
}

export type BackupSectionName = keyof typeof BACKUP_SECTIONS

export const BACKUP_SECTION_NAMES = Object.keys(
  BACKUP_SECTIONS,
) as BackupSectionName[]
