import { create } from 'zustand'

import { type Bookmark, readBookmarks } from '@/core/browser/bookmarks'
import type { RecordStorage } from '@/core/storage/record-storage'

/** A read-only copy of the stored records. Changes go through the storage. */
export const useBookmarksStore = create<{ bookmarks: Bookmark[] }>(() => ({
  bookmarks: [],
}))

export const bookmarksActions = {
  async loadBookmarks(storage: RecordStorage): Promise<void> {
    useBookmarksStore.setState({ bookmarks: await readBookmarks(storage) })
  },
}
