import { AUTO_SAVED_FOLDER_ID } from '@/core/saved-words/folders'
import { toDictWord } from '@/core/saved-words/saved-word'

import {
  buildDictWord,
  buildWordInput,
  createTestRepository,
} from '../../support/saved-words'

const SOURCE = {
  sourceUrl: 'https://example.com/news',
  contextSentence: '经济发展很快。',
}
const input = buildWordInput(1, SOURCE)

let storage, repository, readWordList, readSavedWord, addFolder

beforeEach(() => {
  ;({ storage, repository, readWordList, readSavedWord, addFolder } =
    createTestRepository())
})

function recordLookups(lookupCount: number, options = { autoSave: true }) {
  return Promise.all(
    Array.from({ length: lookupCount }, () =>
      repository.recordLookup(input, options),
    ),
  )
}

describe('recordLookup', () => {
  it('reports an auto-save on the second lookup only', async () => {
    const results = await recordLookups(3)

    expect(results.map(({ wasAutoSaved }) => wasAutoSaved)).toEqual([
      false,
      true,
      false,
    ])
  })

  it('puts a word that was looked up twice in Auto-saved once', async () => {
    await recordLookups(2)

    expect((await readWordList()).words).toMatchObject([
      {
        headword: '经济',
        folderId: AUTO_SAVED_FOLDER_ID,
        source: 'auto',
        lookupCount: 2,
        ...SOURCE,
      },
    ])
  })

  it('saves nothing while auto-save is off', async () => {
    await recordLookups(3, { autoSave: false })

    expect(await readSavedWord(1)).toBeNull()
  })

  it('counts the lookups made while auto-save was off', async () => {
    await recordLookups(3, { autoSave: false })
    await recordLookups(1)

    expect(await readSavedWord(1)).toMatchObject({ lookupCount: 4 })
  })

  it('counts lookups of a saved word without moving it', async () => {
    const folderId = await addFolder('News')
    await repository.saveWords([input], { folderId })
    await recordLookups(2)

    expect(await readSavedWord(1)).toMatchObject({
      folderId,
      source: 'manual',
      lookupCount: 2,
    })
  })

  it('counts from zero again after an unsave', async () => {
    await recordLookups(2)
    await repository.unsaveWord(1)

    expect(await recordLookups(1)).toEqual([{ wasAutoSaved: false }])
  })
})

describe('saveWords', () => {
  it('saves to Auto-saved before any folder was used', async () => {
    await addFolder('News')
    await repository.saveWords([input])

    expect(await readSavedWord(1)).toMatchObject({
      folderId: AUTO_SAVED_FOLDER_ID,
      ...SOURCE,
    })
  })

  it('saves to the last used folder', async () => {
    const folderId = await addFolder('News')
    await repository.saveWords([buildWordInput(2)], { folderId })
    await repository.saveWords([input])

    expect(await readSavedWord(1)).toMatchObject({ folderId })
  })

  it('updates the existing record on a duplicate save', async () => {
    await repository.saveWords([input])
    const { id, createdAt } = await readSavedWord(1)
    await repository.saveWords([
      buildWordInput(1, { contextSentence: '我学经济。' }),
    ])

    expect((await readWordList()).words).toMatchObject([
      { id, createdAt, sourceUrl: null, contextSentence: '我学经济。' },
    ])
  })

  it('keeps the URL and the sentence when a duplicate save has neither', async () => {
    await repository.saveWords([input])
    await repository.saveWords([buildWordInput(1)])

    expect(await readSavedWord(1)).toMatchObject(SOURCE)
  })

  it('moves a saved word to the given folder', async () => {
    await repository.saveWords([input])
    const folderId = await addFolder('News')
    await repository.saveWords([input], { folderId })

    expect(await readSavedWord(1)).toMatchObject({ folderId })
  })

  it('leaves a saved word in its folder when none is given', async () => {
    await repository.saveWords([input])
    await repository.saveWords([buildWordInput(2)], {
      folderId: await addFolder('News'),
    })
    await repository.saveWords([input])

    expect(await readSavedWord(1)).toMatchObject({
      folderId: AUTO_SAVED_FOLDER_ID,
    })
  })

  it('makes one storage call of each kind for many words', async () => {
    const spies = ['listKeys', 'readValues', 'applyChanges'].map((name) =>
      jest.spyOn(storage, name),
    )
    await repository.saveWords(
      Array.from({ length: 50 }, (_, entryId) => buildWordInput(entryId)),
    )

    expect(spies.map((spy) => spy.mock.calls.length)).toEqual([1, 1, 1])
  })

  it('stores enough to open the word without its dictionary entry', async () => {
    await repository.saveWords([input])

    expect(toDictWord(await readSavedWord(1))).toEqual(input.word)
  })

  it('rejects a failed write without blocking later operations', async () => {
    jest
      .spyOn(storage, 'applyChanges')
      .mockRejectedValueOnce(new Error('Disk full'))

    await expect(repository.saveWords([input])).rejects.toThrow('Disk full')
    await repository.saveWords([buildWordInput(2)])
    expect(await repository.listSavedEntryIds()).toEqual([2])
  })
})

describe('getWordStatus', () => {
  it('lists Auto-saved before the other folders', async () => {
    await addFolder('Work')
    await addFolder('News')
    const { folders } = await repository.getWordStatus(1)

    expect(folders.map(({ name }) => name)).toEqual([
      'Auto-saved',
      'Work',
      'News',
    ])
  })

  it('offers Auto-saved when the last used folder was deleted', async () => {
    const folderId = await addFolder('News')
    await repository.saveWords([buildWordInput(2)], { folderId })
    await repository.deleteFolder(folderId)

    expect(await repository.getWordStatus(1)).toMatchObject({
      savedWord: null,
      folderId: AUTO_SAVED_FOLDER_ID,
    })
  })
})

describe('restoreWord', () => {
  it('brings back the deleted record unchanged', async () => {
    await recordLookups(3)
    const savedWord = await readSavedWord(1)
    await repository.unsaveWord(1)
    await repository.restoreWord(savedWord)

    expect(await readSavedWord(1)).toEqual(savedWord)
  })

  it('keeps a record that was saved after the deletion', async () => {
    await recordLookups(2)
    const deletedWord = await readSavedWord(1)
    await repository.unsaveWord(1)
    await repository.saveWords([input])
    await repository.restoreWord(deletedWord)

    expect(await readSavedWord(1)).toMatchObject({ source: 'manual' })
  })
})

describe('setTranslation', () => {
  const translation = { lang: 'fr', text: 'économie' }

  it('stores a translation that survives a duplicate save', async () => {
    await repository.saveWords([input])
    await repository.setTranslation(1, translation)
    await repository.saveWords([input])

    expect(await readSavedWord(1)).toMatchObject({
      translation: 'économie',
      translationLang: 'fr',
    })
  })

  it('writes nothing for a word that is not saved', async () => {
    await repository.setTranslation(1, translation)

    expect(await storage.listKeys('')).toEqual([])
  })
})

describe('setKnown', () => {
  const word = buildDictWord()

  it('marks a word as known without saving it', async () => {
    await repository.setKnown(1, { isKnown: true, word })

    expect(await repository.getWordStatus(1)).toMatchObject({
      isKnown: true,
      savedWord: null,
    })
  })

  it('unmarks only the given word', async () => {
    await repository.setKnown(1, { isKnown: true, word })
    await repository.setKnown(2, {
      isKnown: true,
      word: buildDictWord({ id: 2 }),
    })
    await repository.setKnown(1, { isKnown: false, word })

    expect((await readWordList()).knownWords).toMatchObject([{ entryId: 2 }])
  })
})
