import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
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

import { IconButton } from './icon-button'
import { Text } from './text'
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

type TitleHeaderProps = {
  title: string
  leading?: ReactNode
  /** Icon buttons at the trailing edge. */
  children?: ReactNode
}

/** The large title of a tab's first screen. */
export function TitleHeader({
  title,
  leading,
  children,
}: TitleHeaderProps): ReactElement {
  return (
    <View className='min-h-16 flex-row items-center py-2 pl-4 pr-2'>
      {leading && <View className='mr-3'>{leading}</View>}
      <Text
        role='heading'
        size='title'
        font='bold'
        maxFontSizeMultiplier={1.2}
        className='flex-1 tracking-tight'>
        {title}
      </Text>
      {children}
    </View>
  )
}

type BackHeaderProps = {
  title: string
  detail?: string
  onBack: () => void
  /** Icon buttons at the trailing edge. */
  children?: ReactNode
}

export function BackHeader({
  title,
  detail,
  onBack,
  children,
}: BackHeaderProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View className='min-h-row flex-row items-center pl-1 pr-2'>
      <IconButton
        icon='chevron-back'
        label={t('common.back')}
        onPress={onBack}
      />
      <View className='flex-1 flex-row flex-wrap items-baseline gap-x-3 py-1 pr-2'>
        <Text
          role='heading'
          size='header'
          font='semibold'
          numberOfLines={detail ? 1 : 2}
          className='max-w-full'>
          {title}
        </Text>
        {detail ? (
          <Text size='secondary' color='muted'>
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  )
}
