import {
  advanceTime,
  createPlayingJob,
  createTestJob,
  LATENCY_MS,
  SENTENCE_MS,
  SENTENCES,
} from '@/__tests__/support/speech'

jest.useFakeTimers()
afterEach(() => jest.clearAllTimers())

function expectOneFailure({ job, host, player }, failure: string) {
  expect(job.getState().status).toBe('error')
  expect(host.onFailure.mock.calls).toEqual([[failure]])
  expect(player.listLoadedClips()).toEqual([])
}

it.each([
  ['unreachable', 'unreachable'],
  ['timeout', 'timeout'],
  ['refused', 'unavailable'],
  ['rateLimited', 'unavailable'],
  ['unavailable', 'unavailable'],
  ['invalidResponse', 'unavailable'],
])('reports the API error %s once, as %s', async (errorCode, failure) => {
  const speech = await createTestJob()
  speech.server.getError = () => errorCode

  speech.job.play()
  await advanceTime(60_000)

  expectOneFailure(speech, failure)
})

it('fails when a request takes over 15 seconds', async () => {
  const speech = await createTestJob()
  speech.server.getLatencyMs = () => 15_001

  speech.job.play()
  await advanceTime(15_000)

  expectOneFailure(speech, 'timeout')
})

it('fails when the host rejects a request', async () => {
  const speech = await createTestJob()
  speech.server.synthesizeSpeech.mockRejectedValue(new Error('No receiver'))

  speech.job.play()
  await advanceTime(0)

  expectOneFailure(speech, 'unavailable')
})

it('fails when the audio cannot be loaded', async () => {
  const speech = await createTestJob()
  speech.player.loadClip.mockRejectedValue(new Error('Not found'))

  speech.job.play()
  await advanceTime(LATENCY_MS)

  expectOneFailure(speech, 'unplayable')
})

it('fails when the audio takes over 15 seconds to load', async () => {
  const speech = await createTestJob()
  speech.player.loadClip.mockReturnValue(new Promise(() => {}))

  speech.job.play()
  await advanceTime(LATENCY_MS + 15_000)

  expectOneFailure(speech, 'timeout')
})

it('fails when the player reports an error', async () => {
  const speech = await createPlayingJob()

  speech.player.clips[0].emitEvent('failed')

  expectOneFailure(speech, 'unplayable')
})

it('fails when the position stalls for 15 seconds', async () => {
  const speech = await createPlayingJob()

  speech.player.clips[0].pause()
  await advanceTime(15_000)

  expectOneFailure(speech, 'unplayable')
})

it('loads a preloaded clip again if it failed before its turn', async () => {
  const { player, listPlayingTexts } = await createPlayingJob()

  player.clips[1].emitEvent('failed')
  await advanceTime(SENTENCE_MS)

  expect(listPlayingTexts()).toEqual([SENTENCES[1]])
})

it('requests a chunk again when its prefetched audio is gone', async () => {
  const { player, server } = await createPlayingJob()

  player.loadClip.mockRejectedValueOnce(new Error('Not found'))
  await advanceTime(2 * SENTENCE_MS)

  expect(server.listRequestedTexts()).toEqual([...SENTENCES, SENTENCES[2]])
})

describe('a failed prefetch', () => {
  async function playUntilPrefetchFails() {
    const speech = await createTestJob()
    speech.server.getError = (text) =>
      text === SENTENCES[1] ? 'unavailable' : null
    speech.job.play()
    await advanceTime(LATENCY_MS)
    return speech
  }

  it('lets the current chunk finish', async () => {
    const { listPlayingTexts } = await playUntilPrefetchFails()

    await advanceTime(SENTENCE_MS - 1)

    expect(listPlayingTexts()).toEqual([SENTENCES[0]])
  })

  it('is tried once more when its turn comes', async () => {
    const { server, listPlayingTexts } = await playUntilPrefetchFails()

    server.getError = () => null
    await advanceTime(SENTENCE_MS + LATENCY_MS)

    expect(listPlayingTexts()).toEqual([SENTENCES[1]])
  })

  it('fails the job when it fails again', async () => {
    const speech = await playUntilPrefetchFails()

    await advanceTime(60_000)

    expectOneFailure(speech, 'unavailable')
  })

  it('is where play retries', async () => {
    const { job, server, listPlayingTexts } = await playUntilPrefetchFails()
    await advanceTime(60_000)

    server.getError = () => null
    job.play()
    await advanceTime(LATENCY_MS)

    expect(listPlayingTexts()).toEqual([SENTENCES[1]])
  })
})
