import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { useEffect, useState } from 'react'

import { dictionaryActions } from '@/controllers/stores/dictionary.store'
import { preferencesActions } from '@/controllers/stores/preferences.store'
import { openDictionary } from '@/core'
import { initializeSchemaVersion } from '@/core/storage/schema-version'
import { loadFonts } from '@/services/fonts.service'
import type { PlatformServices } from '@/services/platform-services'

import { usePlatformServices } from './use-platform-services'

void preventAutoHideAsync()

type StartupStatus = 'loading' | 'ready' | 'failed'

async function loadRecords({ storage }: PlatformServices): Promise<void> {
  // A full disk must not prevent reading; the next launch writes the version.
  await initializeSchemaVersion(storage.records).catch(() => undefined)
  await preferencesActions.loadPreferences(storage.records)
}

async function loadDictionary(services: PlatformServices): Promise<void> {
  const bytes = await services.dictionaryFiles.readBundled()
  dictionaryActions.setDictionary(openDictionary(bytes))
}

/** Loads what the first screen needs, behind the splash screen. */
export function useStartup(): { status: StartupStatus; retry: () => void } {
  const services = usePlatformServices()
  const [status, setStatus] = useState<StartupStatus>('loading')

  useEffect(() => {
    if (status !== 'loading') {
      hide()
      return
    }
    Promise.all([loadFonts(), loadRecords(services), loadDictionary(services)])
      .then(() => setStatus('ready'))
      .catch(() => setStatus('failed'))
  }, [services, status])

  return { status, retry: () => setStatus('loading') }
}
