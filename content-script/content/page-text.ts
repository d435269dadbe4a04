import { getNodeSpan, getSourceText } from '../dom/source-text'
import { appendSpan, createTextMap, type TextMap } from '../dom/text-map'
import type { ReadableElement } from './readable-tree'

function collectBlocks(parent: ReadableElement, blocks: Text[][]): void {
  const startsBlock = parent.flowType !== 'inline'
  if (startsBlock) blocks.push([])
  for (const child of parent.children) {
    if ('element' in child) collectBlocks(child, blocks)
    else blocks[blocks.length - 1].push(child)
  }
  if (startsBlock) blocks.push([])
}

/** Appends the text of `nodes`, trimmed, and a line feed. */
function appendBlock(textMap: TextMap, nodes: Text[]): void {
  const hasText = (node: Text): boolean => /\S/.test(getSourceText(node))
  const firstIndex = nodes.findIndex(hasText)
  if (firstIndex === -1) return
  const spans = nodes
    .slice(firstIndex, nodes.findLastIndex(hasText) + 1)
    .map(getNodeSpan)
  const firstSpan = spans[0]
  const lastSpan = spans[spans.length - 1]
  firstSpan.startOffset = getSourceText(firstSpan.node).search(/\S/)
  lastSpan.endOffset = getSourceText(lastSpan.node).trimEnd().length
  spans.forEach((span) => appendSpan(textMap, span))
  textMap.text += '\n'
}

/** The original text of `root`, limited to `includedNodes` when given. */
export function joinPageText(
  root: ReadableElement,
  includedNodes?: Set<Text>,
): TextMap {
  const blocks: Text[][] = [[]]
  collectBlocks(root, blocks)
  // Blank nodes stay, because they separate the words of a block.
  const isIncluded = (node: Text): boolean =>
    !includedNodes || includedNodes.has(node) || !getSourceText(node).trim()
  const textMap = createTextMap()
  blocks.forEach((nodes) => appendBlock(textMap, nodes.filter(isIncluded)))
  return textMap
}
