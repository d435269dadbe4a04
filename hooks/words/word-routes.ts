import { router } from 'expo-router'

import { browserActions } from '@/controllers/stores/browser.store'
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

export function openSourcePage(url: string): void {
  browserActions.openPage({ kind: 'web', url })
  openBrowserTab()
}
