import { getSpokenPinyin } from '@/core/text/tone-sandhi'

describe('getSpokenPinyin', () => {
  it.each([
    ['不对', 'bu4 dui4', 'bu2 dui4'],
    ['一样', 'yi1 yang4', 'yi2 yang4'],
    ['一起', 'yi1 qi3', 'yi4 qi3'],
    ['一个', 'yi1 ge5', 'yi2 ge5'],
    ['不一定', 'bu4 yi1 ding4', 'bu4 yi2 ding4'],
    ['進一步', 'jin4 yi1 bu4', 'jin4 yi2 bu4'],
  ])('changes %s from %s to %s', (headword, numbered, expected) => {
    expect(getSpokenPinyin(headword, numbered)).toBe(expected)
  })

  it.each([
    ['不好', 'bu4 hao3'],
    ['看不见', 'kan4 bu5 jian4'],
    ['一', 'yi1'],
    ['第一', 'di4 yi1'],
    ['第一次', 'di4 yi1 ci4'],
    ['一月', 'Yi1 yue4'],
    ['十一月', 'Shi2 yi1 yue4'],
    ['统一', 'tong3 yi1'],
    ['統一體', 'tong3 yi1 ti3'],
    ['医院', 'yi1 yuan4'],
    ['部队', 'bu4 dui4'],
  ])('leaves %s as written', (headword, numbered) => {
    expect(getSpokenPinyin(headword, numbered)).toBeNull()
  })
})
