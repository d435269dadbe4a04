import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { getStringAsync } from 'expo-clipboard'
import { randomUUID } from 'expo-crypto'
import { openURL } from 'expo-linking'
import { getLocales } from 'expo-localization'
import { WebView } from 'react-native-webview'

import { createApiClient } from '@/core/api/api-client'

import { createDeviceAudioPlayer } from './audio-player.service'
import { createStoreBilling } from './billing.service'
import { deviceDictionaryFiles } from './dictionary-files.service'
import { deviceNetwork } from './network.service'
import type { PlatformServices } from './platform-services'
import { clearSiteData } from './site-data.service'
import { openStore } from './storage.service'
import { deviceUserFiles } from './user-files.service'

export function createDeviceServices(options: {
  apiUrl: string
}): PlatformServices {
  return {
    storage: {
      records: openStore('records'),
      translations: openStore('translations'),
      history: openStore('history'),
    },
    api: createApiClient({ baseUrl: options.apiUrl }),
    audioPlayer: createDeviceAudioPlayer({
      createAudioPlayer,
      setAudioModeAsync,
    }),
    billing: createStoreBilling(),
    dictionaryFiles: deviceDictionaryFiles,
    userFiles: deviceUserFiles,
    network: deviceNetwork,
    WebView,
    createId: randomUUID,
    getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
    readClipboardText: getStringAsync,
    clearSiteData,
    openExternalUrl: openURL,
  }
}
