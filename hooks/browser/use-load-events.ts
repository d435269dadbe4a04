import { useRef } from 'react'
import type { WebViewProps } from 'react-native-webview'

import { browserActions } from '@/controllers/stores/browser.store'
import { getFailurePatch, getStartPatch } from '@/core/browser/load-state'
import type { TabEntry } from '@/core/browser/tab-history'

import { useIsOnline } from '../use-is-online'
import type { ScrollPositions } from './use-scroll-positions'

/** A page that kills its process twice within this time is not reloaded. */
const CRASH_LOOP_INTERVAL_MS = 20_000

/** Returns the WebView props that keep an entry's load state current. */
export function useLoadEvents(
  scrollPositions: ScrollPositions,
): (entry: TabEntry) => WebViewProps {
  const isOnline = useIsOnline()
  const crashTimesByUrl = useRef(new Map<string, number>())

  function recoverFromCrash(entry: TabEntry): void {
    const lastCrashTime = crashTimesByUrl.current.get(entry.url) ?? -Infinity
    crashTimesByUrl.current.set(entry.url, Date.now())
    if (Date.now() - lastCrashTime > CRASH_LOOP_INTERVAL_MS) {
      browserActions.recreateEntry(entry)
      return
    }
    browserActions.updateEntry(entry.id, () => ({
      isLoading: false,
      canGoBack: false,
      canGoForward: false,
      failure: { reason: 'failed', previousUrl: null },
    }))
  }

  return (entry) => ({
    onLoadStart: ({ nativeEvent }) =>
      browserActions.updateEntry(entry.id, (latest) =>
        getStartPatch(latest, nativeEvent),
      ),
    onLoadProgress: ({ nativeEvent }) =>
      browserActions.reportProgress(
        entry.id,
        nativeEvent,
        nativeEvent.progress,
      ),
    onLoad({ nativeEvent }) {
      browserActions.reportProgress(entry.id, nativeEvent, 1)
      // Images and late content have moved the text since the page was ready.
      scrollPositions.restorePosition(entry)
      scrollPositions.cancelRestore(entry.id)
    },
    onError(event) {
      // Suppresses the library's own error view.
      event.preventDefault()
      browserActions.updateEntry(entry.id, (latest) =>
        getFailurePatch(
          latest,
          event.nativeEvent,
          isOnline ? 'failed' : 'offline',
        ),
      )
    },
    onContentProcessDidTerminate: () => recoverFromCrash(entry),
    onRenderProcessGone: () => recoverFromCrash(entry),
  })
}
