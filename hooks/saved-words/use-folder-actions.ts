import { useTranslation } from 'react-i18next'

import { wordsActions } from '@/controllers/stores/words.store'
import type { Result } from '@/core/result'
import type { FolderNameError } from '@/core/saved-words/folders'
import type { Folder } from '@/core/saved-words/schemas'
import { getReservedFolderNames } from '@/i18n/folder-names'
import { showSaveFailure } from '@/utils/toast.helpers'

import { useWordRepository } from './use-word-repository'

/** Null is success. */
type FolderNameOutcome = FolderNameError | 'saveFailed' | null

type FolderActions = {
  createFolder: (
    name: string,
    onCreated?: (folder: Folder) => void,
  ) => Promise<FolderNameOutcome>
  renameFolder: (folderId: string, name: string) => Promise<FolderNameOutcome>
  deleteFolder: (folderId: string) => void
  reorderFolders: (folders: Folder[]) => void
}

async function getOutcome(
  pendingResult: Promise<Result<Folder, FolderNameError>>,
  onSuccess?: (folder: Folder) => void,
): Promise<FolderNameOutcome> {
  const result = await pendingResult.catch(() => null)
  if (!result) return 'saveFailed'
  if (!result.ok) return result.error
  onSuccess?.(result.value)
  return null
}

export function useFolderActions(): FolderActions {
  const { t } = useTranslation()
  const repository = useWordRepository()
  const reservedNames = getReservedFolderNames(t)

  return {
    createFolder: (name, onCreated) =>
      getOutcome(repository.createFolder(name, reservedNames), onCreated),

    renameFolder: (folderId, name) =>
      getOutcome(repository.renameFolder(folderId, name, reservedNames)),

    deleteFolder(folderId) {
      repository.deleteFolder(folderId).catch(showSaveFailure)
    },

    reorderFolders(folders) {
      wordsActions.previewFolderOrder(folders)
      repository
        .reorderFolders(folders.map(({ id }) => id))
        .catch(showSaveFailure)
    },
  }
}
