import { getWords } from '@/core/dictionary/lookup'
import {
  buildPreviewCard,
  createExportText,
} from '@/core/saved-words/export-cards'
import { DEFAULT_SETTINGS } from '@/core/settings/settings-schema'

import { dictionary } from '../../support/dictionary'
import { buildDictWord, buildSavedWord } from '../../support/saved-words'

const [word] = getWords(dictionary, '学习')

function createContext(settings = {}) {
  return { dictionary, settings: { ...DEFAULT_SETTINGS, ...settings } }
}

it('exports a word whose entry is gone from its stored fields', async () => {
  const savedWord = buildSavedWord(buildDictWord({ id: 1 }))

  expect(await createExportText([savedWord], createContext())).toBe(
    '经济\tjīng jì\teconomy; economic\t',
  )
})

it.each([
  ['simp', '学习'],
  ['tradTW', '學習'],
])('writes the front and the examples in the %s script', (script, headword) => {
  expect(
    buildPreviewCard([buildSavedWord(word)], createContext({ script })),
  ).toMatchObject({
    headword,
    examples: expect.stringContaining(headword),
  })
})

it.each([
  ['includes a translation in', 'fr', 'étudier'],
  ['omits a translation that is not in', 'de', ''],
])('%s the native language', (_, nativeLang, translation) => {
  const savedWord = buildSavedWord(word, {
    translation: 'étudier',
    translationLang: 'fr',
  })

  expect(
    buildPreviewCard([savedWord], createContext({ nativeLang })),
  ).toMatchObject({ translation })
})

it('previews the readings of one headword on one card', () => {
  const savedWords = getWords(dictionary, '行')
    .slice(0, 2)
    .map((reading) => buildSavedWord(reading))

  expect(buildPreviewCard(savedWords, createContext())).toMatchObject({
    pinyin: 'xíng | háng',
  })
})
