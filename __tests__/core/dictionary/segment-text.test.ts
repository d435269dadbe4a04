import * as fc from 'fast-check'

import { dictionary } from '@/__tests__/support/dictionary'
import { getWords, segmentText } from '@/core'
import { countHanCharacters } from '@/core/text/han'

const getTokenText = (text, token) =>
  text.slice(token.startOffset, token.endOffset)
const splitText = (text) =>
  segmentText(dictionary, text).map((token) => getTokenText(text, token))

const arbitraryText = fc.string({
  unit: fc.constantFrom(
    ...'学习生长得地人民恤股AT1 ，“𩽾𩾌𪜀😀\u200b\u2f08\u2ea0\uff34\u{e0100}',
    '\ud867',
  ),
  maxLength: 20,
})

describe('segmentText', () => {
  it.each([
    ['我会说中文', '我/会/说/中文'],
    ['我會說中文', '我/會/說/中文'],
    ['我家的猫', '我/家/的/猫'],
    ['研究生毕业', '研究生/毕业'],
    ['最美的季节', '最/美/的/季节'],
    ['中华人民共和国成立', '中华人民共和国/成立'],
    ['𩽾𩾌很贵', '𩽾𩾌/很/贵'],
    ['Hello, 世界! 110 次', '世界/次'],
    ['学 习', '学/习'],
    ['NBA股东', '股东'],
  ])('splits %s into %s', (text, expected) => {
    expect(splitText(text).join('/')).toBe(expected)
  })

  it.each([
    '十/分钟',
    '十/分鐘',
    '十分/重要',
    '共同/的/话题',
    '共同/的/話題',
    '把/手机/给/我',
    '门/的/把手',
    '老师/说/明天/考试',
    '我/不/知道',
    '她/走/过来',
    '兩/個/人',
    '保护/个人/财产',
    '不/同意',
    '不同/意见',
  ])('resolves the overlapping headwords of %s', (expected) => {
    expect(splitText(expected.replaceAll('/', '')).join('/')).toBe(expected)
  })

  it('segments a long text like the sentences that it repeats', () => {
    const sentence = '他说明天得走过来。'

    expect(splitText(sentence.repeat(500))).toEqual(
      Array(500).fill(splitText(sentence)).flat(),
    )
  })

  it.each(['T恤', '卡拉OK', '网红', '自拍', '新冠', '你好'])(
    'keeps %s as one token',
    (text) => {
      expect(splitText(text)).toEqual([text])
    },
  )

  it.each([
    ['学\u200b习', '学习'],
    ['学\u{e0100}习', '学习'],
    ['\u2f08\u2ea0', '人民'],
    ['\uf9e4解', '理解'],
    ['Ｔ恤', 'T恤'],
    ['卡拉ok', '卡拉OK'],
    ['衞生', '卫生'],
  ])('reads %j as %s', (text, headword) => {
    expect(segmentText(dictionary, text)).toMatchObject([
      {
        startOffset: 0,
        endOffset: text.length,
        entryId: getWords(dictionary, headword)[0].id,
      },
    ])
  })

  it('gives a token its offsets, reading and levels', () => {
    expect(segmentText(dictionary, '😀\u200b学习')).toMatchObject([
      {
        startOffset: 3,
        endOffset: 5,
        pinyin: 'xue2 xi2',
        hskNew: 1,
        hskOld: 1,
      },
    ])
  })

  it('makes a token of a character that has no entry', () => {
    expect(segmentText(dictionary, '𪜀')).toEqual([
      {
        startOffset: 0,
        endOffset: 2,
        entryId: null,
        pinyin: '',
        hskNew: null,
        hskOld: null,
      },
    ])
  })

  it('does not match a headword of more than 8 characters', () => {
    expect(splitText('中国人民政治协商会议').length).toBeGreaterThan(1)
  })

  it.each(['', 'English 3C 110', '，。！', 'ひらがな'])(
    'finds no token in %j',
    (text) => {
      expect(segmentText(dictionary, text)).toEqual([])
    },
  )

  it('puts every Han character in exactly one token', () => {
    fc.assert(
      fc.property(arbitraryText, (text) => {
        expect(countHanCharacters(splitText(text).join(''))).toBe(
          countHanCharacters(text),
        )
      }),
    )
  })

  it("gives a token the id of a word that the token's text finds", () => {
    fc.assert(
      fc.property(arbitraryText, (text) => {
        const tokens = segmentText(dictionary, text).filter(
          (token) => token.entryId !== null,
        )
        for (const token of tokens) {
          const words = getWords(dictionary, getTokenText(text, token))
          expect(words.map((word) => word.id)).toContain(token.entryId)
        }
      }),
    )
  })
})
