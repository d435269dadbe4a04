import { createPopupSession } from '@/core/reader/popup-session'
import { createReadAloudSession } from '@/core/speech/read-aloud-session'
import { createSpeakSession } from '@/core/speech/speak-session'

import { createQuery } from './reader'
import { advanceTime, createTestSpeech, LATENCY_MS, SENTENCES } from './speech'

/** The popup, Speak and Read Aloud on a page that shows `SENTENCES`. */
export async function createTestSessions(contentOverrides = {}) {
  const speech = await createTestSpeech()
  const { host, controller } = speech
  const content = {
    text: SENTENCES.join(''),
    isTruncated: false,
    firstVisibleOffset: 0,
    lookupOffset: null,
    sourceUrl: null,
    setHighlight: jest.fn(),
    ...contentOverrides,
  }
  const page = { extractContent: jest.fn(async () => content) }
  const popup = createPopupSession(controller, jest.fn())
  const origin = {
    sourceUrl: null,
    contextSentence: null,
    linkUrl: null,
    setHighlight: jest.fn(),
  }

  return {
    ...speech,
    content,
    page,
    popup,
    speak: createSpeakSession({ host, popup }),
    readAloud: createReadAloudSession({ host, page, popup }),
    lookUpWord: (word: string) =>
      popup.openLookup(createQuery(`[${word}]`), origin, { isCounted: false }),
  }
}

/** Sessions whose Read Aloud has just started to play. */
export async function createPlayingSessions(contentOverrides = {}) {
  const sessions = await createTestSessions(contentOverrides)
  sessions.readAloud.open()
  await advanceTime(LATENCY_MS)
  return sessions
}
