import { sample, shuffledSubarray } from 'fast-check'

import { buildPageBundle } from '@/scripts/page-bundle'

import { expect, test } from '../support/page-fixture'
import { createDocument } from '../support/page-harness'
import {
  PINYIN,
  PROSE,
  SAME_ORIGIN_FRAME,
  STRICT_POLICY,
  TAIWAN,
} from '../support/page-samples'

// Each script starts from <p>软件</p>, converted, with `node` as its text node.
// Name, script, converted text, original text.
const CHANGE_CASES = [
  ['writes the node', `node.data = '头发'`, '頭髮', '头发'],
  ['clears the node', `node.data = ''`, '', ''],
  ['appends to the node', `node.appendData('很贵')`, '軟體很貴', '软件很贵'],
  ['removes the node', 'node.remove()', '', ''],
  ['moves the node', `p.append('买', node)`, '買軟體', '买软件'],
  ['inserts after the node', `node.after('很贵')`, '軟體很貴', '软件很贵'],
  ['replaces all the text', `p.textContent = '头发'`, '頭髮', '头发'],
  [
    'calls normalize',
    `p.append('很贵'); p.normalize()`,
    '軟體很貴',
    '软件很贵',
  ],
  [
    'appends to innerHTML',
    `p.innerHTML += '<b>很贵</b>'`,
    '軟體很貴',
    '软件很贵',
  ],
  ['clones the element', 'p.replaceWith(p.cloneNode(true))', '軟體', '软件'],
  ['makes the element editable', `p.contentEditable = 'true'`, '软件', '软件'],
  [
    'writes every text node back',
    `const walker = document.createTreeWalker(p, NodeFilter.SHOW_TEXT)
     while (walker.nextNode()) walker.currentNode.data += ''`,
    '軟體',
    '软件',
  ],
]

for (const [name, script, convertedText, originalText] of CHANGE_CASES) {
  test(`keeps the right text when the page ${name}`, async ({ harness }) => {
    await harness.openPage('<p>软件</p>', TAIWAN)
    await harness.expectText('p', '軟體')
    await harness.driver.runScript(
      `const p = document.querySelector('p'), node = p.firstChild; ${script}`,
    )
    await harness.expectText('p', convertedText)
    await harness.applySettings({})
    await harness.expectText('p', originalText)
  })
}

for (const [name, markup] of [
  ['a paragraph', '<p>学习</p>'],
  ['an iframe', SAME_ORIGIN_FRAME],
]) {
  test(`annotates ${name} that the page adds`, async ({ harness }) => {
    await harness.openPage('<p>我们</p>', PINYIN)
    await harness.expectReadings(['wǒmen'])
    await harness.evaluate(
      (html) => document.body.insertAdjacentHTML('beforeend', html),
      markup,
    )
    await harness.expectReadings(['wǒmen', 'xuéxí'])
  })
}

for (const tagName of ['news-card', 'div']) {
  test(`annotates a shadow root that a ${tagName} gets later`, async ({
    harness,
  }) => {
    await harness.openPage(
      `<p>我们</p><${tagName} id="host"></${tagName}>`,
      PINYIN,
    )
    await harness.expectReadings(['wǒmen'])
    await harness.evaluate(() =>
      document
        .querySelector('#host')!
        .attachShadow({ mode: 'open' })
        .append('学习'),
    )
    await harness.expectReadings(['wǒmen', 'xuéxí'])
  })
}

test('annotates the body that a client-side navigation swaps in', async ({
  harness,
}) => {
  await harness.openPage('我们', PINYIN)
  await harness.expectReadings(['wǒmen'])
  await harness.evaluate(() => {
    document.body = document.createElement('body')
    document.body.append('学习')
  })
  await harness.expectReadings(['xuéxí'])
})

test('updates a reading when the text beside it changes', async ({
  harness,
}) => {
  await harness.openPage('<b>银</b><i>行</i>', PINYIN)
  await harness.expectReadings(['yín', 'háng'])
  await harness.evaluate(
    () => (document.querySelector('b')!.textContent = '步'),
  )
  await harness.expectReadings(['bù', 'xíng'])
})

test('stays responsive when the page undoes every change', async ({
  harness,
}) => {
  await harness.openPage(`<p>${PROSE.repeat(30)}</p>`)
  await harness.evaluate(() =>
    new MutationObserver(() => document.body.normalize()).observe(document, {
      subtree: true,
      childList: true,
    }),
  )
  await harness.applySettings(PINYIN)
  await harness.probe('waitForFrames', 3)
  await harness.expectText('p', PROSE.repeat(30))
})

test('shows no stale text while React updates, removes and reorders it', async ({
  harness,
}) => {
  const words = ['学习', '软件', '经济', '银行', 'React', '夜市']
  const updates = sample(shuffledSubarray(words), { seed: 1, numRuns: 50 })
  await harness.openResponse({
    body: createDocument('<main></main>'),
    policy: STRICT_POLICY,
  })
  await harness.driver.runScript(
    buildPageBundle('e2e/support/page-react-app.tsx'),
  )
  await harness.applySettings(PINYIN)

  let expectedHtml = ''
  for (const update of updates) {
    const expected = await harness.evaluate(
      (items) => window.renderWords(items),
      update,
    )
    expect(await harness.probe('getText', 'main')).toBe(expected.text)
    await harness.expectAnnotated('一共')
    expectedHtml = expected.html
  }
  await harness.applySettings({})
  expect(await harness.probe('getHtml')).toContain(
    `<main>${expectedHtml}</main>`,
  )
})
