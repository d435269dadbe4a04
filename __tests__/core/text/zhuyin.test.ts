import { parseZhuyinSyllables } from '@/core/text/zhuyin'

describe('parseZhuyinSyllables', () => {
  it.each([
    ['xue2 xi2', 'ㄒㄩㄝˊ ㄒㄧˊ'],
    ['Zhong1 wen2', 'ㄓㄨㄥ ㄨㄣˊ'],
    ['shi4 zi5 ri4', 'ㄕˋ ˙ㄗ ㄖˋ'],
    ['yi1 wu3 yu2', 'ㄧ ㄨˇ ㄩˊ'],
    ['you3 yong4 wei4 yuan2', 'ㄧㄡˇ ㄩㄥˋ ㄨㄟˋ ㄩㄢˊ'],
    ['lu:4 lu4 jun1', 'ㄌㄩˋ ㄌㄨˋ ㄐㄩㄣ'],
    ['er2 na3 r5', 'ㄦˊ ㄋㄚˇㄦ'],
    ['T xu4', 'T ㄒㄩˋ'],
  ])('writes %s as %s', (numbered, expected) => {
    const texts = parseZhuyinSyllables(numbered).map(({ text }) => text)

    expect(texts.join(' ')).toBe(expected)
  })

  it('gives each syllable its tone', () => {
    expect(parseZhuyinSyllables('ma1 ma5').map(({ tone }) => tone)).toEqual([
      1, 5,
    ])
  })
})
