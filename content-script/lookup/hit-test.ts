// Hit testing compares rectangles. `caretRangeFromPoint` names the nearest
// boundary instead of a character, and finds nothing under an overlay, in a
// shadow root or, in WebKit, under `user-select: none`.
import { isTransparent } from '../dom/colors'
import { getRenderedChildren, isElement, isText } from '../dom/nodes'
import { getSourceText, type TextSpan, toSourceSpan } from '../dom/source-text'
import { WRAPPER_TAG } from '../dom/tag-names'
import { getFlowType } from '../dom/text-flow'
import {
  bisectRange,
  getCharacterRange,
  getDistance,
  getLineRects,
  type Point,
} from '../dom/text-geometry'
import { getTextStyle } from '../dom/text-style'

/** In pixels. Covers the leading between lines, and less than a page margin. */
const MAX_TAP_DISTANCE = 8

type TextHit = { node: Text; distance: number }

/** The elements under `point`, topmost first, including open shadow trees. */
function getElementStack(root: Document | ShadowRoot, point: Point): Element[] {
  return root
    .elementsFromPoint(point.x, point.y)
    .filter((element) => element.getRootNode() === root)
    .flatMap((element) =>
      element.shadowRoot
        ? [...getElementStack(element.shadowRoot, point), element]
        : element,
    )
}

function hasInlineTextNear(element: Element, point: Point): boolean {
  const isInline =
    element.localName === WRAPPER_TAG || getFlowType(element) === 'inline'
  if (!isInline) return false
  const rects = element.getClientRects()
  // An element with `display: contents` has no rectangle of its own.
  return rects.length === 0 || getDistance(point, rects) <= MAX_TAP_DISTANCE
}

function* walkDisplayedText(
  element: Element,
  shouldEnter: (child: Element) => boolean,
): Generator<Text> {
  for (const child of getRenderedChildren(element)) {
    if (isText(child) && child.length > 0) yield child
    else if (isElement(child) && shouldEnter(child)) {
      yield* walkDisplayedText(child, shouldEnter)
    }
  }
}

function findNearestText(nodes: Iterable<Text>, point: Point): TextHit | null {
  let nearest: TextHit | null = null
  for (const node of nodes) {
    const rects = getLineRects({ node, startOffset: 0, endOffset: node.length })
    const distance = getDistance(point, rects)
    if (distance >= (nearest?.distance ?? Infinity)) continue
    if (getTextStyle(node).visibility !== 'visible') continue
    nearest = { node, distance }
    if (distance === 0) break
  }
  return nearest
}

function findTextHit(element: Element, point: Point): TextHit | null {
  const ruby = element.closest('ruby')
  if (ruby) {
    // A tap on ruby text counts for the nearest base character.
    const isBase = (child: Element): boolean => !child.matches('rt, rp')
    return findNearestText(walkDisplayedText(ruby, isBase), point)
  }
  const hit = findNearestText(
    walkDisplayedText(element, (child) => hasInlineTextNear(child, point)),
    point,
  )
  return hit && hit.distance <= MAX_TAP_DISTANCE ? hit : null
}

function findSourceCharacter(hit: TextHit, point: Point): TextSpan {
  const offset = bisectRange(
    { startOffset: 0, endOffset: hit.node.length },
    (half) => {
      const rects = getLineRects({ node: hit.node, ...half })
      return getDistance(point, rects) <= hit.distance
    },
  )
  const { node, startOffset } = toSourceSpan({
    node: hit.node,
    ...getCharacterRange(hit.node.data, offset),
  })
  return { node, ...getCharacterRange(getSourceText(node), startOffset) }
}

function hidesContentBelow(element: Element): boolean {
  const { backgroundColor, opacity } = getComputedStyle(element)
  const isPainted =
    getFlowType(element) === 'embedded' || !isTransparent(backgroundColor)
  return isPainted && opacity !== '0'
}

/** The source character that the user sees at `point`, if any. */
export function findCharacterAtPoint(
  page: Document,
  point: Point,
): TextSpan | null {
  for (const element of getElementStack(page, point)) {
    const hit = findTextHit(element, point)
    if (hit) return findSourceCharacter(hit, point)
    if (hidesContentBelow(element)) break
  }
  return null
}
