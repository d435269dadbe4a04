import { create, createStore } from 'zustand'

import {
  getProgressPatch,
  type LoadEvent,
  type LoadProgress,
} from '@/core/browser/load-state'
import type { PageSource } from '@/core/browser/page-source'
import {
  closeEntries,
  type EntryUpdate,
  getCurrentEntry,
  INITIAL_TAB_HISTORY,
  moveInHistory,
  pushEntry,
  recreateEntry,
  type TabEntry,
  type TabHistory,
  updateEntry,
} from '@/core/browser/tab-history'

export const useBrowserStore = create<TabHistory>(() => INITIAL_TAB_HISTORY)

/** Apart from the history, so that a progress event renders only the bar. */
export const loadProgressStore = createStore<LoadProgress>(() => ({}))

export const browserActions = {
  openPage(source: PageSource): void {
    useBrowserStore.setState((history) => {
      const isOnStartPage = getCurrentEntry(history).source.kind === 'start'
      return isOnStartPage && source.kind === 'start'
        ? history
        : pushEntry(history, source)
    })
  },
  closePages(): void {
    useBrowserStore.setState(closeEntries)
  },
  moveInHistory(step: -1 | 1): void {
    useBrowserStore.setState((history) => moveInHistory(history, step))
  },
  updateEntry(id: number, getPatch: EntryUpdate): void {
    useBrowserStore.setState((history) => updateEntry(history, id, getPatch))
  },
  reportProgress(id: number, event: LoadEvent, progress: number): void {
    browserActions.updateEntry(id, (entry) =>
      getProgressPatch(entry, event, progress),
    )
    // A finished load leaves the bar empty for the next one.
    loadProgressStore.setState({ [id]: progress < 1 ? progress : 0 })
  },
  recreateEntry(entry: TabEntry): void {
    useBrowserStore.setState((history) => recreateEntry(history, entry))
  },
}
