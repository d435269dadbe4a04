import { getSourceText, type TextSpan } from '../dom/source-text'
import {
  bisectRange,
  getCharacterRange,
  isRectOnScreen,
  measureSpan,
} from '../dom/text-geometry'
import { findTextOffset, type TextMap } from '../dom/text-map'
import { isPinned } from './scroll-containers'

/** Vertical text scrolls out to the right, and horizontal text to the top. */
function isUnread(rect: DOMRect | null): rect is DOMRect {
  return rect !== null && rect.bottom > 0 && rect.left < window.innerWidth
}

/** The first character of `spans` that has not scrolled out of the viewport. */
export function findFirstVisibleCharacter(spans: TextSpan[]): TextSpan | null {
  let firstSpan: TextSpan | null = null
  for (const span of spans) {
    const rect = measureSpan(span)
    if (!isUnread(rect) || rect.right <= 0) continue
    const isOnScreen = isRectOnScreen(rect)
    // Text below the screen counts only while the screen shows none.
    if ((firstSpan && !isOnScreen) || isPinned(span.node)) continue
    firstSpan = span
    if (isOnScreen) break
  }
  if (!firstSpan) return null
  const { node } = firstSpan
  const offset = bisectRange(firstSpan, (half) =>
    isUnread(measureSpan({ node, ...half })),
  )
  return { node, ...getCharacterRange(getSourceText(node), offset) }
}

export function findFirstVisibleOffset(textMap: TextMap): number | null {
  const spans = textMap.entries.map(({ span }) => span)
  const character = findFirstVisibleCharacter(spans)
  return character && findTextOffset(textMap, character)
}
