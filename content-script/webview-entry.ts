// The app injects this bundle both before and after the content loads, because
// the first injection is unreliable on Android.
import { MESSAGE_RECEIVER_NAME } from '@/core/protocol/message-script'

import { type ContentScript, startContentScript } from './index'

type WebViewWindow = Window & {
  ReactNativeWebView?: { postMessage: (json: string) => void }
  [MESSAGE_RECEIVER_NAME]?: ContentScript['handleMessage']
}

const webViewWindow: WebViewWindow = window

if (webViewWindow.ReactNativeWebView && !webViewWindow[MESSAGE_RECEIVER_NAME]) {
  const { handleMessage } = startContentScript({
    sendMessage: (message) =>
      webViewWindow.ReactNativeWebView?.postMessage(JSON.stringify(message)),
  })
  webViewWindow[MESSAGE_RECEIVER_NAME] = handleMessage
}
