import { isUtf8 } from 'node:buffer'

import { parse } from 'csv-parse/sync'

import { getErrorMessage } from '../common/error-message.js'
import { parseOrderId } from './order-id.js'

const MAX_REPORTED_LINE_COUNT = 20

/** A Google Play order, an App Store order or an App Store transaction. */
const STORE_ORDER_ID_PATTERN =
  /^(GPA\.(\d{4}-){3}\d{5}|M[A-Z0-9]{9}|\d{12,19})$/

/** A spreadsheet may quote its cells and pad its rows with separators. */
function readRows(bytes: Buffer): string[][] {
  return parse(bytes, {
    bom: true,
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\r', '\n'],
    relax_column_count: true,
    relax_quotes: true,
  })
}

/** Returns undefined for an empty row. */
function parseRow(cells: string[]): string | undefined {
  const values = cells.map((cell) => cell.trim()).filter(Boolean)
  const [value] = values
  if (value === undefined) return undefined
  if (values.length > 1) {
    throw new Error(`Expected one order ID, received ${values.length} columns`)
  }
  const orderId = parseOrderId(value)
  // Normalization would turn the heading "Order ID" into a valid ID that
  // anyone can guess, and would merge two IDs on one line.
  const isSingleCode = /\d/.test(orderId) && !/\s/.test(value)
  if (!isSingleCode && !STORE_ORDER_ID_PATTERN.test(orderId)) {
    throw new Error(
      `${JSON.stringify(value)} looks like a heading or several values. Keep one order ID per line, or use the add command if this is one ID`,
    )
  }
  return orderId
}

/** Reads one order ID per line. Throws an error that lists the invalid lines. */
export function parseOrderFile(bytes: Buffer): string[] {
  if (!isUtf8(bytes)) {
    throw new Error('Unsupported file encoding: save the file as UTF-8')
  }
  const orderIds = new Set<string>()
  const lineErrors: string[] = []
  for (const [index, cells] of readRows(bytes).entries()) {
    try {
      const orderId = parseRow(cells)
      if (orderId) orderIds.add(orderId)
    } catch (error) {
      lineErrors.push(`Line ${index + 1}: ${getErrorMessage(error)}`)
    }
  }
  if (lineErrors.length > 0) {
    throw new Error(
      [
        ...lineErrors.slice(0, MAX_REPORTED_LINE_COUNT),
        `Nothing was imported. Invalid line count: ${lineErrors.length}`,
      ].join('\n'),
    )
  }
  if (orderIds.size === 0) throw new Error('The file contains no order IDs')
  return [...orderIds]
}
