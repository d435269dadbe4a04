import { describe, expect, it } from 'vitest'

import { countSyllables, tokenizeText } from './text-tokens.js'

describe('tokenizeText', () => {
  it.each([
    ['“你好！”', ['“你', '好！”']],
    ['用iPhone拍', ['用', 'iPhone', '拍']],
    ['涨了1,299.5元', ['涨', '了', '1,299.5', '元']],
    ['12:30见', ['12:30', '见']],
    ['二〇〇八', ['二', '〇', '〇', '八']],
    ['𠮷😀家', ['𠮷😀', '家']],
    ['I don’t', ['I ', 'don’t']],
    ['……', []],
  ])('splits %s', (text, expectedTexts) => {
    expect(tokenizeText(text).map((token) => token.text)).toEqual(expectedTexts)
  })

  it.each([
    ['好', 1],
    ['2024', 4],
    ['GDP', 3],
    ['ＧＤＰ', 3],
    ['banana', 3],
    ['km', 1],
  ])('estimates the syllables of %s as %i', (text, syllableCount) => {
    expect(countSyllables(tokenizeText(text))).toBe(syllableCount)
  })

  it.each([
    ['好。”他', 'sentence'],
    ['好\n他', 'sentence'],
    ['Yes. No', 'sentence'],
    ['好，他', 'clause'],
    ['我喜欢', 'word'],
    ['银行', 'none'],
    ['example.com', 'none'],
  ])('classifies the first boundary of %j as %s', (text, boundary) => {
    expect(tokenizeText(text)[0]?.boundary).toBe(boundary)
  })
})
