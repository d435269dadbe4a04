import { type ContentScript, startContentScript } from '@/content-script'
import { getArticleParser } from '@/content-script/article/article-parser'
import { isWebUrl } from '@/core/browser/address'
import { MAX_URL_LENGTH } from '@/core/protocol/limits'
import type { PageMessage } from '@/core/protocol/page-messages'
import { createPageSession, type PageSession } from '@/core/reader/page-session'
import type { PopupSession } from '@/core/reader/popup-session'

import { memoizeAsync } from '../memoize-async'
import type { TabState } from '../protocol/background-api'
import type { TabMessage } from '../protocol/tab-messages'
import { background } from './background'
import { watchForChineseText } from './chinese-text'

type Options = {
  popup: Pick<PopupSession, 'openLookup' | 'close'>
  uiElement?: Element
  onTabState?: (tabState: TabState) => Promise<void>
}

export type FrameReader = {
  page: PageSession
  /** Resolves once the frame has the tab's state. */
  connectFrame: () => Promise<void>
}

export function getSourceUrl(): string | null {
  const { href } = location
  return isWebUrl(href) && href.length <= MAX_URL_LENGTH ? href : null
}

/**
 * Runs the content script in this frame. It contacts the background script
 * only once the frame has Chinese text, or when `connectFrame` is called.
 */
export function startFrameReader({
  popup,
  uiElement,
  onTabState,
}: Options): FrameReader {
  /** Null while the extension is off for this site. */
  let contentScript: ContentScript | null = startScript()
  let annotationKey: string | null = null

  const page = createPageSession({
    controller: background,
    popup,
    port: {
      getSourceUrl,
      sendMessage: (message) => contentScript?.handleMessage(message),
      async loadArticleScript() {
        if (!getArticleParser()) await background.injectScript('articleScript')
      },
    },
  })

  const connectFrame = memoizeAsync(async () => {
    chrome.runtime.onMessage.addListener(handleTabMessage)
    document.addEventListener('visibilitychange', refreshIfVisible)
    // In Split View the page stays visible while the learner uses the app.
    window.addEventListener('focus', refreshIfVisible)
    window.addEventListener('pointerdown', preloadDictionary, { capture: true })
    await loadTabState()
    void background.refreshPreferences()
  })

  function startScript(): ContentScript {
    return startContentScript({
      sendMessage: handlePageMessage,
      includesFrames: false,
      uiElement,
    })
  }

  function stopScript(): void {
    contentScript?.stop()
    contentScript = null
    annotationKey = null
  }

  async function handlePageMessage(message: PageMessage): Promise<void> {
    // `loadTabState` configures the page in place of a reply to `ready`.
    if (message.type === 'ready') return
    // With no popup to offer Open link, the script must not intercept links.
    if (message.type === 'lookup') await connectFrame().catch(stopScript)
    if (!contentScript) return
    // A page cannot reach this isolated world, so every gesture is real.
    await page.handleMessage(message, { hasUserGesture: true })
  }

  function handleTabMessage({ type }: TabMessage): undefined {
    if (type === 'tabStateChanged') void loadTabState()
  }

  /** Restarts an unloaded background script while the finger is still down. */
  function preloadDictionary({ isTrusted }: Event): void {
    if (!isTrusted || !contentScript) return
    // A lookup loads it again, and reports the failure.
    background.preloadDictionary().catch(() => undefined)
  }

  function refreshIfVisible(): void {
    if (document.hidden) return
    void loadTabState()
    void background.refreshPreferences()
  }

  async function loadTabState(): Promise<void> {
    const tabState = await background.getTabState()
    await Promise.all([onTabState?.(tabState), configureScript(tabState)])
  }

  async function configureScript(tabState: TabState): Promise<void> {
    if (!tabState.isSiteEnabled) {
      stopScript()
    } else if (annotationKey !== tabState.annotationKey) {
      contentScript ??= startScript()
      annotationKey = tabState.annotationKey
      await page.configurePage()
    }
  }

  watchForChineseText(connectFrame)
  return { page, connectFrame }
}
