import type { ReplacementMap } from './format'
import { matchKeys, UNMATCHED } from './trie'

export function getReplacement(map: ReplacementMap, value: number): string {
  const { starts, items } = map
  let replacement = ''
  for (let index = starts[value]; index < starts[value + 1]; index++) {
    replacement += String.fromCharCode(items[index])
  }
  return replacement
}

/** Replaces the keys of `map` in `text`, by forward maximum matching. */
export function applyReplacements(map: ReplacementMap, text: string): string {
  const { offsets, values, spanCount } = matchKeys(map, text)
  let output = ''
  for (let index = 0; index < spanCount; index++) {
    output +=
      values[index] === UNMATCHED
        ? text.slice(offsets[index], offsets[index + 1])
        : getReplacement(map, values[index])
  }
  return output
}
