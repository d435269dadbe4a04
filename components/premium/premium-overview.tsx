import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { SampleWord } from '@/core/settings/sample-sentence'

import { SampleSentence } from '../settings/sample-sentence'
import { Icon } from '../ui/icon'
import { Logo } from '../ui/logo'
import { Text } from '../ui/text'

const FEATURES = [
  { name: 'pinyin', icon: 'text-outline' },
  { name: 'colors', icon: 'color-palette' },
  { name: 'speech', icon: 'headset' },
  { name: 'translation', icon: 'language' },
  { name: 'scripts', icon: 'swap-horizontal' },
  { name: 'prestudy', icon: 'list' },
] as const

type Props = { isActive: boolean; sampleWords: SampleWord[] }

export function PremiumOverview({
  isActive,
  sampleWords,
}: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <View className='gap-3.5'>
      <View className='items-center'>
        <View className='mb-2'>
          <Logo size={60} />
          {isActive && (
            <View className='absolute -bottom-2 -right-3 size-8 items-center justify-center rounded-full bg-background'>
              <Icon name='checkmark-circle' size={30} color='success' />
            </View>
          )}
        </View>
        <Text
          role='heading'
          size='title'
          font='bold'
          maxFontSizeMultiplier={1.2}
          className='text-center tracking-tight'>
          {t(isActive ? 'premium.active.title' : 'premium.title')}
        </Text>
        <Text size='secondary' color='muted' className='text-center'>
          {t(isActive ? 'premium.active.message' : 'premium.tagline')}
        </Text>
      </View>
      <View className='overflow-hidden rounded-card border border-fill'>
        <SampleSentence words={sampleWords} />
      </View>
      <View className='gap-3'>
        {FEATURES.map(({ name, icon }) => (
          <View key={name} className='flex-row items-center gap-3'>
            <View className='size-9 items-center justify-center rounded-field bg-tint'>
              <Icon name={icon} size={19} color='accent' />
            </View>
            <Text className='flex-1'>{t(`premium.features.${name}`)}</Text>
          </View>
        ))}
      </View>
    </View>
  )
}
