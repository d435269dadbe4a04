import { type ReactElement, useId } from 'react'
import { View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import type { ColorName } from '@/constants/design-tokens'
import { cn } from '@/utils/cn'

import { usePalette } from './theme'

type Props = { color: ColorName; className?: string }

/** Fades scrolling content into the `color` of the footer below it. */
export function ScrollFade({ color, className }: Props): ReactElement {
  const { colors } = usePalette()
  const gradientId = useId()
  return (
    <View aria-hidden className={cn('pointer-events-none h-4', className)}>
      <Svg width='100%' height='100%'>
        <Defs>
          <LinearGradient id={gradientId} x1='0' y1='0' x2='0' y2='1'>
            <Stop offset={0} stopColor={colors[color]} stopOpacity={0} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width='100%' height='100%' fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}
