import type { ReactElement } from 'react'

import type { Bookmark } from '@/core/browser/bookmarks'
import { filterBookmarks } from '@/core/browser/page-search'

import type { ListSection } from '../ui/grouped-list'
import { BookmarkRow } from './page-rows'
import { SearchablePageList } from './searchable-page-list'

type Props = {
  bookmarks: Bookmark[]
  onOpen: (bookmark: Bookmark) => void
  onRemove: (bookmark: Bookmark) => void
  onOpenStartPage: () => void
}

export function BookmarkList({
  bookmarks,
  onOpen,
  onRemove,
  onOpenStartPage,
}: Props): ReactElement {
  function listSections(query: string): ListSection[] {
    const rows = filterBookmarks(bookmarks, query).map((bookmark) => (
      <BookmarkRow
        key={bookmark.id}
        bookmark={bookmark}
        onOpen={() => onOpen(bookmark)}
        onRemove={() => onRemove(bookmark)}
      />
    ))
    return [{ key: 'bookmarks', rows }]
  }

  return (
    <SearchablePageList
      kind='bookmarks'
      isEmpty={bookmarks.length === 0}
      listSections={listSections}
      onOpenStartPage={onOpenStartPage}
    />
  )
}
