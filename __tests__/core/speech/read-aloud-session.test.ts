import {
  advanceTime,
  LATENCY_MS,
  SENTENCE_MS,
  SENTENCES,
} from '@/__tests__/support/speech'
import {
  createPlayingSessions,
  createTestSessions,
} from '@/__tests__/support/speech-sessions'

jest.useFakeTimers()
afterEach(() => jest.clearAllTimers())

describe('opening', () => {
  it('starts at the first visible sentence', async () => {
    const { readAloud } = await createPlayingSessions({ firstVisibleOffset: 8 })

    expect(readAloud.getState()).toEqual({
      status: 'playing',
      cursor: 1,
      sentenceCount: 3,
    })
  })

  it('sends no text when it opens paused', async () => {
    const { readAloud, server } = await createTestSessions()

    readAloud.open({ isPaused: true })
    await advanceTime(LATENCY_MS)

    expect(readAloud.getState().status).toBe('paused')
    expect(server.listRequestedTexts()).toEqual([])
  })

  it('replaces the reading with one from the looked-up sentence', async () => {
    const { readAloud, lookUpWord, listPlayingTexts } =
      await createPlayingSessions({ lookupOffset: 15 })
    await lookUpWord('夜市')

    readAloud.readFromLookup()
    await advanceTime(LATENCY_MS)

    expect(listPlayingTexts()).toEqual([SENTENCES[2]])
  })

  it.each([
    ['unreadablePage', null],
    ['noChineseText', { text: 'Only English.' }],
    ['noChineseText', { text: '' }],
  ])('closes with %s for the content %j', async (failure, content) => {
    const { readAloud, page, host } = await createTestSessions()
    page.extractContent.mockResolvedValue(content)

    readAloud.open()
    await advanceTime(0)

    expect(readAloud.getState()).toBeNull()
    expect(host.onFailure.mock.calls).toEqual([[failure]])
  })

  it.each(['close', 'suspend', 'togglePlayback'])(
    'stays silent after %s while the text is on its way',
    async (action) => {
      const { readAloud, server } = await createTestSessions()

      readAloud.open()
      readAloud[action]()
      await advanceTime(LATENCY_MS)

      expect(server.listRequestedTexts()).toEqual([])
    },
  )
})

describe('a lookup', () => {
  it('pauses the reading', async () => {
    const { lookUpWord, listPlayingTexts } = await createPlayingSessions()

    await lookUpWord('学习')

    expect(listPlayingTexts()).toEqual([])
  })

  it('resumes it on close, also after a second word', async () => {
    const { popup, lookUpWord, listPlayingTexts } =
      await createPlayingSessions()
    await lookUpWord('学习')
    await lookUpWord('汉语')

    popup.close()

    expect(listPlayingTexts()).toEqual([SENTENCES[0]])
  })

  it('does not resume a reading that the learner had paused', async () => {
    const { readAloud, popup, lookUpWord } = await createPlayingSessions()
    readAloud.togglePlayback()
    await lookUpWord('学习')

    popup.close()

    expect(readAloud.getState().status).toBe('paused')
  })

  it('does not resume after the learner has left the page', async () => {
    const { readAloud, popup, lookUpWord } = await createPlayingSessions()
    await lookUpWord('学习')
    readAloud.suspend()

    popup.close()

    expect(readAloud.getState().status).toBe('paused')
  })
})

describe('a change of preferences', () => {
  it.each([
    [{ ttsSpeed: 1.5 }, { speed: 1.5 }],
    [{ ttsEngine: 'qwen3' }, { engine: 'qwen3' }],
  ])('continues from the current sentence after %j', async (patch, request) => {
    const { server, changeSettings, listPlayingTexts } =
      await createPlayingSessions()
    await advanceTime(SENTENCE_MS + 500)
    server.synthesizeSpeech.mockClear()

    changeSettings(patch)
    await advanceTime(LATENCY_MS)

    expect(server.synthesizeSpeech.mock.calls[0][0]).toMatchObject(request)
    expect(listPlayingTexts()).toEqual([SENTENCES[1]])
  })

  it('keeps playing when the change does not affect the voice', async () => {
    const { changeSettings, listPlayingTexts } = await createPlayingSessions()

    changeSettings({ pinyinOn: true, script: 'trad', scriptConversionOn: true })

    expect(listPlayingTexts()).toEqual([SENTENCES[0]])
  })

  it('closes when Premium ends', async () => {
    const { readAloud, removePremium } = await createPlayingSessions()

    removePremium()

    expect(readAloud.getState()).toBeNull()
  })
})

describe('the controls', () => {
  it.each([
    ['next', 0, 1, 1],
    ['previous', 12, -1, 1],
    ['previous at the start', 0, -1, 0],
    ['next at the end', 12, 1, 2],
  ])('handle %s', async (_, firstVisibleOffset, step, expectedIndex) => {
    const { readAloud, listPlayingTexts } = await createPlayingSessions({
      firstVisibleOffset,
    })

    readAloud.skipSentence(step)
    await advanceTime(LATENCY_MS)

    expect(listPlayingTexts()).toEqual([SENTENCES[expectedIndex]])
  })

  it('highlight the whole sentence after a skip while paused', async () => {
    const { readAloud, content } = await createPlayingSessions()
    readAloud.togglePlayback()

    readAloud.skipSentence(1)

    expect(content.setHighlight).toHaveBeenLastCalledWith('speech', {
      startOffset: 6,
      endOffset: 12,
    })
  })

  it('read from the top after the last sentence', async () => {
    const { readAloud, listPlayingTexts } = await createPlayingSessions({
      firstVisibleOffset: 12,
    })
    await advanceTime(SENTENCE_MS)

    readAloud.togglePlayback()
    await advanceTime(LATENCY_MS)

    expect(listPlayingTexts()).toEqual([SENTENCES[0]])
  })

  it('release the player and the highlight on close', async () => {
    const { readAloud, player, content } = await createPlayingSessions()

    readAloud.close()

    expect(player.listLoadedClips()).toEqual([])
    expect(content.setHighlight).toHaveBeenLastCalledWith('speech', null)
  })
})
