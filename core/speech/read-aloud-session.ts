import { createObservable, type Observable } from '../observable'
import type { PageContent, PageSession } from '../reader/page-session'
import type { PopupSession } from '../reader/popup-session'
import { createFailure, createSuccess } from '../result'
import { createSpeechGate, type SpeechNotice } from './speech-gate'
import type { SpeechHost, SpeechResult, SpeechSettings } from './speech-host'
import {
  createPageSource,
  findSentenceIndex,
  type SpeechSource,
} from './speech-source'
import {
  createTtsJob,
  isRunning,
  type TtsJob,
  type TtsJobState,
} from './tts-job'

/**
 * `sentenceCount` is 0 until the page's text has arrived. `idle` means that the
 * last sentence has ended.
 */
export type ReadAloudState = TtsJobState & { sentenceCount: number }

/** The Read Aloud bar's state and actions, for both hosts. Null is closed. */
export type ReadAloudSession = Observable<ReadAloudState | null> & {
  notice: SpeechNotice
  /** Starts at the first visible sentence. */
  open: (options?: { isPaused: boolean }) => void
  /** Closes the popup, and starts at the sentence of its word. */
  readFromLookup: () => void
  togglePlayback: () => void
  skipSentence: (step: -1 | 1) => void
  /** Pauses and releases the player, for when the page goes out of sight. */
  suspend: () => void
  close: () => void
}

type Options = {
  host: SpeechHost
  page: Pick<PageSession, 'extractContent'>
  popup: Pick<PopupSession, 'getState' | 'subscribe' | 'close'>
}

type PageText = { content: PageContent; source: SpeechSource }

/** Changes whenever synthesized audio becomes outdated. */
function getVoiceKey(settings: SpeechSettings): string {
  const { ttsEngine, ttsSpeed, scriptConversionOn, script } = settings
  // Only these two conversions replace words, and so change what is said.
  const isRegional = scriptConversionOn && ['tradTW', 'tradHK'].includes(script)
  return [ttsEngine, ttsSpeed, isRegional && script].join()
}

export function createReadAloudSession(options: Options): ReadAloudSession {
  const { host, page, popup } = options
  const { getState, setState, subscribe } =
    createObservable<ReadAloudState | null>(null)
  const { notice, runIfAllowed } = createSpeechGate(host)
  let reading: (PageText & { job: TtsJob }) | null = null
  let cleanups: (() => void)[] = []
  let isPausedByLookup = false
  /** Identifies the newest extraction, so that a late reply is ignored. */
  let latestRequestId = 0

  function releaseJob(): void {
    latestRequestId++
    cleanups.forEach((cleanUp) => cleanUp())
    cleanups = []
    reading = null
    isPausedByLookup = false
  }

  function closeSession(): void {
    releaseJob()
    notice.decline()
    setState(null)
  }

  function pauseDuringLookups(job: TtsJob): () => void {
    let wasOpen = false
    function handlePopupChange(): void {
      const isOpen = popup.getState() !== null
      if (isOpen && !wasOpen) {
        isPausedByLookup = isRunning(job.getState().status)
        job.pause()
      }
      if (!isOpen && wasOpen && isPausedByLookup) {
        if (job.getState().status === 'paused') job.play()
      }
      wasOpen = isOpen
    }
    handlePopupChange()
    return popup.subscribe(handlePopupChange)
  }

  function followPreferences(job: TtsJob): () => void {
    let voiceKey = getVoiceKey(host.preferences.getState().settings)
    return host.preferences.subscribe(() => {
      const { settings, isPremium } = host.preferences.getState()
      if (!isPremium) return closeSession()
      if (getVoiceKey(settings) === voiceKey) return
      voiceKey = getVoiceKey(settings)
      job.discardAudio()
    })
  }

  function startJob({ content, source }: PageText, offset: number): void {
    const shouldPlay = getState()?.status === 'loading'
    const job = createTtsJob({
      host,
      source,
      onHighlight: (range) => content.setHighlight('speech', range),
    })
    job.seek(findSentenceIndex(source, offset))
    if (shouldPlay) job.play()

    const publishState = (): void =>
      setState({ ...job.getState(), sentenceCount: source.sentences.length })
    reading = { content, source, job }
    cleanups = [
      pauseDuringLookups(job),
      followPreferences(job),
      job.subscribe(publishState),
      job.stop,
    ]
    publishState()
  }

  async function loadText(extraction: {
    mustIncludeLookup: boolean
  }): Promise<SpeechResult<PageText>> {
    const content = await page.extractContent(extraction).catch(() => null)
    if (!content) return createFailure('unreadablePage')
    const source = await createPageSource(content.text)
    return source
      ? createSuccess({ content, source })
      : createFailure('noChineseText')
  }

  async function startReading(
    start: 'firstVisible' | 'lookup',
    status: 'loading' | 'paused',
  ): Promise<void> {
    releaseJob()
    const requestId = latestRequestId
    setState({ status, cursor: 0, sentenceCount: 0 })
    const result = await loadText({ mustIncludeLookup: start === 'lookup' })
    if (requestId !== latestRequestId) return
    if (!result.ok) {
      closeSession()
      return host.onFailure(result.error)
    }
    const { firstVisibleOffset, lookupOffset } = result.value.content
    if (start === 'firstVisible') {
      startJob(result.value, firstVisibleOffset)
    } else {
      popup.close()
      startJob(result.value, lookupOffset ?? firstVisibleOffset)
    }
  }

  return {
    getState,
    subscribe,
    notice,
    close: closeSession,

    open: ({ isPaused } = { isPaused: false }) =>
      runIfAllowed(() =>
        startReading('firstVisible', isPaused ? 'paused' : 'loading'),
      ),

    readFromLookup: () => runIfAllowed(() => startReading('lookup', 'loading')),

    togglePlayback() {
      const state = getState()
      if (!state) return
      isPausedByLookup = false
      const shouldPause = isRunning(state.status)
      if (!reading) {
        setState({ ...state, status: shouldPause ? 'paused' : 'loading' })
      } else if (shouldPause) {
        reading.job.pause()
      } else {
        reading.job.play()
      }
    },

    skipSentence(step) {
      if (!reading) return
      const { job, source, content } = reading
      const sentenceIndex = Math.max(0, job.getState().cursor + step)
      const sentence = source.sentences.at(sentenceIndex)
      if (!sentence) return
      // Shows where reading continues, until the first word is spoken.
      content.setHighlight('speech', sentence)
      job.seek(sentenceIndex)
    },

    suspend() {
      const state = getState()
      isPausedByLookup = false
      if (reading) reading.job.suspend()
      else if (state) setState({ ...state, status: 'paused' })
    },
  }
}
