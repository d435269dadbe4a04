// The browser unloads this script whenever it is idle. It therefore keeps no
// page state, and loads each resource on the first request that needs it.
import { BUNDLE_IDENTIFIER } from '@/constants/app'
import { PREFERENCE_KEY_PREFIXES } from '@/core/reader/preferences'
import {
  createObservableStorage,
  subscribeToKeys,
} from '@/core/storage/observable-storage'

import { memoizeAsync } from '../memoize-async'
import type { BackgroundReply } from '../protocol/background-api'
import type { NativeRequest } from '../protocol/native-messages'
import { readApiUrl, readDictionary } from './bundled-files'
import { createNativeStorage } from './native-storage'
import { loadPreferencesCache } from './preferences-cache'
import { assertEntitlement } from './premium-methods'
import { parseRequest } from './request-schemas'
import { createServerApi } from './server-api'
import { createTabControllers } from './tab-controllers'
import { type BackgroundContext, createTabServices } from './tab-services'
import { findRequestTab, notifyActiveTabs } from './tabs'

function sendNativeMessage(request: NativeRequest): Promise<unknown> {
  return chrome.runtime.sendNativeMessage(BUNDLE_IDENTIFIER, request)
}

const loadContext = memoizeAsync(async (): Promise<BackgroundContext> => {
  const storage = {
    records: createNativeStorage('records', sendNativeMessage),
    translations: createNativeStorage('translations', sendNativeMessage),
  }
  const [apiUrl, preferencesCache] = await Promise.all([
    readApiUrl(),
    loadPreferencesCache(storage.records, notifyActiveTabs),
  ])
  return { ...preferencesCache, storage, api: createServerApi(apiUrl) }
})

const loadControllers = memoizeAsync(async () => {
  const [context, dictionary] = await Promise.all([
    loadContext(),
    readDictionary(),
  ])
  // Marking a word as known changes the preferences.
  const records = createObservableStorage(context.storage.records)
  subscribeToKeys(records, PREFERENCE_KEY_PREFIXES, context.refreshPreferences)
  return createTabControllers({
    ...context,
    storage: { ...context.storage, records },
    dictionary,
    createId: () => crypto.randomUUID(),
  })
})

async function handleRequest(
  message: unknown,
  sender: chrome.runtime.MessageSender,
): Promise<unknown> {
  const { method, args, tabId } = parseRequest(message)
  if (method === 'preloadDictionary') {
    await loadControllers()
    return
  }
  // A tap is waiting, so the dictionary loads while the cache does.
  if (method === 'lookUpText') await loadControllers()
  const context = await loadContext()
  assertEntitlement(method, context.getPreferences())
  const tab = await findRequestTab(sender, tabId)
  const services = createTabServices(context, tab)
  const target =
    method in services
      ? services
      : (await loadControllers())[tab.isPrivate ? 'private' : 'normal']
  return Reflect.get(target, method)(...args)
}

chrome.runtime.onMessage.addListener(
  (message: unknown, sender, sendReply: (reply: BackgroundReply) => void) => {
    handleRequest(message, sender).then(
      (value = null) => sendReply({ value }),
      (error: unknown) => sendReply({ errorMessage: String(error) }),
    )
    // Keeps the channel open for the asynchronous reply.
    return true
  },
)
