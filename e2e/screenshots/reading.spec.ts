import { PREMIUM_RECORDS } from '@/__tests__/support/memory-storage'

import { test } from '../support/app-fixture'
import { captureScreen } from '../support/capture-screen'
import { createSitePage, servePage, SITE_URL } from '../support/sample-site'

const ANNOTATED_RECORDS = {
  ...PREMIUM_RECORDS,
  'setting:pinyinOn': true,
  'setting:underlineOn': true,
}

test('browser', async ({ app, context }) => {
  await app.launch()
  await app.openSite()
  await captureScreen(app, 'browser-free', { isMain: true })

  await app.submitAddress('missing.example.com')
  await app.getButton('Try again').waitFor()
  await captureScreen(app, 'browser-load-error')

  await context.setOffline(true)
  await app.getButton('Try again').click()
  await app.page.getByText('No connection').waitFor()
  await captureScreen(app, 'browser-offline')
})

test('page loading', async ({ app, context }) => {
  await context.route(SITE_URL, () => {})
  await app.launch()
  await app.submitAddress(SITE_URL)
  await app.page.getByRole('progressbar').waitFor()
  await captureScreen(app, 'browser-loading')
})

test('phone link', async ({ app, context }) => {
  const link = '<a href="tel:+861012345678">电话</a>'
  await servePage(context, SITE_URL, createSitePage(link))
  await app.launch()
  await app.openSite()
  await app.tapText('电话')
  await app.getButton('Call').waitFor()
  await captureScreen(app, 'browser-phone-link')
})

test('popup', async ({ app }) => {
  await app.launch({ records: ANNOTATED_RECORDS })
  await app.openSite()
  await app.webPage.locator('ruby').first().waitFor()
  await app.lookUp('经济')
  await captureScreen(app, 'popup', { isMain: true })

  await app.getButton(/^Folder/).click()
  await captureScreen(app, 'popup-folder-picker')

  await app.getButton('New folder').click()
  await app.getButton('Create').click()
  await captureScreen(app, 'popup-new-folder')
})

test('popup variants', async ({ app, context }) => {
  const body =
    '<p>这条路很长。<a href="/railway">企业</a>在<b>北山湖路</b>。</p>'
  await servePage(context, SITE_URL, createSitePage(body))
  await app.launch()
  await app.openSite()

  await app.lookUp('长')
  await captureScreen(app, 'popup-readings')

  await app.lookUp('企业')
  await app.getButton('Save').click()
  await captureScreen(app, 'popup-link-saved')

  await app.selectText(app.webPage.locator('b'))
  await app.popup.getByText('Not in the dictionary').waitFor()
  await captureScreen(app, 'popup-split')
})

test('annotation and Prestudy', async ({ app }) => {
  await app.launch({
    records: { ...ANNOTATED_RECORDS, 'setting:colorMode': 'hsk' },
  })
  await app.openSite()
  await captureScreen(app, 'browser-annotated')

  await app.getButton('Prestudy').click()
  await app.page.getByRole('checkbox', { name: 'Save 吸引' }).click()
  await captureScreen(app, 'prestudy', { isMain: true })
})

test('Prestudy on an unresponsive page', async ({ app, page }) => {
  await page.clock.install()
  await app.launch({ records: PREMIUM_RECORDS })
  await app.openSite()
  // The preview delivers the app's messages through the page's `eval`.
  await app.webPage.evaluate(() => void (window.eval = () => {}))
  await app.getButton('Prestudy').click()
  await captureScreen(app, 'prestudy-loading')

  await page.clock.fastForward('01:00')
  await app.getButton('Try again').waitFor()
  await captureScreen(app, 'prestudy-failed')
})

test('script picker', async ({ app }) => {
  await app.launch({ records: PREMIUM_RECORDS })
  await app.openSite()
  await app.page.getByRole('switch', { name: 'Script' }).click()
  await app.getButton('Change script').click()
  await captureScreen(app, 'script-picker')
})

for (const [name, body] of Object.entries({
  'prestudy-all-known': '<p>我喜欢喝茶。</p>',
  'prestudy-no-chinese': '<p>This page is in English.</p>',
})) {
  test(name, async ({ app, context }) => {
    await servePage(context, SITE_URL, createSitePage(body))
    await app.launch({ records: PREMIUM_RECORDS })
    await app.openSite()
    await app.getButton('Prestudy').click()
    await app.getButton('Keep reading').waitFor()
    await captureScreen(app, name)
  })
}
