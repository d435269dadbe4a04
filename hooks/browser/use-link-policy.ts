import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import type { WebViewProps } from 'react-native-webview'

import { useBrowserStore } from '@/controllers/stores/browser.store'
import { isSameDocument } from '@/core/browser/address'
import { getCurrentEntry, type TabEntry } from '@/core/browser/tab-history'
import { classifyUrl, type ExternalLink } from '@/core/browser/url-policy'

import { useOpenExternalUrl } from '../use-open-external-url'
import type { TabNavigation } from './use-tab-navigation'

export type LinkPolicy = {
  getLinkProps: (entry: TabEntry) => WebViewProps
  /** A `tel:` or `mailto:` link that awaits the learner's answer. */
  externalLink:
    (ExternalLink & { onConfirm: () => void; onCancel: () => void }) | null
}

/** Decides what becomes of each URL that a page tries to open. */
export function useLinkPolicy(navigation: TabNavigation): LinkPolicy {
  const openExternalUrl = useOpenExternalUrl()
  const isFocused = useIsFocused()
  const currentId = useBrowserStore((history) => getCurrentEntry(history).id)
  const [pendingLink, setPendingLink] = useState<ExternalLink | null>(null)

  function openLink(entry: TabEntry, url: string): void {
    // A hidden page's scripts keep running, and must open no dialog.
    if (entry.id !== currentId || !isFocused) return
    const kind = classifyUrl(url)
    if (kind === 'web') navigation.followLink(url)
    if (kind === 'phone' || kind === 'email') {
      // The page cannot swap the link under an open question.
      setPendingLink((link) => link ?? { kind, url })
    }
  }

  function confirmLink({ url }: ExternalLink): void {
    setPendingLink(null)
    openExternalUrl(url)
  }

  return {
    externalLink: pendingLink && {
      ...pendingLink,
      onConfirm: () => confirmLink(pendingLink),
      onCancel: () => setPendingLink(null),
    },

    getLinkProps: (entry) => ({
      // The library opens a URL outside this list in another app, unasked.
      originWhitelist: ['*'],
      onOpenWindow: ({ nativeEvent }) => openLink(entry, nativeEvent.targetUrl),

      onShouldStartLoadWithRequest({ url, isTopFrame, navigationType }) {
        const kind = classifyUrl(url)
        if (kind === 'blank') return true
        // Android leaves `isTopFrame` undefined.
        if (isTopFrame === false) return kind === 'web'
        const isWebPage = entry.source.kind === 'web'
        // A jump to a fragment, or the first load of a generated page.
        if (
          isSameDocument(url, entry.url) &&
          (url.includes('#') || !isWebPage)
        ) {
          return true
        }
        if (kind !== 'web' || !isWebPage) {
          openLink(entry, url)
          return false
        }
        if (navigationType === 'backforward' || !entry.loadedUrl) return true
        return entry.id === currentId && !navigation.refuseOfflineLoad()
      },
    }),
  }
}
