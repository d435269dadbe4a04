import { PREMIUM_RECORDS } from '@/__tests__/support/memory-storage'
import {
  buildFolderRecords,
  buildWordRecords,
} from '@/__tests__/support/word-records'

import { expect, test } from '../support/app-fixture'
import {
  buildNewsRecords,
  chooseBackupFile,
  dragFolderRow,
  getWordRow,
  readSharedFile,
  swipeWordRow,
} from '../support/words-driver'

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
