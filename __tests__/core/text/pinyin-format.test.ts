import {
  formatPinyin,
  formatPinyinWord,
  parseSyllables,
} from '@/core/text/pinyin-format'

describe('parseSyllables', () => {
  it('gives each syllable its tone', () => {
    expect(parseSyllables('ping2 guo3 de5')).toEqual([
      { text: 'píng', tone: 2 },
      { text: 'guǒ', tone: 3 },
      { text: 'de', tone: 5 },
    ])
  })

  it('joins the suffix 儿 to the syllable before it', () => {
    expect(parseSyllables('na3 r5')).toEqual([{ text: 'nǎr', tone: 3 }])
  })

  it('does not carry that suffix into a later call', () => {
    parseSyllables('wan2 r5')
    parseSyllables('wan2 r5')

    expect(parseSyllables('wan2')).toEqual([{ text: 'wán', tone: 2 }])
  })

  it.each(['', 'xx5'])(
    'returns nothing for the missing reading %j',
    (numbered) => {
      expect(parseSyllables(numbered)).toEqual([])
    },
  )
})

describe('formatPinyin', () => {
  it.each([
    ['xue2 xi2', 'xué xí'],
    ['nu:3 er2', 'nǚ ér'],
    ['lu:e4', 'lüè'],
    ['liu2 gui4 zou3 huo3 xiao3', 'liú guì zǒu huǒ xiǎo'],
    ['Ou1 zhou1', 'Ōu zhōu'],
    ['m2 ng4', 'ḿ ǹg'],
    ['T xu4', 'T xù'],
    ['yi1 , er4', 'yī, èr'],
  ])('writes %s as %s', (numbered, expected) => {
    expect(formatPinyin(numbered)).toBe(expected)
  })
})

describe('formatPinyinWord', () => {
  it.each([
    ['xue2 xi2', 'xuéxí'],
    ['xi1 an1', "xī'ān"],
    ['nu:3 er2', "nǚ'ér"],
    ['yi1 dian3 r5', 'yīdiǎnr'],
    ['Sha1 te4 a1 la1 bo2', "Shātè'ālābó"],
    ['ba1 a1 er3', "bā'ā'ěr"],
    ['Lu3 Xun4', 'Lǔ Xùn'],
  ])('writes %s as %s', (numbered, expected) => {
    expect(formatPinyinWord(numbered)).toBe(expected)
  })
})
