import type { ReactElement, ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ViewStyle,
} from 'react-native'
import {
  type EdgeInsets,
  useSafeAreaInsets,
} from 'react-native-safe-area-context'

import { ScrollFade } from './scroll-fade'
import { usePalette } from './theme'

export function getSafePadding({ top, left, right }: EdgeInsets): ViewStyle {
  return { paddingTop: top, paddingLeft: left, paddingRight: right }
}

type ScreenProps = {
  children: ReactNode
  background?: 'grouped' | 'background'
  /** The tab bar already covers the bottom safe area. */
  hasTabBar?: boolean
}

/** Keeps content clear of the safe areas and the keyboard, in one column. */
export function Screen({
  children,
  background = 'grouped',
  hasTabBar = false,
}: ScreenProps): ReactElement {
  const { colors } = usePalette()
  const insets = useSafeAreaInsets()

  return (
    // Android draws edge to edge, so it needs the keyboard padding as iOS does.
    <KeyboardAvoidingView
      behavior='padding'
      style={{
        flex: 1,
        backgroundColor: colors[background],
        ...getSafePadding(insets),
      }}>
      <View
        className='w-full max-w-content flex-1 self-center'
        style={{ paddingBottom: hasTabBar ? 0 : insets.bottom }}>
        {children}
      </View>
    </KeyboardAvoidingView>
  )
}

export function ScreenScrollView(props: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps='handled'
      contentContainerClassName='grow gap-5 px-4 pb-6 pt-1'>
      {props.children}
    </ScrollView>
  )
}

/** Holds a screen's main button below its `ScreenScrollView`. */
export function ScreenFooter(props: { children: ReactNode }): ReactElement {
  return (
    <>
      <ScrollFade color='grouped' className='-mt-4' />
      <View className='px-4 pb-3 pt-2'>{props.children}</View>
    </>
  )
}
