import { expect, pollValue, test } from '../support/page-fixture'

// Name, markup, tapped character.
const LOOKUP_CASES = [
  ['a linked headline', '<h2><a href="#next">城市里的夜市</a></h2>', '夜'],
  [
    'a short link in a sentence',
    '<p>我住在<a href="#next">北京</a>。</p>',
    '北',
  ],
  [
    'text under a stretched link',
    '<p>城市里的夜市</p><a href="#next" style="position: fixed; inset: 0"></a>',
    '夜',
  ],
  [
    'a link with a client-side router',
    `<a href="#next" onclick="location.hash = 'routed'">城市里的夜市</a>`,
    '夜',
  ],
]

for (const [name, markup, tappedText] of LOOKUP_CASES) {
  test(`offers the URL of ${name} without navigating`, async ({ harness }) => {
    await harness.openPage(markup)
    const { linkUrl } = await harness.lookUp(tappedText)
    expect(linkUrl).toBe(`${harness.server.url}/#next`)
    expect(await harness.evaluate(() => location.hash)).toBe('')
  })
}

const NAVIGATION_CASES = [
  [
    'a short link on its own',
    '<p>他走了。</p><p><a href="#next">下一章</a></p>',
    '下',
  ],
  [
    'a short link in a menu',
    '<a href="#home">首页</a> | <a href="#next">下一章 »</a>',
    '下',
  ],
  [
    'a short link on its own line',
    '他走了。<br><a href="#next">下一章</a>',
    '下',
  ],
  ['an English link', '请看 <a href="#next">Wikipedia</a>', 'k'],
]

for (const [name, markup, tappedText] of NAVIGATION_CASES) {
  test(`follows ${name}`, async ({ harness }) => {
    await harness.openPage(markup)
    await harness.tapText(tappedText)
    await pollValue(() => harness.evaluate(() => location.hash)).toBe('#next')
  })
}

test('follows a short link that is annotated', async ({ harness }) => {
  await harness.openPage('<a href="#next">下一章</a>', { pinyinOn: true })
  await harness.expectAnnotated('下')
  await harness.tapText('下')
  await pollValue(() => harness.evaluate(() => location.hash)).toBe('#next')
})

test('looks up a word beside a link that attracts the touch', async ({
  harness,
}) => {
  await harness.openPage(
    '<div style="line-height: 1.2">学习<br><a href="#next">下一章</a></div>',
  )
  const { x, y } = await harness.findPoint('学')
  const { linkUrl } = await harness.captureMessage('lookup', () =>
    harness.driver.tap({ x, y: y + 4 }),
  )
  expect(linkUrl).toBeNull()
  expect(await harness.evaluate(() => location.hash)).toBe('')
})
