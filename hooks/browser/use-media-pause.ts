import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'

import type { TabEntry } from '@/core/browser/tab-history'

import { getWebView } from './web-view-registry'

/**
 * No script can reach a player in a cross-origin frame. Inserting the frame
 * again reloads it, and the WebView starts no media without a touch.
 */
const PAUSE_MEDIA_SCRIPT = `(function pauseMedia(root) {
  for (const element of root.querySelectorAll('*')) {
    const innerRoot = element.shadowRoot || element.contentDocument;
    if (innerRoot) pauseMedia(innerRoot);
    else if (element.matches('audio, video')) element.pause();
    else if (element.matches('iframe:is([allowfullscreen], [allow*=fullscreen], [allow*=autoplay])')) {
      element.parentNode.insertBefore(element, element.nextSibling);
    }
  }
})(document);true`

/** Pauses a web page's media when another page, tab or screen covers it. */
export function useMediaPause({ id, source, failure }: TabEntry): void {
  const isVisible = useIsFocused() && source.kind === 'web' && !failure
  useEffect(() => {
    if (!isVisible) return
    return () => getWebView(id)?.injectJavaScript(PAUSE_MEDIA_SCRIPT)
  }, [id, isVisible])
}
