import { advanceTime, LATENCY_MS } from '@/__tests__/support/speech'
import { createTestSessions } from '@/__tests__/support/speech-sessions'

jest.useFakeTimers()
afterEach(() => jest.clearAllTimers())

describe.each([
  ['Listen', 'readAloud', (session) => session.open()],
  ['Read from here', 'readAloud', (session) => session.readFromLookup()],
  ['Speak', 'speak', (session) => session.toggleText('学习')],
])('%s', (_, sessionName, startSpeech) => {
  async function openNotice() {
    const sessions = await createTestSessions()
    sessions.changeSettings({ speechNoticeAccepted: false })
    startSpeech(sessions[sessionName])
    return { ...sessions, notice: sessions[sessionName].notice }
  }

  it('asks a free learner for Premium, and sends nothing', async () => {
    const sessions = await createTestSessions()
    sessions.removePremium()

    startSpeech(sessions[sessionName])
    await advanceTime(LATENCY_MS)

    expect(sessions.host.onPremiumRequired).toHaveBeenCalledTimes(1)
    expect(sessions.server.listRequestedTexts()).toEqual([])
  })

  it('opens the notice before first use', async () => {
    const { notice } = await openNotice()

    expect(notice.getState()).toBe(true)
  })

  it('sends nothing when the notice is declined', async () => {
    const { notice, server } = await openNotice()

    notice.decline()
    await advanceTime(LATENCY_MS)

    expect(server.listRequestedTexts()).toEqual([])
  })

  it('stores the acceptance and starts', async () => {
    const { notice, host, listPlayingTexts } = await openNotice()

    notice.accept()
    await advanceTime(LATENCY_MS)

    expect(host.onNoticeAccepted).toHaveBeenCalledTimes(1)
    expect(listPlayingTexts()).toHaveLength(1)
  })
})
