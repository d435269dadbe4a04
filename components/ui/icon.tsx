import Ionicons from '@expo/vector-icons/Ionicons'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { ColorName } from '@/constants/design-tokens'
import { applyAlpha } from '@/utils/color.helpers'

import { usePalette } from './theme'

export type IconName = keyof typeof Ionicons.glyphMap

type IconProps = { name: IconName; size?: number; color?: ColorName }

/** Decorative: the control around it carries the label. */
export function Icon({
  name,
  size = 22,
  color = 'foreground',
}: IconProps): ReactElement {
  const { colors } = usePalette()
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />
}

type IconTileProps = { name: IconName; color?: 'accent' | 'danger' }

/** An icon on a tinted square, which leads a row. */
export function IconTile({
  name,
  color = 'accent',
}: IconTileProps): ReactElement {
  const { colors } = usePalette()
  const backgroundColor =
    color === 'accent' ? colors.tint : applyAlpha(colors.danger, 0.12)
  return (
    <View
      className='size-10 items-center justify-center rounded-field'
      style={{ backgroundColor }}>
      <Icon name={name} size={20} color={color} />
    </View>
  )
}
