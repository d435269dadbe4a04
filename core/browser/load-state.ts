import { isWebUrl } from './address'
import type { LoadFailure, TabEntry } from './tab-history'

/** The fields that every WebView load event carries. */
type LoadEvent = Pick<TabEntry, 'url' | 'title' | 'canGoBack' | 'canGoForward'>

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
  if (progress < 1 || entry.failure) return { progress }
  const location = getLocationPatch(entry, event)
  return { ...location, progress, loadedUrl: location.url ?? entry.loadedUrl }
}

/** In a provisional failure on iOS, `event.url` is the page that stays loaded. */
export function getFailurePatch(
  entry: TabEntry,
  event: LoadEvent & { didFailProvisionalNavigation?: boolean },
  reason: LoadFailure['reason'],
): Partial<TabEntry> {
  return event.didFailProvisionalNavigation
    ? {
        progress: 1,
        url: entry.requestedUrl,
        failure: { reason, previousUrl: entry.loadedUrl },
      }
    : {
        ...getLocationPatch(entry, event),
        progress: 1,
        failure: { reason, previousUrl: null },
      }
}
