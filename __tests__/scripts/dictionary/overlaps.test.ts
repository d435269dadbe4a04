import { findValue, matchKeys } from '@/core/dictionary/trie'
import { addOverlaps } from '@/scripts/dictionary/overlaps'
import { parseDataLines } from '@/scripts/dictionary/source-files'
import { buildTrie } from '@/scripts/dictionary/table-builders'

const HEADWORDS = '十 三 分 钟 个 人 十分 三分 分钟 钟情 个人 人物'.split(' ')
const EXCLUDED_KEY = { key: '三分钟', value: 99, isExcluded: true }

/** Each line has `|` between its fields. */
function compileLines(...lines) {
  const faults = []
  const keys = addOverlaps(
    [...HEADWORDS.map((key, value) => ({ key, value })), EXCLUDED_KEY],
    parseDataLines('test.tsv', lines.join('\n').replaceAll('|', '\t')),
    (location, cause) => faults.push(`${location}: ${cause}`),
  )
  return { trie: buildTrie(keys), faults }
}

function splitText(text, ...lines) {
  const { offsets, spanCount } = matchKeys(compileLines(...lines).trie, text)
  return Array.from({ length: spanCount }, (_, index) =>
    text.slice(offsets[index], offsets[index + 1]),
  ).join('/')
}

describe('addOverlaps', () => {
  it('ends every token of a line before its text', () => {
    expect(splitText('十分钟三分钟', '十 三|分钟')).toBe('十/分钟/三/分钟')
  })

  it('keeps the headword before any other text', () => {
    expect(splitText('十分个人', '十|分钟')).toBe('十分/个人')
  })

  it('prefers the longest overlap', () => {
    expect(splitText('十分钟情', '十|分钟', '十分|钟情')).toBe('十分/钟情')
  })

  it('ends the second token at a slash', () => {
    expect(splitText('三个人', '三|个/人')).toBe('三/个/人')
  })

  it('matches the longest key again after the second token', () => {
    expect(splitText('三个人物', '三|个/人')).toBe('三/个/人物')
  })

  it('does not make an overlap a headword', () => {
    expect(findValue(compileLines('十|分钟').trie, '十分钟')).toBeNull()
  })

  it('keeps the value of an excluded headword that is an overlap too', () => {
    expect(findValue(compileLines('三|分钟').trie, '三分钟')).toBe(99)
  })

  it.each([
    ['十', '"十/" is not token/text or token/token/text'],
    ['百|分钟', '"百" is never a token'],
    ['十|分', '"十/分" would exclude the word 十分'],
    ['十|分钟 分钟', '十分钟 is already listed'],
  ])('reports the fault in %s', (line, cause) => {
    expect(compileLines(line).faults).toEqual([`test.tsv:1: ${cause}`])
  })
})
