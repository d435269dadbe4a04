import { create } from 'zustand'

import { type Preferences, readPreferences } from '@/core/reader/preferences'
import { DEFAULT_SETTINGS } from '@/core/settings/settings-schema'
import type { RecordStorage } from '@/core/storage/record-storage'

/** A read-only copy of the stored records. Changes go through the storage. */
export const usePreferencesStore = create<Preferences>(() => ({
  settings: DEFAULT_SETTINGS,
  isPremium: false,
  knownEntryIds: new Set(),
}))

export const preferencesActions = {
  async loadPreferences(storage: RecordStorage): Promise<void> {
    usePreferencesStore.setState(await readPreferences(storage))
  },
}
