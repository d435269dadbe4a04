import { containsHan, countHanCharacters } from '@/core/text/han'

describe('containsHan', () => {
  it.each(['学', 'a學b', '𩽾', '〇', '\u2f08', '\uf900'])(
    'finds Han in %s',
    (text) => {
      expect(containsHan(text)).toBe(true)
    },
  )

  it.each([
    '',
    'xuéxí',
    '，。「」',
    'ひらがな',
    '한글',
    '😀',
    'ㄅㄆ',
    '\ud867',
  ])('finds none in %j', (text) => {
    expect(containsHan(text)).toBe(false)
  })
})

describe('countHanCharacters', () => {
  it('counts a surrogate pair once and skips other text', () => {
    expect(countHanCharacters('𩽾𩾌很贵! OK 😀')).toBe(4)
  })
})
