import * as z from 'zod'

import { type Preferences, readPreferences } from '@/core/reader/preferences'
import {
  DEFAULT_SETTINGS,
  settingsSchema,
} from '@/core/settings/settings-schema'
import type { RecordStorage } from '@/core/storage/record-storage'
import { parseJson } from '@/core/storage/records'

const cacheSchema = z.object({
  settings: settingsSchema,
  isPremium: z.boolean(),
  knownEntryIds: z.array(z.int()).transform((ids) => new Set(ids)),
})

const DEFAULT_PREFERENCES: Preferences = {
  settings: DEFAULT_SETTINGS,
  isPremium: false,
  knownEntryIds: new Set(),
}

export type PreferencesCache = {
  getPreferences: () => Preferences
  /** Keeps the cached copy when the records are unreadable. Never rejects. */
  refreshPreferences: () => Promise<void>
}

function serializePreferences(preferences: Preferences): string {
  const knownEntryIds = [...preferences.knownEntryIds]
  return JSON.stringify({ ...preferences, knownEntryIds })
}

/**
 * A copy of the app's preferences in the browser's own storage, so that a
 * restarted background script answers a lookup with no native message.
 */
export async function loadPreferencesCache(
  records: RecordStorage,
  onChange: () => void,
): Promise<PreferencesCache> {
  const stored = await chrome.storage.local.get<{ preferences?: string }>(
    'preferences',
  )
  let current: Preferences =
    parseJson(cacheSchema, stored.preferences ?? null) ?? DEFAULT_PREFERENCES
  let lastRefresh = Promise.resolve()
  let isRefreshQueued = false

  async function readLatest(): Promise<void> {
    isRefreshQueued = false
    const latest = await readPreferences(records)
    const json = serializePreferences(latest)
    if (json === serializePreferences(current)) return
    current = latest
    onChange()
    await chrome.storage.local.set({ preferences: json })
  }

  return {
    getPreferences: () => current,
    refreshPreferences() {
      // A read in progress may predate the caller's write, so callers share
      // only a read that has not started.
      if (!isRefreshQueued) {
        isRefreshQueued = true
        lastRefresh = lastRefresh.then(readLatest).catch(() => undefined)
      }
      return lastRefresh
    },
  }
}
