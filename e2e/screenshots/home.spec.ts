import { createVisit, createVisitRecords } from '@/__tests__/support/visits'

import { test } from '../support/app-fixture'
import { selectMenuItem } from '../support/browser-menu'
import { captureScreen } from '../support/capture-screen'
import { SITE_URL } from '../support/sample-site'

const VISIT_RECORDS = createVisitRecords([
  createVisit(`${SITE_URL}railway`, '高铁改变了我们的周末'),
  createVisit('https://food.example.com/noodles', '怎样做好一碗牛肉面', 1),
  createVisit({ kind: 'story', storyId: 'one-more-tea' }, '再来一杯茶', 1),
  createVisit(
    { kind: 'text', textId: '1', characterCount: 30 },
    '明天下午三点在图书馆门口见，别忘了带上你的学生证和雨伞。',
    3,
  ),
  createVisit('https://grammar.example.org/', 'How to use measure words', 40),
])

const MESSAGE =
  '小林，你到北京了吗？\n明天下午三点在图书馆门口见，别忘了带上你的学生证。\n看完书我们一起去吃火锅吧！'

test('start page and history', async ({ app, page }) => {
  await app.launch()
  await captureScreen(app, 'start-page-new')
  await app.writeRecords(VISIT_RECORDS, 'history')
  await app.launch()
  await captureScreen(app, 'start-page', { isMain: true })

  await app.getButton('See all').last().click()
  await captureScreen(app, 'history', { isMain: true })
  await page.getByRole('textbox').fill('weather')
  await captureScreen(app, 'history-no-results')
  await app.getButton('Clear browsing data').click()
  await captureScreen(app, 'history-clear-menu')
  await app.getButton(/^Clear history/).click()
  await captureScreen(app, 'history-clear-question')
  await app.getButton('Clear').click()
  await captureScreen(app, 'history-empty')
})

test('address suggestions', async ({ app, page }) => {
  await app.launch()
  await app.writeRecords(VISIT_RECORDS, 'history')
  await app.launch()
  await app.getButton('Web address or word').click()
  await captureScreen(app, 'address-empty')
  await page.getByRole('textbox').fill('news')
  await captureScreen(app, 'address-suggestions', { isMain: true })
})

test('bookmarks', async ({ app }) => {
  await app.launch({ path: '/bookmarks' })
  await captureScreen(app, 'bookmarks', { isMain: true })
  for (const button of (await app.getButton(/^Remove/).all()).reverse()) {
    await button.click()
  }
  await captureScreen(app, 'bookmarks-empty')
})

test('dictionary', async ({ app, page }) => {
  await app.launch({ path: '/dictionary' })
  await captureScreen(app, 'dictionary-empty')
  await page.getByRole('textbox').fill('study')
  await captureScreen(app, 'dictionary', { isMain: true })
  await app.getButton(/^学习/).first().click()
  await captureScreen(app, 'dictionary-popup')
  await page.getByRole('textbox').fill('我明天去图书馆')
  await captureScreen(app, 'dictionary-sentence')
  await page.getByRole('textbox').fill('qqqqzz')
  await captureScreen(app, 'dictionary-no-results')
})

test('pasted text', async ({ app, page }) => {
  const field = page.getByRole('textbox')
  await app.launch({ path: '/paste' })
  await captureScreen(app, 'paste-empty')
  await field.fill(MESSAGE)
  await captureScreen(app, 'paste', { isMain: true })
  await app.getButton('Back').click()
  await captureScreen(app, 'paste-discard')
  await app.getButton('Keep editing').click()
  await app.getButton('Read').click()
  await captureScreen(app, 'pasted-text')
})

test('long pasted text', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await app.launch({ path: '/paste' })
  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    MESSAGE.repeat(6_000),
  )
  await app.getButton('Paste').click()
  await captureScreen(app, 'paste-long')
  await app.getButton('Paste').click()
  await captureScreen(app, 'paste-too-long')
})

test('reader view', async ({ app }) => {
  await app.launch()
  await app.openSite()
  await app.getButton('Page menu').click()
  await captureScreen(app, 'page-menu', { isMain: true })
  await app.getButton(/^Reader view/).click()
  await captureScreen(app, 'reader-view')

  await app.openSite(`${SITE_URL}railway`)
  await selectMenuItem(app, /^Reader view/)
  await captureScreen(app, 'reader-view-no-article')
})

test('story', async ({ app }) => {
  await app.launch()
  await app.getButton(/The Night Market/).click()
  await captureScreen(app, 'story', { isMain: true })
  await app.getButton('Text appearance').click()
  await captureScreen(app, 'text-appearance', { isMain: true })
})
