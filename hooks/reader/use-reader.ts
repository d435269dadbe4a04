import { useMemo } from 'react'

import { usePreferencesStore } from '@/controllers/stores/preferences.store'
import { createPopupSession } from '@/core/reader/popup-session'
import type { ReaderNotice } from '@/core/reader/popup-state'
import {
  createReaderController,
  type ReaderController,
} from '@/core/reader/reader-controller'
import {
  createSpeakSession,
  type PopupWithSpeech,
} from '@/core/speech/speak-session'
import type { SpeechHost } from '@/core/speech/speech-host'
import { i18n } from '@/i18n'
import { formatNotice } from '@/i18n/format-notice'
import { showToast } from '@/utils/toast.helpers'

import { createSpeechHost } from '../speech/speech-host'
import { useDictionary } from '../use-dictionary'
import { usePlatformServices } from '../use-platform-services'
import { useScreenExit } from '../use-screen-exit'

export type Reader = {
  controller: ReaderController
  popup: PopupWithSpeech
  speechHost: SpeechHost
}

export function showReaderNotice(notice: ReaderNotice): void {
  showToast({
    kind: notice.type === 'saveFailed' ? 'error' : 'success',
    message: formatNotice(notice, i18n.t),
  })
}

/** The reader controller and a popup for the calling screen. */
export function useReader(): Reader {
  const services = usePlatformServices()
  const dictionary = useDictionary()

  const reader = useMemo(() => {
    const { storage, api, createId } = services
    const controller = createReaderController({
      dictionary,
      storage,
      api,
      createId,
      getPreferences: () => usePreferencesStore.getState(),
    })
    const popup = createPopupSession(controller, showReaderNotice)
    const speechHost = createSpeechHost(services, controller)
    const speak = createSpeakSession({ host: speechHost, popup })
    return { controller, popup: { ...popup, speak }, speechHost }
  }, [dictionary, services])

  useScreenExit(reader.popup.speak.stop)
  return reader
}
