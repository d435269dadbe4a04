import type { TextRange } from '@/core/protocol/host-messages'
import { MAX_ANNOTATION_BATCH_LENGTH } from '@/core/protocol/limits'

import { isElementOnScreen } from '../dom/text-geometry'
import { readTextWindow } from '../dom/text-window'
import { type PartStyle, readPartStyle } from './part-style'
import type { TrackedPart } from './viewport-tracker'

/** Everything on the page that decides how a part is drawn. */
export type PartContext = { text: string; range: TextRange; style: PartStyle }

type BatchItem = { part: TrackedPart; context: PartContext }

/** The parts of one sentence share a text. */
export type Batch = { items: BatchItem[]; texts: string[] }

function readPartContext({ span }: TrackedPart): PartContext {
  const { text, range } = readTextWindow(span)
  return { text, range, style: readPartStyle(span.node) }
}

/** Decides which parts need annotations, under one set of host settings. */
export class AnnotationQueue {
  private readonly drawnContexts = new WeakMap<TrackedPart, string>()
  private currentParts = new WeakSet<TrackedPart>()

  /** Has each part's context compared with the one that it was drawn in. */
  recheckParts(): void {
    this.currentParts = new WeakSet()
  }

  markDrawn({ part, context }: BatchItem): void {
    this.drawnContexts.set(part, JSON.stringify(context))
  }

  /** The parts on screen get a batch of their own, which is drawn sooner. */
  takeBatch(parts: TrackedPart[]): Batch {
    const candidates = parts.filter((part) => !this.currentParts.has(part))
    const batch = this.fillBatch(
      candidates.filter(({ target }) => isElementOnScreen(target)),
    )
    return batch.items.length > 0 ? batch : this.fillBatch(candidates)
  }

  private fillBatch(parts: TrackedPart[]): Batch {
    const items: BatchItem[] = []
    const texts = new Set<string>()
    let batchLength = 0
    for (const part of parts) {
      if (this.currentParts.has(part)) continue
      const context = readPartContext(part)
      if (this.drawnContexts.get(part) !== JSON.stringify(context)) {
        if (!texts.has(context.text)) batchLength += context.text.length
        if (batchLength > MAX_ANNOTATION_BATCH_LENGTH) break
        texts.add(context.text)
        items.push({ part, context })
      }
      this.currentParts.add(part)
    }
    return { items, texts: [...texts] }
  }
}
