import { isWebUrl } from './address'
import type { LoadFailure, TabEntry } from './tab-history'

/** From 0 to 1, keyed by the `id` of a tab entry. */
export type LoadProgress = Partial<Record<number, number>>

/** The fields that every WebView load event carries. */
export type LoadEvent = Pick<
  TabEntry,
  'url' | 'title' | 'canGoBack' | 'canGoForward'
>

/** Android reports `about:blank` or a `data:` URL for a generated page. */
function getLocationPatch(
  entry: TabEntry,
  { url, title, canGoBack, canGoForward }: LoadEvent,
): Partial<TabEntry> {
  return entry.source.kind === 'web' && isWebUrl(url)
    ? { url, title, canGoBack, canGoForward }
    : {}
}

export function getStartPatch(
  entry: TabEntry,
  event: LoadEvent & { loading?: boolean },
): Partial<TabEntry> {
  // Android sends this event for each history entry, its error page included.
  if (entry.failure && event.loading === false && event.url === entry.url)
    return {}
  const location = getLocationPatch(entry, event)
  return { ...location, requestedUrl: location.url ?? entry.url, failure: null }
}

export function getProgressPatch(
  entry: TabEntry,
  event: LoadEvent,
  progress: number,
): Partial<TabEntry> {
  const isLoading = progress < 1
  if (isLoading || entry.failure) return { isLoading }
  const location = getLocationPatch(entry, event)
  return { ...location, isLoading, loadedUrl: location.url ?? entry.loadedUrl }
}

/** In a provisional failure on iOS, `event.url` is the page that stays loaded. */
export function getFailurePatch(
  entry: TabEntry,
  event: LoadEvent & { didFailProvisionalNavigation?: boolean },
  reason: LoadFailure['reason'],
): Partial<TabEntry> {
  return event.didFailProvisionalNavigation
    ? {
        isLoading: false,
        url: entry.requestedUrl,
        failure: { reason, previousUrl: entry.loadedUrl },
      }
    : {
        ...getLocationPatch(entry, event),
        isLoading: false,
        failure: { reason, previousUrl: null },
      }
}
