import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { ColorName } from '@/constants/design-tokens'
import { cn } from '@/utils/cn'

import { PremiumLock } from '../ui/premium-lock'
import { Text } from '../ui/text'

type Props = {
  label: string
  renderIcon: (color: ColorName) => ReactNode
  /** Undefined for a plain action. */
  isOn?: boolean
  isLocked: boolean
  onPress: () => void
  onLongPress?: () => void
}

export function ToolbarButton({
  label,
  renderIcon,
  isOn,
  isLocked,
  onPress,
  onLongPress,
}: Props): ReactElement {
  const { t } = useTranslation()
  const color = isOn ? 'onTint' : 'muted'

  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={isLocked ? t('common.premiumFeature') : undefined}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className={cn(
        'min-h-12 min-w-touch grow items-center justify-center rounded-field px-0.5 active:opacity-60',
        isOn ? 'bg-tint' : 'bg-background',
      )}>
      <View aria-hidden className='h-6 min-w-6 items-center justify-center'>
        {renderIcon(color)}
        {isLocked && <PremiumLock className='absolute -right-3 -top-1.5' />}
      </View>
      <Text
        size='caption'
        font='medium'
        color={color}
        maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  )
}
