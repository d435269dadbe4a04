import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { useEffect, useState } from 'react'

import { dictionaryActions } from '@/controllers/stores/dictionary.store'
import { preferencesActions } from '@/controllers/stores/preferences.store'
import {
  deleteObsoleteFiles,
  openNewestDictionary,
} from '@/core/dictionary-update/installed-dictionary'
import { initializeLanguages } from '@/core/settings/device-languages'
import { initializeSchemaVersion } from '@/core/storage/schema-version'
import { loadFonts } from '@/services/fonts.service'
import type { PlatformServices } from '@/services/platform-services'

import { usePlatformServices } from '../use-platform-services'
import type { AppSessions } from './use-app-sessions'

void preventAutoHideAsync()

type StartupStatus = 'loading' | 'ready' | 'failed'
type Startup = { status: StartupStatus; retry: () => void }

async function loadRecords(services: PlatformServices): Promise<void> {
  const { records } = services.storage
  // A full disk must not prevent reading; the next launch repeats these writes.
  await Promise.allSettled([
    initializeSchemaVersion(records),
    initializeLanguages(records, services.getLanguageTags()),
  ])
  await preferencesActions.loadPreferences(records)
}

async function loadDictionary(services: PlatformServices): Promise<void> {
  const dictionary = await openNewestDictionary(services.dictionaryFiles)
  dictionaryActions.setDictionary(dictionary)
  await deleteObsoleteFiles(services.dictionaryFiles, dictionary.version)
}

/** Loads what the first screen needs, behind the splash screen. */
export function useStartup({ purchaseSession }: AppSessions): Startup {
  const services = usePlatformServices()
  const [status, setStatus] = useState<StartupStatus>('loading')

  useEffect(() => {
    if (status !== 'loading') {
      hide()
      return
    }
    Promise.all([
      loadFonts(),
      loadRecords(services),
      loadDictionary(services),
      purchaseSession.loadEntitlement(),
    ])
      .then(() => setStatus('ready'))
      .catch(() => setStatus('failed'))
  }, [services, purchaseSession, status])

  // A billing event writes the entitlement, which must be loaded by then.
  useEffect(() => {
    if (status === 'ready') return purchaseSession.subscribeToBilling()
  }, [purchaseSession, status])

  return { status, retry: () => setStatus('loading') }
}
