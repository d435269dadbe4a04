import BottomSheet from '@gorhom/bottom-sheet'
import { Portal } from '@gorhom/portal'
import { useIsFocused } from 'expo-router'
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useId,
  useMemo,
} from 'react'
import { Keyboard, StyleSheet } from 'react-native'
import Animated, { FadeOutDown } from 'react-native-reanimated'
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context'

import { SIZES } from '@/constants/design-tokens'
import { getReadingSheetHeight } from '@/utils/sheet.helpers'
import { useAnnouncement } from '@/utils/use-announcement'
import { useBackHandler } from '@/utils/use-back-handler'

import { useSheetModality } from './sheet-host'
import {
  SheetBackdrop,
  SheetBackground,
  SheetFooter,
  SheetFooterContext,
  SheetHandle,
  TransparentSheetBackdrop,
} from './sheet-parts'

const EXIT_ANIMATION = FadeOutDown.duration(150)
const TOP_MARGIN = 24

type SheetProps = {
  onClose: () => void
  /** A scrollable from `@gorhom/bottom-sheet`, and any fixed header. */
  children: ReactNode
  /** Pinned to the bottom, above the safe area. */
  footer?: ReactNode
  /**
   * `modal` fits its content and dims the screen. `reading` and `list` cover
   * about half of it and leave the rest usable; `reading` can be dragged up.
   */
  variant: 'modal' | 'reading' | 'list'
  label: string
  /** For a `modal` sheet whose controls restyle the screen behind it. */
  hasTransparentBackdrop?: boolean
}

function VisibleSheet({
  variant,
  label,
  onClose,
  children,
  footer,
  hasTransparentBackdrop = false,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets()
  const frame = useSafeAreaFrame()
  const sideMargin = Math.max(0, (frame.width - SIZES.maxContentWidth) / 2)
  // The portal host renders its sheets as a list, so each needs a key.
  const sheetId = useId()
  const isModal = variant === 'modal'
  const backdrop = hasTransparentBackdrop
    ? TransparentSheetBackdrop
    : SheetBackdrop
  const snapPoints = useMemo(() => {
    const height = getReadingSheetHeight(frame.height)
    return { modal: [], reading: [height, '100%'], list: [height] }[variant]
  }, [frame.height, variant])

  useBackHandler(onClose)
  useSheetModality({ isModal })
  useAnnouncement(label)
  useEffect(() => Keyboard.dismiss(), [])

  return (
    <Portal>
      <Animated.View
        key={sheetId}
        role='dialog'
        aria-label={label}
        exiting={EXIT_ANIMATION}
        accessibilityViewIsModal={isModal}
        onAccessibilityEscape={onClose}
        pointerEvents='box-none'
        style={StyleSheet.absoluteFill}>
        <SheetFooterContext value={footer}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            enableDynamicSizing={isModal}
            snapPoints={snapPoints}
            topInset={insets.top + TOP_MARGIN}
            style={{ marginHorizontal: sideMargin }}
            backdropComponent={isModal ? backdrop : undefined}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            footerComponent={footer ? SheetFooter : undefined}
            // Closing at the start of the slide keeps a late `onClose` from
            // dismissing a word that was tapped during it.
            onAnimate={(_, toIndex) => toIndex === -1 && onClose()}
            onClose={onClose}>
            {children}
          </BottomSheet>
        </SheetFooterContext>
      </Animated.View>
    </Portal>
  )
}

/**
 * A bottom sheet over the whole app. It is open for as long as it is rendered,
 * and hidden while another screen covers its own.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  return useIsFocused() ? <VisibleSheet {...props} /> : null
}
