import { array, assert, constantFrom, integer, property } from 'fast-check'

import {
  expandToSentences,
  splitAtPunctuation,
  splitSentences,
} from '@/core/text/sentences'

function sliceRanges(text, ranges) {
  return ranges.map((range) => text.slice(range.startOffset, range.endOffset))
}

describe('splitSentences', () => {
  it.each([
    ['at each terminator', ['你好！', '吃了吗？', '吃了。', '好']],
    ['after repeated terminators', ['真的吗？！', '真的。']],
    ['after closing quotes', ['他说：“她说‘好。’”', '「是。」', '走吧。']],
    ['after a straight closing quote', ['他说："好。"', '走吧。']],
    ['before a straight opening quote', ['他来了。', '"好。"']],
    ['after line breaks', ['标题\r\n', '正文。\n\n', '结尾']],
    ['at a period, but not in a number or a domain', ['3.14 a.com.', ' 好']],
    ['an empty text into nothing', []],
  ])('splits %s', (_name, sentences) => {
    const text = sentences.join('')
    expect(sliceRanges(text, splitSentences(text))).toEqual(sentences)
  })
})

describe('expandToSentences', () => {
  it.each([
    [2, 3, '二三。'],
    [4, 5, '二三。'],
    [3, 6, '二三。四'],
  ])(
    'expands the range %i to %i into %s',
    (startOffset, endOffset, expected) => {
      const text = '一。二三。四'
      const range = expandToSentences(text, { startOffset, endOffset })
      expect(sliceRanges(text, [range])).toEqual([expected])
    },
  )
})

describe('splitAtPunctuation', () => {
  it.each([
    ['at a sentence end before a later clause end', ['一。', '二，三四五']],
    ['at a clause end when no sentence ends', ['一二，', '三四五']],
    ['by length when there is no punctuation', ['一二三四五', '六']],
    ['before a surrogate pair', ['一二三四', '𩽾']],
    ['before a number that crosses the limit', ['一二，', '3.14']],
  ])('cuts %s', (_name, parts) => {
    const text = parts.join('')
    expect(sliceRanges(text, splitAtPunctuation(text, 5))).toEqual(parts)
  })

  it('covers any text once, in order, within the limit', () => {
    const characters = array(constantFrom(...'学𩽾。，”"\n.3 '), {
      size: 'large',
    })
    assert(
      property(characters, integer({ min: 2, max: 30 }), (items, maxLength) => {
        const text = items.join('')
        const parts = sliceRanges(text, splitAtPunctuation(text, maxLength))
        expect(parts.flatMap((part) => [...part])).toEqual(items)
        expect(parts.filter((part) => part.length > maxLength)).toEqual([])
      }),
      { seed: 1 },
    )
  })
})
