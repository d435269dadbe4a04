import { handleNativeRequest } from '@/dev/native-host/handle-request'
import { createNativeStorage } from '@/extension/background/native-storage'

import { createMemoryStorage } from '../support/memory-storage'

const MAX_REPLY_BYTES = 1024 * 1024

function connectStorage(values = new Map<string, string>()) {
  const stores = {
    records: createMemoryStorage(values),
    translations: createMemoryStorage(),
  }
  return createNativeStorage('records', async (request) => {
    const json = JSON.stringify(await handleNativeRequest(request, stores))
    if (Buffer.byteLength(json) > MAX_REPLY_BYTES)
      throw new Error('The reply exceeds 1 MB')
    return JSON.parse(json)
  })
}

function createWordValues(wordCount: number, value: string) {
  return new Map(
    Array.from({ length: wordCount }, (_, index) => [
      `savedWord:${Number.MAX_SAFE_INTEGER - index}`,
      value,
    ]),
  )
}

it('reads values in order, with null for a missing key', async () => {
  const storage = connectStorage(new Map([['b', '"学习"']]))
  expect(await storage.readValues(['a', 'b'])).toEqual([null, '"学习"'])
})

it('applies writes and deletions in order', async () => {
  const values = new Map<string, string>()
  await connectStorage(values).applyChanges([
    { key: 'a', value: '1' },
    { key: 'b', value: '2' },
    { key: 'a', value: null },
  ])
  expect([...values]).toEqual([['b', '2']])
})

it.each([0, 20_000, 200_000])(
  'lists %i keys within the reply limit',
  async (wordCount) => {
    const keys = await connectStorage(
      createWordValues(wordCount, '{}'),
    ).listKeys('savedWord:')
    expect(keys.length).toBe(wordCount)
    expect(new Set(keys).size).toBe(wordCount)
  },
)

it('reads more data than fits in one reply', async () => {
  const values = createWordValues(250, '学'.repeat(3_000))
  expect(await connectStorage(values).readValues([...values.keys()])).toEqual([
    ...values.values(),
  ])
})

it('rejects with the handler’s error', async () => {
  const storage = createNativeStorage('records', async () => ({
    error: 'disk full',
  }))
  await expect(storage.applyChanges([])).rejects.toThrow(
    'Native applyChanges failed: disk full',
  )
})

it('does not take an empty reply for a successful write', async () => {
  const storage = createNativeStorage('records', async () => undefined)
  await expect(
    storage.applyChanges([{ key: 'a', value: '1' }]),
  ).rejects.toThrow()
})

it('rejects when the handler never replies', async () => {
  jest.useFakeTimers()
  const storage = createNativeStorage('records', () => new Promise(() => {}))
  const pendingKeys = storage.listKeys('')
  jest.runAllTimers()
  jest.useRealTimers()
  await expect(pendingKeys).rejects.toThrow('No native reply')
})
