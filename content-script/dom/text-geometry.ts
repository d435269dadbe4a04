import type { TextRange } from '@/core/protocol/host-messages'
import { alignToCodePoint } from '@/core/text/sentences'

import { selectSpans, type TextSpan, toDisplaySpans } from './source-text'

export type Point = { x: number; y: number }

// Every DOM change updates every Range that is not yet garbage collected, so
// all measurements share one.
const measurementRange = new Range()

/** One rectangle per line of `displayed`, in the viewport of its own frame. */
export function getLineRects(displayed: TextSpan): DOMRectList {
  return selectSpans(measurementRange, displayed).getClientRects()
}

/** The distance from `point` to the nearest of `rects`; 0 inside one. */
export function getDistance(point: Point, rects: Iterable<DOMRect>): number {
  let distance = Infinity
  for (const rect of rects) {
    if (rect.width === 0 || rect.height === 0) continue
    const deltaX = Math.max(rect.left - point.x, point.x - rect.right, 0)
    const deltaY = Math.max(rect.top - point.y, point.y - rect.bottom, 0)
    distance = Math.min(distance, Math.hypot(deltaX, deltaY))
  }
  return distance
}

/** The range of the code point that covers `offset`. */
export function getCharacterRange(text: string, offset: number): TextRange {
  const startOffset = alignToCodePoint(text, offset)
  const [character = ''] = text.slice(startOffset, startOffset + 2)
  return { startOffset, endOffset: startOffset + character.length }
}

/** Bisects `range` to the first offset that `containsTarget` accepts. */
export function bisectRange(
  range: TextRange,
  containsTarget: (half: TextRange) => boolean,
): number {
  let { startOffset, endOffset } = range
  while (endOffset - startOffset > 1) {
    const middleOffset = Math.floor((startOffset + endOffset) / 2)
    if (containsTarget({ startOffset, endOffset: middleOffset })) {
      endOffset = middleOffset
    } else {
      startOffset = middleOffset
    }
  }
  return startOffset
}

/** The iframe that shows `node`, or null in the script's own document. */
export function getFrameElement(node: Element | Text): Element | null {
  if (node.ownerDocument === document) return null
  return node.ownerDocument.defaultView?.frameElement ?? null
}

/** Translates `rect` from the frame of `node` to the script's own viewport. */
export function toViewportRect(rect: DOMRect, node: Element | Text): DOMRect {
  const frame = getFrameElement(node)
  if (!frame) return rect
  const { x, y } = toViewportRect(frame.getBoundingClientRect(), frame)
  return new DOMRect(
    rect.x + x + frame.clientLeft,
    rect.y + y + frame.clientTop,
    rect.width,
    rect.height,
  )
}

export function isRectOnScreen(rect: DOMRect): boolean {
  return rect.bottom > 0 && rect.top < window.innerHeight
}

export function isElementOnScreen(element: Element): boolean {
  return isRectOnScreen(
    toViewportRect(element.getBoundingClientRect(), element),
  )
}

/** The bounds in the viewport of `span`, or null when it is not rendered. */
export function measureSpan(span: TextSpan): DOMRect | null {
  const spans = toDisplaySpans(span)
  if (spans.length === 0) return null
  const range = selectSpans(measurementRange, spans[0], spans.at(-1))
  const rect = range.getBoundingClientRect()
  const isRendered = rect.width > 0 && rect.height > 0
  return isRendered ? toViewportRect(rect, span.node) : null
}
