import { useEffect, useState } from 'react'

import { bookmarksActions } from '@/controllers/stores/bookmarks.store'
import {
  browserActions,
  useBrowserStore,
} from '@/controllers/stores/browser.store'
import { historyActions } from '@/controllers/stores/history.store'
import { isSameDocument } from '@/core/browser/address'
import { BOOKMARK_KEY_PREFIX } from '@/core/browser/bookmarks'
import { isReadingSource } from '@/core/browser/page-source'
import { readLastPage, writeLastPage } from '@/core/browser/reading-position'
import { getCurrentEntry, getDocumentSource } from '@/core/browser/tab-history'
import { subscribeToKeys } from '@/core/storage/observable-storage'
import type { AppStorage, RecordStorage } from '@/core/storage/record-storage'
import { getEntryTitle } from '@/utils/reading-document.helpers'

import { canOpenSource, recordVisit } from '../history/use-history'
import { usePlatformServices } from '../use-platform-services'

/** Android reports a failed load as finished just before it reports the error. */
const LOAD_ERROR_DELAY_MS = 100

async function restoreBrowser({ records, history }: AppStorage): Promise<void> {
  await bookmarksActions.loadBookmarks(records)
  await historyActions.loadVisits(history)
  const source = await readLastPage(history)
  // Another screen can have opened a page before the tab was first shown.
  const isUnused = useBrowserStore.getState().entries.length === 1
  if (isUnused && canOpenSource(source)) browserActions.openPage(source)
}

function recordEntry(storage: RecordStorage, entryId: number): void {
  const entry = useBrowserStore
    .getState()
    .entries.find(({ id }) => id === entryId)
  const source = entry && !entry.failure && getDocumentSource(entry)
  if (!source) return
  // A page that redirects at once is already loading the next one.
  if (
    source.kind === 'web' &&
    !isSameDocument(source.url, entry.loadedUrl ?? '')
  )
    return
  recordVisit(storage, source, getEntryTitle(entry)).catch(() => undefined)
}

/**
 * Loads the bookmarks and the history, reopens the last page, and records each
 * page from then on. Returns false until the tab has its first page. Reading
 * works without these records, so a storage failure shows no notice.
 */
export function useBrowserRecords(): boolean {
  const { storage } = usePlatformServices()
  const { records, history } = storage
  const { id, source, url, loadedUrl, title, isLoading, failure } =
    useBrowserStore(getCurrentEntry)
  const [isRestored, setIsRestored] = useState(false)

  useEffect(() => {
    restoreBrowser(storage)
      .catch(() => undefined)
      .then(() => setIsRestored(true))
  }, [storage])

  useEffect(
    () =>
      subscribeToKeys(records, [BOOKMARK_KEY_PREFIX], () =>
        bookmarksActions.loadBookmarks(records),
      ),
    [records],
  )

  useEffect(
    () =>
      history.subscribe((changes) =>
        changes
          ? historyActions.applyChanges(changes)
          : historyActions.loadVisits(history),
      ),
    [history],
  )

  useEffect(() => {
    if (!isRestored) return
    const lastPage = getDocumentSource({ source, url })
    writeLastPage(history, lastPage).catch(() => undefined)
  }, [history, isRestored, source, url])

  const isLoaded = !isLoading && !failure
  useEffect(() => {
    if (isReadingSource(source)) {
      recordEntry(history, id)
    } else if (loadedUrl && isLoaded) {
      // Not canceled on a change: a page that is left at once was still visited.
      setTimeout(() => recordEntry(history, id), LOAD_ERROR_DELAY_MS)
    }
  }, [history, id, source, loadedUrl, title, isLoaded])

  return isRestored
}
