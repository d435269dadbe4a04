import { buildPageBundle } from '@/scripts/page-bundle'

import { expect, pollValue, test } from '../support/page-fixture'
import { createDocument } from '../support/page-harness'
import { PINYIN, SAME_ORIGIN_FRAME } from '../support/page-samples'

const SCRIPT = buildPageBundle('e2e/support/page-extension-entry.ts')
const MARKUP = `<p>去<a href="#next">夜市</a></p><aside>经济</aside>${SAME_ORIGIN_FRAME}`

test.beforeEach(({ harness }) =>
  harness.openResponse({ body: createDocument(MARKUP) }, SCRIPT),
)

test('annotates neither its own interface nor excluded frames', async ({
  harness,
}) => {
  await harness.applySettings(PINYIN)
  await harness.expectReadings(['qù', 'yèshì'])
})

test('ignores taps in its own interface and in excluded frames', async ({
  harness,
}) => {
  await harness.tapText('经')
  await harness.tapText('学')
  await harness.lookUp('去')
  expect(harness.host.getMessages('lookup')).toMatchObject([{ text: '去夜市' }])
  expect(harness.host.getMessages('dismiss')).toEqual([])
})

test('restores the page when stopped', async ({ harness }) => {
  const originalHtml = await harness.probe('getHtml')
  await harness.applySettings(PINYIN)
  await harness.expectAnnotated('夜')
  await harness.tapText('夜')
  await harness.expectHighlight('夜市')
  await harness.driver.runScript('stopContentScript()')
  await harness.expectHighlight('')
  expect(await harness.probe('getHtml')).toBe(originalHtml)
  expect(await harness.evaluate(() => document.adoptedStyleSheets.length)).toBe(
    0,
  )
})

test('leaves links to the page when stopped', async ({ harness }) => {
  await harness.driver.runScript('stopContentScript()')
  await harness.tapText('夜')
  await pollValue(() => harness.evaluate(() => location.hash)).toBe('#next')
})
