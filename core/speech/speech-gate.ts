import { createObservable, type Observable } from '../observable'
import type { SpeechHost } from './speech-host'

/** The one-time notice that text is sent to the server. True while open. */
export type SpeechNotice = Observable<boolean> & {
  accept: () => void
  decline: () => void
}

type SpeechGate = {
  notice: SpeechNotice
  /** Runs `action` for a Premium learner, once the notice is accepted. */
  runIfAllowed: (action: () => void) => void
}

export function createSpeechGate(host: SpeechHost): SpeechGate {
  const pendingAction = createObservable<(() => void) | null>(null)

  return {
    runIfAllowed(action) {
      const { isPremium, settings } = host.preferences.getState()
      if (!isPremium) host.onPremiumRequired()
      else if (settings.speechNoticeAccepted) action()
      else pendingAction.setState(action)
    },

    notice: {
      getState: () => pendingAction.getState() !== null,
      subscribe: pendingAction.subscribe,
      decline: () => pendingAction.setState(null),

      accept() {
        const action = pendingAction.getState()
        if (!action) return
        pendingAction.setState(null)
        host.onNoticeAccepted()
        action()
      },
    },
  }
}
