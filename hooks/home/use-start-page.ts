import { listStoriesForLevel, type Story } from '@/constants/stories'
import { browserActions } from '@/controllers/stores/browser.store'
import type { Bookmark } from '@/core/browser/bookmarks'
import type { HomeScreenName } from '@/core/browser/view-models'
import type { Visit } from '@/core/browser/visits'
import { openHomeScreen } from '@/utils/navigation.helpers'

import { useBookmarks } from '../history/use-bookmarks'
import { useHistory } from '../history/use-history'
import { useSettings } from '../use-settings'

type StartPageModel = {
  /** The closest to the learner's level first. */
  stories: Story[]
  bookmarks: Bookmark[]
  visits: Visit[]
  onOpenStory: (story: Story) => void
  onOpenUrl: (url: string) => void
  onOpenVisit: (visit: Visit) => void
  onOpenScreen: (name: HomeScreenName) => void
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
