import type { HighlightKind } from '@/core/protocol/host-messages'

import type { TextSpan } from '../dom/source-text'
import { isRectOnScreen, measureSpan } from '../dom/text-geometry'
import { HighlightLayer } from './highlight-layer'
import { TextRevealer } from './text-revealer'

/** How long after the user's last scroll input speech does not scroll. */
const USER_SCROLL_TIMEOUT_MS = 3_000

/** Marks the looked-up and the spoken word, and keeps them in view. */
export class Highlighter {
  private readonly layers: Record<HighlightKind, HighlightLayer> = {
    lookup: new HighlightLayer('lookup'),
    speech: new HighlightLayer('speech'),
  }
  private readonly revealer = new TextRevealer()
  private userScrollTime = -Infinity

  listenForUserScroll(page: Document, signal: AbortSignal): void {
    const recordScroll = (): void => {
      this.userScrollTime = performance.now()
    }
    const options = { capture: true, passive: true, signal }
    page.addEventListener('touchmove', recordScroll, options)
    page.addEventListener('wheel', recordScroll, options)
  }

  setHighlight(kind: HighlightKind, spans: TextSpan[]): void {
    this.layers[kind].setSpans(spans)
    this.revealHighlight(kind)
  }

  setCoveredRatio(ratio: number): void {
    this.revealer.setCoveredRatio(ratio)
    if (ratio === 0) return
    const hasLookup = this.layers.lookup.getFirstSpan() !== null
    this.revealHighlight(hasLookup ? 'lookup' : 'speech')
  }

  findVisibleSpan(): TextSpan | null {
    for (const layer of Object.values(this.layers)) {
      const span = layer.getFirstSpan()
      const rect = span && measureSpan(span)
      if (rect && isRectOnScreen(rect)) return span
    }
    return null
  }

  repaint(): void {
    Object.values(this.layers).forEach((layer) => layer.paint())
  }

  dispose(): void {
    Object.values(this.layers).forEach((layer) => layer.dispose())
    this.revealer.setCoveredRatio(0)
  }

  private revealHighlight(kind: HighlightKind): void {
    const isUserScrolling =
      performance.now() - this.userScrollTime < USER_SCROLL_TIMEOUT_MS
    if (kind === 'speech' && isUserScrolling) return
    const span = this.layers[kind].getFirstSpan()
    if (span) this.revealer.reveal(span)
  }
}
