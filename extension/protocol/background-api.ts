import type {
  ApiResult,
  SpeechRequest,
  SpeechResponse,
} from '@/core/api/api-client'
import type { ReaderController } from '@/core/reader/reader-controller'
import type { Result } from '@/core/result'
import type { InterfaceLanguage } from '@/core/settings/languages'
import type { Settings } from '@/core/settings/settings-schema'

import type { FrameMessage } from './tab-messages'

/** Templates in i18next's syntax, keyed by dotted path. */
export type StringTable = Record<string, string>

export type TabState = {
  /** The effective settings. */
  settings: Settings
  isPremium: boolean
  isSiteEnabled: boolean
  /** Changes whenever drawn annotations become outdated. */
  annotationKey: string
}

/** The background script's methods that need no dictionary. */
export type TabServices = {
  /** Answers from the cache, with no native message. */
  getTabState: () => Promise<TabState>
  /** Reads the app's records, and sends `tabStateChanged` if they differ. */
  refreshPreferences: () => Promise<void>
  updateSettings: (
    patch: Partial<Settings>,
  ) => Promise<Result<void, 'premiumRequired'>>
  setSiteEnabled: (options: { isEnabled: boolean }) => Promise<void>
  getStrings: (language: InterfaceLanguage) => Promise<StringTable>
  getStylesheet: () => Promise<string>
  /** Runs a bundle in the top frame, beside the content script. */
  injectScript: (scriptName: 'articleScript' | 'viewsScript') => Promise<void>
  relayMessage: (message: FrameMessage) => Promise<void>
  synthesizeSpeech: (
    request: SpeechRequest,
  ) => Promise<ApiResult<SpeechResponse>>
  /** Returns the file in Base64, because messages carry only JSON. */
  downloadAudio: (audioUrl: string) => Promise<string>
}

export type BackgroundApi = ReaderController &
  TabServices & { preloadDictionary: () => Promise<void> }
export type MethodName = keyof BackgroundApi

export type BackgroundReply = { value: unknown } | { errorMessage: string }
