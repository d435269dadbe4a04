import { router } from 'expo-router'

import { ALL_FOLDER_ID } from '@/core/saved-words/folders'

export function openFolderScreen(folderId: string): void {
  router.navigate({ pathname: '/words/[folderId]', params: { folderId } })
}

export function openKnownWordsScreen(): void {
  router.navigate('/words/known')
}

export function openExportScreen(folderId = ALL_FOLDER_ID): void {
  router.navigate({ pathname: '/export', params: { folderId } })
}

export function openBrowserTab(): void {
  router.navigate('/')
}
