import { getPageId, type PageReference } from './page-source'

export const VISIT_KEY_PREFIX = 'visit:'
export const LAST_PAGE_KEY = 'lastPage'

type PageKeys = {
  visit: string
  scroll: string
  readerScroll: string
  /** Only a pasted text has its content stored. */
  content: string
}

/** Every key of the history store that belongs to `page`. */
export function getPageKeys(page: PageReference): PageKeys {
  const pageId = getPageId(page)
  return {
    visit: VISIT_KEY_PREFIX + pageId,
    scroll: `scroll:${pageId}`,
    readerScroll: `readerScroll:${pageId}`,
    content: `content:${pageId}`,
  }
}
