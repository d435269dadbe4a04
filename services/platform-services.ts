import type { ComponentType, Ref } from 'react'
import type { WebView, WebViewProps } from 'react-native-webview'

import type { ApiClient } from '@/core/api/api-client'
import type { AudioPlayer } from '@/core/speech/speech-host'
import type { ObservableStorage } from '@/core/storage/observable-storage'
import type { StoreName } from '@/core/storage/record-storage'

import type { Billing } from './billing.service'
import type { DictionaryFiles } from './dictionary-files.service'
import type { Network } from './network.service'
import type { UserFiles } from './user-files.service'

export type WebViewHandle = Pick<
  WebView,
  'goBack' | 'goForward' | 'reload' | 'stopLoading' | 'injectJavaScript'
>

export type WebViewComponent = ComponentType<
  WebViewProps & { ref?: Ref<WebViewHandle> }
>

/** All that the app needs from the device and the server. */
export type PlatformServices = {
  storage: Record<StoreName, ObservableStorage>
  api: ApiClient
  audioPlayer: AudioPlayer
  billing: Billing
  dictionaryFiles: DictionaryFiles
  userFiles: UserFiles
  network: Network
  WebView: WebViewComponent
  createId: () => string
  /** The device's BCP 47 language tags, most preferred first. */
  getLanguageTags: () => string[]
  readClipboardText: () => Promise<string>
  /** Deletes the cookies, storage and caches of every website. */
  clearSiteData: () => Promise<void>
  /** Rejects when no app handles the URL. */
  openExternalUrl: (url: string) => Promise<unknown>
}
