import { expect, type Request } from '@playwright/test'

import { dictionary } from '@/__tests__/support/dictionary'
import { getWords } from '@/core'
import { FakeBilling } from '@/dev/fake-billing'

import type { AppDriver } from '../support/app-driver'
import { selectMenuItem } from '../support/browser-menu'
import { test } from '../support/release-fixture'
import { createSitePage, servePage, SITE_URL } from '../support/sample-site'
import { waitForSheet } from '../support/wait-for-sheet'
import { readSharedFile } from '../support/words-driver'

const PAGE_URL = `${SITE_URL}diary?reader=anna`
const SENTENCE = '夜市带动经济。'

/** Headers of HTTP itself, and those that Chromium adds in the preview. */
const STANDARD_HEADER_PATTERN =
  /^(accept.*|connection|content-(length|type)|host|range|sec-.*|user-agent)$/

async function buyPremium({ page, getButton, openTab }: AppDriver) {
  await openTab('Settings')
  await getButton(/^Diandu Premium/).click()
  await page.getByRole('textbox', { name: 'Order ID' }).fill('MK5TTTVWJH')
  await getButton('Restore').click()
  await page.getByText('This order wasn’t accepted').waitFor()
  await getButton('Buy Premium').click()
  await getButton('Continue').click()
}

async function turnOnTranslations({ page, getButton }: AppDriver) {
  await page.getByRole('radio', { name: 'Both' }).click()
  await page.getByRole('radio', { name: 'Français' }).click()
}

async function studyPage(app: AppDriver) {
  await app.openTab('Browser')
  await app.openSite(PAGE_URL)
  await app.page.getByRole('switch', { name: 'Pinyin' }).click()
  await selectMenuItem(app, 'Add bookmark')
  await app.getButton('Prestudy').click()
  const prestudySheet = app.page.getByRole('dialog', { name: 'Prestudy' })
  await waitForSheet(prestudySheet)
  await app.page.getByRole('checkbox', { name: 'Save 夜市' }).click()
  await app.getButton('Close').click()
  await expect(prestudySheet).toBeHidden()
  await app.lookUp('经济')
  await waitForSheet(app.popup)
  await app.popup.getByText('[fr]').waitFor()
  await app.getButton('Save').click()
}

async function listenToWordAndPage(app: AppDriver) {
  const wordAudio = app.page.waitForResponse('**/tts/audio/*')
  await app.getButton('Speak 经济').click()
  await app.getButton('Continue').click()
  await wordAudio
  await app.closePopup()
  await app.page.getByRole('switch', { name: 'Listen' }).click()
  await app.getButton('Read again').waitFor()
}

async function exportWords(app: AppDriver) {
  await app.openTab('Words')
  await app.getButton('All, 2 words').click()
  await app.getButton('Export for Anki').click()
  await app.page.getByRole('checkbox', { name: 'Translation' }).click()
  await readSharedFile(app, 'Export 2 words')
  await app.getButton('Back').click()
}

async function updateDictionaryAndBackUp(app: AppDriver) {
  await app.openTab('Settings')
  await app.getButton('Update').click()
  await app.page.getByText('Dictionary updated.').waitFor()
  await app.getButton('Backup').click()
  await readSharedFile(app, 'Save a backup')
}

/** Everything in `request` that the app chose. */
async function describeRequest(request: Request, previewUrl: string) {
  // `origin` and `referer` may name the preview itself, and nothing else.
  const headers = Object.entries(await request.allHeaders()).filter(
    ([name, value]) =>
      !STANDARD_HEADER_PATTERN.test(name) &&
      ![previewUrl, `${previewUrl}/`].includes(value),
  )
  return { url: request.url(), headers, body: request.postDataJSON() }
}

function createTranslationBody(headword: string) {
  const [{ id, defs }] = getWords(dictionary, headword)
  return { entryId: id, headword, text: defs.join('; '), lang: 'fr' }
}

test('a full run sends only word text, entry IDs, the language, speech options and order IDs', async ({
  app,
  apiUrl,
  context,
  previewUrl,
}) => {
  test.slow()
  const requests: Request[] = []
  context.on('request', (request) => {
    // On a phone, the preview's own files are part of the app.
    const { origin, protocol } = new URL(request.url())
    if (origin !== previewUrl && protocol !== 'data:') requests.push(request)
  })
  await servePage(context, PAGE_URL, createSitePage(`<p>${SENTENCE}</p>`))

  await app.launch({ records: { 'setting:onboardingCompleted': false } })
  await app.getButton('Skip').click()
  await buyPremium(app)
  await turnOnTranslations(app)
  await studyPage(app)
  await listenToWordAndPage(app)
  await exportWords(app)
  await updateDictionaryAndBackUp(app)

  const audioUrl = expect.stringMatching(
    `^${apiUrl}/tts/audio/[0-9a-f]{32}\\.wav$`,
  )
  const voice = { engine: 'kokoro', speed: 1 }
  const expectedRequests = [
    [`${apiUrl}/entitlement/verify`, { orderId: 'MK5TTTVWJH' }],
    [`${apiUrl}/entitlement/verify`, { orderId: new FakeBilling().orderId }],
    [PAGE_URL, null],
    [`${apiUrl}/translate`, createTranslationBody('经济')],
    [`${apiUrl}/tts`, { text: '经济', ...voice }],
    [audioUrl, null],
    [`${apiUrl}/tts`, { text: SENTENCE, ...voice }],
    [audioUrl, null],
    [`${apiUrl}/translate`, createTranslationBody('夜市')],
    [`${apiUrl}/dict/version`, null],
    [`${apiUrl}/dict/download`, null],
  ].map(([url, body]) => ({ url, headers: [], body }))
  const actualRequests = await Promise.all(
    requests.map((request) => describeRequest(request, previewUrl)),
  )
  expect(actualRequests).toEqual(expectedRequests)
})
