// A trie over UTF-16 code units with its nodes in breadth-first order. Node 0
// is the root, and the children of a node are the nodes from childStarts[node]
// up to childStarts[node + 1], sorted by label.
//
// values[node] is 0 where no key ends, value + 1 for a key, and -(value + 1)
// for a key that longest matching skips.
import type { Trie } from './format'
import { findSortedIndex } from './tables'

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
  return trie.values[node] === 0 ? null : Math.abs(trie.values[node]) - 1
}

export function findValue(trie: Trie, key: string): number | null {
  const node = findNode(trie, key)
  return node > 0 ? getNodeValue(trie, node) : null
}

export function hasPrefix(trie: Trie, prefix: string): boolean {
  return findNode(trie, prefix) > 0
}

/**
 * Splits `text` into keys and unmatched runs, by forward maximum matching.
 *
 * Segmentation and conversion spend their time here. The loop has no helper
 * calls and allocates no objects, because Hermes optimizes neither away.
 */
export function matchKeys(trie: Trie, text: string): Spans {
  const { rootChildren, labels, childStarts, values: nodeValues } = trie
  const { length } = text
  const offsets = new Array<number>(length + 1)
  const values = new Array<number>(length)
  offsets[0] = 0
  let spanCount = 0
  let matchedOffset = 0
  let startOffset = 0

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
    for (let offset = endOffset; offset < length; offset++) {
      const firstChild = childStarts[node]
      const childEnd = childStarts[node + 1]
      if (firstChild === childEnd) break
      const label = (text.charCodeAt(offset) * LABEL_MULTIPLIER) & 0xffff
      node = firstChild + (((childEnd - firstChild) * label) >>> 16)
      while (labels[node] > label && node > firstChild) node--
      while (labels[node] < label && node + 1 < childEnd) node++
      if (labels[node] !== label) break
      if (nodeValues[node] > 0) {
        storedValue = nodeValues[node]
        endOffset = offset + 1
      }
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
