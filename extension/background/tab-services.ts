import { getAnnotationKey } from '@/core/reader/annotation-settings'
import { updateSettings } from '@/core/settings/update-settings'
import type { RecordStorage } from '@/core/storage/record-storage'

import { FILE_NAMES } from '../file-names'
import type { TabServices } from '../protocol/background-api'
import { readStrings, readStylesheet } from './bundled-files'
import type { PreferencesCache } from './preferences-cache'
import type { ServerApi } from './server-api'
import { readSiteEnabled, writeSiteEnabled } from './site-switch'
import { notifyActiveTabs, sendTabMessage, type Tab } from './tabs'

export type BackgroundContext = PreferencesCache & {
  storage: Record<'records' | 'translations', RecordStorage>
  api: ServerApi
}

/** Entry ids are hashes already, so XOR tells two sets apart. */
function computeChecksum(entryIds: ReadonlySet<number>): number {
  return [...entryIds].reduce((checksum, entryId) => checksum ^ entryId, 0)
}

export function createTabServices(
  { storage, api, getPreferences, refreshPreferences }: BackgroundContext,
  tab: Tab,
): TabServices {
  return {
    refreshPreferences,
    getStrings: readStrings,
    getStylesheet: readStylesheet,
    synthesizeSpeech: api.synthesizeSpeech,
    downloadAudio: api.downloadAudio,
    relayMessage: async (message) => sendTabMessage(tab.id, message),

    async getTabState() {
      const isSiteEnabled = await readSiteEnabled(tab)
      const { settings, isPremium, knownEntryIds } = getPreferences()
      const annotationKey =
        getAnnotationKey(settings) + computeChecksum(knownEntryIds)
      return { settings, isPremium, isSiteEnabled, annotationKey }
    },

    async updateSettings(patch) {
      const result = await updateSettings(storage.records, patch)
      await refreshPreferences()
      return result
    },

    async setSiteEnabled(options) {
      await writeSiteEnabled(tab, options)
      await notifyActiveTabs()
    },

    async injectScript(scriptName) {
      await chrome.scripting.executeScript({
        target: { tabId: tab.id },
        files: [FILE_NAMES[scriptName]],
      })
    },
  }
}
