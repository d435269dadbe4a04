import { ALL_FOLDER_ID, AUTO_SAVED_FOLDER_ID } from '@/core/saved-words/folders'

import { buildWordInput, createTestRepository } from '../../support/saved-words'

let repository, readWordList, addFolder

beforeEach(() => {
  ;({ repository, readWordList, addFolder } = createTestRepository())
})

async function readFolderNames() {
  return (await readWordList()).folders.map(({ name }) => name)
}

describe('createFolder', () => {
  it.each([
    ['surrounding spaces', '\u3000 News ', 'News'],
    ['a line break', 'Food\r\nand  drink', 'Food and drink'],
    ['40 characters', 'a'.repeat(40), 'a'.repeat(40)],
    ['40 characters outside the BMP', '𩽾'.repeat(40), '𩽾'.repeat(40)],
  ])('accepts a name with %s', async (_, name, expectedName) => {
    await repository.createFolder(name, [])

    expect(await readFolderNames()).toEqual([expectedName])
  })

  it.each([
    ['is empty', '', 'empty'],
    ['is only whitespace', ' \u3000\t', 'empty'],
    ['is only invisible characters', '\u200b \u200e', 'empty'],
    ['differs only in an invisible character', 'News\u200b', 'duplicate'],
    ['has 41 characters', 'a'.repeat(41), 'tooLong'],
    ['differs only in case', 'news', 'duplicate'],
    ['differs only in width', 'Ｎｅｗｓ', 'duplicate'],
    ['differs only in ß and SS', 'STRASSE', 'duplicate'],
    ['is that of a system folder', ' auto-SAVED', 'duplicate'],
    ['is the localized name of a system folder', 'alle', 'duplicate'],
  ])('rejects a name that %s', async (_, name, error) => {
    await addFolder('News')
    await addFolder('Straße')

    expect(await repository.createFolder(name, ['Alle'])).toEqual({
      ok: false,
      error,
    })
  })

  it('creates one folder when a name is submitted twice at once', async () => {
    await Promise.all([
      repository.createFolder('News', []),
      repository.createFolder('News', []),
    ])

    expect(await readFolderNames()).toEqual(['News'])
  })
})

describe('renameFolder', () => {
  it('allows a change of case in the folder’s own name', async () => {
    await repository.renameFolder(await addFolder('news'), 'News', [])

    expect(await readFolderNames()).toEqual(['News'])
  })

  it('rejects the name of another folder', async () => {
    await addFolder('News')

    expect(
      await repository.renameFolder(await addFolder('Work'), 'NEWS', []),
    ).toEqual({ ok: false, error: 'duplicate' })
  })

  it.each([ALL_FOLDER_ID, AUTO_SAVED_FOLDER_ID])(
    'refuses the system folder %s',
    async (folderId) => {
      await expect(
        repository.renameFolder(folderId, 'Mine', []),
      ).rejects.toThrow('system folder')
    },
  )
})

describe('deleteFolder', () => {
  it('moves only that folder’s words to Auto-saved', async () => {
    const newsId = await addFolder('News')
    const workId = await addFolder('Work')
    await repository.saveWords([buildWordInput(2)], { folderId: workId })
    await repository.saveWords([buildWordInput(1)], { folderId: newsId })
    await repository.deleteFolder(newsId)

    expect(await readWordList()).toMatchObject({
      folders: [{ name: 'Work' }],
      words: [
        { entryId: 1, folderId: AUTO_SAVED_FOLDER_ID },
        { entryId: 2, folderId: workId },
      ],
    })
  })

  it.each([ALL_FOLDER_ID, AUTO_SAVED_FOLDER_ID])(
    'refuses the system folder %s',
    async (folderId) => {
      await expect(repository.deleteFolder(folderId)).rejects.toThrow(
        'system folder',
      )
    },
  )
})

describe('reorderFolders', () => {
  it('stores the given order', async () => {
    const [newsId, workId, foodId] = await Promise.all(
      ['News', 'Work', 'Food'].map(addFolder),
    )
    await repository.reorderFolders([foodId, newsId, workId])

    expect(await readFolderNames()).toEqual(['Food', 'News', 'Work'])
  })

  it('puts a folder that the caller did not list last', async () => {
    const [, workId, foodId] = await Promise.all(
      ['News', 'Work', 'Food'].map(addFolder),
    )
    await repository.reorderFolders([foodId, workId])

    expect(await readFolderNames()).toEqual(['Food', 'Work', 'News'])
  })
})
