import type { TextSpan } from '../dom/source-text'
import { measureSpan, toViewportRect } from '../dom/text-geometry'
import { findScrollContainers, isRootScroller } from './scroll-containers'
import { ScrollExtension } from './scroll-extension'

/** The share of the visible area that is left beyond revealed text. */
const MARGIN_RATIO = 0.2

type Interval = { start: number; end: number }

/** The scroll distance that brings `target` into `bounds`; 0 if it is inside. */
function getScrollDistance(target: Interval, bounds: Interval): number {
  const freeSpace = bounds.end - bounds.start - (target.end - target.start)
  const margin = Math.max(0, freeSpace) * MARGIN_RATIO
  if (target.start < bounds.start) return target.start - bounds.start - margin
  if (target.end > bounds.end) return target.end - bounds.end + margin
  return 0
}

/** The part of `container` within `screen`, or all of it if `rect` won't fit. */
function getVisibleBounds(
  container: Element,
  screen: DOMRect,
  rect: DOMRect,
): DOMRect {
  if (container === document.scrollingElement) return screen
  const bounds = toViewportRect(
    isRootScroller(container)
      ? new DOMRect(0, 0, container.clientWidth, container.clientHeight)
      : container.getBoundingClientRect(),
    container,
  )
  const top = Math.max(bounds.top, screen.top)
  const height = Math.min(bounds.bottom, screen.bottom) - top
  if (height < rect.height) return bounds
  return new DOMRect(bounds.x, top, bounds.width, height)
}

function getRemainingScrollHeight(container: Element): number {
  return container.scrollHeight - container.clientHeight - container.scrollTop
}

/**
 * Annotation above the viewport corrects the scroll position, which cancels a
 * smooth scroll. Only a short scroll down is certain to cause none.
 */
function getScrollBehavior(distance: number): ScrollBehavior {
  const isShortScrollDown = distance > 0 && distance < window.innerHeight
  const { matches: prefersReducedMotion } = matchMedia(
    '(prefers-reduced-motion: reduce)',
  )
  return isShortScrollDown && !prefersReducedMotion ? 'smooth' : 'instant'
}

/** Scrolls text into the part of the screen that no sheet covers. */
export class TextRevealer {
  private readonly scrollExtension = new ScrollExtension()
  private coveredRatio = 0

  setCoveredRatio(ratio: number): void {
    this.coveredRatio = ratio
    if (ratio === 0) this.scrollExtension.remove()
  }

  reveal(span: TextSpan): void {
    const rect = measureSpan(span)
    if (!rect) return
    const screen = this.getUncoveredRect()
    const containers = findScrollContainers(span.node)
    for (const container of containers) {
      const bounds = getVisibleBounds(container, screen, rect)
      const left = getScrollDistance(
        { start: rect.left, end: rect.right },
        { start: bounds.left, end: bounds.right },
      )
      const top = getScrollDistance(
        { start: rect.top, end: rect.bottom },
        { start: bounds.top, end: bounds.bottom },
      )
      if (left === 0 && top === 0) continue
      if (container === containers.at(-1)) this.ensureRange(container, top)
      rect.x -= left
      rect.y -= Math.min(top, getRemainingScrollHeight(container))
      container.scrollBy({ left, top, behavior: getScrollBehavior(top) })
    }
  }

  private ensureRange(container: Element, distance: number): void {
    const missingHeight = distance - getRemainingScrollHeight(container)
    if (this.coveredRatio > 0 && missingHeight > 0) {
      this.scrollExtension.extend(container, Math.ceil(missingHeight))
    }
  }

  /** Uses the visual viewport, which is smaller on a pinch-zoomed page. */
  private getUncoveredRect(): DOMRect {
    const {
      offsetLeft = 0,
      offsetTop = 0,
      width = window.innerWidth,
      height = window.innerHeight,
    } = window.visualViewport ?? {}
    const uncoveredHeight = height * (1 - this.coveredRatio)
    return new DOMRect(offsetLeft, offsetTop, width, uncoveredHeight)
  }
}
