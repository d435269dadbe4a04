// The extension's page bundle imports this module, so it must not import zod.
import { createFailure, createSuccess, type Result } from '../result'
import { removeInvisibleCharacters } from '../text/invisible-characters'
import type { Folder } from './schemas'

/** "All" is a view over every word: no word has this `folderId`. */
export const ALL_FOLDER_ID = '00000000-0000-4000-8000-000000000000'
export const AUTO_SAVED_FOLDER_ID = '00000000-0000-4000-8000-000000000001'

// The system folders are never stored. Views show a localized name for them.
export const ALL_FOLDER: Folder = {
  id: ALL_FOLDER_ID,
  name: 'All',
  order: -2,
  system: true,
}

export const AUTO_SAVED_FOLDER: Folder = {
  id: AUTO_SAVED_FOLDER_ID,
  name: 'Auto-saved',
  order: -1,
  system: true,
}

export const SYSTEM_FOLDERS = [ALL_FOLDER, AUTO_SAVED_FOLDER]

/** In code points. */
export const MAX_FOLDER_NAME_LENGTH = 40

export type FolderNameError = 'empty' | 'tooLong' | 'duplicate'

export function isSystemFolderId(folderId: string): boolean {
  return SYSTEM_FOLDERS.some(({ id }) => id === folderId)
}

/** Two names are duplicates when their folded forms are equal. */
export function foldFolderName(name: string): string {
  // Upper-casing first also folds ß to ss and final sigma to sigma.
  return removeInvisibleCharacters(name)
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .toLowerCase()
}

/** Returns the name to store: trimmed, with each run of whitespace as one space. */
export function validateFolderName(
  name: string,
  existingNames: string[],
): Result<string, FolderNameError> {
  const trimmedName = name.trim().replace(/\s+/g, ' ')
  const foldedName = foldFolderName(trimmedName)
  if (foldedName === '') return createFailure('empty')
  if ([...trimmedName].length > MAX_FOLDER_NAME_LENGTH) {
    return createFailure('tooLong')
  }
  return existingNames.map(foldFolderName).includes(foldedName)
    ? createFailure('duplicate')
    : createSuccess(trimmedName)
}

/** Two processes can assign the same `order`, so `id` breaks ties. */
export function sortFolders(folders: Folder[]): Folder[] {
  return [...folders].sort(
    (left, right) => left.order - right.order || (left.id < right.id ? -1 : 1),
  )
}

export function getNextFolderOrder(folders: Folder[]): number {
  return folders.reduce((next, folder) => Math.max(next, folder.order + 1), 0)
}

/** A word whose folder is missing belongs to Auto-saved. */
export function resolveFolderId(
  folderId: string | null,
  folders: Folder[],
): string {
  return folders.find(({ id }) => id === folderId)?.id ?? AUTO_SAVED_FOLDER_ID
}
