import type { ReplacementMap } from './format'
import { findLongestMatch } from './trie'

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
  const { rootChildren } = map
  const { length } = text
  let output = ''
  let copiedOffset = 0
  let offset = 0
  while (offset < length) {
    const match =
      rootChildren[text.charCodeAt(offset)] === 0
        ? null
        : findLongestMatch(map, text, offset, length)
    if (match === null) {
      offset++
      continue
    }
    output +=
      text.slice(copiedOffset, offset) + getReplacement(map, match.value)
    offset = copiedOffset = match.endOffset
  }
  return output + text.slice(copiedOffset)
}
