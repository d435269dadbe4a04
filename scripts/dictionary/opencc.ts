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
export function readOpenCcTable(name: string): Map<string, string> {
  const source = readPackageFile(`opencc-js/dist/esm-lib/dict/${name}.js`)
  const pairs = source
    .slice(source.indexOf('"') + 1, source.lastIndexOf('"'))
    .split('|')
  return new Map(
    pairs.map((pair) => {
      const [key, value] = pair.split(' ')
      return [key, value]
    }),
  )
}

export function readOpenCcKeys(...names: string[]): string[] {
  return names.flatMap((name) => [...readOpenCcTable(name).keys()])
}
