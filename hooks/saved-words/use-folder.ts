import { router, useFocusEffect } from 'expo-router'
import { useCallback, useMemo } from 'react'

import type { WordsState } from '@/controllers/stores/words.store'
import { SYSTEM_FOLDERS } from '@/core/saved-words/folders'
import type { Folder, SavedWord } from '@/core/saved-words/schemas'
import { selectFolderWords } from '@/core/saved-words/word-list'

/** Returns to the folder list once the folder no longer exists. */
export function useFolder(
  folderId: string,
  { status, folders, words }: WordsState,
): { folder: Folder | undefined; folderWords: SavedWord[] } {
  const folder = [...SYSTEM_FOLDERS, ...folders].find(
    ({ id }) => id === folderId,
  )
  const folderWords = useMemo(
    () => selectFolderWords(words, folderId),
    [words, folderId],
  )
  const isMissing = status === 'ready' && !folder

  useFocusEffect(
    useCallback(() => {
      if (isMissing) router.dismissTo('/words')
    }, [isMissing]),
  )

  return { folder, folderWords }
}
