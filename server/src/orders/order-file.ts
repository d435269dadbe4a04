import { isUtf8 } from 'node:buffer'

import { getErrorMessage } from '../common/error-message.js'
import { parseOrderId } from './order-id.js'

const MAX_REPORTED_LINE_COUNT = 20

/** A Google Play order, an App Store order or an App Store transaction. */
const STORE_ORDER_ID_PATTERN =
  /^(GPA\.(\d{4}-){3}\d{5}|M[A-Z0-9]{9}|\d{12,19})$/

function parseLine(line: string): string {
  const orderId = parseOrderId(line)
  // Normalization would turn the heading "Order ID" into a valid ID that
  // anyone can guess, and would merge two IDs on one line.
  const isSingleCode = /\d/.test(orderId) && !/\s/.test(line)
  if (!isSingleCode && !STORE_ORDER_ID_PATTERN.test(orderId)) {
    throw new Error(
      `${JSON.stringify(line)} looks like a heading or several values. Keep one order ID per line, or use the add command if this is one ID`,
    )
  }
  return orderId
}

/** Reads one order ID per line. Throws an error that lists the invalid lines. */
export function parseOrderFile(bytes: Buffer): string[] {
  if (!isUtf8(bytes)) {
    throw new Error('Unsupported file encoding: save the file as UTF-8')
  }
  const lines = bytes
    .toString()
    .split(/\r\n|\r|\n/)
    .map((line) => line.trim())
  const orderIds = new Set<string>()
  const lineErrors: string[] = []
  for (const [index, line] of lines.entries()) {
    if (line === '') continue
    try {
      orderIds.add(parseLine(line))
    } catch (error) {
      lineErrors.push(`Line ${index + 1}: ${getErrorMessage(error)}`)
    }
  }
  if (lineErrors.length > 0) {
    throw new Error(
      [
        ...lineErrors.slice(0, MAX_REPORTED_LINE_COUNT),
        `Nothing was imported. Invalid lines: ${lineErrors.length}`,
      ].join('\n'),
    )
  }
  if (orderIds.size === 0) throw new Error('The file contains no order IDs')
  return [...orderIds]
}
