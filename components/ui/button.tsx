import { Button as GluestackButton } from '@gluestack-ui/themed'
import type { ReactElement } from 'react'
import type { ViewStyle } from 'react-native'

import type { ColorName } from '@/constants/design-tokens'

import { Icon, type IconName } from './icon'
import { Spinner } from './progress'
import { Text } from './text'
import { usePalette } from './theme'

type ButtonColors = { background: ColorName | null; foreground: ColorName }

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  tinted: { background: 'tint', foreground: 'onTint' },
  neutral: { background: 'fill', foreground: 'foreground' },
  danger: { background: 'danger', foreground: 'onAccent' },
  plain: { background: null, foreground: 'accent' },
} satisfies Record<string, ButtonColors>

export type ButtonProps = {
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  icon?: IconName
  isDisabled?: boolean
  isLoading?: boolean
  style?: ViewStyle
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = usePalette()
  const { background, foreground } = VARIANTS[variant]
  const backgroundColor = background ? colors[background] : 'transparent'

  return (
    <GluestackButton
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={{ backgroundColor, ...style }}>
      {isLoading && <Spinner color={foreground} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={foreground} />}
      <Text font='semibold' color={foreground} className='shrink text-center'>
        {label}
      </Text>
    </GluestackButton>
  )
}
