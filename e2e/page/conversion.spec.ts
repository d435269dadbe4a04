import { expect, test } from '../support/page-fixture'
import { PINYIN, TAIWAN } from '../support/page-samples'

const CONVERSION_CASES = [
  ['tradTW', '软件', '軟體'],
  ['tradTW', '<b>软</b>件', '軟體'],
  ['trad', '头发，发现', '頭髮，發現'],
  [
    'tradTW',
    '请给我菜单。他还没有对象。法律程序',
    '請給我菜單。他還沒有對象。法律程序',
  ],
  ['tradTW', '多数组员', '多數組員'],
  ['simp', '學習<span lang="ja">図書館</span>', '学习図書館'],
] as const

for (const [script, markup, expectedText] of CONVERSION_CASES) {
  test(`shows ${markup} in ${script} as ${expectedText}`, async ({
    harness,
  }) => {
    await harness.openPage(`<p>${markup}</p>`, {
      scriptConversionOn: true,
      script,
    })
    await harness.expectText('p', expectedText)
  })
}

test('converts from the original text when the script changes', async ({
  harness,
}) => {
  await harness.openPage('<p>软件</p>', TAIWAN)
  await harness.expectText('p', '軟體')
  await harness.applySettings({ scriptConversionOn: true, script: 'trad' })
  await harness.expectText('p', '軟件')
})

test('converts Simplified text twice with no change and no loop', async ({
  harness,
}) => {
  await harness.openPage('<p>著名作家</p>')
  const convertPage = () => harness.applySettings({ scriptConversionOn: true })
  await harness.captureMessage('annotate', convertPage)
  await harness.captureMessage('annotate', convertPage)
  await harness.waitUntilDrawn()
  await harness.expectText('p', '著名作家')
  expect(harness.host.getMessages('annotate')).toHaveLength(2)
})

test('gives a converted word its own Pinyin', async ({ harness }) => {
  await harness.openPage('软件', { ...PINYIN, ...TAIWAN })
  await harness.expectReadings(['ruǎntǐ'])
})

for (const [name, markup] of [
  ['an input', '<input id="field">'],
  ['an editable element', '<div id="field" contenteditable></div>'],
]) {
  test(`leaves the text and caret of ${name} untouched`, async ({
    harness,
  }) => {
    await harness.openPage(`<p>软件</p>${markup}`, TAIWAN)
    await harness.expectText('p', '軟體')
    await harness.evaluate(() => document.getElementById('field')?.focus())
    await harness.driver.typeText('软件')
    await harness.waitUntilDrawn()
    await harness.driver.typeText('好')
    const typedText = await harness.evaluate(() => {
      const field = document.querySelector<HTMLInputElement>('#field')
      return field?.value ?? field?.innerHTML
    })
    expect(typedText).toBe('软件好')
  })
}

test('looks up the original of a converted word', async ({ harness }) => {
  await harness.openPage('<p>这个软件</p>', TAIWAN)
  await harness.expectText('p', '這個軟體')
  expect(await harness.lookUp('體')).toMatchObject({
    text: '这个软件',
    startOffset: 3,
  })
  await harness.expectHighlight('軟體')
})

for (const [tappedText, expectedWord] of [
  ['路', '網際網路'],
  ['方', '方便'],
]) {
  test(`highlights ${expectedWord} where conversion changes the length`, async ({
    harness,
  }) => {
    await harness.openPage('<p>互联网很方便</p>', {
      ...TAIWAN,
      colorMode: 'tone',
    })
    await harness.expectText('p', '網際網路很方便')
    await harness.tapText(tappedText)
    await harness.expectHighlight(expectedWord)
  })
}

test('keeps the highlight through every redraw', async ({ harness }) => {
  await harness.openPage('<p>这个软件</p>')
  await harness.tapText('软')
  await harness.expectHighlight('软件')
  await harness.applySettings({ ...PINYIN, ...TAIWAN })
  await harness.expectHighlight('軟體')
  await harness.applySettings({})
  await harness.expectHighlight('软件')
})
