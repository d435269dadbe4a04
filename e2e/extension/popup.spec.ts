import { PREMIUM_RECORDS } from '@/__tests__/support/memory-storage'

import { expect, test } from '../support/extension-fixture'
import { exposeShadowRoot } from '../support/extension-shadow-root'
import { readHighlight } from '../support/extension-tab'
import { createSitePage, servePage, SITE_URL } from '../support/sample-site'

const ORANGE = 'rgb(179, 90, 0)'
const GREEN = 'rgb(20, 122, 58)'

test('extension, check 2: a tap shows tone colors, the HSK badge and definitions', async ({
  extension,
}) => {
  const { popup, lookUp } = await extension.openTab()
  const getSyllable = (text: string) => popup.getByText(text, { exact: true })

  await lookUp('学习')
  await expect(getSyllable('xué')).toHaveCSS('color', ORANGE)
  await expect(getSyllable('xí')).toHaveCSS('color', ORANGE)
  await expect(popup).toContainText('HSK 1')
  await expect(popup).toContainText('to study')

  await lookUp('苹果')
  await expect(getSyllable('píng')).toHaveCSS('color', ORANGE)
  await expect(getSyllable('guǒ')).toHaveCSS('color', GREEN)
})

test('moves the entry and the highlight to another match', async ({
  extension,
}) => {
  const { page, popup, lookUp } = await extension.openTab()
  await lookUp('经济')

  await popup.getByRole('radio', { name: '济', exact: true }).click()

  await expect(popup.getByRole('heading', { level: 2 })).toHaveText('济')
  expect(await readHighlight(page, 'lookup')).toBe('济')
})

test('closes when its handle is dragged down', async ({ extension }) => {
  const { page, popup, lookUp, getButton } = await extension.openTab()
  await lookUp('经济')

  await getButton('Close').hover()
  await page.mouse.down()
  await page.mouse.move(195, 700, { steps: 3 })
  await page.mouse.up()

  await expect(popup).toBeHidden()
})

test('follows a tapped link only through Open link', async ({ extension }) => {
  const { page, lookUp, getButton } = await extension.openTab()
  await lookUp('高铁')
  expect(page.url()).toBe(SITE_URL)

  await getButton(/^Open link/).click()

  await expect(page).toHaveURL(`${SITE_URL}railway`)
})

test('shows a translation and caches it for the app', async ({ extension }) => {
  const { popup, lookUp } = await extension.openTab({
    records: {
      ...PREMIUM_RECORDS,
      'setting:defMode': 'both',
      'setting:nativeLang': 'fr',
    },
  })

  await lookUp('经济')

  await expect(popup).toContainText('[fr] economy')
  expect(await extension.host.stores.translations.listKeys('')).toHaveLength(1)
})

test('is a card beside the word on a tablet', async ({ extension }) => {
  const { page, popup, lookUp } = await extension.openTab({
    body: '<p>我们一起<b>学习</b></p>',
  })
  await page.setViewportSize({ width: 820, height: 1180 })

  await lookUp('学习')

  const word = (await page.locator('b').boundingBox())!
  const card = (await popup.boundingBox())!
  expect(card.width).toBe(380)
  expect(card.y - (word.y + word.height)).toBeCloseTo(12, 0)
})

test('looks the same under any page CSS', async ({ extension }) => {
  const { page, popup, lookUp, getButton } = await extension.openTab()
  await lookUp('经济')
  await getButton('Save').click({ trial: true })
  const { y, height } = (await popup.boundingBox())!
  // The page shows through the sheet's rounded corners.
  const clip = { x: 0, y: y + 24, width: 390, height: height - 24 }
  const expectedImage = await page.screenshot({ clip })

  await page.addStyleTag({
    content: `* { line-height: 1 !important; color: red !important; --surface: red !important;
        font-size: 30px !important; letter-spacing: 3px !important; direction: rtl !important }
      div { display: none !important; opacity: 0.2 !important }
      html { transform: translateX(30px); filter: invert(1) }`,
  })

  expect((await page.screenshot({ clip })).equals(expectedImage)).toBe(true)
})

test('keeps its size on a zoomed page', async ({ extension }) => {
  const { page, popup, lookUp } = await extension.openTab()
  await lookUp('经济')

  const session = await extension.context.newCDPSession(page)
  await session.send('Emulation.setPageScaleFactor', { pageScaleFactor: 2 })

  await expect
    .poll(() => popup.evaluate((sheet) => sheet.getBoundingClientRect().width))
    .toBe(390 / 2)
})

test('can be operated above a modal dialog of the page', async ({
  extension,
}) => {
  const { lookUp, getButton } = await extension.openTab({
    body: `<dialog style="margin-top: 40px">学习</dialog>
      <script>document.querySelector('dialog').showModal()</script>`,
  })
  await lookUp('学习')

  await getButton('Save').click()

  await expect(getButton('Unsave')).toBeVisible()
})

test('opens in the top frame for a tap in a cross-origin iframe', async ({
  extension,
}) => {
  const frameUrl = 'https://widgets.example.org/'
  await servePage(
    extension.context,
    frameUrl,
    createSitePage('<p>这里的<b>经济</b>很好。</p>'),
  )
  const { page, popup, getButton } = await extension.openTab({
    body: `<iframe src="${frameUrl}" style="margin: 500px 0"></iframe>`,
  })
  const frame = page.frame({ url: frameUrl })!
  const word = frame.locator('b')

  await word.click()
  await exposeShadowRoot(page)
  await getButton('Save').click()

  await expect.poll(extension.readSavedWords).toMatchObject([
    {
      headword: '经济',
      sourceUrl: SITE_URL,
      contextSentence: '这里的经济很好。',
    },
  ])
  expect(await readHighlight(frame, 'lookup')).toBe('经济')
  expect((await word.boundingBox())!.y).toBeLessThan(
    (await popup.boundingBox())!.y,
  )
})

test('closes on a tap on blank space in a nested srcdoc iframe', async ({
  extension,
}) => {
  const { page, popup } = await extension.openTab({
    body: `<iframe srcdoc="<iframe srcdoc='<b>学习</b><p>English</p>'></iframe>"></iframe>`,
  })
  const frame = page.frameLocator('iframe').frameLocator('iframe')
  await frame.locator('b').click()
  await exposeShadowRoot(page)
  await expect(popup).toContainText('to study')

  await frame.locator('p').click()

  await expect(popup).toBeHidden()
})
