import { router } from 'expo-router'

import { listStoriesForLevel, type Story } from '@/constants/stories'
import { browserActions } from '@/controllers/stores/browser.store'
import type { Bookmark } from '@/core/browser/bookmarks'
import type { HomeScreenName } from '@/core/browser/view-models'
import type { Visit } from '@/core/browser/visits'

import { useSettings } from '../use-settings'
import { useBookmarks } from './use-bookmarks'
import { useHistory } from './use-history'

export type StartPageModel = {
  /** The closest to the learner's level first. */
  stories: Story[]
  bookmarks: Bookmark[]
  visits: Visit[]
  onOpenStory: (story: Story) => void
  onOpenUrl: (url: string) => void
  onOpenVisit: (visit: Visit) => void
  onOpenScreen: (name: HomeScreenName) => void
}

export function openHomeScreen(name: HomeScreenName): void {
  router.navigate(`/${name}`)
}

export function useStartPage(): StartPageModel {
  const { openPage } = browserActions
  const { visits, openVisit } = useHistory(openPage)
  return {
    stories: listStoriesForLevel(useSettings().targetLevel),
    bookmarks: useBookmarks().bookmarks,
    visits,
    onOpenStory: ({ id }) => openPage({ kind: 'story', storyId: id }),
    onOpenUrl: (url) => openPage({ kind: 'web', url }),
    onOpenVisit: openVisit,
    onOpenScreen: openHomeScreen,
  }
}
