import { expect, test } from '../support/app-fixture'
import {
  openSpokenPage,
  PARAGRAPH,
  pressListen,
} from '../support/read-aloud-driver'
import { configureSpeechStub } from '../support/speech-probe'

const TALL_PAGE = `<p>我们喜欢学习。</p>
  <p style="margin: 200vh 0">老师经常介绍中国文化。</p>`

test.afterEach(({ apiUrl }) => configureSpeechStub(apiUrl))

test('stops with a toast when the engine fails, and retries on Play', async ({
  app,
  apiUrl,
}) => {
  const expectWords = await openSpokenPage(app, PARAGRAPH)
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
  await openSpokenPage(app, PARAGRAPH)
  await context.route('**/tts/audio/*', (route) =>
    route.fulfill({ contentType: 'audio/wav', body: 'not audio' }),
  )

  await pressListen(app)

  await expect(app.page.getByText('The audio couldn’t be played')).toBeVisible()
})

test('highlights the displayed words of an annotated, converted page', async ({
  app,
}) => {
  const expectWords = await openSpokenPage(app, '<p>软件需要内存和时间。</p>', {
    'setting:pinyinOn': true,
    'setting:script': 'tradTW',
    'setting:scriptConversionOn': true,
  })
  await expect(app.webPage).toContainText('軟體')

  await pressListen(app)

  await expectWords.toEqual(['軟體', '需要', '記憶體', '和', '時間'])
})

test('starts at the first visible sentence', async ({ app }) => {
  const expectWords = await openSpokenPage(app, TALL_PAGE)
  await app.webPage.getByText('老师').scrollIntoViewIfNeeded()

  await pressListen(app)

  await expectWords.toHaveProperty([0], '老师')
})

test('scrolls to follow the spoken word', async ({ app }) => {
  const expectWords = await openSpokenPage(app, TALL_PAGE, {
    'setting:ttsSpeed': 2,
  })

  await pressListen(app)
  await expectWords.toContain('文化')

  await expect(app.webPage.getByText('老师')).toBeInViewport()
})

test('reads from the sentence of a looked-up word', async ({ app }) => {
  const expectWords = await openSpokenPage(app, PARAGRAPH)
  await app.lookUp('介绍')

  await app.getButton('Read from here').click()

  await expectWords.toHaveProperty([0], '老师')
})

test('speaks the headword to its end', async ({ app }) => {
  await openSpokenPage(app, PARAGRAPH, { 'setting:ttsSpeed': 0.5 })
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
