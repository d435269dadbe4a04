import {
  advanceTime,
  createPlayingJob,
  createTestJob,
  LATENCY_MS,
  SENTENCE_MS,
  SENTENCES,
} from '@/__tests__/support/speech'
import { AUDIO_LIFETIME_MS } from '@/core/speech/synthesis'

jest.useFakeTimers()
afterEach(() => jest.clearAllTimers())

describe('highlighting', () => {
  it('highlights each word in order, then nothing', async () => {
    const { highlights } = await createPlayingJob('我学习汉语。他喜欢苹果。')

    await advanceTime(2 * SENTENCE_MS)

    expect(highlights).toEqual([
      '我',
      '学习',
      '汉语',
      '他',
      '喜欢',
      '苹果',
      null,
    ])
  })

  it('waits with a player that is buffering', async () => {
    const { highlights, player } = await createPlayingJob()
    await advanceTime(100)

    player.clips[0].pause()
    await advanceTime(SENTENCE_MS)

    expect(highlights).toEqual(['我'])
  })

  it('holds the word during a pause', async () => {
    const { job, highlights } = await createPlayingJob()
    await advanceTime(400)

    job.pause()
    await advanceTime(60_000)

    expect(highlights).toEqual(['我', '学习'])
  })

  it('says the displayed words of a converted page', async () => {
    const { listPlayingTexts } = await createPlayingJob('我用软件。', {
      script: 'tradTW',
      scriptConversionOn: true,
    })

    expect(listPlayingTexts()).toEqual(['我用軟體。'])
  })
})

describe('prefetching', () => {
  const createSentence = (length: number) => `${'好'.repeat(length - 1)}。`

  it('passes from chunk to chunk without loading, and ends idle', async () => {
    const { statuses } = await createPlayingJob()

    await advanceTime(3 * SENTENCE_MS)

    expect(statuses).toEqual([
      'loading',
      'playing',
      'playing',
      'playing',
      'idle',
    ])
  })

  it.each([[[4, 60, 60]], [[4, 6, 60, 3, 60]], [[30, 2, 2, 2, 60, 60, 5, 60]]])(
    'loads only once at half real time, for sentence lengths %j',
    async (lengths) => {
      const { job, server, statuses } = await createTestJob(
        lengths.map(createSentence).join(''),
      )
      server.getLatencyMs = (durationMs) => durationMs / 2

      job.play()
      await advanceTime(70_000)

      expect(statuses).toEqual([
        'loading',
        ...lengths.map(() => 'playing'),
        'idle',
      ])
    },
  )

  it('starts without waiting for a second chunk that will be on time', async () => {
    const { job, server } = await createTestJob(
      createSentence(24) + createSentence(60),
    )
    server.getLatencyMs = (durationMs) => durationMs / 2

    job.play()
    await advanceTime(3_000)

    expect(job.getState().status).toBe('playing')
  })

  it('sends two requests at a time', async () => {
    const { job, server } = await createTestJob()

    job.play()
    await advanceTime(LATENCY_MS - 1)

    expect(server.listRequestedTexts()).toEqual(SENTENCES.slice(0, 2))
  })

  it('requests only about 60 characters ahead', async () => {
    const { server } = await createPlayingJob(createSentence(30).repeat(100))

    await advanceTime(5_000)

    expect(server.listRequestedTexts()).toHaveLength(3)
  })
})

describe('pausing', () => {
  it('resumes from the same position', async () => {
    const { job, player } = await createPlayingJob()
    await advanceTime(400)

    job.pause()
    await advanceTime(5_000)
    job.play()

    expect(player.listPlayingClips()[0].getPositionMs()).toBe(400)
  })

  it('stays silent when the audio arrives after a pause', async () => {
    const { job, listPlayingTexts } = await createTestJob()

    job.play()
    job.pause()
    await advanceTime(LATENCY_MS)

    expect(listPlayingTexts()).toEqual([])
  })

  it('requests each chunk once under rapid toggling', async () => {
    const { job, server } = await createTestJob()

    for (let count = 0; count < 30; count++) {
      job.play()
      await advanceTime(10)
      job.pause()
    }

    expect(server.listRequestedTexts()).toEqual(SENTENCES)
  })

  it('requests expired audio again on resume', async () => {
    const { job, server } = await createPlayingJob(SENTENCES[0])
    job.pause()
    await advanceTime(AUDIO_LIFETIME_MS)

    job.play()
    await advanceTime(LATENCY_MS)

    expect(server.listRequestedTexts()).toEqual([SENTENCES[0], SENTENCES[0]])
  })

  it('pauses and releases the player when the system interrupts', async () => {
    const { job, player } = await createPlayingJob()

    player.clips[0].emitEvent('interrupted')

    expect(job.getState().status).toBe('paused')
    expect(player.listLoadedClips()).toEqual([])
  })

  it('stays paused when the end of a chunk is reported after a pause', async () => {
    const { job, player } = await createPlayingJob()

    job.pause()
    player.clips[0].emitEvent('ended')

    expect(job.getState()).toEqual({ status: 'paused', cursor: 1 })
  })
})

describe('seeking and stopping', () => {
  it('repeats an earlier sentence without a new request', async () => {
    const { job, server, listPlayingTexts } = await createPlayingJob()
    await advanceTime(SENTENCE_MS)

    job.seek(0)
    await advanceTime(0)

    expect(listPlayingTexts()).toEqual([SENTENCES[0]])
    expect(server.listRequestedTexts()).toEqual(SENTENCES)
  })

  it('aborts its requests on stop', async () => {
    const { job, server } = await createTestJob()
    job.play()
    await advanceTime(1)

    job.stop()

    const signals = server.synthesizeSpeech.mock.calls.map(
      ([, { signal }]) => signal.aborted,
    )
    expect(signals).toEqual([true, true])
  })

  it('ignores a reply that arrives after stop', async () => {
    const { job, player, statuses } = await createTestJob()
    job.play()
    await advanceTime(1)

    job.stop()
    await advanceTime(60_000)

    expect(player.clips).toEqual([])
    expect(statuses).toEqual(['loading', 'idle'])
  })
})
