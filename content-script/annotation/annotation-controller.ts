import type { WordAnnotation } from '@/core/protocol/host-messages'

import { runWhenParsed } from '../dom/documents'
import { Annotator, type AnnotatorOptions } from './annotator'

/** How long after parsing a page may take to load before it is annotated. */
const LOAD_TIMEOUT_MS = 1_000

/** A framework that hydrates server HTML reports our wrappers as a mismatch. */
function waitForHydration(): Promise<void> {
  return new Promise((resolve) => {
    if (document.readyState === 'complete') return resolve()
    window.addEventListener('load', () => resolve(), { once: true })
    runWhenParsed(() => window.setTimeout(resolve, LOAD_TIMEOUT_MS))
  })
}

/** Runs an `Annotator` while annotation is on; until then it observes nothing. */
export class AnnotationController {
  private documents: Document[] = []
  private annotator: Annotator | null = null
  private isEnabled = false

  constructor(private readonly options: AnnotatorOptions) {}

  addDocument(page: Document): void {
    // The document of a removed or reloaded frame has no window.
    const liveDocuments = this.documents.filter((item) => item.defaultView)
    this.documents = [...liveDocuments, page]
    this.annotator?.addDocument(page)
  }

  /** Starts annotating, or redraws if annotation is already on. */
  enable(): void {
    this.isEnabled = true
    if (this.annotator) this.annotator.redraw()
    else void waitForHydration().then(() => this.startAnnotator())
  }

  disable(): void {
    this.isEnabled = false
    this.annotator?.stop()
    this.annotator = null
  }

  handleAnnotations(requestId: number, words: WordAnnotation[][]): void {
    this.annotator?.handleAnnotations(requestId, words)
  }

  private startAnnotator(): void {
    if (!this.isEnabled || this.annotator) return
    const annotator = new Annotator(this.options)
    this.annotator = annotator
    this.documents.forEach((page) => annotator.addDocument(page))
  }
}
