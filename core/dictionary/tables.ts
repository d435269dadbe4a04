import type { ListTable, TextTable } from './format'

const textDecoder = new TextDecoder()

export function decodeText(bytes: Uint8Array): string {
  return textDecoder.decode(bytes)
}

export function getList(table: ListTable, index: number): Uint32Array {
  return table.items.subarray(table.starts[index], table.starts[index + 1])
}

export function getText(table: TextTable, index: number): string {
  return decodeText(
    table.items.subarray(table.starts[index], table.starts[index + 1]),
  )
}
