import {
  createSeededStorage,
  PREMIUM_RECORDS,
} from '@/__tests__/support/memory-storage'
import {
  buildFolderRecords,
  buildKnownWordRecords,
  buildWordRecords,
} from '@/__tests__/support/word-records'
import { createBackupText } from '@/core/backup/backup-file'

import { test } from '../support/app-fixture'
import { captureScreen } from '../support/capture-screen'
import { SITE_URL } from '../support/sample-site'
import {
  chooseBackupFile,
  dragFolderRow,
  getWordRow,
  pressAndHold,
  submitNewFolder,
  swipeWordRow,
} from '../support/words-driver'

const LONG_FOLDER_NAME = 'Wirtschaftsnachrichten für die Prüfung 2'

const records = {
  ...buildFolderRecords(['News', 'Food and cooking', '三体', LONG_FOLDER_NAME]),
  ...buildWordRecords(
    '吸引 夜市 热闹 实惠 傍晚 品尝 放松 小吃 游客 带动 经济'.split(' '),
    {
      folderId: 'News',
      sourceUrl: SITE_URL,
      contextSentence: '它们不但带动了经济，也吸引了不少游客。',
    },
  ),
  ...buildWordRecords('酱油 清淡 火锅 蒸'.split(' '), {
    folderId: 'Food and cooking',
  }),
  ...buildWordRecords('宇宙 文明 黑暗'.split(' '), { folderId: '三体' }),
  ...buildWordRecords(['中华人民共和国', '通货膨胀'], {
    folderId: LONG_FOLDER_NAME,
  }),
  ...buildWordRecords('改变 周末 高铁 软件 外地'.split(' ')),
  ...buildKnownWordRecords('美食 年轻人 城市 逛'.split(' ')),
}

test('Words tab', async ({ app }) => {
  await app.launch({ path: '/words', records })
  await captureScreen(app, 'words', { isMain: true })

  await submitNewFolder(app, 'news')
  await captureScreen(app, 'words-duplicate-folder')
  await app.getButton('Cancel').click()

  await pressAndHold(app.getButton(/^News/))
  await captureScreen(app, 'words-folder-menu')

  await app.getButton('Rename folder').click()
  await captureScreen(app, 'words-rename-folder')
  await app.getButton('Cancel').click()

  await pressAndHold(app.getButton(/^News/))
  await app.getButton('Delete folder').click()
  await captureScreen(app, 'words-delete-folder')
  await app.getButton('Cancel').click()

  await dragFolderRow(app.getButton(/^News/), 85)
  await captureScreen(app, 'words-dragging')
})

test('empty states', async ({ app }) => {
  await app.launch({ path: '/words' })
  await captureScreen(app, 'words-empty')

  for (const [buttonName, name] of [
    ['Auto-saved, 0 words', 'folder-empty'],
    ['Known words, 0 words', 'known-words-empty'],
    ['Export for Anki', 'export-empty'],
  ]) {
    await app.getButton(buttonName).click()
    await captureScreen(app, name)
    await app.getButton('Back').click()
  }
})

test('loading', async ({ app }) => {
  await app.launch({ records })
  // Every time slice expires, and the load's zero-delay timer never fires.
  await app.page.evaluate(() => {
    const { setTimeout: setRealTimeout } = window
    let simulatedTime = Date.now()
    Date.now = () => (simulatedTime += 30)
    window.setTimeout = (handler, delayMs) =>
      delayMs === 0 ? 0 : setRealTimeout(handler, delayMs)
    window.restoreTimers = () => (window.setTimeout = setRealTimeout)
  })
  await app.openTab('Words')
  await app.page.getByText('Loading your words…').waitFor()
  await app.page.evaluate(() => void window.restoreTimers())
  await captureScreen(app, 'words-loading')
})

test('load failure', async ({ app }) => {
  await app.page.addInitScript(() => {
    const { getItem } = Storage.prototype
    Storage.prototype.getItem = function (key) {
      if (key.includes('savedWord:')) throw new Error('I/O error')
      return getItem.call(this, key)
    }
  })
  await app.launch({ path: '/words', records })
  await app.getButton('Try again').waitFor()
  await captureScreen(app, 'words-load-failed')
})

test('Folder Detail', async ({ app }) => {
  await app.launch({ path: '/words/News', records })
  await captureScreen(app, 'folder', { isMain: true })

  await getWordRow(app, '吸引').click()
  await captureScreen(app, 'folder-popup')
  await app.closePopup()

  const searchField = app.page.getByRole('textbox')
  await searchField.fill('x')
  await captureScreen(app, 'folder-search')
  await searchField.fill('mao')
  await captureScreen(app, 'folder-no-matches')
  await app.getButton('Clear search').click()

  const deleteButton = await swipeWordRow(app, '热闹')
  await captureScreen(app, 'folder-swipe')
  await deleteButton.click()
  await captureScreen(app, 'folder-undo')

  await pressAndHold(getWordRow(app, '夜市'))
  await captureScreen(app, 'folder-move')
})

test('a long folder name', async ({ app }) => {
  await app.launch({ path: `/words/${LONG_FOLDER_NAME}`, records })
  await captureScreen(app, 'folder-long-name', { isMain: true })
})

test('known words', async ({ app }) => {
  await app.launch({ path: '/words/known', records })
  await captureScreen(app, 'known-words')
})

test('Export', async ({ app }) => {
  await app.launch({ path: '/export?folderId=News', records })
  await captureScreen(app, 'export', { isMain: true })

  await app.getButton(/^Layout/).click()
  await captureScreen(app, 'export-layout')
})

test('Export with translations', async ({ app }) => {
  let requestCount = 0
  let disconnect
  const disconnection = new Promise((resolve) => (disconnect = resolve))
  await app.page.route('**/translate', async (route) => {
    if (++requestCount <= 7) return route.continue()
    await disconnection
    await route.abort()
  })
  await app.launch({
    path: '/export?folderId=News',
    records: { ...records, ...PREMIUM_RECORDS, 'setting:nativeLang': 'fr' },
  })
  await app.page.getByRole('checkbox', { name: 'Translation' }).click()
  await app.getButton('Export 11 words').click()
  await app.page.getByText('7 of 11').waitFor()
  await captureScreen(app, 'export-translating')

  disconnect()
  await app.getButton('Export anyway').waitFor()
  await captureScreen(app, 'export-missing-translations')
})

test('Backup and restore', async ({ app }) => {
  const backupText = await createBackupText(
    createSeededStorage({ ...records, 'setting:targetLevel': 5 }),
  )
  await app.launch({
    path: '/settings/backup',
    records: buildWordRecords(['夜市', '学习']),
  })
  await captureScreen(app, 'backup', { isMain: true })

  await chooseBackupFile(app, backupText.slice(0, 500))
  await app.page.getByText('Nothing was restored').waitFor()
  await captureScreen(app, 'backup-rejected')
  await app.getButton('Close').click()

  await chooseBackupFile(app, backupText)
  await app.getButton('Restore').waitFor()
  await captureScreen(app, 'backup-preview')

  await app.getButton('Restore').click()
  await captureScreen(app, 'backup-restored')
})
