import { createSuccess, type Result } from '../result'
import type { RecordStorage } from '../storage/record-storage'
import { createDeletion, readRecords } from '../storage/records'
import {
  AUTO_SAVED_FOLDER_ID,
  type FolderNameError,
  getNextFolderOrder,
  isSystemFolderId,
  sortFolders,
  SYSTEM_FOLDERS,
  validateFolderName,
} from './folders'
import {
  type Folder,
  FOLDER_KEY_PREFIX,
  folderSchema,
  SAVED_WORD_KEY_PREFIX,
  savedWordSchema,
} from './schemas'
import {
  createFolderWrite,
  createWordWrite,
  type RepositoryContext,
} from './word-records'

async function readFolders(storage: RecordStorage): Promise<Folder[]> {
  return sortFolders(
    await readRecords(storage, FOLDER_KEY_PREFIX, folderSchema),
  )
}

function assertUserFolder(folderId: string): void {
  if (isSystemFolderId(folderId)) {
    throw new Error(
      `folderId ${folderId} is a system folder, which is immutable`,
    )
  }
}

async function writeFolderIfValid(
  storage: RecordStorage,
  draft: Folder,
  { folders, reservedNames }: { folders: Folder[]; reservedNames: string[] },
): Promise<Result<Folder, FolderNameError>> {
  const otherNames = [...SYSTEM_FOLDERS, ...folders]
    .filter(({ id }) => id !== draft.id)
    .map(({ name }) => name)
  const validation = validateFolderName(draft.name, [
    ...otherNames,
    ...reservedNames,
  ])
  if (!validation.ok) return validation
  const folder = { ...draft, name: validation.value }
  await storage.applyChanges([createFolderWrite(folder)])
  return createSuccess(folder)
}

export async function createFolder(
  { storage, createId }: RepositoryContext,
  name: string,
  reservedNames: string[],
): Promise<Result<Folder, FolderNameError>> {
  const folders = await readFolders(storage)
  const order = getNextFolderOrder(folders)
  const draft = { id: createId(), name, order, system: false }
  return writeFolderIfValid(storage, draft, { folders, reservedNames })
}

export async function renameFolder(
  { storage }: RepositoryContext,
  folderId: string,
  name: string,
  reservedNames: string[],
): Promise<Result<Folder, FolderNameError>> {
  assertUserFolder(folderId)
  const folders = await readFolders(storage)
  const folder = folders.find(({ id }) => id === folderId)
  if (!folder) throw new Error(`No folder has folderId ${folderId}`)
  const draft = { ...folder, name }
  return writeFolderIfValid(storage, draft, { folders, reservedNames })
}

export async function deleteFolder(
  { storage }: RepositoryContext,
  folderId: string,
): Promise<void> {
  assertUserFolder(folderId)
  const words = await readRecords(
    storage,
    SAVED_WORD_KEY_PREFIX,
    savedWordSchema,
  )
  const moves = words
    .filter((word) => word.folderId === folderId)
    .map((word) => createWordWrite({ ...word, folderId: AUTO_SAVED_FOLDER_ID }))
  await storage.applyChanges([
    ...moves,
    createDeletion(FOLDER_KEY_PREFIX + folderId),
  ])
}

export async function reorderFolders(
  { storage }: RepositoryContext,
  folderIds: string[],
): Promise<void> {
  const folders = await readFolders(storage)
  const reordered = [
    ...folderIds.flatMap((folderId) =>
      folders.filter(({ id }) => id === folderId),
    ),
    // The extension may have created a folder since the caller read its list.
    ...folders.filter(({ id }) => !folderIds.includes(id)),
  ]
  await storage.applyChanges(
    reordered.flatMap((folder, order) =>
      folder.order === order ? [] : createFolderWrite({ ...folder, order }),
    ),
  )
}
