import { router } from 'expo-router'

import type { HomeScreenName } from '@/core/browser/view-models'
import { ALL_FOLDER_ID } from '@/core/saved-words/folders'

/** A screen that a deep link opened may have none behind it. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

export function openPremiumScreen(): void {
  router.navigate('/premium')
}

export function openHomeScreen(name: HomeScreenName): void {
  router.navigate(`/${name}`)
}

export function openFolderScreen(folderId: string): void {
  router.navigate({ pathname: '/words/[folderId]', params: { folderId } })
}

export function openKnownWordsScreen(): void {
  router.navigate('/words/known')
}

export function openExportScreen(folderId = ALL_FOLDER_ID): void {
  router.navigate({ pathname: '/export', params: { folderId } })
}
