import type { HostMessage } from '@/core/protocol/host-messages'
import type { PageMessage } from '@/core/protocol/page-messages'

import { AnnotationController } from './annotation/annotation-controller'
import { ContentExtractor } from './content/content-extractor'
import { extractArticle } from './content/extract-article'
import { type PageScope, runWhenParsed, watchDocuments } from './dom/documents'
import { listenForGestures } from './lookup/gestures'
import { LookupController } from './lookup/lookup-controller'
import { createOutbox } from './outbox'
import { debounce } from './timing'
import { Highlighter } from './viewport/highlighter'
import {
  getReadingRatio,
  scrollToReadingRatio,
} from './viewport/reading-position'

const SCROLL_DEBOUNCE_MS = 500

type ContentScriptOptions = {
  sendMessage: (message: PageMessage) => void
  /** Set to false where each frame runs an instance of its own. */
  includesFrames?: boolean
  /** The host's own interface, whose events and text are ignored. */
  uiElement?: Element | null
}

export type ContentScript = {
  handleMessage: (message: HostMessage) => void
  /** Removes every listener and restores the page. */
  stop: () => void
}

export function startContentScript({
  sendMessage,
  includesFrames = true,
  uiElement = null,
}: ContentScriptOptions): ContentScript {
  const scope: PageScope = { includesFrames, uiElement }
  const abortController = new AbortController()
  const { signal } = abortController
  const enqueueMessage = createOutbox(sendMessage, signal)
  const lookups = new LookupController(enqueueMessage)
  const highlighter = new Highlighter()
  const extractor = new ContentExtractor(scope)
  const annotation = new AnnotationController({
    sendMessage: enqueueMessage,
    highlighter,
    uiElement,
  })
  const reportScroll = debounce(
    () => enqueueMessage({ type: 'scroll', ratio: getReadingRatio(scope) }),
    SCROLL_DEBOUNCE_MS,
  )

  watchDocuments(scope, signal, (page) => {
    listenForGestures(page, {
      uiElement,
      signal,
      onTap: (tap) => lookups.handleTap(page, tap),
      onSelection: (range) => lookups.handleSelection(range),
    })
    highlighter.listenForUserScroll(page, signal)
    page.addEventListener('scroll', reportScroll, { capture: true, signal })
    annotation.addDocument(page)
  })
  // Deferred, so that a host can reply synchronously through the returned object.
  queueMicrotask(() => enqueueMessage({ type: 'ready' }))

  function handleMessage(message: HostMessage): void {
    if (signal.aborted) return
    switch (message.type) {
      case 'configure':
        return message.isAnnotationOn
          ? annotation.enable()
          : annotation.disable()
      case 'annotations':
        return annotation.handleAnnotations(message.requestId, message.words)
      case 'highlightLookup': {
        const spans = lookups.findLookupSpans(message.requestId, message.range)
        if (spans) highlighter.setHighlight('lookup', spans)
        return
      }
      case 'highlightContent':
        return highlighter.setHighlight(
          message.kind,
          extractor.findContentSpans(message.requestId, message.range),
        )
      case 'clearHighlight':
        return highlighter.setHighlight(message.kind, [])
      case 'setCoveredRatio':
        return highlighter.setCoveredRatio(message.ratio)
      case 'extractContent':
        return runWhenParsed(() =>
          extractor
            .extractContent({
              ...message,
              lookupSpan: lookups.getLastLookupSpan(),
            })
            .forEach(enqueueMessage),
        )
      case 'extractArticle':
        return runWhenParsed(() =>
          extractArticle(scope, message.requestId).forEach(enqueueMessage),
        )
      case 'restoreScroll':
        return runWhenParsed(() => scrollToReadingRatio(scope, message.ratio))
    }
  }

  function stop(): void {
    abortController.abort()
    annotation.disable()
    highlighter.dispose()
  }

  return { handleMessage, stop }
}
