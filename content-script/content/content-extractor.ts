import type { TextRange } from '@/core/protocol/host-messages'
import { MAX_CONTENT_LENGTH } from '@/core/protocol/limits'
import type { ContentMessage } from '@/core/protocol/page-messages'

import type { PageScope } from '../dom/documents'
import type { TextSpan } from '../dom/source-text'
import { findSpans, findTextOffset, type TextMap } from '../dom/text-map'
import { findFirstVisibleOffset } from '../viewport/visible-text'
import { findMainText } from './main-text'
import { splitIntoParts, truncateText } from './message-parts'
import { joinPageText } from './page-text'
import { readPage } from './readable-tree'

const MAX_EXTRACTION_COUNT = 4

type ExtractionRequest = {
  requestId: number
  mustIncludeLookup?: boolean
  lookupSpan: TextSpan | null
}

/** Extracts a page's text, and maps ranges of it back to the live nodes. */
export class ContentExtractor {
  /** Ordered from least to most recently used. */
  private readonly extractions = new Map<number, TextMap>()

  constructor(private readonly scope: PageScope) {}

  extractContent(request: ExtractionRequest): ContentMessage[] {
    const { requestId, lookupSpan } = request
    const content = this.selectContent(request)
    this.retainExtraction(requestId, content)

    const text = truncateText(content.text, MAX_CONTENT_LENGTH)
    const keepIfInside = (offset: number | null): number | null =>
      offset !== null && offset < text.length ? offset : null
    const summary = {
      requestId,
      isTruncated: text.length < content.text.length,
      firstVisibleOffset: keepIfInside(findFirstVisibleOffset(content)) ?? 0,
      lookupOffset:
        lookupSpan && keepIfInside(findTextOffset(content, lookupSpan)),
    }
    return splitIntoParts(text).map((part) => ({
      type: 'content',
      ...summary,
      ...part,
    }))
  }

  findContentSpans(requestId: number, range: TextRange): TextSpan[] {
    const content = this.extractions.get(requestId)
    if (!content) return []
    this.retainExtraction(requestId, content)
    return findSpans(content, range)
  }

  private selectContent(request: ExtractionRequest): TextMap {
    const root = readPage(this.scope)
    const mainText = findMainText(root)
    if (!mainText) return joinPageText(root)
    const requiredSpan = request.mustIncludeLookup && request.lookupSpan
    const lacksLookup =
      requiredSpan && findTextOffset(mainText, requiredSpan) === null
    return lacksLookup ? joinPageText(root) : mainText
  }

  private retainExtraction(requestId: number, content: TextMap): void {
    this.extractions.delete(requestId)
    this.extractions.set(requestId, content)
    if (this.extractions.size > MAX_EXTRACTION_COUNT) {
      const [oldestRequestId] = this.extractions.keys()
      this.extractions.delete(oldestRequestId)
    }
  }
}
