import { useEffect } from 'react'
import type { WebViewProps } from 'react-native-webview'

import pageScripts from '@/assets/generated/page-scripts.json'
import { useBrowserStore } from '@/controllers/stores/browser.store'
import type { Dictionary } from '@/core'
import type { PageSource } from '@/core/browser/page-source'
import {
  getCurrentEntry,
  listMountedEntries,
  LOCAL_PAGE_URL,
  type TabEntry,
} from '@/core/browser/tab-history'
import type { PageSession } from '@/core/reader/page-session'
import type { WebViewComponent } from '@/services/platform-services'
import { buildReadingDocument } from '@/utils/reading-document.helpers'
import {
  createAppearanceScript,
  type ReadingAppearance,
  REMOVE_BROKEN_IMAGES_SCRIPT,
  renderReadingPage,
} from '@/utils/reading-page.helpers'

import { useAppColorScheme } from '../use-app-theme'
import { useDictionary } from '../use-dictionary'
import { usePlatformServices } from '../use-platform-services'
import { useSettings } from '../use-settings'
import type { LinkPolicy } from './use-link-policy'
import { useLoadEvents } from './use-load-events'
import { useMediaPause } from './use-media-pause'
import { usePageMessages } from './use-page-messages'
import { useScrollPositions } from './use-scroll-positions'
import { getWebView, registerWebView } from './web-view-registry'

const CONTENT_SCRIPT = `${pageScripts.contentScript};true`

export type PageViewModel = {
  entry: TabEntry
  isVisible: boolean
  WebView: WebViewComponent
  webViewProps: WebViewProps
  getSource: () => WebViewProps['source']
}

function getWebViewSource(
  dictionary: Dictionary,
  source: PageSource,
  appearance: ReadingAppearance,
): WebViewProps['source'] {
  if (source.kind === 'start') return undefined
  if (source.kind === 'web') return { uri: source.url }
  const document = buildReadingDocument(dictionary, source)
  return {
    html: renderReadingPage(document, appearance),
    baseUrl: LOCAL_PAGE_URL,
  }
}

/** Describes each WebView that the Browser tab keeps mounted. */
export function usePageViews(
  page: PageSession,
  { getLinkProps }: LinkPolicy,
): PageViewModel[] {
  const { WebView } = usePlatformServices()
  const dictionary = useDictionary()
  const scrollPositions = useScrollPositions()
  const getMessageProps = usePageMessages(page, scrollPositions)
  const getLoadProps = useLoadEvents(scrollPositions)
  const history = useBrowserStore()
  const current = getCurrentEntry(history)
  useMediaPause(current)

  const appearance = { ...useSettings(), colorScheme: useAppColorScheme() }
  const appearanceScript =
    current.source.kind === 'web' ? null : createAppearanceScript(appearance)
  useEffect(() => {
    if (!appearanceScript) return
    getWebView(current.id)?.injectJavaScript(appearanceScript)
  }, [current.id, appearanceScript])

  return listMountedEntries(history).map((entry) => ({
    entry,
    isVisible: entry === current && !entry.failure,
    WebView,
    getSource: () => getWebViewSource(dictionary, entry.source, appearance),
    webViewProps: {
      ...getMessageProps(entry),
      ...getLoadProps(entry),
      ...getLinkProps(entry),
      ref: registerWebView.bind(null, entry.id),
      // The earlier injection is unreliable on Android. The script runs once.
      injectedJavaScriptBeforeContentLoaded: CONTENT_SCRIPT,
      injectedJavaScript:
        entry.source.kind === 'article'
          ? REMOVE_BROKEN_IMAGES_SCRIPT + CONTENT_SCRIPT
          : CONTENT_SCRIPT,
    },
  }))
}
