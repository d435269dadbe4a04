// A trie over UTF-16 code units with its nodes in breadth-first order. Node 0
// is the root, and the children of a node are the nodes from childStarts[node]
// up to childStarts[node + 1], sorted by label.
//
// values[node] is 0 where no key ends, value + 1 for a key, and -(value + 1)
// for a key that longest matching skips.
import type { Trie } from './format'
import { findSortedIndex } from './tables'

export type TrieMatch = {
  startOffset: number
  endOffset: number
  value: number
}

/** The node that `key` leads to, or a number below 1. */
function findNode(trie: Trie, key: string): number {
  const { labels, childStarts } = trie
  let node = key === '' ? 0 : trie.rootChildren[key.charCodeAt(0)]
  for (let offset = 1; offset < key.length && node > 0; offset++) {
    const label = key.charCodeAt(offset)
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

/** The longest key at `startOffset` that ends at or before `maxEndOffset`. */
export function findLongestMatch(
  trie: Trie,
  text: string,
  startOffset: number,
  maxEndOffset: number,
): TrieMatch | null {
  const { labels, childStarts, values } = trie
  let storedValue = 0
  let endOffset = startOffset
  let offset = startOffset
  let node = trie.rootChildren[text.charCodeAt(offset)]
  while (node > 0) {
    offset++
    if (values[node] > 0) {
      storedValue = values[node]
      endOffset = offset
    }
    const firstChild = childStarts[node]
    const childEnd = childStarts[node + 1]
    if (firstChild === childEnd || offset >= maxEndOffset) break
    node = findSortedIndex(
      labels,
      text.charCodeAt(offset),
      firstChild,
      childEnd,
    )
  }
  return storedValue === 0
    ? null
    : { startOffset, endOffset, value: storedValue - 1 }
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
