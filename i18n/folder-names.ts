import type { TFunction } from 'i18next'

import {
  ALL_FOLDER_ID,
  AUTO_SAVED_FOLDER_ID,
  SYSTEM_FOLDERS,
} from '@/core/saved-words/folders'
import type { Folder } from '@/core/saved-words/schemas'

export function getFolderName(folder: Folder, t: TFunction): string {
  if (folder.id === ALL_FOLDER_ID) return t('folders.all')
  if (folder.id === AUTO_SAVED_FOLDER_ID) return t('folders.autoSaved')
  return folder.name
}

/** The localized system folder names, which no other folder may take. */
export function getReservedFolderNames(t: TFunction): string[] {
  return SYSTEM_FOLDERS.map((folder) => getFolderName(folder, t))
}
