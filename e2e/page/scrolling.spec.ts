import { createMessageScript } from '@/core/protocol/message-script'

import { expect, test } from '../support/page-fixture'
import {
  createParagraphs,
  createScroller,
  PINYIN,
  PROSE,
} from '../support/page-samples'

const ARTICLE = `${createParagraphs(40)}<p>学习</p>${createParagraphs(40)}`

function joinLines(separator: string) {
  const lines = `${PROSE}${separator}`.repeat(100)
  return `${lines}学习${separator}${lines}经济`
}

for (const [name, markup] of [
  ['paragraphs', `<p>${joinLines('<p>')}`],
  ['a novel with <br> breaks', `<div>${joinLines('<br>')}</div>`],
  ['one text node', `<p>${joinLines('')}</p>`],
  [
    'preformatted text',
    `<p style="white-space: pre-wrap">${joinLines('\n')}</p>`,
  ],
]) {
  test(`annotates ${name} only near the viewport`, async ({ harness }) => {
    await harness.openPage(markup, PINYIN)
    await harness.expectAnnotated('最近')
    await harness.probe('scrollToText', '学习')
    await harness.expectAnnotated('学习')
    expect(await harness.probe('isAnnotated', '经济')).toBe(false)
  })

  test(`keeps the reading position in ${name} as Pinyin goes on and off`, async ({
    harness,
  }) => {
    await harness.openPage(markup)
    await harness.probe('scrollToText', '学习')
    const getTop = async () =>
      (await harness.probe('measureCharacter', '学习')).y
    await harness.applySettings(PINYIN)
    await harness.expectAnnotated('学习')
    await harness.waitUntilDrawn()
    // Wider words can move the text to the next line, which is 44 pixels high.
    expect(Math.abs(await getTop())).toBeLessThan(50)
    await harness.applySettings({})
    expect(Math.abs(await getTop())).toBeLessThan(50)
  })

  test(`moves no line of ${name} when only colors are on`, async ({
    harness,
  }) => {
    await harness.openPage(markup)
    const { y: expectedTop } = await harness.probe('measureCharacter', '经济')
    await harness.captureMessage('annotate', () =>
      harness.applySettings({ colorMode: 'hsk' }),
    )
    await harness.waitUntilDrawn()
    expect((await harness.probe('measureCharacter', '经济')).y).toBe(
      expectedTop,
    )
  })
}

for (const [name, markup, selector] of [
  ['in an inner scroller', createScroller(ARTICLE), 'main'],
  [
    'under a fixed header',
    `<nav style="position: fixed; top: -9px">首页</nav>${ARTICLE}`,
    'html',
  ],
]) {
  test(`keeps the reading position ${name}`, async ({ harness }) => {
    await harness.openPage(markup)
    await harness.probe('scrollToText', '学习', selector)
    await harness.applySettings(PINYIN)
    await harness.expectAnnotated('学习')
    await harness.waitUntilDrawn()
    const { y } = await harness.probe('measureCharacter', '学习')
    expect(Math.abs(y)).toBeLessThan(3)
  })
}

test('stays within the message limits during a fast scroll', async ({
  harness,
}) => {
  await harness.openPage(`${createParagraphs(1_000)}<p>学习</p>`, PINYIN)
  await harness.evaluate(async () => {
    for (let index = 0; index < 70; index++) {
      scrollBy(0, 1_500)
      await new Promise(requestAnimationFrame)
    }
  })
  await harness.probe('scrollToText', '学习')
  await harness.expectAnnotated('学习')
  expect(harness.host.rejectedMessages).toEqual([])
})

const ENDING = `${createParagraphs(10)}<p>学习</p>`

for (const [name, markup, selector] of [
  ['the page', ENDING, 'html'],
  [
    'a full-height body',
    `<style>html, body { height: 100% }</style>${ENDING}`,
    'html',
  ],
  ['an inner scroller', createScroller(ENDING), 'main'],
]) {
  test(`lifts the last word of ${name} above the sheet`, async ({
    harness,
  }) => {
    await harness.openPage(markup)
    await harness.probe('scrollToText', '学习', selector)
    await harness.tapText('学')
    await harness.expectHighlight('学习')
    await harness.sendMessage({ type: 'setCoveredRatio', ratio: 0.6 })
    await harness.expectOnScreen('学习', 0.4)
  })
}

test('removes the added space when the sheet closes', async ({ harness }) => {
  await harness.openPage(ENDING)
  const getHeight = () =>
    harness.evaluate(() => document.documentElement.scrollHeight)
  const originalHeight = await getHeight()
  await harness.probe('scrollToText', '学习')
  await harness.sendMessage({ type: 'setCoveredRatio', ratio: 0.6 })
  await harness.tapText('学')
  await harness.expectOnScreen('学习', 0.4)
  await harness.sendMessage({ type: 'setCoveredRatio', ratio: 0 })
  expect(await getHeight()).toBe(originalHeight)
})

test('does not scroll for a word that the sheet leaves visible', async ({
  harness,
}) => {
  await harness.openPage(ARTICLE)
  await harness.tapText('城市的')
  await harness.expectHighlight('城市')
  await harness.sendMessage({ type: 'setCoveredRatio', ratio: 0.5 })
  await harness.probe('waitForFrames', 4)
  expect(await harness.evaluate(() => scrollY)).toBe(0)
})

test('restores the reported position in a different layout', async ({
  harness,
}) => {
  await harness.openPage(ARTICLE, PINYIN)
  const { ratio } = await harness.captureMessage('scroll', () =>
    harness.probe('scrollToText', '学习'),
  )
  await harness.openPage(`<div style="height: 900px"></div>${ARTICLE}`)
  await harness.sendMessage({ type: 'restoreScroll', ratio })
  const { y } = await harness.probe('measureCharacter', '学习')
  expect(Math.abs(y)).toBeLessThan(3)
})

test('keeps the position when annotations arrive after a jump', async ({
  harness,
}) => {
  await harness.openPage(ARTICLE)
  harness.host.repliesToAnnotate = false
  const request = await harness.captureMessage('annotate', () =>
    harness.applySettings(PINYIN),
  )
  const reply = createMessageScript(harness.host.createAnnotations(request))
  await harness.driver.runScript(`probe.scrollToText('学习'); ${reply}`)
  const { y } = await harness.probe('measureCharacter', '学习')
  expect(Math.abs(y)).toBeLessThan(3)
})
