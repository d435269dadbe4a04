import { ALL_FOLDER_ID, AUTO_SAVED_FOLDER_ID } from '@/core/saved-words/folders'
import { countWordsByFolder } from '@/core/saved-words/word-list'

import { createSeededStorage } from '../../support/memory-storage'
import {
  buildDictWord,
  buildSavedWord,
  buildWordInput,
  createTestRepository,
} from '../../support/saved-words'

/** Stores one word per item of `overrides`, with entry ids from 0. */
function seedWords(overrides) {
  const entries = overrides.map((fields, id) => [
    `savedWord:${id}`,
    buildSavedWord(buildDictWord({ id }), fields),
  ])
  return createTestRepository(createSeededStorage(Object.fromEntries(entries)))
}

afterEach(() => jest.restoreAllMocks())

it('lists the newest word first', async () => {
  const { readWordList } = seedWords([
    { createdAt: '2027-01-01T00:00:00.000Z' },
    { createdAt: '2027-01-02T00:00:00.000Z' },
  ])

  expect((await readWordList()).words).toMatchObject([
    { entryId: 1 },
    { entryId: 0 },
  ])
})

it('counts a word whose folder is missing in Auto-saved', async () => {
  const { readWordList } = seedWords([{ folderId: 'deleted-folder' }, {}])

  expect(
    Object.fromEntries(countWordsByFolder((await readWordList()).words)),
  ).toEqual({ [ALL_FOLDER_ID]: 2, [AUTO_SAVED_FOLDER_ID]: 2 })
})

it('reflects the changes made since the previous read', async () => {
  const { repository, readWordList } = seedWords([{}, {}])
  await readWordList()
  await repository.unsaveWord(0)
  await repository.setTranslation(1, { lang: 'fr', text: 'économie' })

  expect((await readWordList()).words).toMatchObject([
    { entryId: 1, translation: 'économie' },
  ])
})

describe.each([
  ['truncated JSON', '{"entryId":0,"simplified":"经'],
  ['missing fields', '{"entryId":0}'],
  ['null', 'null'],
])('a record with %s', (_, value) => {
  it('hides only itself', async () => {
    const { storage, readWordList } = seedWords([{}, {}])
    await storage.applyChanges([{ key: 'savedWord:0', value }])

    expect((await readWordList()).words).toMatchObject([{ entryId: 1 }])
  })

  it('stays in the store', async () => {
    const { storage, repository, readWordList, addFolder } = seedWords([])
    await storage.applyChanges([{ key: 'savedWord:0', value }])
    await readWordList()
    await repository.deleteFolder(await addFolder('News'))

    expect(await storage.readValues(['savedWord:0'])).toEqual([value])
  })
})

it('answers a lookup that arrives while a slow list is loading', async () => {
  const { repository, readWordList } = seedWords(Array(20).fill({}))
  let simulatedTime = 0
  jest.spyOn(Date, 'now').mockImplementation(() => (simulatedTime += 10))
  const loading = readWordList().then(() => 'list')
  const lookup = new Promise((resolve) => setTimeout(resolve))
    .then(() => repository.recordLookup(buildWordInput(1), { autoSave: true }))
    .then(() => 'lookup')

  expect(await Promise.race([loading, lookup])).toBe('lookup')
  await loading
})
