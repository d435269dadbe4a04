import { useTranslation } from 'react-i18next'

import { useBookmarksStore } from '@/controllers/stores/bookmarks.store'
import { formatHost } from '@/core/browser/address'
import {
  type Bookmark,
  planBookmarkRemoval,
  planBookmarkWrite,
} from '@/core/browser/bookmarks'

import { usePlatformServices } from '../use-platform-services'
import { applyUndoableChanges } from './apply-undoable-changes'

type Bookmarks = {
  bookmarks: Bookmark[]
  addBookmark: (page: { url: string; title: string }) => void
  removeBookmark: (bookmark: Bookmark) => void
}

export function useBookmarks(): Bookmarks {
  const { t } = useTranslation()
  const { storage, createId } = usePlatformServices()

  return {
    bookmarks: useBookmarksStore((state) => state.bookmarks),
    addBookmark: ({ url, title }) =>
      applyUndoableChanges(
        storage.records,
        planBookmarkWrite({
          id: createId(),
          url,
          title: title.trim() || formatHost(url),
          createdAt: new Date().toISOString(),
        }),
        t('bookmarks.added'),
      ),
    removeBookmark: (bookmark) =>
      applyUndoableChanges(
        storage.records,
        planBookmarkRemoval(bookmark),
        t('bookmarks.removed'),
      ),
  }
}
