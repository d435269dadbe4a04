import { create } from 'zustand'

import {
  type EntryUpdate,
  INITIAL_TAB_HISTORY,
  moveInHistory,
  type PageSource,
  pushEntry,
  recreateEntry,
  type TabEntry,
  type TabHistory,
  updateEntry,
} from '@/core/browser/tab-history'

export const useBrowserStore = create<TabHistory>(() => INITIAL_TAB_HISTORY)

export const browserActions = {
  openPage(source: PageSource): void {
    useBrowserStore.setState((history) => pushEntry(history, source))
  },
  moveInHistory(step: -1 | 1): void {
    useBrowserStore.setState((history) => moveInHistory(history, step))
  },
  updateEntry(id: number, getPatch: EntryUpdate): void {
    useBrowserStore.setState((history) => updateEntry(history, id, getPatch))
  },
  recreateEntry(entry: TabEntry): void {
    useBrowserStore.setState((history) => recreateEntry(history, entry))
  },
}
