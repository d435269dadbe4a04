import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { BookmarkList } from '@/components/history/bookmark-list'
import { BackHeader } from '@/components/ui/headers'
import { Screen } from '@/components/ui/screen'
import { useBrowserTab } from '@/hooks/browser/use-browser-tab'
import { useBookmarks } from '@/hooks/history/use-bookmarks'
import { leaveScreen } from '@/utils/navigation.helpers'

export default function BookmarksScreen(): ReactElement {
  const { t } = useTranslation()
  const browserTab = useBrowserTab()
  const { bookmarks, removeBookmark } = useBookmarks()
  return (
    <Screen>
      <BackHeader title={t('home.screens.bookmarks')} onBack={leaveScreen} />
      <BookmarkList
        bookmarks={bookmarks}
        onOpen={({ url }) => browserTab.openUrl(url)}
        onRemove={removeBookmark}
        onOpenStartPage={browserTab.openStartPage}
      />
    </Screen>
  )
}
