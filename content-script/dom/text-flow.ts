import { isElement, isText } from './nodes'
import { WRAPPER_TAG } from './tag-names'

/**
 * How an element affects the text around it. Text continues through an
 * `inline` element and past a `skipped` one. It ends at a `block`, and at an
 * `embedded` element, whose own content is not reading text.
 */
export type FlowType = 'inline' | 'skipped' | 'block' | 'embedded'

export type Direction = 'previous' | 'next'

export const SKIPPED_TAGS = ['noscript', 'rp', 'rt', 'script', 'style']
export const EMBEDDED_TAGS = [
  'audio',
  'br',
  'canvas',
  'iframe',
  'img',
  'input',
  'math',
  'object',
  'select',
  'svg',
  'textarea',
  'video',
]
const INLINE_DISPLAYS = ['inline', 'contents', 'ruby', 'ruby-base']

export function getFlowType(element: Element): FlowType {
  const { localName } = element
  if (localName === WRAPPER_TAG || SKIPPED_TAGS.includes(localName)) {
    return 'skipped'
  }
  if (EMBEDDED_TAGS.includes(localName)) return 'embedded'
  const { display } = getComputedStyle(element)
  if (display === 'none') return 'skipped'
  return INLINE_DISPLAYS.includes(display) ? 'inline' : 'block'
}

/** The sibling of `node`, or else of its nearest inline ancestor with one. */
function getFlowSibling(node: Node, direction: Direction): Node | null {
  const sibling = node[`${direction}Sibling`]
  if (sibling) return sibling
  const parent = node.parentElement
  return parent && getFlowType(parent) === 'inline'
    ? getFlowSibling(parent, direction)
    : null
}

/** Yields the page's text nodes that continue the line from `startNode`. */
export function* walkInlineText(
  startNode: Node,
  direction: Direction,
): Generator<Text> {
  let node = getFlowSibling(startNode, direction)
  while (node) {
    if (isText(node)) yield node
    const flowType: FlowType = isElement(node) ? getFlowType(node) : 'skipped'
    if (flowType === 'block' || flowType === 'embedded') return
    const child: Node | null =
      direction === 'next' ? node.firstChild : node.lastChild
    node =
      flowType === 'inline' && child ? child : getFlowSibling(node, direction)
  }
}
