import { PALETTES } from '@/constants/design-tokens'
import type { HighlightKind } from '@/core/protocol/host-messages'

import { AdoptedStyle } from '../dom/adopted-style'
import { getTextColorScheme } from '../dom/colors'
import { selectSpans, type TextSpan, toDisplaySpans } from '../dom/source-text'
import { getFlowType } from '../dom/text-flow'

/**
 * WebKit repaints only the nodes in the ranges that are cleared, yet it draws a
 * highlight over the whole line height. So the block's start is cleared too.
 */
function eraseHighlight(highlight: Highlight): void {
  const [range] = highlight
  let block = range?.startContainer.parentElement
  while (block && getFlowType(block) !== 'block') block = block.parentElement
  if (block?.parentNode) {
    const blockStart = block.ownerDocument.createRange()
    blockStart.setStartBefore(block)
    blockStart.setEnd(block, 0)
    highlight.add(blockStart)
  }
  highlight.clear()
}

/** One named highlight of the CSS Highlight API, which changes no DOM. */
export class HighlightLayer {
  private readonly name: string
  private readonly style = new AdoptedStyle()
  private spans: TextSpan[] = []
  private registry: HighlightRegistry | null = null

  constructor(private readonly kind: HighlightKind) {
    this.name = `diandu-${kind}`
  }

  getFirstSpan(): TextSpan | null {
    return this.spans[0] ?? null
  }

  setSpans(spans: TextSpan[]): void {
    this.spans = spans
    this.paint()
  }

  /** Creates the ranges from the nodes that now display the spans. */
  paint(): void {
    const previous = this.registry?.get(this.name)
    if (previous) eraseHighlight(previous)
    this.registry?.delete(this.name)
    const node = this.getFirstSpan()?.node
    const view = node?.ownerDocument.defaultView
    // Safari has the Highlight API from 17.2.
    if (!node || !view?.Highlight) return

    const color = PALETTES[getTextColorScheme(node)].highlights[this.kind]
    this.style.setCss(`::highlight(${this.name}){background-color:${color}}`)
    this.style.installFor(node)
    const ranges = this.spans
      .flatMap(toDisplaySpans)
      .map((span) => selectSpans(new view.Range(), span))
    this.registry = view.CSS.highlights
    this.registry.set(this.name, new view.Highlight(...ranges))
  }

  dispose(): void {
    this.setSpans([])
    this.style.uninstall()
  }
}
