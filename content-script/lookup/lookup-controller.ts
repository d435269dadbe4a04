import type { TextRange } from '@/core/protocol/host-messages'
import { MAX_CONTEXT_SENTENCE_LENGTH } from '@/core/protocol/limits'
import type { LookupMessage, PageMessage } from '@/core/protocol/page-messages'
import { containsHan } from '@/core/text/han'
import { splitAtPunctuation } from '@/core/text/sentences'

import { getRenderedAncestors } from '../dom/nodes'
import { getRangeLength, getSpanText, type TextSpan } from '../dom/source-text'
import { findSpans, findTextOffset } from '../dom/text-map'
import { readTextWindow, type TextWindow } from '../dom/text-window'
import type { Tap } from './gestures'
import { findCharacterAtPoint } from './hit-test'
import { findSelectedCharacters } from './selection'
import {
  findLink,
  findTappedLink,
  getLinkUrl,
  isControl,
  keepsDefaultAction,
} from './tap-target'

/** The window's sentence or, of a long one, the clauses around its range. */
function getContextSentence({ text, range }: TextWindow): string {
  const bounds = splitAtPunctuation(text, MAX_CONTEXT_SENTENCE_LENGTH).find(
    ({ endOffset }) => endOffset > range.startOffset,
  )
  return text
    .slice(bounds?.startOffset, bounds?.endOffset)
    .replace(/\s+/g, ' ')
    .trim()
}

function findTappedHan(page: Document, { path, point }: Tap): TextSpan | null {
  if (path.some(isControl)) return null
  const character = findCharacterAtPoint(page, point)
  return character && containsHan(getSpanText(character)) ? character : null
}

/** Turns gestures into `lookup` and `dismiss` messages. */
export class LookupController {
  private requestId = 0
  private textWindow: TextWindow | null = null

  constructor(private readonly sendMessage: (message: PageMessage) => void) {}

  handleTap(page: Document, tap: Tap): void {
    const character = findTappedHan(page, tap)
    const link = character ? findTappedLink(tap, character.node) : undefined
    if (!character || (link && keepsDefaultAction(link))) {
      this.sendMessage({ type: 'dismiss' })
      return
    }
    if (findLink(tap.path)) {
      tap.event.preventDefault()
      // A client-side router would navigate from its own listener.
      tap.event.stopImmediatePropagation()
    }
    this.sendLookup(readTextWindow(character), {
      gesture: 'tap',
      linkUrl: getLinkUrl(link),
    })
  }

  /** A selection that runs into the next sentence is cut at the first one. */
  handleSelection(range: Range): void {
    const characters = findSelectedCharacters(range)
    if (characters.length === 0) return
    const textWindow = readTextWindow(characters[0])
    for (const character of characters) {
      const offset = findTextOffset(textWindow, character)
      if (offset === null) break
      textWindow.range.endOffset = offset + getRangeLength(character)
    }
    const linkUrl = getLinkUrl(
      findLink(getRenderedAncestors(characters[0].node)),
    )
    this.sendLookup(textWindow, { gesture: 'selection', linkUrl })
  }

  /** Returns null when a newer lookup has replaced `requestId`. */
  findLookupSpans(requestId: number, range: TextRange): TextSpan[] | null {
    if (!this.textWindow || requestId !== this.requestId) return null
    return findSpans(this.textWindow, range)
  }

  getLastLookupSpan(): TextSpan | null {
    if (!this.textWindow) return null
    return findSpans(this.textWindow, this.textWindow.range)[0]
  }

  private sendLookup(
    textWindow: TextWindow,
    details: Pick<LookupMessage, 'gesture' | 'linkUrl'>,
  ): void {
    this.textWindow = textWindow
    this.requestId += 1
    this.sendMessage({
      type: 'lookup',
      requestId: this.requestId,
      text: textWindow.text,
      ...textWindow.range,
      contextSentence: getContextSentence(textWindow),
      ...details,
    })
  }
}
