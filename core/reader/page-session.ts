import { createObservable, type Observable } from '../observable'
import type {
  HighlightKind,
  HostMessage,
  TextRange,
} from '../protocol/host-messages'
import { MAX_CONTENT_LENGTH } from '../protocol/limits'
import type {
  ArticleMessage,
  ContentMessage,
  LookupMessage,
  PageMessage,
} from '../protocol/page-messages'
import { createPageHighlights } from './page-highlights'
import { createPartCollector } from './part-collector'
import type { PopupSession } from './popup-session'
import type { ReaderController } from './reader-controller'

/** A host's connection to the content script of one page or frame. */
export type PagePort = {
  sendMessage: (message: HostMessage) => void
  loadArticleScript: () => Promise<void>
  /** The address that a saved word links to, or null if there is none. */
  getSourceUrl: () => string | null
}

/** The page's main content. Offsets and ranges index `text`. */
export type PageContent = Pick<
  ContentMessage,
  'text' | 'isTruncated' | 'firstVisibleOffset' | 'lookupOffset'
> & {
  sourceUrl: string | null
  /** Highlights a range on the page and scrolls to it; null removes it. */
  setHighlight: (kind: HighlightKind, range: TextRange | null) => void
}

export type Article = Pick<ArticleMessage, 'title' | 'language' | 'html'>

export type PageSession = {
  /** Increases with each new document, also on a reload of the same address. */
  loadCount: Observable<number>
  /**
   * Any page can forge a message, so a lookup counts towards auto-save only
   * when the host has seen the gesture itself.
   */
  handleMessage: (
    message: PageMessage,
    options: { hasUserGesture: boolean },
  ) => Promise<void>
  /** Tells the page to draw, redraw or remove its annotations. */
  configurePage: () => Promise<void>
  /** Resolves to null when the page does not answer. */
  extractContent: (options?: {
    mustIncludeLookup?: boolean
  }) => Promise<PageContent | null>
  /** Resolves to null when the page has no article or does not answer. */
  extractArticle: () => Promise<Article | null>
  /** `ratio` is the share of the page's height that a sheet covers. */
  setCoveredRatio: (ratio: number) => void
  /** Abandons the extractions in progress. */
  cancelRequests: () => void
}

type Options = {
  controller: ReaderController
  popup: Pick<PopupSession, 'openLookup' | 'close'>
  port: PagePort
}

export function createPageSession({
  controller,
  popup,
  port,
}: Options): PageSession {
  const contentParts = createPartCollector<ContentMessage>()
  const articleParts = createPartCollector<ArticleMessage>()
  const highlights = createPageHighlights(port.sendMessage)
  const loadCount = createObservable(0)
  let lastRequestId = 0

  async function configurePage(): Promise<void> {
    const isAnnotationOn = await controller.isAnnotationOn()
    port.sendMessage({ type: 'configure', isAnnotationOn })
  }

  function cancelRequests(): void {
    contentParts.cancelAll()
    articleParts.cancelAll()
  }

  function openLookup(
    message: LookupMessage,
    options: { isCounted: boolean },
  ): Promise<void> {
    const { requestId, contextSentence, linkUrl } = message
    const setHighlight = highlights.createLookupSetter(requestId)
    const sourceUrl = port.getSourceUrl()
    const origin = { sourceUrl, contextSentence, linkUrl, setHighlight }
    return popup.openLookup(message, origin, options)
  }

  return {
    loadCount,
    configurePage,
    cancelRequests,

    setCoveredRatio: (ratio) =>
      port.sendMessage({ type: 'setCoveredRatio', ratio }),

    async handleMessage(message, { hasUserGesture }) {
      switch (message.type) {
        case 'ready':
          loadCount.setState(loadCount.getState() + 1)
          cancelRequests()
          return configurePage()
        case 'lookup':
          return openLookup(message, { isCounted: hasUserGesture })
        case 'dismiss':
          return popup.close()
        case 'annotate':
          return port.sendMessage({
            type: 'annotations',
            requestId: message.requestId,
            words: await controller.annotateTexts(message.texts),
          })
        case 'content':
          return contentParts.addPart(message)
        case 'article':
          return articleParts.addPart(message)
        case 'noArticle':
          return articleParts.cancelAll()
      }
    },

    async extractContent(options) {
      await port.loadArticleScript()
      const requestId = ++lastRequestId
      const pendingParts = contentParts.collectParts(requestId)
      port.sendMessage({ type: 'extractContent', requestId, ...options })
      const parts = await pendingParts
      if (!parts) return null

      const text = parts.map((part) => part.text).join('')
      return {
        ...parts[parts.length - 1],
        text: text.slice(0, MAX_CONTENT_LENGTH),
        sourceUrl: port.getSourceUrl(),
        setHighlight: highlights.createContentSetter(requestId),
      }
    },

    async extractArticle() {
      await port.loadArticleScript()
      const requestId = ++lastRequestId
      const pendingParts = articleParts.collectParts(requestId)
      port.sendMessage({ type: 'extractArticle', requestId })
      const parts = await pendingParts
      if (!parts) return null

      const [{ title, language }] = parts
      return { title, language, html: parts.map(({ html }) => html).join('') }
    },
  }
}
