import { PREMIUM_RECORDS } from '@/__tests__/support/memory-storage'
import { MESSAGE_RECEIVER_NAME } from '@/core/protocol/message-script'

import type { AppDriver } from '../support/app-driver'
import { expect, test } from '../support/app-fixture'
import { selectMenuItem } from '../support/browser-menu'
import { createSitePage, servePage, SITE_URL } from '../support/sample-site'

async function openReaderView(app: AppDriver) {
  await app.launch()
  await app.openSite()
  await selectMenuItem(app, /^Reader view/)
  await app.webPage.locator('main h1').waitFor()
}

test('a dictionary suggestion opens the popup', async ({ app, page }) => {
  await app.launch()
  await app.getButton('Web address or word').click()

  await page.getByRole('textbox').pressSequentially('xuexi')
  await app.getButton(/^学习 xué xí/).click()

  await expect(app.popup).toContainText('to learn')
})

test('a sentence in the address bar can be read as text', async ({ app }) => {
  await app.launch()

  await app.submitAddress('我明天去图书馆。')
  await app.getButton(/^Read as text/).click()

  await expect(app.webPage).toHaveText('我明天去图书馆。')
})

test('pasted markup stays text', async ({ app, page }) => {
  const text = '</title><script>alert(1)</script><b>学习</b> &amp; <img src=x>'
  await app.launch()
  await app.getButton('Paste text').click()

  await page.getByRole('textbox').fill(text)
  await app.getButton('Read').click()

  await expect(app.webPage).toHaveText(text)
})

test('500,000 pasted characters reopen at the same line after a restart', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await app.launch({
    path: '/paste',
    records: { ...PREMIUM_RECORDS, 'setting:pinyinOn': true },
  })
  const text = `${'我喜欢学习汉语啊。'.repeat(11)}\r\n`.repeat(5_000)
  await page.evaluate((value) => navigator.clipboard.writeText(value), text)
  await app.getButton('Paste').click()
  await expect(page.getByText('500,000 characters')).toBeVisible()
  await app.getButton('Read').click()
  const paragraph = app.webPage.locator('.paragraph').nth(3_000)
  await paragraph.evaluate((element) => element.scrollIntoView())
  await expect
    .poll(() => app.readRecords('scroll:', 'history'))
    .toEqual([expect.closeTo(0.6)])

  await page.reload()

  await expect(paragraph.locator('ruby').last()).toBeInViewport()
})

test('a bookmarked page can be found and opened', async ({ app, page }) => {
  await app.launch()
  await app.openSite(`${SITE_URL}railway`)
  await selectMenuItem(app, 'Add bookmark')
  await page.reload()
  await app.openSite()

  await selectMenuItem(app, 'Bookmarks')
  await page.getByRole('textbox').fill('高铁')
  await expect(page.getByRole('link')).toHaveCount(1)
  await page.getByRole('link').click()

  await expect(app.webPage).toContainText('坐火车')
})

test('clearing the history empties the recent pages', async ({ app, page }) => {
  await app.launch()
  await app.openSite()
  await selectMenuItem(app, 'History')
  await expect(page.getByRole('link')).toContainText('城市里的夜市')

  await app.getButton('Clear browsing data').click()
  await app.getButton(/^Clear history/).click()
  await app.getButton('Clear').click()
  await app.launch()

  await expect(page.getByText('Nothing read yet')).toBeVisible()
})

test('a hidden page stops playing', async ({ app, context }) => {
  const player = `<audio></audio><button onclick="
    const audio = document.querySelector('audio')
    audio.srcObject = new AudioContext().createMediaStreamDestination().stream
    audio.play().catch(() => {})">Play</button>`
  await servePage(context, SITE_URL, createSitePage(player))
  await app.launch()
  await app.openSite()
  await app.webPage.getByText('Play').click()
  await expect(app.webPage.locator('audio')).toHaveJSProperty('paused', false)

  await selectMenuItem(app, 'Start page')

  await expect(app.webPage.locator('audio')).toHaveJSProperty('paused', true)
})

test('larger text keeps the reading position in a story', async ({ app }) => {
  await app.launch({ records: { 'setting:targetLevel': 7 } })
  await app.getButton(/The Letter Writer/).click()
  const paragraph = app.webPage.locator('.paragraph').nth(8)
  await paragraph.evaluate((element) => element.scrollIntoView())

  await app.getButton('Text appearance').click()
  await app.getButton('Larger text').click()

  await expect(paragraph).toHaveCSS('font-size', '24px')
  const top = await paragraph.evaluate(
    (element) => element.getBoundingClientRect().top,
  )
  expect(Math.abs(top)).toBeLessThan(24)
})

test.describe('reader view', () => {
  test('links a saved word to the article', async ({ app }) => {
    await openReaderView(app)

    await app.lookUp('经济')
    await app.getButton('Save').click()

    await expect
      .poll(() => app.readRecords('savedWord:'))
      .toMatchObject([{ headword: '经济', sourceUrl: SITE_URL }])
  })

  test('opens a link as a web page, and says that it has no article', async ({
    app,
    page,
  }) => {
    await openReaderView(app)
    await app.lookUp('高铁')
    await app.getButton(/^Open link/).click()
    await expect(app.webPage).toContainText('坐火车')

    await selectMenuItem(app, /^Reader view/)

    await expect(page.getByText('No article found')).toBeVisible()
  })

  test('runs nothing in an article that the page forged', async ({
    app,
    context,
  }) => {
    const html = `<meta http-equiv=refresh content="0;url=${SITE_URL}railway">
      <script>document.body.dataset.executed = true</script>
      <iframe src=${SITE_URL}railway></iframe><form><button>发送</button></form>
      <img src=data:, onerror="document.body.dataset.executed = true">
      <p onclick="document.body.dataset.executed = true">学习</p>`
    await servePage(context, SITE_URL, createSitePage('<p>你好</p>'))
    await app.launch()
    await app.openSite()
    const article = {
      type: 'article',
      title: '茶',
      language: null,
      html,
      isLastPart: true,
    }
    await app.webPage
      .evaluate(`window.${MESSAGE_RECEIVER_NAME} = ({ requestId }) =>
      ReactNativeWebView.postMessage(JSON.stringify({ ...${JSON.stringify(article)}, requestId })); true`)

    await selectMenuItem(app, /^Reader view/)
    await app.lookUp('学习')

    await expect(app.webPage).not.toHaveAttribute('data-executed')
    await expect(app.webPage.locator('meta, script, iframe, form')).toHaveCount(
      0,
    )
  })
})
