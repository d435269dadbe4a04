import { useEffect } from 'react'
import type { WebViewProps } from 'react-native-webview'

import pageScripts from '@/assets/generated/page-scripts.json'
import { getStory } from '@/constants/stories'
import { useBrowserStore } from '@/controllers/stores/browser.store'
import {
  getCurrentEntry,
  listMountedEntries,
  LOCAL_PAGE_URL,
  type PageSource,
  type TabEntry,
} from '@/core/browser/tab-history'
import type { PageSession } from '@/core/reader/page-session'
import type { WebViewComponent } from '@/services/platform-services'
import {
  createAppearanceScript,
  type ReadingAppearance,
  renderParagraphs,
  renderReadingPage,
} from '@/utils/reading-page.helpers'

import { useAppColorScheme } from '../use-app-theme'
import { usePlatformServices } from '../use-platform-services'
import { useSettings } from '../use-settings'
import type { LinkPolicy } from './use-link-policy'
import { useLoadEvents } from './use-load-events'
import { usePageMessages } from './use-page-messages'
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
  source: PageSource,
  appearance: ReadingAppearance,
): WebViewProps['source'] {
  if (source.kind === 'start') return undefined
  if (source.kind === 'web') return { uri: source.url }
  const story = getStory(source.storyId)
  const document = { ...story, bodyHtml: renderParagraphs(story.paragraphs) }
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
  const getMessageProps = usePageMessages(page)
  const getLoadProps = useLoadEvents()
  const history = useBrowserStore()
  const current = getCurrentEntry(history)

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
    getSource: () => getWebViewSource(entry.source, appearance),
    webViewProps: {
      ...getMessageProps(entry),
      ...getLoadProps(entry),
      ...getLinkProps(entry),
      ref: registerWebView.bind(null, entry.id),
      // The earlier injection is unreliable on Android. The script runs once.
      injectedJavaScriptBeforeContentLoaded: CONTENT_SCRIPT,
      injectedJavaScript: CONTENT_SCRIPT,
    },
  }))
}
