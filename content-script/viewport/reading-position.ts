// The position is a share of the page's text, not of its height, which changes
// as annotations are drawn and images load.
import { joinPageText } from '../content/page-text'
import { readPage } from '../content/readable-tree'
import type { PageScope } from '../dom/documents'
import type { TextSpan } from '../dom/source-text'
import { measureSpan } from '../dom/text-geometry'
import { findSpans, type TextMap } from '../dom/text-map'
import { isVerticalText } from '../dom/text-style'
import {
  findScrollContainers,
  findScrolledContainer,
} from './scroll-containers'
import { findFirstVisibleOffset } from './visible-text'

/** Reads two characters, because the first may be a block's line feed. */
function findSpanAt(pageText: TextMap, offset: number): TextSpan | undefined {
  return findSpans(pageText, { startOffset: offset, endOffset: offset + 2 })[0]
}

/** The share of the page's text, 0 to 1, that precedes the viewport. */
export function getReadingRatio(scope: PageScope): number {
  const pageText = joinPageText(readPage(scope))
  const offset = findFirstVisibleOffset(pageText)
  if (offset === null) return pageText.text === '' ? 0 : 1
  const span = findSpanAt(pageText, offset)
  const isScrolled = span && findScrolledContainer(span.node)
  return isScrolled ? offset / pageText.text.length : 0
}

export function scrollToReadingRatio(scope: PageScope, ratio: number): void {
  if (ratio === 0) return
  const pageText = joinPageText(readPage(scope))
  const lastOffset = pageText.text.trimEnd().length - 1
  const offset = Math.round(ratio * pageText.text.length)
  const span = findSpanAt(pageText, Math.min(offset, lastOffset))
  const rect = span && measureSpan(span)
  if (!rect) return
  const distance = isVerticalText(span.node)
    ? { left: rect.right - window.innerWidth }
    : { top: rect.top }
  const [container] = findScrollContainers(span.node)
  container?.scrollBy({ ...distance, behavior: 'instant' })
}
