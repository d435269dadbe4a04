import { useCallback } from 'react'

import { usePreferencesStore } from '@/controllers/stores/preferences.store'
import type { Settings } from '@/core/settings/settings-schema'
import { updateSettings } from '@/core/settings/update-settings'
import { openPremiumScreen } from '@/utils/navigation.helpers'
import { showSaveFailure } from '@/utils/toast.helpers'

import { usePlatformServices } from './use-platform-services'

/** The effective settings, with Premium gating applied. */
export function useSettings(): Settings {
  return usePreferencesStore((state) => state.settings)
}

/** Resolves to whether the change was stored. */
export type UpdateSettings = (patch: Partial<Settings>) => Promise<boolean>

/** A free learner's change to a Premium setting opens the Premium screen. */
export function useUpdateSettings(): UpdateSettings {
  const { storage } = usePlatformServices()

  return useCallback(
    async (patch) => {
      try {
        const result = await updateSettings(storage.records, patch)
        if (!result.ok) openPremiumScreen()
        return result.ok
      } catch {
        showSaveFailure()
        return false
      }
    },
    [storage],
  )
}
