import { getWords } from '@/core'
import { createSuccess } from '@/core/result'
import { DEFAULT_SETTINGS } from '@/core/settings/settings-schema'
import { createTabControllers } from '@/extension/background/tab-controllers'

import { dictionary } from '../support/dictionary'
import { createMemoryAppStorage } from '../support/memory-storage'

const [word] = getWords(dictionary, '经济')
const source = {
  headword: '经济',
  sourceUrl: 'https://example.com/',
  contextSentence: '经济很好。',
}
const input = { ...source, word, translation: null }

function createPrivateTab() {
  const storage = createMemoryAppStorage()
  const controllers = createTabControllers({
    dictionary,
    storage,
    api: {
      translateDefinition: async () => createSuccess({ text: 'économie' }),
    },
    createId: () => 'id',
    getPreferences: () => ({
      settings: DEFAULT_SETTINGS,
      isPremium: true,
      knownEntryIds: new Set(),
    }),
  })
  const readSavedWord = async () =>
    (await controllers.normal.getWordStatus(word.id)).savedWord
  return { storage, controller: controllers.private, readSavedWord }
}

it('neither counts nor auto-saves a lookup', async () => {
  const { storage, controller } = createPrivateTab()
  await controller.recordLookup(input)
  await controller.recordLookup(input)
  expect(await storage.records.listKeys('')).toEqual([])
})

it('saves from the popup without the address or the sentence', async () => {
  const { controller, readSavedWord } = createPrivateTab()
  await controller.saveWords([input])
  expect(await readSavedWord()).toMatchObject({
    sourceUrl: null,
    contextSentence: null,
  })
})

it('saves from Prestudy without the address or the sentence', async () => {
  const { controller, readSavedWord } = createPrivateTab()
  await controller.saveEntries([{ ...source, entryId: word.id }])
  expect(await readSavedWord()).toMatchObject({
    sourceUrl: null,
    contextSentence: null,
  })
})

it('translates without caching', async () => {
  const { storage, controller } = createPrivateTab()
  expect(await controller.translateWord(word, 'fr')).toBe('économie')
  expect(await storage.translations.listKeys('')).toEqual([])
})

it('adds no translation to a word that is already saved', async () => {
  const { controller, readSavedWord } = createPrivateTab()
  await controller.saveWords([input])
  await controller.translateWord(word, 'fr')
  expect(await readSavedWord()).toMatchObject({ translation: null })
})
