import type {
  ListTable,
  ReplacementMap,
  TextTable,
  Trie,
} from '@/core/dictionary/format'
import { getLabel } from '@/core/dictionary/trie'

export type Replacements = Map<string, string>

export type TrieKey = {
  key: string
  value: number
  /** An excluded key is found by exact lookup, but not by longest matching. */
  isExcluded?: boolean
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
    if (keys[index]?.key.length === depth) {
      const { value, isExcluded } = keys[index++]
      values.push(isExcluded ? -(value + 1) : value + 1)
    } else {
      values.push(0)
    }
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
    children.sort(
      (left, right) => getLabel(left.codeUnit) - getLabel(right.codeUnit),
    )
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
