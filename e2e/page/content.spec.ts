import { MAX_CONTENT_LENGTH } from '@/core/protocol/limits'

import { expect, test } from '../support/page-fixture'
import { createDocument, type PageHarness } from '../support/page-harness'
import {
  createNewsPage,
  createParagraphs,
  NESTED_SHADOW_ROOTS,
  PINYIN,
  PROSE,
  SAME_ORIGIN_FRAME,
  STRICT_POLICY,
  TAIWAN,
} from '../support/page-samples'

const SHORT_PAGE = createNewsPage(createParagraphs(2))
const SHORT_PAGE_CONTENT = `城市里的夜市\n${PROSE}\n${PROSE}\n`
const LONG_PAGE = createNewsPage(
  `${createParagraphs(40)}<p>学习</p>${createParagraphs(40)}`,
)

function highlightWord(
  harness: PageHarness,
  { requestId, text }: { requestId: number; text: string },
  kind: 'lookup' | 'speech',
) {
  const startOffset = text.indexOf('学习')
  const range = { startOffset, endOffset: startOffset + 2 }
  return harness.sendMessage({
    type: 'highlightContent',
    requestId,
    kind,
    range,
  })
}

test('extracts the headline and the article only', async ({ harness }) => {
  await harness.openPage(SHORT_PAGE)
  expect((await harness.extractContent()).text).toBe(SHORT_PAGE_CONTENT)
})

test('extracts the original text of an annotated page', async ({ harness }) => {
  await harness.openPage(SHORT_PAGE, { ...PINYIN, ...TAIWAN })
  await harness.expectText('h1', '城市裡的夜市')
  expect((await harness.extractContent()).text).toBe(SHORT_PAGE_CONTENT)
})

for (const [name, markup, expectedText] of [
  ['an article', SHORT_PAGE, SHORT_PAGE_CONTENT],
  ['a short text', '学习', '学习\n'],
]) {
  test(`extracts ${name} under Trusted Types`, async ({ harness }) => {
    await harness.openResponse({
      body: createDocument(markup),
      policy: STRICT_POLICY,
    })
    expect((await harness.extractContent()).text).toBe(expectedText)
  })
}

test('extracts all visible text when there is no main content', async ({
  harness,
}) => {
  await harness.openPage(
    `<nav> <a href="/">首页</a> </nav><p hidden>广告</p>我<b>们</b><br>你好${NESTED_SHADOW_ROOTS}${SAME_ORIGIN_FRAME}`,
  )
  expect((await harness.extractContent()).text).toBe(
    '首页\n我们\n你好\n学习\n学习\n',
  )
})

test('answers with no text on an empty page', async ({ harness }) => {
  await harness.openPage('')
  expect((await harness.extractContent()).text).toBe('')
})

test('cuts the content at its limit', async ({ harness }) => {
  await harness.openPage(
    `<p>${'Night markets are back. '.repeat(100)}`.repeat(420),
  )
  const { text, isTruncated } = await harness.extractContent()
  expect([text.length, isTruncated]).toEqual([MAX_CONTENT_LENGTH, true])
})

test('reports the offset of the first text on screen', async ({ harness }) => {
  await harness.openPage(LONG_PAGE)
  await harness.probe('scrollToText', '学习')
  const { text, firstVisibleOffset } = await harness.extractContent()
  expect(firstVisibleOffset).toBe(text.indexOf('学习'))
})

test('reports the offset of the last lookup', async ({ harness }) => {
  await harness.openPage(SHORT_PAGE)
  await harness.lookUp('热闹')
  const { text, lookupOffset } = await harness.extractContent()
  expect(lookupOffset).toBe(text.indexOf('热闹'))
})

test('reports no offset for a lookup outside the main content', async ({
  harness,
}) => {
  await harness.openPage(SHORT_PAGE)
  await harness.lookUp('网友')
  expect((await harness.extractContent()).lookupOffset).toBeNull()
})

test('widens the content to include the last lookup on request', async ({
  harness,
}) => {
  await harness.openPage(SHORT_PAGE)
  await harness.lookUp('网友')
  const { text, lookupOffset } = await harness.extractContent({
    mustIncludeLookup: true,
  })
  expect(lookupOffset).toBe(text.indexOf('网友'))
})

test('scrolls to a word that is not annotated yet, and stays there', async ({
  harness,
}) => {
  await harness.openPage(LONG_PAGE, PINYIN)
  await harness.sendMessage({ type: 'setCoveredRatio', ratio: 0.6 })
  await highlightWord(harness, await harness.extractContent(), 'lookup')
  await harness.expectAnnotated('学习')
  await harness.waitUntilDrawn()
  await harness.expectHighlight('学习')
  await harness.expectOnScreen('学习', 0.4)
})

test('highlights in an earlier extraction after a later one', async ({
  harness,
}) => {
  await harness.openPage(LONG_PAGE)
  const earlierContent = await harness.extractContent()
  await harness.extractContent()
  await highlightWord(harness, earlierContent, 'speech')
  await harness.expectHighlight('学习', 'speech')
})

test('follows the spoken word', async ({ harness }) => {
  await harness.openPage(LONG_PAGE)
  await highlightWord(harness, await harness.extractContent(), 'speech')
  await harness.expectOnScreen('学习')
})

test('does not follow the spoken word while the user scrolls', async ({
  harness,
}) => {
  await harness.openPage(LONG_PAGE)
  const content = await harness.extractContent()
  await harness.captureMessage('scroll', () =>
    harness.driver.scrollWheel({ x: 100, y: 100 }, 100),
  )
  await highlightWord(harness, content, 'speech')
  expect(await harness.probe('isOnScreen', '学习')).toBe(false)
})
