import { createFailure, createSuccess } from '@/core/result'
import { translateWords } from '@/core/translation/batch-translation'
import { createTranslator } from '@/core/translation/translator'

import { createMemoryStorage } from '../../support/memory-storage'
import { buildDictWord } from '../../support/saved-words'

const SUCCESS = createSuccess({ text: 'économie' })

let translateDefinition, translator

beforeEach(() => {
  jest.useFakeTimers({ now: 0 })
  translateDefinition = jest.fn(async () => SUCCESS)
  translator = createTranslator({
    storage: createMemoryStorage(),
    api: { translateDefinition },
  })
})

afterEach(() => jest.useRealTimers())

function startBatch(wordCount: number) {
  const controller = new AbortController()
  const translatedIds: number[] = []
  const completion = translateWords(
    Array.from({ length: wordCount }, (_, id) => buildDictWord({ id })),
    {
      translator,
      lang: 'fr',
      signal: controller.signal,
      onTranslation: (entryId) => translatedIds.push(entryId),
    },
  )
  return { controller, translatedIds, completion }
}

it('sends at most 40 requests a second', async () => {
  startBatch(100)
  await jest.advanceTimersByTimeAsync(999)

  expect(translateDefinition).toHaveBeenCalledTimes(40)
})

it('continues past a word that the server refuses', async () => {
  translateDefinition.mockResolvedValueOnce(createFailure('refused'))
  const { translatedIds } = startBatch(6)
  await jest.runAllTimersAsync()

  expect(translatedIds).toEqual([1, 2, 3, 4, 5])
})

it('translates every word once a one-minute rate limit ends', async () => {
  translateDefinition.mockImplementation(async () =>
    Date.now() < 60_000 ? createFailure('rateLimited') : SUCCESS,
  )
  const { translatedIds } = startBatch(10)
  await jest.runAllTimersAsync()

  expect(translatedIds).toHaveLength(10)
})

it('stops sending requests when the server is unreachable', async () => {
  translateDefinition.mockResolvedValue(createFailure('unreachable'))
  startBatch(500)
  await jest.runAllTimersAsync()

  expect(translateDefinition.mock.calls.length).toBeLessThan(10)
})

it('returns cached translations when the server is unreachable', async () => {
  await translator.translateWord(buildDictWord({ id: 99 }), 'fr')
  translateDefinition.mockResolvedValue(createFailure('unreachable'))
  const { translatedIds } = startBatch(100)
  await jest.runAllTimersAsync()

  expect(translatedIds).toEqual([99])
})

it('ends with no further request when aborted during a rate limit delay', async () => {
  translateDefinition.mockResolvedValue(createFailure('rateLimited'))
  const { controller, completion } = startBatch(100)
  await jest.advanceTimersByTimeAsync(1_000)
  translateDefinition.mockClear()
  controller.abort()
  await completion

  expect(translateDefinition).not.toHaveBeenCalled()
})
