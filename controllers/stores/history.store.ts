import { create } from 'zustand'

import {
  applyVisitChanges,
  readVisits,
  type Visit,
} from '@/core/browser/visits'
import type { RecordChange, RecordStorage } from '@/core/storage/record-storage'

/** A read-only copy of the stored visits, newest first. */
export const useHistoryStore = create<{ visits: Visit[] }>(() => ({
  visits: [],
}))

export const historyActions = {
  async loadVisits(storage: RecordStorage): Promise<void> {
    useHistoryStore.setState({ visits: await readVisits(storage) })
  },
  applyChanges(changes: RecordChange[]): void {
    useHistoryStore.setState(({ visits }) => ({
      visits: applyVisitChanges(visits, changes),
    }))
  },
}
