import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { usePreferencesStore } from '@/controllers/stores/preferences.store'
import type { Settings } from '@/core/settings/settings-schema'
import { updateSettings } from '@/core/settings/update-settings'
import { showToast } from '@/utils/toast.helpers'

import { usePlatformServices } from './use-platform-services'
import { openPremiumScreen } from './use-premium-gate'

/** The effective settings, with Premium gating applied. */
export function useSettings(): Settings {
  return usePreferencesStore((state) => state.settings)
}

/** Resolves to whether the change was stored. */
export type UpdateSettings = (patch: Partial<Settings>) => Promise<boolean>

/** A free learner's change to a Premium setting opens the Premium screen. */
export function useUpdateSettings(): UpdateSettings {
  const { storage } = usePlatformServices()
  const { t } = useTranslation()

  return useCallback(
    async (patch) => {
      try {
        const result = await updateSettings(storage.records, patch)
        if (!result.ok) openPremiumScreen()
        return result.ok
      } catch {
        showToast({ kind: 'error', message: t('common.saveFailed') })
        return false
      }
    },
    [storage, t],
  )
}
