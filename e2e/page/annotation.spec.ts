import { expect, pollValue, test } from '../support/page-fixture'
import { createDocument } from '../support/page-harness'
import {
  NESTED_SHADOW_ROOTS,
  PINYIN,
  PROSE,
  SAME_ORIGIN_FRAME,
  STRICT_POLICY,
  TAIWAN,
} from '../support/page-samples'

const LIGHT_SECOND_TONE = 'rgb(179, 90, 0)'
const DARK_SECOND_TONE = 'rgb(255, 176, 87)'

const READING_CASES: [name: string, markup: string, readings: string[]][] = [
  ['each word', '我们学习经济。', ['wǒmen', 'xuéxí', 'jīngjì']],
  ['a word across text nodes', '<b>银</b><i>行</i>', ['yín', 'háng']],
  ['nested shadow roots', NESTED_SHADOW_ROOTS, ['xuéxí']],
  ['a same-origin iframe', SAME_ORIGIN_FRAME, ['xuéxí']],
  [
    'an element with no box',
    '<p style="display: contents">学习</p>',
    ['xuéxí'],
  ],
  ['no text that has ruby', '<ruby>学<rt>xué</rt></ruby>习', ['xí']],
  ['no Japanese text', '<p lang="ja">学生</p><p>学习</p>', ['xuéxí']],
  [
    'Chinese inside Japanese',
    '<p lang="ja">学生<q lang="zh">学习</q></p>',
    ['xuéxí'],
  ],
  ['no editable text', '<p contenteditable>学生</p><p>学习</p>', ['xuéxí']],
  [
    'no form value or graphic',
    '<textarea>学生</textarea><select><option>学生</select><svg><text>学生</text></svg>学习',
    ['xuéxí'],
  ],
]

for (const [name, markup, expectedReadings] of READING_CASES) {
  test(`adds Pinyin to ${name}`, async ({ harness }) => {
    await harness.openPage(markup, PINYIN)
    await harness.expectReadings(expectedReadings)
  })
}

test('copies annotated text as hanzi only', async ({ harness }) => {
  await harness.openPage('<p>我们学习中文。</p>', PINYIN)
  await harness.expectAnnotated('学')
  const selectedText = await harness.evaluate(() => {
    getSelection()?.selectAllChildren(document.querySelector('p')!)
    return getSelection()?.toString()
  })
  expect(selectedText).toBe('我们学习中文。')
})

test('draws Pinyin under a strict Content Security Policy', async ({
  harness,
}) => {
  await harness.openResponse({
    body: createDocument('学习'),
    policy: STRICT_POLICY,
  })
  await harness.applySettings(PINYIN)
  await harness.expectAnnotated('学')
  const content = await harness.evaluate(
    () => getComputedStyle(document.querySelector('rt')!, '::before').content,
  )
  expect(content).toMatch(/xuéxí|data-reading/)
})

test('underlines only the words above the target level', async ({
  harness,
}) => {
  await harness.openPage('我们品尝', { underlineOn: true, targetLevel: 3 })
  await pollValue(() =>
    harness.probe('getAttributes', 'data-underline'),
  ).toHaveLength(1)
  await harness.expectText('[data-underline]', '品尝')
})

for (const [name, textColor, expectedColor] of [
  ['light palette for dark text', '#333', LIGHT_SECOND_TONE],
  ['dark palette for light text', '#eee', DARK_SECOND_TONE],
  ['dark palette for light text in OKLCH', 'oklch(0.9 0 0)', DARK_SECOND_TONE],
]) {
  test(`uses the ${name}`, async ({ harness }) => {
    await harness.openPage(`<p style="color: ${textColor}">学</p>`, {
      colorMode: 'tone',
    })
    await pollValue(() => harness.probe('getColors')).toEqual([expectedColor])
  })
}

