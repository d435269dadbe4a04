import type { Page } from '@playwright/test'

import { PREMIUM_RECORDS } from '@/__tests__/support/memory-storage'

import { expect, test } from '../support/extension-fixture'
import { readHighlight } from '../support/extension-tab'
import { SITE_URL } from '../support/sample-site'

/** New HSK levels 1, 3, 4 and 6. */
const LEVEL_SAMPLE = '<p>学习，经济，吸引，傍晚</p>'

function readUnderlinedWords(page: Page) {
  return page.locator('[data-underline]').allTextContents()
}

test('extension, check 7: underlines mark only words above New HSK 3', async ({
  extension,
}) => {
  const tab = await extension.openTab({
    records: { ...PREMIUM_RECORDS, 'setting:targetLevel': 3 },
    body: LEVEL_SAMPLE,
  })
  const panel = await extension.openPanel(tab)

  await panel.getByRole('switch', { name: 'Underline' }).click()

  await expect
    .poll(() => readUnderlinedWords(tab.page))
    .toEqual(['吸引', '傍晚'])
})

test('extension, check 10: Traditional TW shows 软件 as 軟體', async ({
  extension,
}) => {
  const tab = await extension.openTab({ records: PREMIUM_RECORDS })
  const panel = await extension.openPanel(tab)

  await panel.getByRole('combobox').selectOption('Traditional TW')

  await expect(tab.body).toContainText('用軟體學習')
})

test('“I know this” removes the word’s underline', async ({ extension }) => {
  const { page, lookUpWord } = await extension.openTab({
    records: { ...PREMIUM_RECORDS, 'setting:underlineOn': true },
    body: LEVEL_SAMPLE,
  })
  await expect.poll(() => readUnderlinedWords(page)).toContain('吸引')
  await lookUpWord('吸引')

  await page.getByRole('checkbox', { name: 'I know this' }).click()

  await expect.poll(() => readUnderlinedWords(page)).toEqual(['傍晚'])
})

test('a setting changed by the app reaches an open tab', async ({
  extension,
}) => {
  const { page, emulateReturnFromApp } = await extension.openTab({
    records: { ...PREMIUM_RECORDS, 'setting:underlineOn': true },
    body: LEVEL_SAMPLE,
  })
  await expect.poll(() => readUnderlinedWords(page)).toHaveLength(2)
  await extension.callBackground('refreshPreferences')

  await extension.host.writeRecords({ 'setting:targetLevel': 4 })
  await emulateReturnFromApp()

  await expect.poll(() => readUnderlinedWords(page)).toEqual(['傍晚'])
})

test('a locked toggle opens the app’s Premium screen and stores nothing', async ({
  extension,
}) => {
  const tab = await extension.openTab()
  const getNavigationUrl = await tab.interceptNavigation()
  const panel = await extension.openPanel(tab)

  await panel
    .getByRole('switch', { name: 'Pinyin Premium' })
    .dispatchEvent('click')

  await expect.poll(getNavigationUrl).toBe('diandu://premium')
  expect(await extension.host.stores.records.listKeys('')).toEqual([])
})

test('turning a site off restores the page and its links', async ({
  extension,
}) => {
  const tab = await extension.openTab({
    records: { ...PREMIUM_RECORDS, 'setting:pinyinOn': true },
  })
  const ruby = tab.page.locator('rt')
  await expect(ruby).not.toHaveCount(0)
  const panel = await extension.openPanel(tab)

  await panel
    .getByRole('switch', { name: 'Use Diandu on news.example.com' })
    .click()

  await expect(ruby).toHaveCount(0)
  await tab.tapText('高铁')
  await expect(tab.page).toHaveURL(`${SITE_URL}railway`)
})

test('Prestudy lists the article’s words by frequency and shows one on the page', async ({
  extension,
}) => {
  const tab = await extension.openTab({ records: PREMIUM_RECORDS })
  await extension.runPanelCommand(tab, 'Prestudy')
  const sheet = tab.page.getByRole('dialog', { name: 'Prestudy' })

  await expect(sheet.getByRole('listitem').first()).toHaveText(/^夜市.*×4$/)
  await sheet.getByRole('button', { name: /^品尝/ }).click()

  expect(await readHighlight(tab.page, 'lookup')).toBe('品尝')
})

test('Prestudy saves all of its words', async ({ extension }) => {
  const tab = await extension.openTab({
    records: PREMIUM_RECORDS,
    body: LEVEL_SAMPLE,
  })
  await extension.runPanelCommand(tab, 'Prestudy')

  await tab.getButton('Save all').click()

  await expect(tab.toast).toHaveAttribute('data-text', 'Saved 2 words')
  expect(await extension.readSavedWords()).toHaveLength(2)
})
