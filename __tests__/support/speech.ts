import { createObservable } from '@/core/observable'
import { DEFAULT_SETTINGS } from '@/core/settings/settings-schema'
import { createSpeechSource } from '@/core/speech/speech-source'
import { createTtsJob } from '@/core/speech/tts-job'

import { createFakeAudioPlayer } from './fake-audio-player'
import { createFakeSpeechServer } from './fake-speech-server'
import { createTestReader } from './reader'

/** Each sentence plays for `SENTENCE_MS`. */
export const SENTENCES = ['我学习汉语。', '他喜欢苹果。', '我们去夜市。']
export const SENTENCE_MS = 1_500
/** The fake server's default latency. */
export const LATENCY_MS = 100

export const advanceTime = (durationMs: number) =>
  jest.advanceTimersByTimeAsync(durationMs)

/** A host with the real dictionary, for a Premium learner past the notice. */
export async function createTestSpeech(settings = {}) {
  const { controller } = await createTestReader(settings)
  const server = createFakeSpeechServer()
  const player = createFakeAudioPlayer()
  const preferences = createObservable({
    isPremium: true,
    settings: { ...DEFAULT_SETTINGS, speechNoticeAccepted: true, ...settings },
  })
  const host = {
    player,
    preferences,
    synthesizeSpeech: server.synthesizeSpeech,
    findWordRanges: controller.findWordRanges,
    onNoticeAccepted: jest.fn(),
    onPremiumRequired: jest.fn(),
    onFailure: jest.fn(),
  }

  return {
    host,
    server,
    player,
    controller,
    listPlayingTexts: () => player.listPlayingClips().map(({ text }) => text),
    removePremium: () =>
      preferences.setState({ ...preferences.getState(), isPremium: false }),
    changeSettings(patch: object) {
      const current = preferences.getState()
      const changed = { ...current.settings, ...patch }
      preferences.setState({ ...current, settings: changed })
    },
  }
}

/** `highlights` records each highlighted text, and `statuses` each status. */
export async function createTestJob(text = SENTENCES.join(''), settings = {}) {
  const speech = await createTestSpeech(settings)
  const highlights: (string | null)[] = []
  const statuses: string[] = []
  const job = createTtsJob({
    host: speech.host,
    source: createSpeechSource(text),
    onHighlight: (range) =>
      highlights.push(range && text.slice(range.startOffset, range.endOffset)),
  })
  job.subscribe(() => statuses.push(job.getState().status))
  return { ...speech, job, highlights, statuses }
}

/** A job whose first chunk has just started to play. */
export async function createPlayingJob(text?: string, settings = {}) {
  const testJob = await createTestJob(text, settings)
  testJob.job.play()
  await advanceTime(LATENCY_MS)
  return testJob
}
