import { act, fireEvent, screen } from '@testing-library/react-native'
import webViewModule from 'react-native-webview/lib/NativeRNCWebViewModule'

import { MESSAGE_RECEIVER_NAME } from '@/core/protocol/message-script'

import { webViewCommands } from './native-web-view'

export const PAGE_URL = 'https://news.example.com/article'

/** The native view of the page that the tab shows or last tried to load. */
export function getWebView() {
  return screen
    .getAllByTestId('web-view', { includeHiddenElements: true })
    .at(-1)!
}

/** Sends the event that the native view would send to the real component. */
export function emitNativeEvent(handlerName: string, details: object = {}) {
  let isDefaultPrevented = false
  return act(async () => {
    getWebView().props[handlerName]({
      nativeEvent: {
        url: PAGE_URL,
        title: '',
        canGoBack: false,
        canGoForward: false,
        ...details,
      },
      persist() {},
      preventDefault: () => (isDefaultPrevented = true),
      isDefaultPrevented: () => isDefaultPrevented,
    })
  })
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name })
  await act(async () => fireEvent.press(control))
}

export async function selectMenuItem(name: string | RegExp) {
  await pressControl('Page menu')
  await pressControl(name)
}

export async function submitAddress(address: string) {
  await pressControl(/^(Web address or word|Edit address)/)
  const field = screen.getByLabelText('Web address or word')
  fireEvent.changeText(field, address)
  await act(async () => fireEvent(field, 'submitEditing'))
}

export async function openWebPage(url = PAGE_URL) {
  await submitAddress(url)
  await emitNativeEvent('onLoadingStart', { url })
  await emitNativeEvent('onLoadingFinish', { url })
}

/** Resolves to whether the WebView was told to load the URL. */
export async function requestLoad(url: string, details: object = {}) {
  const request = { url, lockIdentifier: 1, ...details }
  await emitNativeEvent('onShouldStartLoadWithRequest', request)
  return jest.mocked(webViewModule.shouldStartLoadWithLockIdentifier).mock
    .lastCall?.[0]
}

export function postPageMessage(message: object, url = PAGE_URL) {
  return emitNativeEvent('onMessage', { url, data: JSON.stringify(message) })
}

export function createLookupMessage(word: string, text = word) {
  const startOffset = text.indexOf(word)
  return {
    type: 'lookup',
    requestId: 1,
    gesture: 'tap',
    text,
    startOffset,
    endOffset: startOffset + 1,
    contextSentence: text,
    linkUrl: null,
  }
}

export async function tapWord(word: string, sentence = word) {
  await emitNativeEvent('onTouchStart')
  await postPageMessage(createLookupMessage(word, sentence))
}

/** The messages that the app has sent to the content script, in order. */
export function listHostMessages() {
  const messages: unknown[] = []
  const pageWindow = { [MESSAGE_RECEIVER_NAME]: messages.push.bind(messages) }
  for (const [, script] of webViewCommands.injectJavaScript.mock.calls) {
    if (script.startsWith(`window.${MESSAGE_RECEIVER_NAME}`)) {
      new Function('window', script)(pageWindow)
    }
  }
  return messages
}
