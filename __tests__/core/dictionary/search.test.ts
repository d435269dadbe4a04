import { dictionary } from '@/__tests__/support/dictionary'
import { evaluateSearch } from '@/benchmarks/accuracy/search'
import { getEntries, searchEntries, searchWords } from '@/core'

const searchHeadwords = (query, maxResultCount = 10) =>
  searchEntries(dictionary, query, maxResultCount).map(
    (entry) => entry.simplified,
  )

describe('searchEntries', () => {
  it.each([
    'xuexi',
    'xue xi',
    'xue2xi2',
    'xuéxí',
    'XueXi',
    'ｘｕｅｘｉ',
    '学习',
    '學習',
    '“学习”。',
    'xuexi.',
    '\ufeff 学 习\u3000',
  ])('puts 学习 first for %j', (query) => {
    expect(searchHeadwords(query)[0]).toBe('学习')
  })

  it.each([
    ['lv', '绿'],
    ['lu:', '绿'],
    ['lü', '绿'],
    ["xi'an", '西安'],
    ['shi', '是'],
    ['shi2', '十'],
    ['eat', '吃'],
    ['To Eat', '吃'],
    ['listen', '听'],
    ['thank you', '谢谢'],
    ['look for', '找'],
  ])('puts the best match for %s first: %s', (query, expected) => {
    expect(searchHeadwords(query)[0]).toBe(expected)
  })

  it.each([
    ['x', '想'],
    ['tushug', '图书馆'],
    ['图书', '图书馆'],
    ['librar', '图书馆'],
    ['ice cr', '冰淇淋'],
  ])('completes %s to %s', (query, expected) => {
    expect(searchHeadwords(query)).toContain(expected)
  })

  it.each([
    ['eats', '吃'],
    ['studied', '学习'],
  ])('finds the base form of %s', (query, expected) => {
    expect(searchHeadwords(query, 3)).toContain(expected)
  })

  it('serves a query that is both Pinyin and English', () => {
    expect(searchHeadwords('long', 3)).toEqual(
      expect.arrayContaining(['龙', '长']),
    )
  })

  it('lists every entry of a typed headword before its completions', () => {
    const entries = getEntries(dictionary, '面')

    expect(searchEntries(dictionary, '面', entries.length)).toEqual(entries)
  })

  it.each([0, 1, 25])(
    'returns %d results when asked for that many',
    (maxResultCount) => {
      expect(searchEntries(dictionary, 'shi', maxResultCount)).toHaveLength(
        maxResultCount,
      )
    },
  )

  it.each(['', '   ', '???', '(.*', 'qqqq', '我的猫很好', 'a '.repeat(101)])(
    'finds nothing for %j',
    (query) => {
      expect(searchHeadwords(query)).toEqual([])
    },
  )
})

describe('searchWords', () => {
  it('lists a word with several entries once', () => {
    const words = searchWords(dictionary, 'mian4', 20)

    expect(words.filter((word) => word.simplified === '面')).toHaveLength(1)
  })

  it.each(evaluateSearch(dictionary))(
    'finds at least 95% of common words: $label',
    ({ errors, totalCount }) => {
      expect(errors.length / totalCount).toBeLessThanOrEqual(0.05)
    },
  )
})
