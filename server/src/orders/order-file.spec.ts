import { describe, expect, it } from 'vitest'

import { parseOrderFile } from './order-file.js'

describe('parseOrderFile', () => {
  it.each([
    ['LF line ends', 'MKSTTTVWJH\n2000000123456789\n'],
    ['a BOM and CRLF line ends', '\ufeffMKSTTTVWJH\r\n2000000123456789\r\n'],
    ['CR line ends', 'MKSTTTVWJH\r2000000123456789'],
    ['blank lines and padding', '\n mkstttvwjh\t\n \n2000000123456789 \n\n'],
    ['quoted cells', '"MKSTTTVWJH"\n"2000000123456789"'],
    ['trailing separators', 'MKSTTTVWJH,\n;;\n2000000123456789;'],
    ['grouped digits', 'MKSTTTVWJH\n2000 0001 2345 6789'],
    ['duplicates', 'MKSTTTVWJH\nmkstttvwjh\n2000000123456789'],
  ])('reads a file with %s', (_title, content) => {
    expect(parseOrderFile(Buffer.from(content))).toEqual([
      'MKSTTTVWJH',
      '2000000123456789',
    ])
  })

  it.each([
    ['a column heading', 'Order ID'],
    ['a one-word heading', 'orders'],
    ['a title', 'Orders January 2027'],
    ['two IDs', 'MK5TTTVWJH\tMK6TTTVWJH'],
    ['several columns', 'MK5TTTVWJH,4.99'],
    ['a number that a spreadsheet rounded', '2.00E+15'],
  ])('names the line that holds %s', (_title, line) => {
    const bytes = Buffer.from(`\n${line}\nMK5TTTVWJH`)

    expect(() => parseOrderFile(bytes)).toThrow(/^Line 2: /)
  })

  it('rejects UTF-16 and names the expected encoding', () => {
    const bytes = Buffer.from('\ufeffMK5TTTVWJH', 'utf16le')

    expect(() => parseOrderFile(bytes)).toThrow('save the file as UTF-8')
  })

  it('rejects a file without IDs', () => {
    expect(() => parseOrderFile(Buffer.from('\n'))).toThrow('no order IDs')
  })
})
