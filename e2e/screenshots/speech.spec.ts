import { PREMIUM_RECORDS } from '@/__tests__/support/memory-storage'

import { expect, test } from '../support/app-fixture'
import { captureScreen } from '../support/capture-screen'
import { createSitePage, servePage, SITE_URL } from '../support/sample-site'
import {
  configureSpeechStub,
  LISTENER_RECORDS,
  readSpokenText,
} from '../support/speech-probe'

test.afterEach(({ apiUrl }) => configureSpeechStub(apiUrl))

test('read aloud', async ({ app }) => {
  await app.launch({
    records: {
      ...PREMIUM_RECORDS,
      'setting:pinyinOn': true,
      'setting:colorMode': 'hsk',
    },
  })
  await app.openSite()
  await app.page.getByRole('switch', { name: 'Listen' }).click()
  await captureScreen(app, 'read-aloud-notice')

  await app.getButton('Continue').click()
  await app.page.getByText('3 of').waitFor()
  await expect.poll(() => readSpokenText(app.webPage)).not.toBe('')
  await app.getButton('Pause').click()
  await captureScreen(app, 'read-aloud', { isMain: true })

  await app.getButton(/^Speed/).click()
  await captureScreen(app, 'read-aloud-options')
})

test('read aloud states', async ({ app, apiUrl, context }) => {
  await servePage(
    context,
    SITE_URL,
    createSitePage('<p>我们喜欢学习汉语。</p>'),
  )
  await app.launch({ records: LISTENER_RECORDS })
  await app.openSite()
  await configureSpeechStub(apiUrl, { realTimeFactor: 1000 })
  await app.page.getByRole('switch', { name: 'Listen' }).click()
  await captureScreen(app, 'read-aloud-loading')

  await app.page.getByText('Stopped').waitFor()
  await captureScreen(app, 'read-aloud-error')

  await configureSpeechStub(apiUrl)
  await app.getButton('Play').click()
  await app.getButton('Read again').waitFor()
  await expect(app.page.getByText('took too long')).not.toBeInViewport()
  await captureScreen(app, 'read-aloud-finished')
})

test('speak', async ({ app, apiUrl }) => {
  await app.launch()
  await app.openSite()
  await app.lookUp('经济')
  await captureScreen(app, 'popup-speak-locked')

  await app.writeRecords(LISTENER_RECORDS)
  await configureSpeechStub(apiUrl, { realTimeFactor: 1000 })
  await app.getButton('Speak 经济').click()
  await captureScreen(app, 'popup-speak-loading')
})
