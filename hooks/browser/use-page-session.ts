import { useEffect, useMemo } from 'react'

import pageScripts from '@/assets/generated/page-scripts.json'
import { useBrowserStore } from '@/controllers/stores/browser.store'
import { usePreferencesStore } from '@/controllers/stores/preferences.store'
import {
  getCurrentEntry,
  getDocumentKey,
  getWebUrl,
  type TabEntry,
} from '@/core/browser/tab-history'
import { createMessageScript } from '@/core/protocol/message-script'
import { getAnnotationKey } from '@/core/reader/annotation-settings'
import {
  createPageSession,
  type PagePort,
  type PageSession,
} from '@/core/reader/page-session'

import type { Reader } from '../reader/use-reader'
import { getWebView } from './web-view-registry'

function createWebViewPort(entryId: number): PagePort {
  const runScript = (script: string): void =>
    getWebView(entryId)?.injectJavaScript(script)

  return {
    sendMessage: (message) => runScript(createMessageScript(message)),
    // A WebView runs injected scripts in order, so there is nothing to await.
    loadArticleScript: async () =>
      runScript(`${pageScripts.articleScript};true`),
    getSourceUrl: () => getWebUrl(getCurrentEntry(useBrowserStore.getState())),
  }
}

/** The reader's session with the page that `entry` shows. */
export function usePageSession(
  { controller, popup }: Reader,
  entry: TabEntry,
): PageSession {
  const page = useMemo(
    () =>
      createPageSession({
        controller,
        popup,
        port: createWebViewPort(entry.id),
      }),
    [controller, popup, entry.id],
  )
  useEffect(() => page.cancelRequests, [page])

  const documentKey = getDocumentKey(entry)
  useEffect(() => popup.close, [popup, documentKey])

  // `loadedUrl` is a trigger because Android can deliver a page's `ready`
  // message before its address, and the origin check then drops the message.
  const annotationKey = usePreferencesStore(
    ({ settings, knownEntryIds }) =>
      getAnnotationKey(settings) + knownEntryIds.size,
  )
  useEffect(() => {
    void page.configurePage()
  }, [page, annotationKey, entry.loadedUrl])

  return page
}
