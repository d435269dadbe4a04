import { Spinner as GluestackSpinner } from '@gluestack-ui/themed'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ColorName } from '@/constants/design-tokens'
import { cn } from '@/utils/cn'

import { usePalette } from './theme'

type SpinnerProps = { color?: ColorName; size?: 'small' | 'large' }

export function Spinner({
  color = 'accent',
  size = 'small',
}: SpinnerProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = usePalette()
  return (
    <GluestackSpinner
      // The native indicator ignores `aria-label`.
      accessibilityLabel={t('common.loading')}
      color={colors[color]}
      size={size}
    />
  )
}

type ProgressBarProps = {
  label: string
  /** From 0 to 1. */
  ratio: number
  className?: string
}

export function ProgressBar({
  label,
  ratio,
  className,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(ratio * 100)
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={cn('h-1.5 overflow-hidden rounded-full bg-fill', className)}>
      <View className='h-full bg-accent' style={{ width: `${percent}%` }} />
    </View>
  )
}
