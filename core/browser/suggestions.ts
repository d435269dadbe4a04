import type { Dictionary } from '..'
import { parseAddress } from './address'
import { type Bookmark, findBookmark } from './bookmarks'
import { type DictionaryResults, searchDictionary } from './dictionary-search'
import { filterBookmarks, filterVisits } from './page-search'
import type { Visit } from './visits'

/** Few enough to leave the first dictionary entries above the keyboard. */
const MAX_MATCHING_PAGE_COUNT = 2
const MAX_UNFILTERED_PAGE_COUNT = 5

export type Suggestions = {
  /** The query as an address, if it is one. */
  url: string | null
  bookmarks: Bookmark[]
  visits: Visit[]
  words: DictionaryResults
}

export function buildSuggestions(
  query: string,
  sources: { dictionary: Dictionary; bookmarks: Bookmark[]; visits: Visit[] },
): Suggestions {
  const url = parseAddress(query)
  const pageCount = query.trim()
    ? MAX_MATCHING_PAGE_COUNT
    : MAX_UNFILTERED_PAGE_COUNT
  const bookmarks = filterBookmarks(sources.bookmarks, query).slice(
    0,
    pageCount,
  )
  const visits = filterVisits(sources.visits, query)
    .slice(0, pageCount + bookmarks.length)
    .filter(
      ({ page }) => page.kind !== 'web' || !findBookmark(bookmarks, page.url),
    )
    .slice(0, pageCount)
  const words = searchDictionary(sources.dictionary, url ? '' : query)
  return { url, bookmarks, visits, words }
}