test('changes the palette when the page changes its theme', async ({
  harness,
}) => {
  await harness.openPage('学', { colorMode: 'tone' })
  const getColors = () => harness.probe('getColors')
  await pollValue(getColors).toEqual([LIGHT_SECOND_TONE])
  await harness.evaluate(() => (document.body.style.color = 'white'))
  await pollValue(getColors).toEqual([DARK_SECOND_TONE])
})

test('keeps Pinyin clear of the line above at line-height 1', async ({
  harness,
}) => {
  await harness.openPage(
    `<style>* { line-height: 1 !important }</style><p>${PROSE}</p>`,
    PINYIN,
  )
  await harness.expectAnnotated('散步')
  const lineTops = await harness.evaluate(() =>
    [...document.querySelectorAll('diandu-word')].map(
      (word) => word.getBoundingClientRect().top,
    ),
  )
  const [firstTop, secondTop] = new Set(lineTops)
  // The hanzi are 20 pixels high, and the Pinyin 10.
  expect(secondTop - firstTop).toBeGreaterThan(36)
})

test('wraps lines between words that have Pinyin', async ({ harness }) => {
  await harness.openPage(`${'学习'.repeat(20)}经济`, PINYIN)
  await harness.expectAnnotated('经济')
  const { x } = await harness.probe('measureCharacter', '经济')
  expect(x).toBeLessThan(await harness.evaluate(() => innerWidth))
})

test('keeps adjacent text nodes one item in a flex container', async ({
  harness,
}) => {
  await harness.openPage(
    '<p style="display: flex; justify-content: space-between">我<!-- -->和<!-- -->你</p>',
    { colorMode: 'tone' },
  )
  await pollValue(() => harness.probe('getColors')).toHaveLength(3)
  const first = await harness.probe('measureCharacter', '我')
  const last = await harness.probe('measureCharacter', '你')
  expect(last.x - first.x).toBe(first.width * 2)
})

test('looks up a word from a tap on its Pinyin', async ({ harness }) => {
  await harness.openPage('我们学习中文', PINYIN)
  await harness.expectAnnotated('学')
  const point = await harness.evaluate(() => {
    const rect = document.querySelectorAll('rt')[1].getBoundingClientRect()
    return { x: rect.x + rect.width / 2, y: rect.y + 3 }
  })
  await harness.driver.tap(point)
  await harness.expectHighlight('学习')
})

test('keeps the old annotations until the new ones arrive', async ({
  harness,
}) => {
  await harness.openPage('学习', PINYIN)
  await harness.expectReadings(['xuéxí'])
  harness.host.repliesToAnnotate = false
  await harness.captureMessage('annotate', () =>
    harness.applySettings({ colorMode: 'hsk' }),
  )
  await harness.expectReadings(['xuéxí'])
})

test('redraws when a setting changes', async ({ harness }) => {
  await harness.openPage('学习', PINYIN)
  await harness.expectReadings(['xuéxí'])
  await harness.applySettings({ ...PINYIN, zhuyinOn: true })
  await harness.expectReadings(['ㄒㄩㄝˊ ㄒㄧˊ'])
})

test('asks again when the host does not reply', async ({ harness }) => {
  await harness.openPage('学习')
  harness.host.repliesToAnnotate = false
  await harness.captureMessage('annotate', () => harness.applySettings(PINYIN))
  harness.host.repliesToAnnotate = true
  await harness.expectReadings(['xuéxí'])
})

test('restores identical HTML when every feature goes off', async ({
  harness,
}) => {
  await harness.openPage(
    `<h1>软<b>件</b></h1><div>${`${PROSE}<br>`.repeat(30)}</div>`,
  )
  const originalHtml = await harness.probe('getHtml')
  await harness.applySettings({
    ...PINYIN,
    ...TAIWAN,
    colorMode: 'tone',
    underlineOn: true,
  })
  await harness.expectText('h1', '軟體')
  await harness.applySettings({})
  expect(await harness.probe('getHtml')).toBe(originalHtml)
})
