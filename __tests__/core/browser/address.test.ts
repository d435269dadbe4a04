import { formatHost, parseAddress } from '@/core/browser/address'

describe('parseAddress', () => {
  it.each([
    ['example.com', 'https://example.com/'],
    [' \u3000Example.COM\n', 'https://example.com/'],
    ['http://example.com', 'http://example.com/'],
    ['HTTPS://example.com/A?b=C', 'https://example.com/A?b=C'],
    ['news。example。com', 'https://news.example.com/'],
    [
      'ｈｔｔｐ：／／ｅｘａｍｐｌｅ．ｃｏｍ／ａ？ｂ＝１',
      'http://example.com/a?b=1',
    ],
    ['example.com:8443/a', 'https://example.com:8443/a'],
    ['example.com/wiki/汉语', encodeURI('https://example.com/wiki/汉语')],
    ['example.com/茶（植物）', encodeURI('https://example.com/茶（植物）')],
    [
      'https://example.com/三体：地球',
      encodeURI('https://example.com/三体：地球'),
    ],
    ['localhost:8080', 'http://localhost:8080/'],
    ['127.0.0.1/page', 'http://127.0.0.1/page'],
  ])('reads %j as %s', (input, expected) => {
    expect(parseAddress(input)).toBe(expected)
  })

  it.each([
    '',
    '学习',
    'xuexi',
    '3.14',
    '你好。再见',
    'to eat. to drink',
    'li@example.com',
    'javascript:alert(1)',
    'file:///etc/hosts',
    'https://',
  ])('finds no address in %j', (input) => {
    expect(parseAddress(input)).toBeNull()
  })
})

describe('formatHost', () => {
  it.each([
    ['https://www.example.com/a?b', 'example.com'],
    ['https://bank.example.com@other.example.net/', 'other.example.net'],
  ])('shows %s as %s', (url, expected) => {
    expect(formatHost(url)).toBe(expected)
  })
})
