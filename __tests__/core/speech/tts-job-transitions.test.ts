import { array, assert, asyncProperty, constantFrom, tuple } from 'fast-check'

import {
  advanceTime,
  createTestJob,
  LATENCY_MS,
} from '@/__tests__/support/speech'
import { createSpeechSource } from '@/core/speech/speech-source'
import { createTtsJob } from '@/core/speech/tts-job'

jest.useFakeTimers()
afterEach(() => jest.clearAllTimers())

const ACTIONS = ['play', 'pause', 'suspend', 'seek', 'discardAudio', 'stop']

/** The status after each of `ACTIONS`. */
const TRANSITIONS = {
  idle: ['loading', 'idle', 'idle', 'paused', 'idle', 'idle'],
  loading: ['loading', 'paused', 'paused', 'loading', 'loading', 'idle'],
  playing: ['playing', 'paused', 'paused', 'playing', 'loading', 'idle'],
  paused: ['playing', 'paused', 'paused', 'paused', 'paused', 'idle'],
  error: ['loading', 'error', 'error', 'paused', 'paused', 'idle'],
}

async function createJobWithStatus(status: string) {
  const { job, server } = await createTestJob()
  if (status === 'error') server.getError = () => 'unavailable'
  if (status !== 'idle') job.play()
  if (status !== 'loading') await advanceTime(LATENCY_MS)
  if (status === 'paused') job.pause()
  expect(job.getState().status).toBe(status)
  return job
}

describe.each(Object.entries(TRANSITIONS))('from %s', (status, expected) => {
  it.each(ACTIONS.map((action, index) => [action, expected[index]]))(
    '%s gives %s',
    async (action, expectedStatus) => {
      const job = await createJobWithStatus(status)

      job[action](1)

      expect(job.getState().status).toBe(expectedStatus)
    },
  )
})

describe('under random actions on two jobs', () => {
  const stepLists = array(
    tuple(
      constantFrom(0, 1),
      constantFrom(...ACTIONS, 'play', 'play'),
      constantFrom(0, 1, 2),
      constantFrom(null, 0, 50, 100, 1_500),
    ),
    { minLength: 40, maxLength: 40 },
  )

  /** Calls `checkStep` after each step, and stops both jobs at the end. */
  async function runSteps(steps, checkStep = (_player, _jobs) => {}) {
    const { job, host, player } = await createTestJob()
    const jobs = [
      job,
      createTtsJob({ host, source: createSpeechSource('学习') }),
    ]
    for (const [jobIndex, action, sentenceIndex, delayMs] of steps) {
      jobs[jobIndex][action](sentenceIndex)
      if (delayMs !== null) await advanceTime(delayMs)
      checkStep(player, jobs)
    }
    jobs.forEach((eachJob) => eachJob.stop())
    await advanceTime(LATENCY_MS)
    return player
  }

  const checkStepLists = (checkSteps) =>
    assert(asyncProperty(stepLists, checkSteps), { seed: 12, numRuns: 25 })

  it('plays one clip while a job is playing, and none otherwise', () =>
    checkStepLists(async (steps) => {
      await runSteps(steps, (player, jobs) => {
        const isPlaying = jobs.some(
          (job) => job.getState().status === 'playing',
        )
        expect(player.listPlayingClips()).toHaveLength(isPlaying ? 1 : 0)
      })
    }))

  it('leaves no clip or timer after stop', () =>
    checkStepLists(async (steps) => {
      const player = await runSteps(steps)

      expect(player.listLoadedClips()).toEqual([])
      expect(jest.getTimerCount()).toBe(0)
    }))
})
