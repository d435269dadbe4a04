import { expect, test } from '../support/page-fixture'
import type { PageHarness } from '../support/page-harness'
import { PINYIN, PROSE, TAIWAN } from '../support/page-samples'

async function dragAcross(
  harness: PageHarness,
  startText: string,
  endText: string,
) {
  await harness.driver.drag(
    await harness.findPoint(startText, 0.1),
    await harness.findPoint(endText, 0.9),
  )
}

/** A scroll is reported later than a selection that was made before it. */
function waitPastSelectionReport(harness: PageHarness) {
  return harness.captureMessage('scroll', () =>
    harness.evaluate(() => document.dispatchEvent(new Event('scroll'))),
  )
}

test('does not treat a drag from a word as a tap', async ({ harness }) => {
  await harness.openPage(
    '<p style="-webkit-user-select: none">我们学习中文</p>',
  )
  await dragAcross(harness, '学', '文')
  await harness.tapMargin()
  expect(harness.host.getMessages('lookup')).toEqual([])
})

test('does not treat a long press as a tap', async ({ harness }) => {
  await harness.openPage('学习')
  await harness.driver.longPress(await harness.findPoint('学'), 700)
  await harness.tapMargin()
  expect(harness.host.getMessages('lookup')).toEqual([])
})

test('ignores a tap that a script dispatches', async ({ harness }) => {
  await harness.openPage('学习')
  await harness.evaluate(
    ({ x, y }) => {
      for (const type of ['pointerdown', 'pointerup', 'click']) {
        document.body.dispatchEvent(
          new PointerEvent(type, { bubbles: true, clientX: x, clientY: y }),
        )
      }
    },
    await harness.findPoint('学'),
  )
  await harness.tapMargin()
  expect(harness.host.getMessages('lookup')).toEqual([])
})

test('looks up a selection across inline elements', async ({ harness }) => {
  await harness.openPage('<p>我们学<b>习中</b>文很久了</p>')
  await dragAcross(harness, '习', '文')
  await harness.expectHighlight('习中文')
})

test('looks up a selection in nested shadow roots', async ({ harness }) => {
  await harness.openPage(`<div><template shadowrootmode="open">
    <div><template shadowrootmode="open"><p>我们学习中文</p></template></div>
  </template></div>`)
  await dragAcross(harness, '习', '文')
  await harness.expectHighlight('习中文')
})

test('looks up the original of selected, converted text', async ({
  harness,
}) => {
  await harness.openPage('<p>这个软件很好用</p>', { ...PINYIN, ...TAIWAN })
  await harness.expectText('p', '這個軟體很好用')
  const { text, startOffset, endOffset } = await harness.captureMessage(
    'lookup',
    () => dragAcross(harness, '軟', '很'),
  )
  expect(text.slice(startOffset, endOffset)).toBe('软件很')
})

test('ignores a selection of more than 16 characters', async ({ harness }) => {
  await harness.openPage(PROSE)
  await dragAcross(harness, '最', '每')
  await waitPastSelectionReport(harness)
  expect(harness.host.getMessages('lookup')).toEqual([])
})

test('ignores a selection that a script makes', async ({ harness }) => {
  await harness.openPage('学习')
  await harness.evaluate(() => getSelection()?.selectAllChildren(document.body))
  await waitPastSelectionReport(harness)
  expect(harness.host.getMessages('lookup')).toEqual([])
})
