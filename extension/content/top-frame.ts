import type { LookupQuery } from '@/core/reader/popup-matches'
import { createPopupSession } from '@/core/reader/popup-session'
import type { LookupOrigin } from '@/core/reader/popup-state'
import { createPrestudySession } from '@/core/reader/prestudy-session'

import { memoizeAsync } from '../memoize-async'
import type { FrameLookup, TabMessage } from '../protocol/tab-messages'
import type { Reader } from '../views/reader'
import { createToastStore } from '../views/toast-store'
import { createViewStore } from '../views/view-store'
import { background } from './background'
import { getSourceUrl, startFrameReader } from './frame-reader'
import { openPremiumScreen } from './premium-screen'
import { createSpeechSessions } from './speech-sessions'
import { createUiHost } from './ui-host'
import { viewsRegistry } from './views-registry'
import {
  measureFrameWord,
  measureHighlightedWord,
  revealFrameWord,
} from './word-position'

function createFrameOrigin(lookup: FrameLookup): LookupOrigin {
  const { lookupId, contextSentence, linkUrl } = lookup
  return {
    sourceUrl: getSourceUrl(),
    contextSentence,
    linkUrl,
    setHighlight: (range) =>
      background.relayMessage({ type: 'frameHighlight', lookupId, range }),
  }
}

/** Holds the tab's sessions and views, for its own text and every frame's. */
export function startTopFrame(): void {
  const { element, container, loadStyles, showHost, toLayoutRect } =
    createUiHost()
  const viewStore = createViewStore(background.getStrings)
  const toasts = createToastStore()
  const popup = createPopupSession(background, toasts.showNotice)
  /** Set while the popup shows a word of a child frame. */
  let frameLookup: FrameLookup | null = null

  const { page, connectFrame } = startFrameReader({
    uiElement: element,
    popup: {
      close: popup.close,
      openLookup: (query, origin) => openLookup(query, origin, null),
    },
    async onTabState(tabState) {
      await viewStore.setTabState(tabState)
      if (tabState.isSiteEnabled) await loadViews()
      else closeViews()
    },
  })
  const prestudy = createPrestudySession({
    controller: background,
    page,
    onNotice: toasts.showNotice,
  })

  const reader: Reader = {
    ...createSpeechSessions({ page, popup, viewStore, toasts, container }),
    popup,
    prestudy,
    toasts,
    showHost,
    isFrameWord: () => frameLookup !== null,
    canReadStatus: (entryId) =>
      background.getWordStatus(entryId).then(
        () => true,
        () => false,
      ),
    measureWord() {
      const rect = frameLookup?.position
        ? measureFrameWord(frameLookup.position)
        : measureHighlightedWord()
      return rect && toLayoutRect(rect)
    },
    setCoveredRatio(ratio) {
      page.setCoveredRatio(ratio)
      if (frameLookup?.position && popup.getState())
        revealFrameWord(frameLookup.position, ratio)
    },
  }

  const loadViews = memoizeAsync(async () => {
    await Promise.all([loadStyles(), background.injectScript('viewsScript')])
    viewsRegistry.__dianduRenderViews?.({ container, viewStore, reader })
  })

  function closeViews(): void {
    reader.readAloud.close()
    popup.close()
    prestudy.close()
  }

  async function openLookup(
    query: LookupQuery,
    origin: LookupOrigin,
    lookup: FrameLookup | null,
  ): Promise<void> {
    frameLookup = lookup
    await popup
      .openLookup(query, origin, { isCounted: true })
      .catch(() => toasts.showError((t) => t('extension.lookupFailed')))
  }

  async function handleTabMessage(message: TabMessage): Promise<void> {
    switch (message.type) {
      case 'frameLookup':
        await connectFrame()
        return openLookup(message.query, createFrameOrigin(message), message)
      case 'frameDismiss':
        return popup.close()
      case 'openPrestudy':
        await connectFrame()
        closeViews()
        return prestudy.open()
      case 'openReadAloud':
        await connectFrame()
        closeViews()
        // iOS starts audio only from a tap on the page, not on the panel.
        return reader.readAloud.open({ isPaused: true })
      case 'openPremium':
        return openPremiumScreen()
    }
  }

  // A client-side router replaces the text without unloading the document.
  window.addEventListener('popstate', closeViews)
  chrome.runtime.onMessage.addListener(
    (message: TabMessage, _, sendReply): undefined => {
      // The reply tells the panel that this page has a content script.
      sendReply(true)
      void handleTabMessage(message)
    },
  )
}
