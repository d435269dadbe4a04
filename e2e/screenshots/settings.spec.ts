import type { Page } from '@playwright/test'

import { createRelease } from '@/__tests__/support/dictionary-release'
import { PREMIUM_RECORDS } from '@/__tests__/support/memory-storage'

import { captureScreen } from '../support/capture-screen'
import { test } from '../support/release-fixture'
import { startHttpServer } from '../support/servers'

const CONFIGURED_RECORDS = {
  ...PREMIUM_RECORDS,
  'setting:pinyinOn': true,
  'setting:underlineOn': true,
  'setting:colorMode': 'hsk',
  'setting:defMode': 'both',
  'setting:nativeLang': 'fr',
}

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView())
}

test('first launch', async ({ app, page }) => {
  await app.launch({ records: { 'setting:onboardingCompleted': false } })
  await page.getByRole('radio', { name: 'HSK 3' }).click()
  await captureScreen(app, 'first-launch', { isMain: true })
})

test('startup error', async ({ app, page }) => {
  await page.route('**/*.dict', (route) => route.abort())
  await app.launch()
  await app.getButton('Try again').waitFor()
  await captureScreen(app, 'startup-error')
})

test('settings', async ({ app, page }) => {
  await app.launch({ path: '/settings' })
  await captureScreen(app, 'settings-free')

  await app.writeRecords(CONFIGURED_RECORDS)
  await captureScreen(app, 'settings', { isMain: true })

  await scrollToHeading(page, 'Definitions')
  await captureScreen(app, 'settings-definitions', { isMain: true })

  await app.writeRecords({
    'setting:zhuyinOn': true,
    'setting:colorMode': 'tone',
    'setting:script': 'tradTW',
    'setting:scriptConversionOn': true,
  })
  await scrollToHeading(page, 'Reading')
  await captureScreen(app, 'settings-zhuyin')
})

test('language pickers', async ({ app, page }) => {
  await app.launch({ records: CONFIGURED_RECORDS, path: '/settings' })
  await app.getButton(/^Native language/).click()
  await captureScreen(app, 'native-language')

  await page.getByRole('textbox', { name: 'Search languages' }).fill('Elvish')
  await captureScreen(app, 'native-language-no-match')

  await app.getButton('Back').click()
  await app.getButton(/^Interface language/).click()
  await captureScreen(app, 'interface-language')
})

for (const [name, lastHeading] of [
  ['privacy', 'Good to know'],
  ['about', 'Fonts and icons'],
]) {
  test(name, async ({ app, page }) => {
    await app.launch({ path: `/settings/${name}` })
    await captureScreen(app, name)

    await scrollToHeading(page, lastHeading)
    await captureScreen(app, `${name}-end`)
  })
}

test('premium', async ({ app, context, page }) => {
  await app.launch({ path: '/premium' })
  await captureScreen(app, 'premium', { isMain: true })

  await page.getByRole('textbox', { name: 'Order ID' }).fill('MK5TTTVWJH')
  await app.getButton('Restore').click()
  await page.getByText('This order wasn’t accepted').waitFor()
  await captureScreen(app, 'premium-refused')

  await app.getButton('Clear text').click()
  await page.evaluate("fakeBilling.setOutcome('deferred')")
  await app.getButton('Buy Premium').click()
  await captureScreen(app, 'premium-deferred')

  await context.route('**/entitlement/verify', () => {}, { times: 1 })
  await page.evaluate("fakeBilling.setOutcome('purchased')")
  await captureScreen(app, 'premium-pending')

  await page.getByText('Couldn’t reach our server').waitFor()
  await captureScreen(app, 'premium-unverified')

  await app.getButton('Retry').click()
  await page.getByText('Premium is active').waitFor()
  await captureScreen(app, 'premium-active')
})

test('dictionary update', async ({ app, page }) => {
  const { bytes } = createRelease()
  const stalledServer = await startHttpServer((_request, response) => {
    response.setHeader('access-control-allow-origin', '*')
    response.write(bytes.subarray(0, bytes.length / 2))
  })
  await page.route(
    '**/dict/download',
    (route) => route.continue({ url: stalledServer.url }),
    { times: 1 },
  )
  await app.launch({ records: PREMIUM_RECORDS, path: '/settings' })

  async function captureStatus(name: string, statusText: string) {
    await page.getByText(statusText).waitFor()
    await scrollToHeading(page, 'Dictionary')
    await captureScreen(app, `dictionary-update-${name}`)
  }

  await app.getButton('Update').click()
  await captureStatus('progress', 'You can keep reading.')
  stalledServer.close()
  await captureStatus('failed', 'The download stopped.')
  await app.getButton('Update').click()
  await captureStatus('done', 'Dictionary updated.')
  await app.getButton('Update').click()
  await captureStatus('current', 'Your dictionary is up to date.')
  await page.route('**/dict/version', () => {})
  await app.getButton('Update').click()
  await captureStatus('checking', 'Checking for updates…')
})

test('translated definitions', async ({ app, context, page }) => {
  await page.route(
    '**/translate',
    (route) => route.fulfill({ json: { text: 'اقتصاد؛ اقتصادي (صفة)' } }),
    { times: 1 },
  )
  await app.launch({
    records: {
      ...PREMIUM_RECORDS,
      'setting:defMode': 'both',
      'setting:nativeLang': 'ar',
    },
  })
  await app.openSite()
  await app.lookUp('经济')
  await captureScreen(app, 'popup-translation')

  await context.setOffline(true)
  await app.lookUp('夜市')
  await captureScreen(app, 'popup-translation-offline')
})
