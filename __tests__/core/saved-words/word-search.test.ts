import { toWordSnapshot } from '@/core/saved-words/saved-word'
import { filterWords } from '@/core/saved-words/word-search'

import { buildDictWord } from '../../support/saved-words'

const words = [
  ['学习', ['學習'], 'xue2 xi2'],
  ['绿', ['綠'], 'lu:4'],
  ['西安', ['西安'], 'Xi1 an1'],
  ['先', ['先'], 'xian1'],
  ['面', ['面', '麵'], 'mian4'],
  ['T恤', ['T恤'], 'T xu4'],
].map(([simplified, traditionalForms, pinyin]) =>
  toWordSnapshot(buildDictWord({ simplified, traditionalForms, pinyin })),
)

it.each([
  ['xuexi', '学习'],
  ['xue xi', '学习'],
  ['xue2xi2', '学习'],
  ['xuéxí', '学习'],
  ['XueXi', '学习'],
  ['ｘｕｅｘｉ', '学习'],
  ['xuex', '学习'],
  ['学习', '学习'],
  ['學習', '学习'],
  [' 习\u3000', '学习'],
  ['“学习”。', '学习'],
  ['lv', '绿'],
  ['lu:', '绿'],
  ['lü', '绿'],
  ["xi'an", '西安'],
  ['麵', '面'],
  ['t恤', 'T恤'],
])('finds by %j only %s', (query, simplified) => {
  expect(filterWords(words, query)).toMatchObject([{ simplified }])
})

it.each(['xue4xi2', '猫', '.*', '('])('finds nothing by %j', (query) => {
  expect(filterWords(words, query)).toEqual([])
})

it('returns every word for a blank query', () => {
  expect(filterWords(words, '  ')).toEqual(words)
})
