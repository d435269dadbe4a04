import type { HostMessage } from './host-messages'

/** The global function through which a WebView's page receives messages. */
export const MESSAGE_RECEIVER_NAME = '__dianduReceiveMessage'

/** The JavaScript that delivers `message`, for `injectJavaScript`. */
export function createMessageScript(message: HostMessage): string {
  // react-native-webview requires a script to end with a serializable value.
  return `window.${MESSAGE_RECEIVER_NAME}?.(${JSON.stringify(message)});true`
}
