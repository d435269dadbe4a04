import {
  countCharacters,
  getTextTitle,
  splitParagraphs,
} from '@/core/browser/pasted-text'

it.each([
  ['你好', 2],
  ['𩽾𩾌', 2],
  ['你\r\n好', 3],
])('counts %j as %i characters', (text, expected) => {
  expect(countCharacters(text)).toBe(expected)
})

it.each(['\n', '\r\n', '\r', '\n \n\n', '\v', '\u0085', '\u2028', '\u2029'])(
  'splits paragraphs at %j',
  (lineEnd) => {
    expect(splitParagraphs(`你好${lineEnd}再见${lineEnd}`)).toEqual([
      '你好',
      '再见',
    ])
  },
)

it('splits one very long line at sentence ends', () => {
  const text = '我喜欢喝茶。'.repeat(1_000)

  const paragraphs = splitParagraphs(text)

  expect(paragraphs.map((paragraph) => paragraph.at(-1))).toEqual([
    ...'。。。。',
  ])
  expect(paragraphs.join('')).toBe(text)
})

it('fits 250,000 lines into 20,000 paragraphs', () => {
  const text = '茶\n'.repeat(250_000)

  const paragraphs = splitParagraphs(text)

  expect(paragraphs.length).toBeLessThanOrEqual(20_000)
  expect(paragraphs.join('\n')).toBe(text.trimEnd())
})

it.each([
  ['\ufeff\r\n　第一章 \r\n从前', '第一章'],
  [`${'茶'.repeat(39)}𩽾𩾌`, '茶'.repeat(39)],
])('takes the title of %j from its first line', (text, expected) => {
  expect(getTextTitle(text)).toBe(expected)
})
