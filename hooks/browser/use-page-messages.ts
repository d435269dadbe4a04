import { useRef, useState } from 'react'
import type { WebViewProps } from 'react-native-webview'

import { useBrowserStore } from '@/controllers/stores/browser.store'
import { isSameOrigin } from '@/core/browser/address'
import { getCurrentEntry, type TabEntry } from '@/core/browser/tab-history'
import { createMessageFilter } from '@/core/protocol/message-filter'
import type { PageSession } from '@/core/reader/page-session'

import type { ScrollPositions } from './use-scroll-positions'

/** Long enough for a long press and a drag of the selection handles. */
const GESTURE_TIMEOUT_MS = 5_000

type MessageProps = Pick<WebViewProps, 'onMessage' | 'onTouchStart'>

/** Returns the WebView props that pass an entry's valid messages to `page`. */
export function usePageMessages(
  page: PageSession,
  scrollPositions: ScrollPositions,
): (entry: TabEntry) => MessageProps {
  const [parseMessage] = useState(() => createMessageFilter())
  const gestureExpiryTime = useRef(0)

  return ({ id }) => ({
    // A native touch is the one signal that a page cannot forge.
    onTouchStart() {
      gestureExpiryTime.current = Date.now() + GESTURE_TIMEOUT_MS
      scrollPositions.cancelRestore(id)
    },

    onMessage({ nativeEvent }) {
      const current = getCurrentEntry(useBrowserStore.getState())
      const isFromTopPage =
        current.id === id && isSameOrigin(nativeEvent.url, current.url)
      const message = isFromTopPage && parseMessage(String(nativeEvent.data))
      if (!message) return
      if (message.type === 'ready') scrollPositions.restorePosition(current)
      if (message.type === 'scroll') {
        scrollPositions.savePosition(current, message.ratio)
      }

      const hasUserGesture = Date.now() < gestureExpiryTime.current
      if (message.type === 'lookup') gestureExpiryTime.current = 0
      void page.handleMessage(message, { hasUserGesture })
    },
  })
}
