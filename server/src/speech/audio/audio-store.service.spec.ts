import { readdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'

import { createTemporaryDirectory } from '../../../test/support/temporary-directory.js'
import { parseEnvironment } from '../../config/environment.js'
import { AudioStoreService } from './audio-store.service.js'

const TEN_MINUTES_MS = 600_000
/** Two of these fit the limit of one megabyte. */
const wav = Buffer.alloc(400_000)
let store: AudioStoreService

function listFiles() {
  return readdirSync(store.directory).toSorted()
}

beforeEach(() => {
  vi.useFakeTimers()
  store = new AudioStoreService(
    parseEnvironment({
      AUDIO_DIRECTORY: createTemporaryDirectory(),
      AUDIO_MAX_MEGABYTES: '1',
    }),
  )
})
afterEach(() => vi.useRealTimers())

describe('AudioStoreService', () => {
  it('deletes a file after 10 minutes', async () => {
    const fileName = await store.saveFile(wav)

    vi.advanceTimersByTime(TEN_MINUTES_MS - 1)
    expect(store.hasFile(fileName)).toBe(true)
    vi.advanceTimersByTime(1)

    expect(store.hasFile(fileName)).toBe(false)
    await expect.poll(listFiles).toEqual([])
  })

  it('deletes old audio at start-up, and no other file', async () => {
    writeFileSync(join(store.directory, `${'a'.repeat(32)}.wav`), '')
    writeFileSync(join(store.directory, 'recording.wav'), '')

    await store.onModuleInit()

    expect(listFiles()).toEqual(['recording.wav'])
  })

  it('deletes its files at shutdown', async () => {
    await store.saveFile(wav)

    await store.onApplicationShutdown()

    expect(listFiles()).toEqual([])
  })

  it('evicts the oldest files to stay within the size limit', async () => {
    const fileNames = await Promise.all(
      Array.from({ length: 5 }, () => store.saveFile(wav)),
    )

    expect(listFiles()).toEqual(fileNames.slice(-2).toSorted())
  })

  it('refuses a file above the size limit without evicting', async () => {
    const fileName = await store.saveFile(wav)

    await expect(store.saveFile(Buffer.alloc(2_000_000))).rejects.toThrow(
      'exceeds the storage limit',
    )
    expect(listFiles()).toEqual([fileName])
  })
})
