import { getRenderedAncestors } from '../dom/nodes'
import { getFrameElement } from '../dom/text-geometry'

export function isRootScroller(element: Element): boolean {
  return element === element.ownerDocument.scrollingElement
}

function isInnerScroller(element: Element): boolean {
  const { body, documentElement } = element.ownerDocument
  // The overflow of `body` applies to the viewport unless `html` has its own.
  const appliesToViewport =
    element === documentElement ||
    (element === body &&
      getComputedStyle(documentElement).overflow === 'visible')
  return (
    !appliesToViewport &&
    /auto|scroll/.test(getComputedStyle(element).overflow) &&
    (element.scrollHeight > element.clientHeight ||
      element.scrollWidth > element.clientWidth)
  )
}

/** The elements whose scrolling moves `node`, innermost first, across frames. */
export function findScrollContainers(node: Element | Text): Element[] {
  const containers: Element[] = []
  for (const element of getRenderedAncestors(node)) {
    if (isRootScroller(element) || isInnerScroller(element)) {
      containers.push(element)
    }
    if (getComputedStyle(element).position === 'fixed') break
  }
  const frame = getFrameElement(node)
  return frame ? [...containers, ...findScrollContainers(frame)] : containers
}

/** Whether `node` is in a fixed or sticky bar, and stays put while scrolling. */
export function isPinned(node: Text): boolean {
  for (const element of getRenderedAncestors(node)) {
    if (isInnerScroller(element)) return false
    if (/fixed|sticky/.test(getComputedStyle(element).position)) return true
  }
  return false
}

/** The innermost container of `node` that is scrolled away from its start. */
export function findScrolledContainer(node: Text): Element | undefined {
  return findScrollContainers(node).find(
    ({ scrollLeft, scrollTop }) => scrollLeft !== 0 || scrollTop !== 0,
  )
}
