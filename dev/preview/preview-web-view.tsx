import {
  type ComponentProps,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react'
import { StyleSheet } from 'react-native'

import type { WebViewComponent } from '@/services/platform-services'

import { FrameDriver } from './frame-driver'

/** Stands in for react-native-webview, and runs the real content script. */
export function PreviewWebView({
  ref,
  ...props
}: ComponentProps<WebViewComponent>): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null)
  const driver = useRef<FrameDriver>(null)
  const getProps = useEffectEvent(() => props)

  useEffect(() => {
    if (!frame.current) return
    driver.current ??= new FrameDriver(frame.current, () => getProps())
  }, [])

  useImperativeHandle(ref, () => ({
    goBack: () => driver.current?.goBack(),
    goForward: () => driver.current?.goForward(),
    reload: () => driver.current?.reload(),
    stopLoading: () => driver.current?.stopLoading(),
    injectJavaScript: (script) => driver.current?.injectJavaScript(script),
  }))

  const background = String(StyleSheet.flatten(props.style)?.backgroundColor)
  return (
    <iframe
      ref={frame}
      title='Page'
      style={{ flex: 1, border: 0, background }}
    />
  )
}
