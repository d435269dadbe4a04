import { randomUUID } from 'node:crypto'

import { readPreferences } from '@/core/reader/preferences'
import { createReaderController } from '@/core/reader/reader-controller'
import { createFailure } from '@/core/result'

import { dictionary } from './dictionary'
import { createMemoryAppStorage, PREMIUM_RECORDS } from './memory-storage'

/** A real controller for a Premium learner with `settings`, on an offline API. */
export async function createTestReader(settings = {}, records = {}) {
  const settingRecords = Object.entries(settings).map(([name, value]) => [
    `setting:${name}`,
    value,
  ])
  const storage = createMemoryAppStorage({
    ...PREMIUM_RECORDS,
    ...Object.fromEntries(settingRecords),
    ...records,
  })
  const api = {
    translateDefinition: jest.fn(async () => createFailure('unreachable')),
  }
  const preferences = await readPreferences(storage.records)
  const controller = createReaderController({
    dictionary,
    storage,
    api,
    createId: randomUUID,
    getPreferences: () => preferences,
  })
  return { controller, storage, api }
}

/** The query for `markedText`, whose tapped or selected part is in brackets. */
export function createQuery(markedText: string, gesture = 'tap') {
  return {
    gesture,
    text: markedText.replace(/[[\]]/g, ''),
    startOffset: markedText.indexOf('['),
    endOffset: markedText.indexOf(']') - 1,
  }
}

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve))
}
