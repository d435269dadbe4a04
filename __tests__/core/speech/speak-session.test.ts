import { advanceTime, LATENCY_MS, SENTENCES } from '@/__tests__/support/speech'
import { createPlayingSessions } from '@/__tests__/support/speech-sessions'

jest.useFakeTimers()
afterEach(() => jest.clearAllTimers())

/** Speak is saying 学习, in a popup that has paused Read Aloud. */
async function startSpeaking() {
  const sessions = await createPlayingSessions()
  await sessions.lookUpWord('学习')
  sessions.speak.toggleText('学习')
  await advanceTime(LATENCY_MS)
  return sessions
}

it('says the text', async () => {
  const { speak, listPlayingTexts } = await startSpeaking()

  expect(speak.getState()).toEqual({ text: '学习', status: 'playing' })
  expect(listPlayingTexts()).toEqual(['学习'])
})

it('is silent again at the end of the text', async () => {
  const { speak } = await startSpeaking()

  await advanceTime(500)

  expect(speak.getState()).toBeNull()
})

it('stops on a second press', async () => {
  const { speak, listPlayingTexts } = await startSpeaking()

  speak.toggleText('学习')
  await advanceTime(LATENCY_MS)

  expect(listPlayingTexts()).toEqual([])
})

it('replaces one text with another', async () => {
  const { speak, listPlayingTexts } = await startSpeaking()

  speak.toggleText('我爱学习。')
  await advanceTime(LATENCY_MS)

  expect(listPlayingTexts()).toEqual(['我爱学习。'])
})

it('stops when the popup shows another word', async () => {
  const { lookUpWord, listPlayingTexts } = await startSpeaking()

  await lookUpWord('汉语')

  expect(listPlayingTexts()).toEqual([])
})

it('continues when the word is saved', async () => {
  const { popup, listPlayingTexts } = await startSpeaking()

  await popup.toggleSaved()

  expect(listPlayingTexts()).toEqual(['学习'])
})

it('gives way to Read Aloud when the popup closes', async () => {
  const { popup, listPlayingTexts } = await startSpeaking()

  popup.close()

  expect(listPlayingTexts()).toEqual([SENTENCES[0]])
})

it('stops when Read Aloud plays with the popup open', async () => {
  const { speak, readAloud, listPlayingTexts } = await startSpeaking()

  readAloud.togglePlayback()

  expect(speak.getState()).toBeNull()
  expect(listPlayingTexts()).toEqual([SENTENCES[0]])
})

it('reports a failure once and falls silent', async () => {
  const { speak, server, host } = await startSpeaking()
  server.getError = () => 'unreachable'

  speak.toggleText('我爱学习。')
  await advanceTime(LATENCY_MS)

  expect(speak.getState()).toBeNull()
  expect(host.onFailure.mock.calls).toEqual([['unreachable']])
})
