import { Converter } from 'opencc-js'

import { readPackageFile } from './source-files'

export type ConvertText = (text: string) => string

export const convertToTaiwan: ConvertText = Converter({ from: 'cn', to: 'tw' })
export const convertToHongKong: ConvertText = Converter({
  from: 'cn',
  to: 'hk',
})
/** To OpenCC's own Traditional forms, such as 爲 and 裏. */
export const convertToOpenCc: ConvertText = Converter({ from: 'cn', to: 't' })
export const convertFromOpenCc: ConvertText = Converter({ from: 't', to: 'cn' })
export const convertFromTaiwan: ConvertText = Converter({
  from: 'tw',
  to: 'cn',
})
export const convertFromHongKong: ConvertText = Converter({
  from: 'hk',
  to: 'cn',
})

/** A table is one string literal of `source target` pairs, joined by `|`. */
function readPairs(tableName: string): [string, string][] {
  const source = readPackageFile(`opencc-js/dist/esm-lib/dict/${tableName}.js`)
  const literal = source.slice(source.indexOf('"') + 1, source.lastIndexOf('"'))
  return literal.split('|').map((pair) => {
    const [key, value] = pair.split(' ')
    return [key, value]
  })
}

/** Where tables share a key, the last one wins. */
export function readOpenCcTables(...tableNames: string[]): Map<string, string> {
  return new Map(tableNames.flatMap(readPairs))
}
