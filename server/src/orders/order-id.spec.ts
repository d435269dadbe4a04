import { describe, expect, it } from 'vitest'

import { parseOrderId } from './order-id.js'

describe('parseOrderId', () => {
  it.each([
    ['lowercase letters', 'mk5tttvwjh', 'MK5TTTVWJH'],
    ['full-width forms', 'ＭＫ５ＴＴＴＶＷＪＨ', 'MK5TTTVWJH'],
    ['whitespace', ' 2000 0001\u30002345 6789\n', '2000000123456789'],
    ['format characters', '\u200eMK5TTTVWJH\u200b', 'MK5TTTVWJH'],
    [
      'typographic dashes',
      'GPA.1234–5678‑9012−34567',
      'GPA.1234-5678-9012-34567',
    ],
    [
      'a renewal suffix',
      'GPA.1234-5678-9012-34567..12',
      'GPA.1234-5678-9012-34567',
    ],
  ])('normalizes %s', (_title, input, expected) => {
    expect(parseOrderId(input)).toBe(expected)
  })

  it.each(['', 'A', 'A'.repeat(65), '订单123', 'A_1', '..0'])(
    'rejects "%s"',
    (input) => {
      expect(() => parseOrderId(input)).toThrow('Invalid order ID')
    },
  )
})
