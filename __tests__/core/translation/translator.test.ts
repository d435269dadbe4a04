import { createFailure, createSuccess } from '@/core/result'
import { createTranslator } from '@/core/translation/translator'

import { createMemoryStorage } from '../../support/memory-storage'
import { buildDictWord } from '../../support/saved-words'

const word = buildDictWord()
const FRENCH_RESULT = createSuccess('[fr] economy; economic')

let storage, translateDefinition, translator

beforeEach(() => {
  storage = createMemoryStorage()
  translateDefinition = jest.fn(async ({ text, lang }) =>
    createSuccess({ text: `[${lang}] ${text}` }),
  )
  translator = createTranslator({ storage, api: { translateDefinition } })
})

it('sends only the word, its definitions, its entry id and the language', async () => {
  await translator.translateWord(word, 'fr')

  expect(translateDefinition.mock.calls).toEqual([
    [{ entryId: 1, headword: '经济', text: 'economy; economic', lang: 'fr' }],
  ])
})

it('answers from the cache after a restart', async () => {
  await translator.translateWord(word, 'fr')
  translateDefinition.mockResolvedValue(createFailure('unreachable'))
  const restarted = createTranslator({ storage, api: { translateDefinition } })

  expect(await restarted.translateWord(word, 'fr')).toEqual(FRENCH_RESULT)
})

it('caches each language separately', async () => {
  await translator.translateWord(word, 'de')

  expect(await translator.translateWord(word, 'fr')).toEqual(FRENCH_RESULT)
})

it('shares one request between concurrent calls', async () => {
  await Promise.all([
    translator.translateWord(word, 'fr'),
    translator.translateWord(word, 'fr'),
  ])

  expect(translateDefinition).toHaveBeenCalledTimes(1)
})

it('does not cache a failure', async () => {
  translateDefinition.mockResolvedValueOnce(createFailure('timeout'))

  expect(await translator.translateWord(word, 'fr')).toEqual(
    createFailure('timeout'),
  )
  expect(await translator.translateWord(word, 'fr')).toEqual(FRENCH_RESULT)
})

it.each(['readValues', 'applyChanges'])(
  'translates when the cache’s %s fails',
  async (method) => {
    jest.spyOn(storage, method).mockRejectedValue(new Error('I/O error'))

    expect(await translator.translateWord(word, 'fr')).toEqual(FRENCH_RESULT)
  },
)

it.each([
  [
    'drops the definitions past',
    ['a'.repeat(1_500), 'b'.repeat(600)],
    'a'.repeat(1_500),
  ],
  ['cuts a single definition at', ['a'.repeat(2_500)], 'a'.repeat(2_000)],
])('%s the server’s length limit', async (_, defs, expectedText) => {
  await translator.translateWord(buildDictWord({ defs }), 'fr')

  expect(translateDefinition.mock.calls[0][0].text).toBe(expectedText)
})
