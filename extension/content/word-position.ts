import type { FrameWordPosition, Rect } from '../protocol/tab-messages'

/** The bounds of this frame's highlighted word, in its client coordinates. */
export function measureHighlightedWord(): Rect | null {
  const [range] = CSS.highlights.get('diandu-lookup') ?? []
  if (!(range instanceof Range)) return null
  const { x, y, width, height } = range.getBoundingClientRect()
  return { x, y, width, height }
}

/** Returns null in a nested frame, whose offset the top frame cannot read. */
export function getFrameWordPosition(): FrameWordPosition | null {
  const rect = measureHighlightedWord()
  if (!rect || window.parent !== window.top) return null
  // A window of another origin exposes only its length and its indexes.
  for (let frameIndex = 0; frameIndex < window.parent.length; frameIndex++) {
    if (window.parent[frameIndex] === window) return { frameIndex, rect }
  }
  return null
}

/** The bounds of a child frame's word, in the top frame's client coordinates. */
export function measureFrameWord({
  frameIndex,
  rect,
}: FrameWordPosition): Rect | null {
  const frame = [...document.querySelectorAll('iframe')].find(
    ({ contentWindow }) => contentWindow === window[frameIndex],
  )
  if (!frame) return null
  const { x, y } = frame.getBoundingClientRect()
  return {
    ...rect,
    x: x + frame.clientLeft + rect.x,
    y: y + frame.clientTop + rect.y,
  }
}

/** A child frame cannot scroll its parent, so the top frame does it. */
export function revealFrameWord(
  position: FrameWordPosition,
  coveredRatio: number,
): void {
  const rect = measureFrameWord(position)
  if (!rect) return
  const overlap = rect.y + rect.height - innerHeight * (1 - coveredRatio)
  if (overlap > 0) scrollBy({ top: overlap + rect.height, behavior: 'instant' })
}
