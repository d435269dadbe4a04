import type { PageScope } from '../dom/documents'
import {
  getRenderedChildren,
  hasTagName,
  isElement,
  isText,
} from '../dom/nodes'
import { DIVIDER_TAG } from '../dom/tag-names'
import { type FlowType, getFlowType } from '../dom/text-flow'

/** A rendered element, without hidden content and without annotations. */
export type ReadableElement = {
  element: Element
  flowType: FlowType
  children: (ReadableElement | Text)[]
}

function getDisplayedChildren(element: Element): Iterable<Node> {
  if (hasTagName(element, 'details') && !element.open) {
    return element.querySelectorAll(':scope > summary')
  }
  return getRenderedChildren(element)
}

function readElement(
  element: Element,
  scope: PageScope,
): ReadableElement | null {
  const flowType = getFlowType(element)
  const isOwnElement =
    element === scope.uiElement || element.localName === DIVIDER_TAG
  if (flowType === 'skipped' || isOwnElement) return null
  const { display, visibility } = getComputedStyle(element)
  if (display === 'none' || visibility !== 'visible') return null

  if (hasTagName(element, 'iframe')) {
    const body = scope.includesFrames && element.contentDocument?.body
    return body ? readElement(body, scope) : null
  }
  const children: ReadableElement['children'] = []
  if (flowType !== 'embedded') {
    for (const node of getDisplayedChildren(element)) {
      const child = isElement(node) && readElement(node, scope)
      if (child) children.push(child)
      else if (isText(node)) children.push(node)
    }
  }
  return { element, flowType, children }
}

/** The page as the user sees it, through shadow roots and frames in `scope`. */
export function readPage(scope: PageScope): ReadableElement {
  const element = document.body ?? document.documentElement
  return (
    readElement(element, scope) ?? { element, flowType: 'block', children: [] }
  )
}
