import type { PageSession } from '@/core/reader/page-session'
import type { PopupSession } from '@/core/reader/popup-session'
import { createReadAloudSession } from '@/core/speech/read-aloud-session'
import { createSpeakSession } from '@/core/speech/speak-session'
import type { SpeechHost } from '@/core/speech/speech-host'

import type { SpeechSessions } from '../views/reader'
import type { ToastStore } from '../views/toast-store'
import type { ViewStore } from '../views/view-store'
import { background } from './background'
import { openPremiumScreen } from './premium-screen'
import { createWebAudioPlayer } from './web-audio-player'

type Options = {
  page: PageSession
  popup: PopupSession
  viewStore: ViewStore
  toasts: ToastStore
  /** The element that contains every speech control. */
  container: Element
}

export function createSpeechSessions(options: Options): SpeechSessions {
  const { page, popup, viewStore, toasts, container } = options
  const player = createWebAudioPlayer()

  const updateSettings: SpeechSessions['updateSettings'] = async (patch) => {
    await background
      .updateSettings(patch)
      .catch(() => toasts.showNotice({ type: 'saveFailed' }))
  }

  const host: SpeechHost = {
    player,
    // The second argument, an abort signal, cannot be sent in a message.
    synthesizeSpeech: (request) => background.synthesizeSpeech(request),
    findWordRanges: background.findWordRanges,
    preferences: viewStore,
    onNoticeAccepted: () => updateSettings({ speechNoticeAccepted: true }),
    onPremiumRequired: openPremiumScreen,
    onFailure: (failure) =>
      toasts.showError((t) => t(`speech.failures.${failure}`)),
  }
  const speak = createSpeakSession({ host, popup })
  const readAloud = createReadAloudSession({ host, page, popup })
  const needsOutput = (): boolean =>
    Boolean(speak.getState() ?? readAloud.getState())

  // This runs after the control's own listener, and still within the tap.
  container.addEventListener('click', () => {
    if (needsOutput()) player.activateOutput()
  })
  for (const session of [speak, readAloud]) {
    session.subscribe(() => {
      if (!needsOutput()) player.releaseOutput()
    })
  }
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) return
    speak.stop()
    readAloud.suspend()
  })

  return { speak, readAloud, updateSettings }
}
