import { expect, test } from '../support/page-fixture'
import { CONTENT_SCRIPT } from '../support/page-harness'
import {
  NESTED_SHADOW_ROOTS,
  PROSE,
  SAME_ORIGIN_FRAME,
} from '../support/page-samples'
import { BRIDGE_SCRIPT } from '../support/page-server'

const OVERLAY_STYLE = 'position: fixed; inset: 0'

// Name, markup, tapped character, highlighted word.
const LOOKUP_CASES = [
  ['across inline elements', '<b>学</b><span>习</span>', '习', '学习'],
  ['up to the end of a paragraph', '<p>学</p><p>习</p>', '学', '学'],
  ['up to the end of a table cell', '<table><td>学<td>习</table>', '习', '习'],
  ['up to a line break', '学<br>习', '学', '学'],
  ['past ruby text', '<ruby>学<rt>xué</rt></ruby>习', '学', '学习'],
  ['past hidden text', '学<span hidden>生</span>习', '学', '学习'],
  ['past a zero-width space', '学\u200b习', '习', '学\u200b习'],
  ['of surrogate pairs', '𩽾𩾌很贵', '𩾌', '𩽾𩾌'],
  ['after surrogate pairs', '𩽾𩾌很贵', '贵', '贵'],
  ['of radical look-alikes', '\u2f08\u2ea0', '\u2ea0', '\u2f08\u2ea0'],
  ['that starts with a letter', '我的T恤', '恤', 'T恤'],
  ['that ends with letters', '去卡拉OK吧', '拉', '卡拉OK'],
  ['in Hong Kong forms', '這裏的衞生', '衞', '衞生'],
  ['in nested shadow roots', NESTED_SHADOW_ROOTS, '习', '学习'],
  [
    'in a slot',
    '<div><template shadowrootmode="open"><p><slot></slot></p></template>学习</div>',
    '习',
    '学习',
  ],
  ['in a same-origin iframe', SAME_ORIGIN_FRAME, '习', '学习'],
  [
    'that cannot be selected',
    '<p style="-webkit-user-select: none; user-select: none">学习</p>',
    '习',
    '学习',
  ],
  [
    'under a transparent element',
    `<p>学习</p><div style="${OVERLAY_STYLE}"></div>`,
    '习',
    '学习',
  ],
  [
    'in vertical text',
    '<p style="writing-mode: vertical-rl">我们学习中文</p>',
    '习',
    '学习',
  ],
  [
    'after a sentence with no punctuation',
    `${'中文'.repeat(120)}学习`,
    '习',
    '学习',
  ],
]

for (const [name, markup, tappedText, expectedWord] of LOOKUP_CASES) {
  test(`looks up a word ${name}`, async ({ harness }) => {
    await harness.openPage(markup)
    await harness.tapText(tappedText)
    await harness.expectHighlight(expectedWord)
  })
}

test('looks up the word from either half of either character', async ({
  harness,
}) => {
  await harness.openPage('我们学习中文')
  const offsets = []
  for (const character of '学习') {
    for (const widthRatio of [0.1, 0.9]) {
      offsets.push((await harness.lookUp(character, widthRatio)).startOffset)
    }
  }
  expect(offsets).toEqual([2, 2, 3, 3])
})

// Name, markup, tapped character.
const DISMISS_CASES = [
  ['English text', '学习 English 中文', 'g'],
  ['punctuation', '学习。', '。'],
  ['a button', '<button>开始学习</button>', '学'],
  ['an ARIA button', '<div role="button">开始学习</div>', '学'],
  ['a link that runs a script', '<a href="#">展开阅读全文</a>', '阅'],
  ['editable text', '<div contenteditable><b>学习</b></div>', '学'],
  [
    'text behind a dialog',
    `<p>学习</p><div style="${OVERLAY_STYLE}; background: #0008"></div>`,
    '学',
  ],
]

for (const [name, markup, tappedText] of DISMISS_CASES) {
  test(`does not look up ${name}`, async ({ harness }) => {
    await harness.openPage(markup)
    await harness.captureMessage('dismiss', () => harness.tapText(tappedText))
    expect(harness.host.getMessages('lookup')).toEqual([])
  })
}

test('does not look up the blank space after a line', async ({ harness }) => {
  await harness.openPage('<p>学习</p>')
  await harness.captureMessage('dismiss', () => harness.tapText('习', 2))
  expect(harness.host.getMessages('lookup')).toEqual([])
})

for (const [charset, hexBytes, expectedWord] of [
  ['gbk', 'd1a7cfb0', '学习'],
  ['big5', 'bec7b2df', '學習'],
]) {
  test(`looks up a word on a page served as ${charset}`, async ({
    harness,
  }) => {
    await harness.openResponse({ body: Buffer.from(hexBytes, 'hex'), charset })
    await harness.tapText(expectedWord)
    await harness.expectHighlight(expectedWord)
  })
}

test('sends the tapped sentence, with its closing quote', async ({
  harness,
}) => {
  await harness.openPage('<p>你好！他说：“我<b>学习</b>了3.14小时。”再见。</p>')
  const { contextSentence } = await harness.lookUp('学')
  expect(contextSentence).toBe('他说：“我学习了3.14小时。”')
})

test('shortens a long sentence around the tapped word', async ({ harness }) => {
  const clauses = PROSE.replaceAll('。', '，').repeat(4)
  await harness.openPage(`${clauses}学习${clauses}`)
  const { contextSentence } = await harness.lookUp('学')
  expect(contextSentence).toContain('学习')
})

test('changes no DOM during a lookup', async ({ harness }) => {
  await harness.openPage('<p>我们学习中文</p>')
  const originalHtml = await harness.probe('getHtml')
  await harness.tapText('学')
  await harness.expectHighlight('学习')
  expect(await harness.probe('getHtml')).toBe(originalHtml)
})

test('clears the highlight on request', async ({ harness }) => {
  await harness.openPage('学习')
  await harness.tapText('学')
  await harness.expectHighlight('学习')
  await harness.sendMessage({ type: 'clearHighlight', kind: 'lookup' })
  await harness.expectHighlight('')
})

test('ignores the highlight of an earlier lookup', async ({ harness }) => {
  await harness.openPage('学习中文')
  const { requestId } = await harness.lookUp('学')
  await harness.tapText('文')
  await harness.expectHighlight('中文')
  const range = { startOffset: 0, endOffset: 2 }
  await harness.sendMessage({ type: 'highlightLookup', requestId, range })
  await harness.expectHighlight('中文')
})

test('sends one lookup when the script is injected twice', async ({
  harness,
}) => {
  await harness.openPage('学习')
  await harness.driver.runScript(CONTENT_SCRIPT)
  await harness.tapText('学')
  await harness.tapMargin()
  expect(harness.host.getMessages('lookup')).toHaveLength(1)
})

test('looks up a word when injected before the content', async ({
  harness,
}) => {
  harness.server.setPage({
    body: `<!doctype html><script>${BRIDGE_SCRIPT};${CONTENT_SCRIPT}</script>学习`,
  })
  await harness.driver.navigate(harness.server.url)
  const { text } = await harness.captureMessage('lookup', () =>
    harness.driver.tap({ x: 16, y: 18 }),
  )
  expect(text).toBe('学习')
})
