import type { WordAnnotation } from '@/core/protocol/host-messages'
import type { PageMessage } from '@/core/protocol/page-messages'

import { AdoptedStyle } from '../dom/adopted-style'
import type { TextSpan } from '../dom/source-text'
import { measureSpan } from '../dom/text-geometry'
import type { Highlighter } from '../viewport/highlighter'
import { preserveScrollPosition } from '../viewport/scroll-anchor'
import { findFirstVisibleCharacter } from '../viewport/visible-text'
import { ANNOTATION_CSS } from './annotation-css'
import { AnnotationQueue, type Batch } from './annotation-queue'
import { drawPart } from './draw-part'
import { watchPageTheme } from './part-style'
import type { TextGroup } from './text-group'
import { TextTracker } from './text-tracker'
import { ViewportTracker } from './viewport-tracker'

/** A host drops messages during a flood, and an extension's can be unloaded. */
const REPLY_TIMEOUT_MS = 3_000

export type AnnotatorOptions = {
  sendMessage: (message: PageMessage) => void
  highlighter: Highlighter
  uiElement: Element | null
}

type PendingRequest = Batch & { requestId: number; timeoutId: number }

// Shared by all annotators, so that a late reply to an earlier one is ignored.
let lastRequestId = 0

/** Annotates the text near the viewport, with one request in flight. */
export class Annotator {
  private readonly style = new AdoptedStyle(ANNOTATION_CSS)
  private readonly abortController = new AbortController()
  private readonly viewport = new ViewportTracker(() => this.requestBatch())
  private readonly textTracker: TextTracker
  private queue = new AnnotationQueue()
  private request: PendingRequest | null = null
  private isRecheckScheduled = false

  constructor(private readonly options: AnnotatorOptions) {
    this.textTracker = new TextTracker({
      uiElement: options.uiElement,
      onGroupAdded: (group) => this.handleGroupAdded(group),
      onGroupRemoved: (group) => this.handleGroupRemoved(group),
    })
    watchPageTheme(this.abortController.signal, () => this.scheduleRecheck())
  }

  addDocument(page: Document): void {
    this.textTracker.addRoot(page)
    this.viewport.detectVisibleTargets()
  }

  /** Each part keeps its old annotations until the new ones arrive. */
  redraw(): void {
    this.queue = new AnnotationQueue()
    this.clearRequest()
    this.requestBatch()
  }

  handleAnnotations(requestId: number, words: WordAnnotation[][]): void {
    if (this.request?.requestId !== requestId) return
    const batch = this.request
    this.clearRequest()
    this.changeLayout(() =>
      this.textTracker.writeUnobserved(() => this.drawBatch(batch, words)),
    )
    this.requestBatch()
  }

  /** Restores the page. */
  stop(): void {
    this.abortController.abort()
    this.clearRequest()
    this.changeLayout(() => {
      this.viewport.stop()
      this.textTracker.stop()
      this.style.uninstall()
    })
  }

  private handleGroupAdded(group: TextGroup): void {
    this.style.installFor(group.nodes[0])
    this.viewport.addGroup(group)
    this.scheduleRecheck()
  }

  private handleGroupRemoved(group: TextGroup): void {
    this.viewport.removeGroup(group)
    this.scheduleRecheck()
  }

  /** A change to one text node can change the words of its neighbors. */
  private scheduleRecheck(): void {
    if (this.isRecheckScheduled) return
    this.isRecheckScheduled = true
    queueMicrotask(() => {
      this.isRecheckScheduled = false
      this.options.highlighter.repaint()
      this.queue.recheckParts()
      this.requestBatch()
    })
  }

  private requestBatch(): void {
    if (this.request) return
    const batch = this.queue.takeBatch(this.viewport.getNearbyParts())
    if (batch.items.length === 0) return
    const requestId = ++lastRequestId
    const timeoutId = window.setTimeout(() => {
      this.clearRequest()
      this.scheduleRecheck()
    }, REPLY_TIMEOUT_MS)
    this.request = { ...batch, requestId, timeoutId }
    this.options.sendMessage({
      type: 'annotate',
      requestId,
      texts: batch.texts,
    })
  }

  private clearRequest(): void {
    window.clearTimeout(this.request?.timeoutId)
    this.request = null
  }

  private drawBatch({ items, texts }: Batch, words: WordAnnotation[][]): void {
    for (const item of items) {
      const { part, context } = item
      if (!this.textTracker.hasGroup(part.group)) continue
      this.style.installFor(part.span.node)
      part.group.mount()
      drawPart(part, context, words[texts.indexOf(context.text)] ?? [])
      this.queue.markDrawn(item)
    }
  }

  private changeLayout(change: () => void): void {
    preserveScrollPosition(this.findScrollAnchor(), change)
    this.options.highlighter.repaint()
  }

  /** The highlighted word if it is on screen, or else the topmost text. */
  private findScrollAnchor(): TextSpan | null {
    const highlightedSpan = this.options.highlighter.findVisibleSpan()
    if (highlightedSpan) return highlightedSpan
    this.viewport.detectVisibleTargets()
    const spansFromTop = this.viewport
      .getNearbyParts()
      .map(({ span }) => ({ span, top: measureSpan(span)?.top ?? 0 }))
      .sort((left, right) => left.top - right.top)
      .map(({ span }) => span)
    return findFirstVisibleCharacter(spansFromTop)
  }
}
