import { PREMIUM_RECORDS } from '@/__tests__/support/memory-storage'
import {
  buildFolderRecords,
  buildWordRecords,
} from '@/__tests__/support/word-records'

import { expect, test } from '../support/app-fixture'
import { SITE_URL } from '../support/sample-site'
import {
  chooseBackupFile,
  dragFolderRow,
  getWordRow,
  pressAndHold,
  readSharedFile,
  submitNewFolder,
  swipeWordRow,
} from '../support/words-driver'

function buildNewsRecords(headwords: string[]) {
  return {
    ...buildFolderRecords(['News']),
    ...buildWordRecords(headwords, { folderId: 'News' }),
  }
}

test('acceptance check 1: All and Auto-saved start empty, with the empty message', async ({
  app,
}) => {
  await app.launch()
  await app.openTab('Words')

  for (const name of ['All', 'Auto-saved']) {
    await app.getButton(`${name}, 0 words`).click()
    await expect(
      app.page.getByRole('heading', { name, exact: true }),
    ).toBeVisible()
    await expect(
      app.page
        .getByText('Tap a word while reading and save it here')
        .filter({ visible: true }),
    ).toHaveCount(1)
    await app.getButton('Back').click()
  }
})

test('acceptance check 3: a word looked up twice is in Auto-saved once', async ({
  app,
}) => {
  await app.launch()
  await app.openSite()
  await app.lookUp('经济')
  await app.closePopup()
  await app.lookUp('经济')
  await app.closePopup()

  await app.openTab('Words')
  await app.getButton('Auto-saved, 1 word').click()

  await expect(getWordRow(app, '经济')).toHaveCount(1)
  expect(await app.readRecords('savedWord:')).toMatchObject([
    { headword: '经济', lookupCount: 2, sourceUrl: SITE_URL },
  ])
})

test('acceptance check 4: a folder name that differs only in case is rejected', async ({
  app,
}) => {
  await app.launch({ path: '/words' })
  await submitNewFolder(app, 'News')
  await submitNewFolder(app, 'news')

  await expect(app.page.getByRole('alert')).toHaveText(
    'A folder with this name already exists.',
  )
  expect(await app.readRecords('folder:')).toMatchObject([{ name: 'News' }])
})

test('acceptance check 5: deleting a folder moves its words to Auto-saved', async ({
  app,
}) => {
  await app.launch({
    path: '/words',
    records: buildNewsRecords(['经济', '吸引', '夜市']),
  })
  await pressAndHold(app.getButton('News, 3 words'))
  await app.getButton('Delete folder').click()
  await expect(
    app.page.getByText('Its 3 words will move to Auto-saved.'),
  ).toBeVisible()
  await app.getButton('Delete').click()

  await expect(app.getButton('Auto-saved, 3 words')).toBeVisible()
  await expect(app.getButton(/^News/)).toBeHidden()
})

test('acceptance check 11: a folder of 2 words exports as 2 lines of the chosen columns', async ({
  app,
}) => {
  await app.launch({
    path: '/words',
    records: {
      ...buildNewsRecords(['夜市', '经济']),
      ...buildWordRecords(['吸引']),
    },
  })
  await app.getButton('News, 2 words').click()
  await app.getButton('Export for Anki').click()
  await app.page.getByRole('checkbox', { name: 'Examples' }).click()
  const text = await readSharedFile(app, 'Export 2 words')

  expect(text.split('\n').map((line) => line.split('\t'))).toEqual([
    ['夜市', 'yè shì', 'night market'],
    ['经济', 'jīng jì', expect.stringContaining('economy')],
  ])
})

test('exports translations that it fetches from the server', async ({
  app,
}) => {
  await app.launch({
    path: '/export',
    records: {
      ...PREMIUM_RECORDS,
      ...buildWordRecords(['夜市']),
      'setting:nativeLang': 'fr',
      'setting:exportFields': ['translation'],
    },
  })

  expect(await readSharedFile(app, 'Export 1 word')).toBe(
    '夜市\t[fr] night market',
  )
})

test('keeps a dragged folder in its new position after a restart', async ({
  app,
}) => {
  await app.launch({
    path: '/words',
    records: buildFolderRecords(['News', 'Work', 'Food']),
  })
  const rows = app.getButton(/^(News|Work|Food),/)
  await dragFolderRow(rows.first(), 130)
  await app.page.mouse.up()
  await expect(rows.last()).toContainText('News')
  await app.page.reload()

  await expect(rows).toContainText(['Work', 'Food', 'News'])
})

test('deletes a word with a swipe and brings it back with Undo', async ({
  app,
}) => {
  await app.launch({
    path: '/words/News',
    records: buildNewsRecords(['夜市', '经济']),
  })
  const deleteButton = await swipeWordRow(app, '夜市')
  await deleteButton.click()
  await expect(getWordRow(app, '夜市')).toBeHidden()
  await app.getButton('Undo').click()

  await expect(getWordRow(app, '夜市')).toBeInViewport({ ratio: 1 })
})

test('closes a swiped row when another row is swiped', async ({ app }) => {
  await app.launch({
    path: '/words/News',
    records: buildNewsRecords(['夜市', '经济']),
  })
  await swipeWordRow(app, '夜市')
  await swipeWordRow(app, '经济')

  await expect(getWordRow(app, '夜市')).toBeInViewport({ ratio: 1 })
})

test('restores a saved backup on a fresh install', async ({ app }) => {
  const path = '/settings/backup'
  await app.launch({ path, records: buildNewsRecords(['夜市', '经济']) })
  const backupText = await readSharedFile(app, 'Save a backup')
  await app.page.evaluate(() => localStorage.clear())

  await app.launch({ path })
  await chooseBackupFile(app, backupText)
  await app.getButton('Restore').click()
  await app.openTab('Words')

  await expect(app.getButton('News, 2 words')).toBeVisible()
})
