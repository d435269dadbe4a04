import type { ReactElement, ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  type LayoutChangeEvent,
  Platform,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { getSafePadding } from '../ui/screen'
import { usePalette } from '../ui/theme'

type Props = {
  header: ReactNode
  footer: ReactNode
  /** Covers the whole tab, as the start page does. Pages stay mounted below. */
  overlay: ReactNode
  /** The page views, which fill the space between the header and the footer. */
  children: ReactNode
  onPageLayout: (event: LayoutChangeEvent) => void
}

export function BrowserFrame({
  header,
  footer,
  overlay,
  children,
  onPageLayout,
}: Props): ReactElement {
  const { colors } = usePalette()
  const insets = useSafeAreaInsets()

  return (
    <View className='flex-1'>
      <KeyboardAvoidingView
        // Flattening this view when it is visible would reattach the WebViews.
        collapsable={false}
        aria-hidden={Boolean(overlay)}
        // The iOS WebView moves its own content clear of the keyboard.
        enabled={Platform.OS === 'android'}
        behavior='padding'
        style={{
          flex: 1,
          backgroundColor: colors.background,
          ...getSafePadding(insets),
        }}>
        {!overlay && header}
        <View className='flex-1' onLayout={onPageLayout}>
          {children}
        </View>
        {!overlay && footer}
      </KeyboardAvoidingView>
      {overlay ? <View className='absolute inset-0'>{overlay}</View> : null}
    </View>
  )
}
