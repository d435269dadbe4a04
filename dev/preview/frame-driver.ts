import type { WebViewProps } from 'react-native-webview'

import type { WebViewHandle } from '@/services/platform-services'

import {
  createHtmlDocument,
  DOCUMENT_START_EVENT,
  fetchDocument,
} from './frame-document'
import { interceptLinks } from './frame-links'

type FrameWindow = Window & typeof globalThis
type EventName = Extract<keyof WebViewProps, `on${string}`>

/** Makes an iframe behave as the Android WebView does, events included. */
export class FrameDriver implements WebViewHandle {
  private urls: string[] = []
  private index = -1
  private pendingLoad = new AbortController()

  constructor(
    private readonly frame: HTMLIFrameElement,
    private readonly getProps: () => WebViewProps,
  ) {
    frame.addEventListener(DOCUMENT_START_EVENT, () => this.connectDocument())
    frame.addEventListener('load', () => this.finishLoad())
    const { source } = getProps()
    if (source) this.pushUrl('uri' in source ? source.uri : source.baseUrl!)
  }

  goBack(): void {
    void this.loadEntry(this.index - 1)
  }

  goForward(): void {
    void this.loadEntry(this.index + 1)
  }

  reload(): void {
    void this.loadEntry(this.index)
  }

  stopLoading(): void {
    this.pendingLoad.abort()
  }

  injectJavaScript(script = ''): void {
    ;(this.frame.contentWindow as FrameWindow | null)?.eval(script)
  }

  private emitEvent(name: EventName, details: object = {}): void {
    const nativeEvent = {
      url: this.urls[this.index],
      title: this.frame.contentDocument?.title ?? '',
      canGoBack: this.index > 0,
      canGoForward: this.index < this.urls.length - 1,
      ...details,
    }
    const handler = this.getProps()[name] as ((event: object) => void) | null
    handler?.(Object.assign(new Event(name), { nativeEvent }))
  }

  private pushUrl(url: string): void {
    this.urls = [...this.urls.slice(0, this.index + 1), url]
    void this.loadEntry(this.index + 1)
  }

  private async loadEntry(index: number): Promise<void> {
    this.stopLoading()
    this.pendingLoad = new AbortController()
    const { signal } = this.pendingLoad
    const { source } = this.getProps()
    this.index = index
    this.emitEvent('onLoadStart')
    this.emitEvent('onLoadProgress', { progress: 0.3 })
    try {
      const blob =
        source && 'html' in source
          ? createHtmlDocument(source.html, this.urls[index])
          : await fetchDocument(this.urls[index], signal)
      this.frame.contentWindow?.location.replace(URL.createObjectURL(blob))
    } catch {
      if (!signal.aborted) this.emitEvent('onError')
    }
  }

  private requestNavigation(url: string): void {
    const { onShouldStartLoadWithRequest: shouldLoad } = this.getProps()
    type LoadRequest = Parameters<NonNullable<typeof shouldLoad>>[0]
    if (shouldLoad?.({ url } as LoadRequest)) this.pushUrl(url)
  }

  private connectDocument(): void {
    const frameWindow = this.frame.contentWindow as FrameWindow
    URL.revokeObjectURL(frameWindow.location.href)
    Object.assign(frameWindow, {
      ReactNativeWebView: {
        postMessage: (data: string) => this.emitEvent('onMessage', { data }),
      },
    })
    frameWindow.addEventListener('pointerdown', (event) => {
      if (event.isTrusted) this.emitEvent('onTouchStart')
    })
    interceptLinks(frameWindow, {
      onNavigate: (url) => this.requestNavigation(url),
      onOpenWindow: (targetUrl) =>
        this.emitEvent('onOpenWindow', { targetUrl }),
    })
    this.injectJavaScript(this.getProps().injectedJavaScriptBeforeContentLoaded)
  }

  private finishLoad(): void {
    if (this.frame.contentWindow?.location.protocol !== 'blob:') return
    this.injectJavaScript(this.getProps().injectedJavaScript)
    this.emitEvent('onLoad')
  }
}
