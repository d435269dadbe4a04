// Starts the content script with the options that the extension uses.
import { startContentScript } from '@/content-script'
import { MESSAGE_RECEIVER_NAME } from '@/core/protocol/message-script'

declare const ReactNativeWebView: { postMessage: (json: string) => void }

const { handleMessage, stop } = startContentScript({
  sendMessage: (message) =>
    ReactNativeWebView.postMessage(JSON.stringify(message)),
  includesFrames: false,
  uiElement: document.querySelector('aside'),
})

Object.assign(window, {
  [MESSAGE_RECEIVER_NAME]: handleMessage,
  stopContentScript: stop,
})
