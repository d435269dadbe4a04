import { randomUUID } from 'node:crypto'

import { WebView } from 'react-native-webview'

import { createApiClient } from '@/core/api/api-client'
import { createObservable } from '@/core/observable'
import { createObservableStorage } from '@/core/storage/observable-storage'
import { FakeBilling } from '@/dev/fake-billing'
import type { PlatformServices } from '@/services/platform-services'

import { createFakeAudioPlayer } from './fake-audio-player'
import { createFakeDictionaryFiles } from './fake-dictionary-files'
import { createFakeUserFiles } from './fake-user-files'
import { createMemoryStorage, createSeededStorage } from './memory-storage'

export function createFakeNetwork() {
  const isOnline = createObservable(true)
  return {
    setOnline: isOnline.setState,
    subscribe(listener: (isOnline: boolean) => void) {
      listener(isOnline.getState())
      return isOnline.subscribe(() => listener(isOnline.getState()))
    },
  }
}

/** Services with `records` stored and a server that cannot be reached. */
export function createFakeServices(
  records: Record<string, unknown>,
): PlatformServices {
  return {
    storage: {
      records: createObservableStorage(createSeededStorage(records)),
      translations: createObservableStorage(createMemoryStorage()),
      history: createObservableStorage(createMemoryStorage()),
    },
    api: createApiClient({
      baseUrl: 'https://api.example.com',
      fetch: () => Promise.reject(new TypeError('Network request failed')),
    }),
    audioPlayer: createFakeAudioPlayer(),
    billing: new FakeBilling(),
    dictionaryFiles: createFakeDictionaryFiles(),
    userFiles: createFakeUserFiles(),
    network: createFakeNetwork(),
    WebView,
    createId: randomUUID,
    getLanguageTags: () => ['en-US'],
    readClipboardText: async () => '',
    clearSiteData: jest.fn(async () => {}),
    openExternalUrl: jest.fn(async () => true),
  }
}
