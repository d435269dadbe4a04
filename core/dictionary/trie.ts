// A trie over UTF-16 code units with its nodes in breadth-first order. Node 0
// is the root, and the children of a node are the nodes from childStarts[node]
// up to childStarts[node + 1], sorted by label. The root's children may be in
// any order, because rootChildren indexes them by code unit.
//
// values[node] is 0 where no key ends, value + 1 for a key, and -(value + 1)
// for a key that longest matching skips. An overlap is a key that gives its own
// token boundaries, such as 十/分钟 or 三/个/人. It is positive, with the length
// of its first token, and optionally of its second, in the high bits.
import { findSortedIndex } from '../binary-search'
import type { Trie } from './format'

/** The value of a span that matches no key. */
export const UNMATCHED = -1

/** Span `index` is `text` from `offsets[index]` up to `offsets[index + 1]`. */
export type Spans = {
  text: string
  offsets: number[]
  values: number[]
  /** The arrays are allocated once, so they are longer than this. */
  spanCount: number
}

/**
 * A label is a code unit times this odd number, modulo 2^16. That spreads a
 * node's labels evenly, so a child's position can be interpolated.
 */
const LABEL_MULTIPLIER = 25033

export const FIRST_LENGTH_SHIFT = 27
export const SECOND_LENGTH_SHIFT = 23
const LENGTH_MASK = 0b1111
const VALUE_MASK = (1 << SECOND_LENGTH_SHIFT) - 1

const ALPHANUMERIC = /[\da-z]/i

export function getLabel(codeUnit: number): number {
  return (codeUnit * LABEL_MULTIPLIER) & 0xffff
}

/** The node that `key` leads to, or a number below 1. */
function findNode(trie: Trie, key: string): number {
  const { labels, childStarts } = trie
  let node = key === '' ? 0 : trie.rootChildren[key.charCodeAt(0)]
  for (let offset = 1; offset < key.length && node > 0; offset++) {
    const label = getLabel(key.charCodeAt(offset))
    node = findSortedIndex(
      labels,
      label,
      childStarts[node],
      childStarts[node + 1],
    )
  }
  return node
}

function getNodeValue(trie: Trie, node: number): number | null {
  const storedValue = Math.abs(trie.values[node]) & VALUE_MASK
  return storedValue === 0 ? null : storedValue - 1
}

export function findValue(trie: Trie, key: string): number | null {
  const node = findNode(trie, key)
  return node > 0 ? getNodeValue(trie, node) : null
}

export function hasPrefix(trie: Trie, prefix: string): boolean {
  return findNode(trie, prefix) > 0
}

/** Arrays that hold the spans of a text of up to `textLength` code units. */
export function createSpanArrays(
  textLength: number,
): Pick<Spans, 'offsets' | 'values'> {
  return {
    offsets: new Array<number>(textLength + 1),
    values: new Array<number>(textLength),
  }
}

/**
 * Splits `text` into keys and unmatched runs, by forward maximum matching.
 *
 * Segmentation and conversion spend their time here. Except at an overlap, the
 * loop has no helper calls and allocates no objects, because Hermes optimizes
 * neither away.
 */
export function matchKeys(
  trie: Trie,
  text: string,
  { offsets, values } = createSpanArrays(text.length),
): Spans {
  const { rootChildren, labels, childStarts, values: nodeValues } = trie
  const { length } = text
  offsets[0] = 0
  let spanCount = 0
  let matchedOffset = 0
  let startOffset = 0
  let limitOffset = length

  while (startOffset < length) {
    const firstUnit = text.charCodeAt(startOffset)
    let node = rootChildren[firstUnit]
    // A key does not start inside a Latin word or a number: A股 in NBA股东.
    if (
      node === 0 ||
      (firstUnit < 0x80 && ALPHANUMERIC.test(text.charAt(startOffset - 1)))
    ) {
      startOffset++
      continue
    }

    let storedValue = nodeValues[node]
    let endOffset = startOffset + 1
    for (let offset = endOffset; offset < limitOffset; offset++) {
      const firstChild = childStarts[node]
      const childEnd = childStarts[node + 1]
      if (firstChild === childEnd) break
      const label = (text.charCodeAt(offset) * LABEL_MULTIPLIER) & 0xffff
      node = firstChild + (((childEnd - firstChild) * label) >>> 16)
      let nodeLabel = labels[node]
      while (nodeLabel > label && node > firstChild) nodeLabel = labels[--node]
      while (nodeLabel < label && ++node < childEnd) nodeLabel = labels[node]
      if (nodeLabel !== label) break
      const nodeValue = nodeValues[node]
      if (nodeValue > 0) {
        storedValue = nodeValue
        endOffset = offset + 1
      }
    }

    limitOffset = length
    if (storedValue > VALUE_MASK) {
      endOffset = startOffset + (storedValue >>> FIRST_LENGTH_SHIFT)
      const secondLength = (storedValue >>> SECOND_LENGTH_SHIFT) & LENGTH_MASK
      if (secondLength > 0) limitOffset = endOffset + secondLength
      const token = text.slice(startOffset, endOffset)
      storedValue = nodeValues[findNode(trie, token)]
    }
    if (storedValue > 0) {
      if (matchedOffset < startOffset) {
        values[spanCount++] = UNMATCHED
        offsets[spanCount] = startOffset
      }
      values[spanCount++] = storedValue - 1
      offsets[spanCount] = matchedOffset = endOffset
    }
    startOffset = endOffset
  }

  if (matchedOffset < length) {
    values[spanCount++] = UNMATCHED
    offsets[spanCount] = length
  }
  return { text, offsets, values, spanCount }
}

/** The values of the keys that start with `prefix` and are longer than it. */
export function findCompletionValues(trie: Trie, prefix: string): number[] {
  const prefixNode = findNode(trie, prefix)
  if (prefixNode <= 0) return []
  const values: number[] = []
  // In breadth-first order, a node's descendants at one depth are adjacent.
  let start = trie.childStarts[prefixNode]
  let end = trie.childStarts[prefixNode + 1]
  while (start < end) {
    for (let node = start; node < end; node++) {
      const value = getNodeValue(trie, node)
      if (value !== null) values.push(value)
    }
    start = trie.childStarts[start]
    end = trie.childStarts[end]
  }
  return values
}
