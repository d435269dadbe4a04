import { createMessageScript } from '@/core/protocol/message-script'
import { buildPageBundle } from '@/scripts/page-bundle'

import { expect, test } from '../support/page-fixture'
import { CONTENT_SCRIPT, createDocument } from '../support/page-harness'
import { PINYIN } from '../support/page-samples'
import { BRIDGE_SCRIPT } from '../support/page-server'

/** Text this long gets its wrapper as soon as annotation starts. */
const LONG_TEXT = '我们学习中文。'.repeat(200)

test('lets React hydrate a loading page before it annotates', async ({
  harness,
}) => {
  const scripts = [
    BRIDGE_SCRIPT,
    buildPageBundle('e2e/support/page-probe.ts'),
    CONTENT_SCRIPT,
    createMessageScript({ type: 'configure', isAnnotationOn: true }),
    buildPageBundle('e2e/page/hydrated-app.tsx'),
  ].map((source) => `<script>${source}</script>`)
  harness.host.settings = { ...harness.host.settings, ...PINYIN }
  harness.server.setPage({
    body: createDocument(
      `<main data-text="${LONG_TEXT}"><p>${LONG_TEXT}<br></p></main>${scripts.join('')}`,
    ),
  })

  await harness.driver.navigate(harness.server.url)

  await harness.expectAnnotated('学习')
  expect(await harness.driver.runScript('return hydrationErrors')).toEqual([])
})
