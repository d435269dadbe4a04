import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { BookmarkList } from '@/components/history/bookmark-list'
import { BackHeader, Screen } from '@/components/ui/screen'
import { openInBrowser } from '@/hooks/browser/open-in-browser'
import { useBookmarks } from '@/hooks/home/use-bookmarks'
import { leaveScreen } from '@/utils/navigation.helpers'

export default function BookmarksScreen(): ReactElement {
  const { t } = useTranslation()
  const { bookmarks, removeBookmark } = useBookmarks()
  return (
    <Screen>
      <BackHeader title={t('home.screens.bookmarks')} onBack={leaveScreen} />
      <BookmarkList
        bookmarks={bookmarks}
        onOpen={({ url }) => openInBrowser({ kind: 'web', url })}
        onRemove={removeBookmark}
        onOpenStartPage={() => openInBrowser({ kind: 'start' })}
      />
    </Screen>
  )
}
