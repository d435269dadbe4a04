import { PREMIUM_RECORDS } from '@/__tests__/support/memory-storage'
import { useWordsStore, wordsActions } from '@/controllers/stores/words.store'
import { AUTO_SAVED_FOLDER_ID } from '@/core/saved-words/folders'

import { expect, test } from '../support/extension-fixture'
import { SITE_URL } from '../support/sample-site'

const NEWS_FOLDER = {
  'folder:news': { id: 'news', name: 'News', order: 0, system: false },
}

test('extension, check 3: a second lookup auto-saves the word once', async ({
  extension,
}) => {
  const { lookUpWord, toast } = await extension.openTab()

  await lookUpWord('经济')
  await lookUpWord('经济')

  await expect(toast).toHaveAttribute('data-text', '经济 added to Auto-saved')
  expect(await extension.readSavedWords()).toMatchObject([
    {
      headword: '经济',
      folderId: AUTO_SAVED_FOLDER_ID,
      source: 'auto',
      lookupCount: 2,
    },
  ])
})

test('a word saved to a new folder appears in the app’s store', async ({
  extension,
}) => {
  const { page, lookUpWord, getButton } = await extension.openTab()
  await lookUpWord('经济')
  await getButton('Folder: Auto-saved').click()
  await getButton('New folder').click()
  await page.getByLabel('Folder name').fill('Finance')
  await page.keyboard.press('Enter')
  await getButton('Folder: Finance').waitFor()

  await wordsActions.loadWordList(extension.host.stores.records)

  const { words, folders } = useWordsStore.getState()
  const folder = folders.find(({ name }) => name === 'Finance')
  expect(words).toMatchObject([
    { headword: '经济', sourceUrl: SITE_URL, folderId: folder!.id },
  ])
})

test('rejects a folder name that differs only in case', async ({
  extension,
}) => {
  const { page, lookUpWord, getButton } = await extension.openTab({
    records: NEWS_FOLDER,
  })
  await lookUpWord('经济')
  await getButton('Folder: Auto-saved').click()
  await getButton('New folder').click()

  await page.getByLabel('Folder name').fill('news')
  await getButton('Create').click()

  await expect(page.getByRole('alert')).toContainText('already exists')
})

test('two tabs that save at once lose nothing', async ({ extension }) => {
  const tabs = [await extension.openTab(), await extension.openTab()]
  await Promise.all(tabs.map((tab) => tab.lookUpWord('热闹')))
  await Promise.all([tabs[0].lookUpWord('经济'), tabs[1].lookUpWord('游客')])

  await Promise.all(tabs.map((tab) => tab.getButton('Save').click()))

  await Promise.all(tabs.map((tab) => tab.getButton('Unsave').waitFor()))
  const words = await extension.readSavedWords()
  const lookupCounts = words.map((word) => [word.headword, word.lookupCount])
  expect(Object.fromEntries(lookupCounts)).toEqual({
    热闹: 2,
    经济: 1,
    游客: 1,
  })
})

test('looks a word up when the native handler fails, and says that Save failed', async ({
  extension,
}) => {
  await extension.host.setBehavior({ isFailing: true })
  const { lookUpWord, getButton, toast } = await extension.openTab()
  await lookUpWord('经济')

  await getButton('Save').click()

  await expect(toast).toHaveAttribute('data-text', /Couldn’t save/)
})

test('a private tab stores only a manual save, without its source', async ({
  extension,
}) => {
  await extension.writeRecords({
    ...PREMIUM_RECORDS,
    'setting:defMode': 'both',
    'setting:nativeLang': 'fr',
  })
  const { popup, lookUpWord, getButton } = await extension.openPrivateTab()
  for (const word of ['热闹', '热闹', '经济']) await lookUpWord(word)
  await expect(popup).toContainText('[fr]')

  await getButton('Save').click()
  await getButton('Unsave').waitFor()

  const { records, translations } = extension.host.stores
  expect(await extension.readSavedWords()).toMatchObject([
    {
      headword: '经济',
      sourceUrl: null,
      contextSentence: null,
      lookupCount: 0,
    },
  ])
  expect(await records.listKeys('lookupCount:')).toEqual([])
  expect(await translations.listKeys('')).toEqual([])
})
