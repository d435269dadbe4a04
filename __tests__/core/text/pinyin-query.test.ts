import { createPinyinMatcher } from '@/core/text/pinyin-query'

describe('createPinyinMatcher', () => {
  it.each([
    ['x', 'xue2 xi2'],
    ['xuex', 'xue2 xi2'],
    [' Xue  Xi ', 'xue2 xi2'],
    ['xue2xi', 'xue2 xi2'],
    ['xue2 xi2', 'xue2 xi2'],
    ['xué xí', 'xue2 xi2'],
    ['ｘｕｅ２', 'xue2 xi2'],
    ['hǎo', 'hao3'],
    ['hăo', 'hao3'],
    ['beijing', 'Bei3 jing1'],
    ['lǜse', 'lu:4 se4'],
    ['lue', 'lu:e4'],
    ['qv', 'qu4'],
    ['xi’an', 'Xi1 an1'],
    ['nǎr', 'na3 r5'],
    ['nar3', 'na3 r5'],
    ['nv3er2', 'nu:3 er2'],
    ['ma1ma0', 'ma1 ma5'],
  ])('matches %j to %s', (query, numbered) => {
    expect(createPinyinMatcher(query)(numbered)).toBe(true)
  })

  it.each([
    ['xi', 'xue2 xi2'],
    ['xue3', 'xue2 xi2'],
    ['xuěxi', 'xue2 xi2'],
    ['lv', 'lu4'],
    ['nar4', 'na3 r5'],
    ["xi'an", 'xian1'],
    ['xi1', 'xian1'],
  ])('does not match %j to %s', (query, numbered) => {
    expect(createPinyinMatcher(query)(numbered)).toBe(false)
  })

  it.each(['', '  ', '学', '2', 'a.*', '(', 'a'.repeat(201)])(
    'returns null for %j',
    (query) => {
      expect(createPinyinMatcher(query)).toBeNull()
    },
  )
})
