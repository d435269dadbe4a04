import { createObservable, type Observable } from '../observable'
import type { PopupSession } from '../reader/popup-session'
import { createSpeechGate, type SpeechNotice } from './speech-gate'
import type { SpeechHost } from './speech-host'
import { createSpeechSource } from './speech-source'
import { createTtsJob, isRunning, type TtsStatus } from './tts-job'

/** `status` is `loading` or `playing`. */
type SpeakState = { text: string; status: TtsStatus }

/** The popup's Speak buttons, shared by both hosts. Null is silent. */
export type SpeakSession = Observable<SpeakState | null> & {
  notice: SpeechNotice
  isLocked: Observable<boolean>
  /** Says `text`, or stops if it is being said. */
  toggleText: (text: string) => void
  stop: () => void
}

export type PopupWithSpeech = PopupSession & { speak: SpeakSession }

type Options = {
  host: SpeechHost
  popup: Pick<PopupSession, 'getState' | 'subscribe'>
}

export function createSpeakSession({ host, popup }: Options): SpeakSession {
  const { getState, setState, subscribe } = createObservable<SpeakState | null>(
    null,
  )
  const { notice, runIfAllowed } = createSpeechGate(host)
  let cleanups: (() => void)[] = []

  function stopSpeaking(): void {
    cleanups.forEach((cleanUp) => cleanUp())
    cleanups = []
    notice.decline()
    setState(null)
  }

  function startJob(text: string): void {
    const job = createTtsJob({ host, source: createSpeechSource(text) })
    const unsubscribe = job.subscribe(() => {
      const { status } = job.getState()
      if (isRunning(status)) setState({ text, status })
      else stopSpeaking()
    })
    cleanups.push(unsubscribe, job.stop)
    job.play()
  }

  return {
    getState,
    subscribe,
    notice,
    stop: stopSpeaking,

    isLocked: {
      getState: () => !host.preferences.getState().isPremium,
      subscribe: host.preferences.subscribe,
    },

    toggleText(text) {
      const isSpeakingText = getState()?.text === text
      stopSpeaking()
      if (isSpeakingText) return
      const content = popup.getState()?.content
      cleanups.push(
        popup.subscribe(() => {
          if (popup.getState()?.content !== content) stopSpeaking()
        }),
      )
      runIfAllowed(() => startJob(text))
    },
  }
}
