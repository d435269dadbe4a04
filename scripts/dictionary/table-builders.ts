import type {
  ListTable,
  ReplacementMap,
  TextTable,
  Trie,
} from '@/core/dictionary/format'
import {
  FIRST_LENGTH_SHIFT,
  getLabel,
  SECOND_LENGTH_SHIFT,
} from '@/core/dictionary/trie'

export type Replacements = Map<string, string>

export type TrieKey = {
  key: string
  /** Null for an overlap that exact lookup must not find. */
  value: number | null
  /** An excluded key is found by exact lookup, but not by longest matching. */
  isExcluded?: boolean
  /** Makes the key an overlap, whose first one or two tokens are this long. */
  tokenLengths?: number[]
}

/** The range of sorted keys that share their first `depth` code units. */
type TrieNode = { codeUnit: number; depth: number; start: number; end: number }

export function buildListStarts(lists: ArrayLike<unknown>[]): Uint32Array {
  const starts = new Uint32Array(lists.length + 1)
  lists.forEach((list, index) => {
    starts[index + 1] = starts[index] + list.length
  })
  return starts
}

export function buildListTable(lists: number[][]): ListTable {
  return {
    starts: buildListStarts(lists),
    items: new Uint32Array(lists.flat()),
  }
}

export function buildTextTable(texts: string[]): TextTable {
  const buffers = texts.map((text) => Buffer.from(text))
  return { starts: buildListStarts(buffers), items: Buffer.concat(buffers) }
}

function encodeValue({ value, isExcluded, tokenLengths }: TrieKey): number {
  const storedValue = value === null ? 0 : value + 1
  if (!tokenLengths) return isExcluded ? -storedValue : storedValue
  const [firstLength, secondLength = 0] = tokenLengths
  return (
    (firstLength << FIRST_LENGTH_SHIFT) |
    (secondLength << SECOND_LENGTH_SHIFT) |
    storedValue
  )
}

function compareLabels(left: TrieNode, right: TrieNode): number {
  return getLabel(left.codeUnit) - getLabel(right.codeUnit)
}

/** Keeps the common characters' nodes together, for the processor's cache. */
function compareKeyCounts(left: TrieNode, right: TrieNode): number {
  return right.end - right.start - (left.end - left.start)
}

/** Keys must be unique and not empty. core/dictionary/trie.ts has the layout. */
export function buildTrie(unsortedKeys: TrieKey[]): Trie {
  const keys = [...unsortedKeys].sort((left, right) =>
    left.key < right.key ? -1 : 1,
  )
  const nodes: TrieNode[] = [
    { codeUnit: 0, depth: 0, start: 0, end: keys.length },
  ]
  const rootChildren = new Uint16Array(0x10000)
  const childStarts: number[] = []
  const values: number[] = []

  for (const { depth, start, end } of nodes) {
    let index = start
    const hasKey = keys[index]?.key.length === depth
    values.push(hasKey ? encodeValue(keys[index++]) : 0)
    childStarts.push(nodes.length)
    const children: TrieNode[] = []
    while (index < end) {
      const childStart = index
      const codeUnit = keys[index].key.charCodeAt(depth)
      while (index < end && keys[index].key.charCodeAt(depth) === codeUnit) {
        index++
      }
      children.push({
        codeUnit,
        depth: depth + 1,
        start: childStart,
        end: index,
      })
    }
    children.sort(depth === 0 ? compareKeyCounts : compareLabels)
    for (const child of children) {
      if (depth === 0) rootChildren[child.codeUnit] = nodes.length
      nodes.push(child)
    }
  }
  childStarts.push(nodes.length)

  return {
    rootChildren,
    labels: Uint16Array.from(nodes, (node) => getLabel(node.codeUnit)),
    childStarts: new Uint32Array(childStarts),
    values: new Int32Array(values),
  }
}

export function buildReplacementMap(
  replacements: Replacements,
): ReplacementMap {
  const outputs = [...replacements.values()]
  return {
    ...buildTrie(
      [...replacements.keys()].map((key, value) => ({ key, value })),
    ),
    starts: buildListStarts(outputs),
    items: Uint16Array.from(outputs.join('').split(''), (unit) =>
      unit.charCodeAt(0),
    ),
  }
}
