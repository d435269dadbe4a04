import { createContext, use, useState } from 'react'

import {
  dictionaryActions,
  useDictionaryStore,
} from '@/controllers/stores/dictionary.store'
import {
  createDictionaryUpdater,
  type DictionaryUpdater,
} from '@/core/dictionary-update/dictionary-updater'
import {
  createPurchaseSession,
  type PurchaseSession,
} from '@/core/premium/purchase-session'
import type { PlatformServices } from '@/services/platform-services'

import { usePlatformServices } from '../use-platform-services'

/** Work that continues after the screen that started it has closed. */
export type AppSessions = {
  purchaseSession: PurchaseSession
  dictionaryUpdater: DictionaryUpdater
}

export const AppSessionsContext = createContext<AppSessions | null>(null)

function createAppSessions(services: PlatformServices): AppSessions {
  const { api, billing, dictionaryFiles: files, storage } = services
  return {
    purchaseSession: createPurchaseSession({
      api,
      billing,
      storage: storage.records,
    }),
    dictionaryUpdater: createDictionaryUpdater({
      api,
      files,
      getActiveVersion: () =>
        useDictionaryStore.getState().dictionary?.version ??
        files.bundledVersion,
      onInstalled: dictionaryActions.setDictionary,
    }),
  }
}

/** For the root layout, which provides the result as `AppSessionsContext`. */
export function useCreateAppSessions(): AppSessions {
  const services = usePlatformServices()
  const [sessions] = useState(() => createAppSessions(services))
  return sessions
}

export function useAppSessions(): AppSessions {
  const sessions = use(AppSessionsContext)
  if (!sessions) throw new Error('AppSessionsContext has no provider')
  return sessions
}
