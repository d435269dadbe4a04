import * as z from 'zod'

import {
  type BackupSection,
  selectMissingEntries,
} from '../backup/backup-section'
import type { RecordChange, RecordStorage } from '../storage/record-storage'
import { createDeletion, createWrite, readRecords } from '../storage/records'
import { isSameDocument, isWebUrl } from './address'

export const BOOKMARK_KEY_PREFIX = 'bookmark:'

const bookmarkSchema = z.object({
  id: z.string().min(1),
  url: z.string().refine(isWebUrl),
  title: z.string(),
  /** The character on the bookmark's tile, where the title has no suitable one. */
  symbol: z.string().optional(),
  createdAt: z.iso.datetime(),
  /** A tombstone for a default bookmark, which otherwise has no record. */
  isRemoved: z.boolean().optional(),
})

export type Bookmark = z.infer<typeof bookmarkSchema>

/** Two sites in Simplified characters and two in Traditional. */
const DEFAULT_BOOKMARKS: Bookmark[] = [
  {
    id: 'default-wikipedia',
    url: 'https://zh.wikipedia.org/zh-cn/',
    title: 'Wikipedia',
    symbol: '维',
  },
  {
    id: 'default-bbc',
    url: 'https://www.bbc.com/zhongwen/simp',
    title: 'BBC News',
    symbol: '新',
  },
  {
    id: 'default-wikisource',
    url: 'https://zh.wikisource.org/zh-hant/',
    title: 'Wikisource',
    symbol: '書',
  },
  {
    id: 'default-cna',
    url: 'https://www.cna.com.tw/',
    title: 'CNA',
    symbol: '聞',
  },
].map((site) => ({ ...site, createdAt: new Date(0).toISOString() }))

/** The stored bookmarks, newest first, then the defaults that were not removed. */
export async function readBookmarks(
  storage: RecordStorage,
): Promise<Bookmark[]> {
  const stored = await readRecords(storage, BOOKMARK_KEY_PREFIX, bookmarkSchema)
  const storedIds = new Set(stored.map(({ id }) => id))
  return stored
    .filter(({ isRemoved }) => !isRemoved)
    .sort(
      (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
    )
    .concat(DEFAULT_BOOKMARKS.filter(({ id }) => !storedIds.has(id)))
}

export function findBookmark(
  bookmarks: Bookmark[],
  url: string,
): Bookmark | undefined {
  return bookmarks.find((bookmark) => isSameDocument(bookmark.url, url))
}

export function planBookmarkWrite(bookmark: Bookmark): RecordChange[] {
  return [createWrite(BOOKMARK_KEY_PREFIX + bookmark.id, bookmark)]
}

export function planBookmarkRemoval(bookmark: Bookmark): RecordChange[] {
  return DEFAULT_BOOKMARKS.some(({ id }) => id === bookmark.id)
    ? planBookmarkWrite({ ...bookmark, isRemoved: true })
    : [createDeletion(BOOKMARK_KEY_PREFIX + bookmark.id)]
}

/** A restore skips an address that is already bookmarked under another id. */
export const bookmarkBackupSection: BackupSection<Bookmark> = {
  keyPrefix: BOOKMARK_KEY_PREFIX,
  schema: bookmarkSchema,
  isValidEntry: (id, bookmark) => id === bookmark.id,
  mergeEntries(backupEntries, storedRecords) {
    const storedUrls = new Set(
      [...storedRecords.values()]
        .filter(({ isRemoved }) => !isRemoved)
        .map(({ url }) => url),
    )
    return selectMissingEntries(backupEntries, storedRecords).filter(
      ([, { url }]) => !storedUrls.has(url),
    )
  },
}
