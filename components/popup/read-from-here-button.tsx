import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'

import { Icon } from '../ui/icon'
import { PremiumLock } from '../ui/premium-lock'
import { Text } from '../ui/text'

type Props = { isLocked: boolean; onPress: () => void }

export function ReadFromHereButton({ isLocked, onPress }: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <Pressable
      role='button'
      accessibilityHint={isLocked ? t('common.premiumFeature') : undefined}
      hitSlop={4}
      onPress={() => onPress()}
      className='min-h-9 max-w-full flex-row items-center gap-1.5 active:opacity-60'>
      <Icon name='headset-outline' size={18} color='accent' />
      <Text size='secondary' font='semibold' color='accent' className='shrink'>
        {t('speech.readFromHere')}
      </Text>
      {isLocked && <PremiumLock />}
    </Pressable>
  )
}
