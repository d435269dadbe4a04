import { dictionary } from '@/__tests__/support/dictionary'
import { findMatches, segmentText } from '@/core'

const getMatchTexts = (text, offset) =>
  findMatches(dictionary, text, offset).map((match) =>
    text.slice(match.startOffset, match.endOffset),
  )

describe('findMatches', () => {
  it.each([1, 2])(
    'returns the token at offset %d, then its characters',
    (offset) => {
      expect(getMatchTexts('我学习', offset)).toEqual(['学习', '学', '习'])
    },
  )

  it('offers every headword that covers the character', () => {
    expect(getMatchTexts('研究生命起源', 2)).toEqual([
      '生命',
      '研究生',
      '生',
      '命',
    ])
  })

  it('offers a headword that segmentation excludes', () => {
    expect(getMatchTexts('说中文', 0)).toEqual(['说', '说中'])
  })

  it('offers a headword that an overlap splits', () => {
    expect(getMatchTexts('十分钟', 0)).toEqual(['十', '十分'])
  })

  it('starts with the token as segmentation reads it', () => {
    expect(findMatches(dictionary, '我得走了', 1)[0]).toEqual(
      segmentText(dictionary, '我得走了')[1],
    )
  })

  it('gives each character the reading that it has in the word', () => {
    const readings = findMatches(dictionary, '银行', 0).map(
      (match) => match.pinyin,
    )

    expect(readings).toEqual(['yin2 hang2', 'yin2', 'hang2'])
  })

  it('accepts an offset inside a surrogate pair', () => {
    expect(getMatchTexts('𩽾𩾌很贵', 3)).toEqual(['𩽾𩾌', '𩽾', '𩾌'])
  })

  it('returns offsets into text with invisible characters', () => {
    expect(getMatchTexts('\u200b我学\u200b习', 4)).toEqual([
      '学\u200b习',
      '学',
      '习',
    ])
  })

  it.each(['学\u202a习', '学\u2069习'])(
    'matches across the direction mark in %j',
    (text) => {
      expect(getMatchTexts(text, 0)[0]).toBe(text)
    },
  )

  it.each([-1, 3, 4, 6, NaN])(
    'returns nothing at offset %d, outside Chinese text',
    (offset) => {
      expect(findMatches(dictionary, '学\u200b习，ok', offset)).toEqual([])
    },
  )
})
