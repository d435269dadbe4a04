import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps } from 'react-native'

import {
  type ColorName,
  FONT_FAMILIES,
  TEXT_SIZES,
} from '@/constants/design-tokens'

import { usePalette } from './theme'

export type TextSize = keyof typeof TEXT_SIZES

type Props = TextProps & {
  size?: TextSize
  font?: keyof typeof FONT_FAMILIES
  color?: ColorName
}

/** All of the app's text. `className` is for layout only. */
export function Text({
  size = 'body',
  font = 'regular',
  color = 'foreground',
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = usePalette()
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      accessibilityLanguage={font === 'hanzi' ? 'zh' : undefined}
      style={[
        TEXT_SIZES[size],
        {
          color: colors[color],
          fontFamily: FONT_FAMILIES[font],
          // Android pads Noto Sans SC by its tallest glyph, doubling a line.
          includeFontPadding: false,
        },
        style,
      ]}
      {...textProps}
    />
  )
}
