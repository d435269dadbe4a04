import { hasTagName } from './nodes'

/** The parts of the page that one content script instance handles. */
export type PageScope = {
  includesFrames: boolean
  uiElement: Element | null
}

export function runWhenParsed(callback: () => void): void {
  if (document.readyState !== 'loading') callback()
  else document.addEventListener('DOMContentLoaded', callback, { once: true })
}

/** Reports `document`, and each same-origin frame in `scope` as it loads. */
export function watchDocuments(
  scope: PageScope,
  signal: AbortSignal,
  onDocument: (page: Document) => void,
): void {
  const reportedDocuments = new WeakSet<Document>()

  function reportFrame(node: Node): void {
    // `contentDocument` is null for a frame of another origin.
    const page = hasTagName(node, 'iframe') && node.contentDocument
    if (page && !reportedDocuments.has(page)) reportDocument(page)
  }

  function reportDocument(page: Document): void {
    reportedDocuments.add(page)
    onDocument(page)
    if (!scope.includesFrames) return
    page.querySelectorAll('iframe').forEach(reportFrame)
    page.addEventListener('load', ({ target }) => reportFrame(target as Node), {
      capture: true,
      signal,
    })
  }

  reportDocument(document)
}
