import { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Sheet } from './sheet'
import { Text } from './text'

type Props = {
  title: string
  children: ReactNode
  onClose: () => void
  hasTransparentBackdrop?: boolean
}

/** A modal sheet with a title above its rows. */
export function MenuSheet({
  title,
  children,
  ...sheetProps
}: Props): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <Sheet variant='modal' label={title} {...sheetProps}>
      {/* `enableFooterMarginAdjustment` would measure a negative height at first. */}
      <BottomSheetScrollView>
        <View className='px-1' style={{ paddingBottom: insets.bottom + 16 }}>
          <Text
            role='heading'
            size='header'
            font='semibold'
            numberOfLines={2}
            className='px-4 pb-2 pt-1'>
            {title}
          </Text>
          {children}
        </View>
      </BottomSheetScrollView>
    </Sheet>
  )
}
