import type { ReactElement } from 'react'
import { Pressable } from 'react-native'

import type { ColorName } from '@/constants/design-tokens'
import { cn } from '@/utils/cn'

import { Icon, type IconName } from './icon'

type Props = {
  icon: IconName
  label: string
  onPress: () => void
  color?: ColorName
  size?: number
  isDisabled?: boolean
  className?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
  isDisabled = false,
  className,
}: Props): ReactElement {
  return (
    <Pressable
      role='button'
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={cn(
        'min-h-touch min-w-touch items-center justify-center active:opacity-50',
        isDisabled && 'opacity-25',
        className,
      )}>
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  )
}
