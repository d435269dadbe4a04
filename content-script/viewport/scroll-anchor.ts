import type { TextSpan } from '../dom/source-text'
import { measureSpan } from '../dom/text-geometry'
import { isVerticalText } from '../dom/text-style'
import { findScrolledContainer } from './scroll-containers'

/**
 * Runs `changeLayout`, then scrolls so that `anchor` has not moved. WebKit has
 * no scroll anchoring, and Chromium loses its anchor when that text is replaced.
 */
export function preserveScrollPosition(
  anchor: TextSpan | null,
  changeLayout: () => void,
): void {
  const container = anchor && findScrolledContainer(anchor.node)
  const rectBefore = container && measureSpan(anchor)
  changeLayout()
  const rectAfter = rectBefore && measureSpan(anchor)
  if (!rectAfter) return
  const edge = isVerticalText(anchor.node) ? 'left' : 'top'
  const distance = Math.round(rectAfter[edge] - rectBefore[edge])
  if (distance !== 0) {
    container.scrollBy({ [edge]: distance, behavior: 'instant' })
  }
}
