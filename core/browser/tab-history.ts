import { removeFragment } from './address'
import type { DocumentSource, PageSource } from './page-source'

/** The origin of the pages that the app generates. It never resolves. */
export const LOCAL_PAGE_URL = 'https://diandu.invalid/'

export type LoadFailure = {
  reason: 'offline' | 'failed'
  /**
   * The page still loaded behind the error. iOS keeps it when a navigation
   * fails; Android replaces it with a history entry for the error.
   */
  previousUrl: string | null
}

/**
 * One step of the tab's history, shown in a WebView of its own. Links that the
 * learner follows from a web page add to that WebView's history instead.
 */
export type TabEntry = {
  /** The WebView's key. A new `id` creates the WebView again. */
  id: number
  source: PageSource
  /** The address being shown or loaded. */
  url: string
  /** The address of the last load that started. */
  requestedUrl: string
  /** The address of the last web page that finished loading. */
  loadedUrl: string | null
  title: string
  isLoading: boolean
  canGoBack: boolean
  canGoForward: boolean
  failure: LoadFailure | null
}

export type EntryUpdate = (entry: TabEntry) => Partial<TabEntry>

export type TabHistory = { entries: TabEntry[]; index: number }

function createEntry(id: number, source: PageSource): TabEntry {
  const url = source.kind === 'web' ? source.url : LOCAL_PAGE_URL
  return {
    id,
    source,
    url,
    requestedUrl: url,
    loadedUrl: null,
    title: '',
    isLoading: source.kind === 'web',
    canGoBack: false,
    canGoForward: false,
    failure: null,
  }
}

export const INITIAL_TAB_HISTORY: TabHistory = {
  entries: [createEntry(1, { kind: 'start' })],
  index: 0,
}

function getNextId({ entries }: TabHistory): number {
  return Math.max(...entries.map(({ id }) => id)) + 1
}

export function getCurrentEntry({ entries, index }: TabHistory): TabEntry {
  return entries[index]
}

/** What `entry` shows now, after any links followed in it. */
export function getDocumentSource({
  source,
  url,
}: Pick<TabEntry, 'source' | 'url'>): DocumentSource | null {
  if (source.kind === 'start') return null
  return source.kind === 'web' ? { kind: 'web', url } : source
}

/** Changes whenever the tab shows another document. */
export function getDocumentKey({ id, url, failure }: TabEntry): string {
  return JSON.stringify([id, removeFragment(url), failure])
}

/** The address of a web page or of the article in reader view. */
export function getWebUrl({ source, url }: TabEntry): string | null {
  if (source.kind === 'article') return source.url
  return source.kind === 'web' ? url : null
}

/**
 * The entries that have a WebView: the current one, and the last web page
 * before it, so that Back returns to that page as it was, even offline.
 */
export function listMountedEntries(history: TabHistory): TabEntry[] {
  const previous = history.entries
    .slice(0, history.index)
    .filter(({ source }) => source.kind === 'web')
    .slice(-1)
  const current = getCurrentEntry(history)
  return current.source.kind === 'start' ? previous : [...previous, current]
}

export function pushEntry(history: TabHistory, source: PageSource): TabHistory {
  const index = history.index + 1
  const entry = createEntry(getNextId(history), source)
  return { entries: [...history.entries.slice(0, index), entry], index }
}

/** Leaves only the start page, and so unmounts every WebView. */
export function closeEntries(history: TabHistory): TabHistory {
  return pushEntry({ ...history, index: -1 }, { kind: 'start' })
}

function applyPatch(entry: TabEntry, patch: Partial<TabEntry>): TabEntry {
  const isUnchanged = Object.entries(patch).every(
    ([key, value]) => entry[key as keyof TabEntry] === value,
  )
  return isUnchanged ? entry : { ...entry, ...patch }
}

/** Returns `history` itself when the patch changes nothing, so nothing renders. */
export function updateEntry(
  history: TabHistory,
  id: number,
  getPatch: EntryUpdate,
): TabHistory {
  const entries = history.entries.map((entry) =>
    entry.id === id ? applyPatch(entry, getPatch(entry)) : entry,
  )
  const isUnchanged = entries.every(
    (entry, index) => entry === history.entries[index],
  )
  return isUnchanged ? history : { ...history, entries }
}

/** Loads the entry's latest address again, in a new WebView. */
export function recreateEntry(
  history: TabHistory,
  { id, source, url }: TabEntry,
): TabHistory {
  const latestSource =
    source.kind === 'web' ? { ...source, url, restoresScroll: true } : source
  return updateEntry(history, id, () =>
    createEntry(getNextId(history), latestSource),
  )
}

/** `step` is -1 for Back and 1 for Forward. */
export function moveInHistory(history: TabHistory, step: number): TabHistory {
  const moved = { ...history, index: history.index + step }
  const mountedEntries = listMountedEntries(history)
  return listMountedEntries(moved)
    .filter((entry) => !mountedEntries.includes(entry))
    .reduce(recreateEntry, moved)
}
