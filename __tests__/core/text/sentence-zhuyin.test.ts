import { convertPinyinToZhuyin } from '@/core/text/sentence-zhuyin'

it.each([
  ['Nǐ hǎo ma?', 'ㄋㄧˇ ㄏㄠˇ ˙ㄇㄚ?'],
  ['dàngāo', 'ㄉㄢˋㄍㄠ'],
  ["fāng'àn", 'ㄈㄤㄢˋ'],
  ['kěnéng', 'ㄎㄜˇㄋㄥˊ'],
  ["nǚ'ér", 'ㄋㄩˇㄦˊ'],
  ['yīdiǎnr', 'ㄧㄉㄧㄢˇㄦ'],
  ['kèrén', 'ㄎㄜˋㄖㄣˊ'],
])('writes %s as %s', (pinyin, expected) => {
  expect(convertPinyinToZhuyin(pinyin)).toBe(expected)
})
