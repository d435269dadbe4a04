import { PREMIUM_RECORDS } from '@/__tests__/support/memory-storage'

import { expect, test } from '../support/extension-fixture'
import { readHighlight } from '../support/extension-tab'
import { SITE_URL } from '../support/sample-site'

const ORANGE = 'rgb(179, 90, 0)'
const GREEN = 'rgb(20, 122, 58)'
const MODAL_DIALOG_BODY = `<dialog style="margin-top: 40px">学习</dialog>
  <script>document.querySelector('dialog').showModal()</script>`

test('extension, check 2: a tap shows tone colors, the HSK badge and definitions', async ({
  extension,
}) => {
  const { popup, lookUpWord } = await extension.openTab()
  const getSyllable = (text: string) => popup.getByText(text, { exact: true })

  await lookUpWord('学习')
  await expect(getSyllable('xué')).toHaveCSS('color', ORANGE)
  await expect(getSyllable('xí')).toHaveCSS('color', ORANGE)
  await expect(popup).toContainText('HSK 1')
  await expect(popup).toContainText('to study')

  await lookUpWord('苹果')
  await expect(getSyllable('píng')).toHaveCSS('color', ORANGE)
  await expect(getSyllable('guǒ')).toHaveCSS('color', GREEN)
})

test('moves the entry and the highlight to another match', async ({
  extension,
}) => {
  const { page, popup, lookUpWord } = await extension.openTab()
  await lookUpWord('经济')

  await popup.getByRole('radio', { name: '济', exact: true }).click()

  await expect(popup.getByRole('heading', { level: 2 })).toHaveText('济')
  expect(await readHighlight(page, 'lookup')).toBe('济')
})

test('closes when its handle is dragged down', async ({ extension }) => {
  const { page, popup, lookUpWord, getButton } = await extension.openTab()
  await lookUpWord('经济')

  await getButton('Close').hover()
  await page.mouse.down()
  await page.mouse.move(195, 700, { steps: 3 })
  await page.mouse.up()

  await expect(popup).toBeHidden()
})

test('closes from the keyboard after its handle was dragged up', async ({
  extension,
}) => {
  const { page, popup, lookUpWord, getButton } = await extension.openTab()
  await lookUpWord('经济')
  await getButton('Close').hover()
  await page.mouse.down()
  await page.mouse.move(195, 200, { steps: 3 })
  await page.mouse.up()

  await getButton('Close').press('Enter')

  await expect(popup).toBeHidden()
})

test('returns the focus to the button that opened a menu', async ({
  extension,
}) => {
  const { page, lookUpWord, getButton } = await extension.openTab()
  await lookUpWord('经济')
  await getButton('Folder: Auto-saved').press('Enter')

  await page.getByRole('dialog', { name: 'Save to folder' }).press('Escape')

  await expect(getButton('Folder: Auto-saved')).toBeFocused()
})

test('follows a tapped link only through Open link', async ({ extension }) => {
  const { page, lookUpWord, getButton } = await extension.openTab()
  await lookUpWord('高铁')
  expect(page.url()).toBe(SITE_URL)

  await getButton(/^Open link/).click()

  await expect(page).toHaveURL(`${SITE_URL}railway`)
})

test('shows a translation and caches it for the app', async ({ extension }) => {
  const { popup, lookUpWord } = await extension.openTab({
    records: {
      ...PREMIUM_RECORDS,
      'setting:defMode': 'both',
      'setting:nativeLang': 'fr',
    },
  })

  await lookUpWord('经济')

  await expect(popup).toContainText('[fr] economy')
  expect(await extension.host.stores.translations.listKeys('')).toHaveLength(1)
})

test('is a card beside the word on a tablet', async ({ extension }) => {
  const { page, popup, lookUpWord } = await extension.openTab({
    body: '<p>我们一起<b>学习</b></p>',
  })
  await page.setViewportSize({ width: 820, height: 1180 })

  await lookUpWord('学习')

  const word = (await page.locator('b').boundingBox())!
  const card = (await popup.boundingBox())!
  expect(card.width).toBe(380)
  expect(card.y - (word.y + word.height)).toBeCloseTo(12, 0)
})

test('looks the same under any page CSS', async ({ extension }) => {
  const { page, popup, lookUpWord, getButton } = await extension.openTab()
  await lookUpWord('经济')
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
  const { page, popup, lookUpWord } = await extension.openTab()
  await lookUpWord('经济')

  const session = await extension.context.newCDPSession(page)
  await session.send('Emulation.setPageScaleFactor', { pageScaleFactor: 2 })

  await expect
    .poll(() => popup.evaluate((sheet) => sheet.getBoundingClientRect().width))
    .toBe(390 / 2)
})

test('can be operated above a modal dialog of the page', async ({
  extension,
}) => {
  const { lookUpWord, getButton } = await extension.openTab({
    body: MODAL_DIALOG_BODY,
  })
  await lookUpWord('学习')

  await getButton('Save').click()

  await expect(getButton('Unsave')).toBeVisible()
})

test('stays visible when a modal dialog of the page closes', async ({
  extension,
}) => {
  const { page, popup, lookUpWord } = await extension.openTab({
    body: MODAL_DIALOG_BODY,
  })
  await lookUpWord('学习')
  // The word's status causes a render, which would also move the views.
  await extension.waitForWrites()

  await page.evaluate(() => document.querySelector('dialog')!.close())

  await expect(popup).toBeVisible()
})
