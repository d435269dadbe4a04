// Annotation empties a page's text node, the source, and shows its text in
// display nodes. Everything else addresses text by source node and original
// offset, and this module translates between the two.
import type { TextRange } from '@/core/protocol/host-messages'

export type TextSpan = TextRange & { node: Text }

/** An element whose text nodes display `span` of a source node. */
export type DisplayPart = { span: TextSpan; element: Element }

type Replacement = { text: string; parts: DisplayPart[] }

const replacementsBySourceNode = new WeakMap<Text, Replacement>()
const sourceSpansByDisplayNode = new WeakMap<Text, TextSpan>()

export function registerReplacement(
  node: Text,
  replacement: Replacement,
): void {
  replacementsBySourceNode.set(node, replacement)
}

export function unregisterReplacement(node: Text): void {
  replacementsBySourceNode.delete(node)
}

/** The text that the page put in `node`. */
export function getSourceText(node: Text): string {
  return replacementsBySourceNode.get(node)?.text ?? node.data
}

export function getNodeSpan(node: Text): TextSpan {
  return { node, startOffset: 0, endOffset: getSourceText(node).length }
}

export function getSpanText(span: TextSpan): string {
  return getSourceText(span.node).slice(span.startOffset, span.endOffset)
}

export function getRangeLength(range: TextRange): number {
  return range.endOffset - range.startOffset
}

export function shiftRange(range: TextRange, distance: number): TextRange {
  return {
    startOffset: range.startOffset + distance,
    endOffset: range.endOffset + distance,
  }
}

/** Returns null when the ranges share no character. */
export function intersectRanges(
  first: TextRange,
  second: TextRange,
): TextRange | null {
  const startOffset = Math.max(first.startOffset, second.startOffset)
  const endOffset = Math.min(first.endOffset, second.endOffset)
  return startOffset < endOffset ? { startOffset, endOffset } : null
}

export function createDisplayNode(
  source: TextSpan,
  displayText = getSpanText(source),
): Text {
  const displayNode = source.node.ownerDocument.createTextNode(displayText)
  sourceSpansByDisplayNode.set(displayNode, source)
  return displayNode
}

/** A conversion that changes a word's length maps only as a whole. */
function hasSameLength(displayNode: Text, source: TextSpan): boolean {
  return displayNode.length === getRangeLength(source)
}

/** The source of the text that is on screen at `displayed`. */
export function toSourceSpan(displayed: TextSpan): TextSpan {
  const source = sourceSpansByDisplayNode.get(displayed.node)
  if (!source) return displayed
  return hasSameLength(displayed.node, source)
    ? { node: source.node, ...shiftRange(displayed, source.startOffset) }
    : source
}

function findPartSpans(part: DisplayPart, span: TextSpan): TextSpan[] {
  const displaySpans: TextSpan[] = []
  const walker = document.createTreeWalker(part.element, NodeFilter.SHOW_TEXT)
  while (walker.nextNode()) {
    const node = walker.currentNode as Text
    const source = sourceSpansByDisplayNode.get(node)
    const overlap = source && intersectRanges(source, span)
    if (!overlap) continue
    displaySpans.push(
      hasSameLength(node, source)
        ? { node, ...shiftRange(overlap, -source.startOffset) }
        : getNodeSpan(node),
    )
  }
  return displaySpans
}

/** The spans that currently display the source text at `span`. */
export function toDisplaySpans(span: TextSpan): TextSpan[] {
  const replacement = replacementsBySourceNode.get(span.node)
  if (!replacement) return [span]
  return replacement.parts
    .filter((part) => intersectRanges(part.span, span))
    .flatMap((part) => findPartSpans(part, span))
}

/** Clamps the offsets, because the page may have shortened a node meanwhile. */
export function selectSpans(
  range: Range,
  first: TextSpan,
  last = first,
): Range {
  range.setStart(first.node, Math.min(first.startOffset, first.node.length))
  range.setEnd(last.node, Math.min(last.endOffset, last.node.length))
  return range
}
