import { type ComponentType, type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { WebViewProps } from 'react-native-webview'

import { PALETTES } from '@/constants/design-tokens'
import type { TabEntry } from '@/core/browser/tab-history'

import { usePalette } from '../ui/theme'

type Props = {
  entry: TabEntry
  isVisible: boolean
  WebView: ComponentType<WebViewProps>
  webViewProps: WebViewProps
  getSource: () => WebViewProps['source']
}

export function PageView({
  entry,
  isVisible,
  WebView,
  webViewProps,
  getSource,
}: Props): ReactElement {
  const { colors } = usePalette()
  // A changed `source` would load the page again and lose the position.
  const [source] = useState(getSource)
  // A site that sets no background expects white, also in the dark theme.
  const webBackground = entry.loadedUrl
    ? PALETTES.light.colors.background
    : colors.background

  return (
    // `display: none` would destroy the native view of a hidden page.
    <View
      // Flattening this view when it is visible would reattach the WebView.
      collapsable={false}
      aria-hidden={!isVisible}
      pointerEvents={isVisible ? 'auto' : 'none'}
      style={[StyleSheet.absoluteFill, { opacity: isVisible ? 1 : 0 }]}>
      <WebView
        {...webViewProps}
        source={source}
        allowsBackForwardNavigationGestures
        allowsInlineMediaPlayback
        allowsFullscreenVideo
        allowsLinkPreview={false}
        thirdPartyCookiesEnabled={false}
        // Reader view has an `https:` origin, and an article's images may not.
        mixedContentMode='compatibility'
        decelerationRate={0.998}
        style={{
          backgroundColor:
            entry.source.kind === 'web' ? webBackground : colors.paper,
        }}
      />
    </View>
  )
}
