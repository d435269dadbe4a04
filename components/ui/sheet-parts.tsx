import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetFooter,
  type BottomSheetFooterProps,
  useBottomSheet,
} from '@gorhom/bottom-sheet'
import { createContext, type ReactElement, type ReactNode, use } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SHEET_SHADOW } from '@/constants/design-tokens'

import { ScrollFade } from './scroll-fade'

// The library's own parts carry English labels and a slider role, so the sheet
// uses these instead.

/** Carries the footer to `SheetFooter`, whose identity must stay constant. */
export const SheetFooterContext = createContext<ReactNode>(null)

export function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  const footer = use(SheetFooterContext)
  const insets = useSafeAreaInsets()
  return (
    <BottomSheetFooter {...props}>
      <ScrollFade color='surface' />
      <View
        className='bg-surface px-5 pt-1'
        style={{ paddingBottom: Math.max(insets.bottom, 16) }}>
        {footer}
      </View>
    </BottomSheetFooter>
  )
}

export function SheetHandle(): ReactElement {
  const { t } = useTranslation()
  const { close } = useBottomSheet()
  return (
    <Pressable
      role='button'
      aria-label={t('common.close')}
      hitSlop={12}
      onPress={() => close()}
      className='self-center px-8 py-2 active:opacity-50'>
      <View className='h-1 w-9 rounded-full bg-track' />
    </Pressable>
  )
}

export function SheetBackground({
  style,
}: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      className='pointer-events-none rounded-t-sheet border border-b-0 border-border bg-surface'
      // The border lies outside the sheet, so a phone shows only its top.
      style={[style, { marginHorizontal: -1, boxShadow: SHEET_SHADOW }]}
    />
  )
}

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation()
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint={t('common.close')}
    />
  )
}

/** An opacity of 0 would not do: iOS sends no touch to such a view. */
export function TransparentSheetBackdrop(
  props: BottomSheetBackdropProps,
): ReactElement {
  return (
    <SheetBackdrop
      {...props}
      style={[props.style, { backgroundColor: 'transparent' }]}
    />
  )
}
