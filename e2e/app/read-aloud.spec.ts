import type { AppDriver } from '../support/app-driver'
import { expect, test } from '../support/app-fixture'
import { createSitePage, servePage, SITE_URL } from '../support/sample-site'
import {
  configureSpeechStub,
  LISTENER_RECORDS,
  readSpokenText,
  recordAudioElements,
  recordSpokenWords,
} from '../support/speech-probe'

const PARAGRAPH = '<p>我们喜欢学习汉语。老师经常介绍中国文化。</p>'
const WORDS = '我们 喜欢 学习 汉语 老师 经常 介绍 中国 文化'.split(' ')
const TALL_PAGE = `<p>我们喜欢学习。</p>
  <p style="margin: 200vh 0">老师经常介绍中国文化。</p>`

/** Opens a page with `body`, and returns a poll of the highlighted words. */
async function openPage(app: AppDriver, body: string, records = {}) {
  await servePage(app.page.context(), SITE_URL, createSitePage(body))
  await app.launch({ records: { ...LISTENER_RECORDS, ...records } })
  await app.openSite()
  const readWords = await recordSpokenWords(app.webPage)
  return expect.poll(async () => (await readWords()).map(({ text }) => text), {
    intervals: [50],
    timeout: 15_000,
  })
}

function pressListen({ page }: AppDriver) {
  return page.getByRole('switch', { name: 'Listen' }).click()
}

test.afterEach(({ apiUrl }) => configureSpeechStub(apiUrl))

test('acceptance check 12: highlights words in order, and a pause holds the current word', async ({
  app,
}) => {
  const expectWords = await openPage(app, PARAGRAPH)
  const audioElements = await recordAudioElements(app.page)
  await pressListen(app)
  await expectWords.toContain('喜欢')

  await app.getButton('Pause').click()
  await app.getButton('Play').waitFor()
  const heldWord = await readSpokenText(app.webPage)
  const isSilent = await audioElements.evaluate((elements) =>
    elements.every(({ paused }) => paused),
  )
  expect(isSilent).toBe(true)
  await expectWords.toEqual(WORDS.slice(0, WORDS.indexOf(heldWord) + 1))

  await app.getButton('Play').click()
  await app.getButton('Read again').waitFor()
  await expectWords.toEqual(WORDS)
})

test('stops with a toast when the engine fails, and retries on Play', async ({
  app,
  apiUrl,
}) => {
  const expectWords = await openPage(app, PARAGRAPH)
  await configureSpeechStub(apiUrl, { isFailing: true })
  await pressListen(app)
  await expect(app.page.getByText('This voice isn’t available')).toBeVisible()

  await configureSpeechStub(apiUrl)
  await app.getButton('Play').click()

  await expectWords.toContain('我们')
})

test('stops with a toast when the audio is not playable', async ({
  app,
  context,
}) => {
  await openPage(app, PARAGRAPH)
  await context.route('**/tts/audio/*', (route) =>
    route.fulfill({ contentType: 'audio/wav', body: 'not audio' }),
  )

  await pressListen(app)

  await expect(app.page.getByText('The audio couldn’t be played')).toBeVisible()
})

test('highlights the displayed words of an annotated, converted page', async ({
  app,
}) => {
  const expectWords = await openPage(app, '<p>软件需要内存和时间。</p>', {
    'setting:pinyinOn': true,
    'setting:script': 'tradTW',
    'setting:scriptConversionOn': true,
  })
  await expect(app.webPage).toContainText('軟體')

  await pressListen(app)

  await expectWords.toEqual(['軟體', '需要', '記憶體', '和', '時間'])
})

test('starts at the first visible sentence', async ({ app }) => {
  const expectWords = await openPage(app, TALL_PAGE)
  await app.webPage.getByText('老师').scrollIntoViewIfNeeded()

  await pressListen(app)

  await expectWords.toHaveProperty([0], '老师')
})

test('scrolls to follow the spoken word', async ({ app }) => {
  const expectWords = await openPage(app, TALL_PAGE, { 'setting:ttsSpeed': 2 })

  await pressListen(app)
  await expectWords.toContain('文化')

  await expect(app.webPage.getByText('老师')).toBeInViewport()
})

test('reads from the sentence of a looked-up word', async ({ app }) => {
  const expectWords = await openPage(app, PARAGRAPH)
  await app.lookUp('介绍')

  await app.getButton('Read from here').click()

  await expectWords.toHaveProperty([0], '老师')
})

test('speaks the headword to its end', async ({ app }) => {
  await openPage(app, PARAGRAPH, { 'setting:ttsSpeed': 0.5 })
  await app.lookUp('学习')
  const pendingRequest = app.page.waitForRequest('**/tts')

  await app.getButton('Speak 学习').click()

  expect((await pendingRequest).postDataJSON()).toEqual({
    text: '学习',
    engine: 'kokoro',
    speed: 0.5,
  })
  await expect(app.getButton('Stop speaking')).toBeVisible()
  await expect(app.getButton('Speak 学习')).toBeVisible()
})
