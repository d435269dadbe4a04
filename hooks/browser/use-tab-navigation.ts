import { useIsFocused } from 'expo-router'
import { useLayoutEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler } from 'react-native'

import {
  browserActions,
  loadProgressStore,
  useBrowserStore,
} from '@/controllers/stores/browser.store'
import type { LoadProgress } from '@/core/browser/load-state'
import { getCurrentEntry, type TabEntry } from '@/core/browser/tab-history'
import type { Observable } from '@/core/observable'
import { showToast } from '@/utils/toast.helpers'

import { useIsOnline } from '../use-is-online'
import { getWebView } from './web-view-registry'

export type TabNavigation = {
  loadProgress: Observable<LoadProgress>
  canGoForward: boolean
  goBack: () => void
  goForward: () => void
  reload: () => void
  stopLoading: () => void
  /** Opens `url` as if the learner had followed a link on the current page. */
  followLink: (url: string) => void
  /** Returns true, after saying so, if a load now would lose a readable page. */
  refuseOfflineLoad: () => boolean
}

/** Returns false when the tab is at the start of its history. */
function goBack(): boolean {
  const history = useBrowserStore.getState()
  const { id, failure, canGoBack } = getCurrentEntry(history)
  const previousUrl = failure?.previousUrl
  if (previousUrl) {
    browserActions.updateEntry(id, () => ({ url: previousUrl, failure: null }))
  } else if (canGoBack) {
    getWebView(id)?.goBack()
  } else if (history.index > 0) {
    browserActions.moveInHistory(-1)
  }
  return history.index > 0
}

function navigateInPage({ id }: TabEntry, url: string): void {
  getWebView(id)?.injectJavaScript(
    `location.assign(${JSON.stringify(url)});true`,
  )
}

export function useTabNavigation(): TabNavigation {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const history = useBrowserStore()
  const entry = getCurrentEntry(history)

  // The last handler added runs first. A layout effect adds this one before
  // those of the sheets that reappear with the screen.
  const isFocused = useIsFocused()
  useLayoutEffect(() => {
    if (!isFocused) return
    const listener = BackHandler.addEventListener('hardwareBackPress', goBack)
    return () => listener.remove()
  }, [isFocused])

  function refuseOfflineLoad(): boolean {
    const isRefused = !isOnline && entry.loadedUrl !== null && !entry.failure
    if (isRefused) {
      showToast({ kind: 'info', message: t('browser.offlineNotice') })
    }
    return isRefused
  }

  return {
    loadProgress: loadProgressStore,
    canGoForward:
      entry.canGoForward || history.index < history.entries.length - 1,
    goBack,
    refuseOfflineLoad,

    goForward() {
      if (entry.canGoForward) getWebView(entry.id)?.goForward()
      else browserActions.moveInHistory(1)
    },

    reload() {
      if (refuseOfflineLoad()) return
      browserActions.updateEntry(entry.id, () => ({
        failure: null,
        isLoading: true,
      }))
      if (entry.failure?.previousUrl) {
        navigateInPage(entry, entry.url)
      } else if (entry.failure ? entry.canGoBack : entry.loadedUrl) {
        getWebView(entry.id)?.reload()
      } else {
        // A WebView cannot reload generated HTML or a load that never committed.
        browserActions.recreateEntry(entry)
      }
    },

    stopLoading() {
      getWebView(entry.id)?.stopLoading()
      browserActions.updateEntry(entry.id, () => ({ isLoading: false }))
    },

    followLink(url) {
      if (entry.source.kind === 'web') navigateInPage(entry, url)
      else browserActions.openPage({ kind: 'web', url })
    },
  }
}
