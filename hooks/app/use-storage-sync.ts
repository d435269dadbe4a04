import { useEffect } from 'react'
import { AppState } from 'react-native'

import {
  preferencesActions,
  usePreferencesStore,
} from '@/controllers/stores/preferences.store'
import { PREFERENCE_KEY_PREFIXES } from '@/core/reader/preferences'
import { subscribeToKeys } from '@/core/storage/observable-storage'
import { i18n } from '@/i18n'

import { usePlatformServices } from '../use-platform-services'

/** Keeps the preferences and the interface language equal to the records. */
export function useStorageSync(): void {
  const { records } = usePlatformServices().storage

  useEffect(
    () =>
      subscribeToKeys(records, PREFERENCE_KEY_PREFIXES, () =>
        preferencesActions.loadPreferences(records),
      ),
    [records],
  )

  // MMKV does not report the writes of the extension's process.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') records.notifyExternalChange()
    })
    return () => subscription.remove()
  }, [records])

  useEffect(
    () =>
      usePreferencesStore.subscribe(({ settings: { uiLang } }) => {
        if (uiLang !== i18n.language) void i18n.changeLanguage(uiLang)
      }),
    [],
  )
}
