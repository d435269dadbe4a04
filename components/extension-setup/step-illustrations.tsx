// Simplified drawings of Safari, with the control to tap outlined in the accent.
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { APP_NAME } from '@/constants/app'
import { parseSyllables } from '@/core/text/pinyin-format'
import { cn } from '@/utils/cn'

import { Icon } from '../ui/icon'
import { Logo } from '../ui/logo'
import { Text } from '../ui/text'
import { usePalette } from '../ui/theme'
import { HskBadge } from '../word/hsk-badge'
import { TonePinyin } from '../word/tone-pinyin'

const SAMPLE_SYLLABLES = parseSyllables('han4 yu3')

function Bar(props: { isTarget?: boolean; children: ReactNode }): ReactElement {
  return (
    <View
      className={cn(
        'min-h-touch flex-row items-center justify-center gap-2.5 rounded-field border-2 bg-surface px-2.5 py-1',
        props.isTarget ? 'border-accent' : 'border-surface',
      )}>
      {props.children}
    </View>
  )
}

export function PageMenuIllustration(): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <Bar isTarget>
        <Text size='secondary' font='medium' className='flex-1'>
          {t('extensionSetup.manageExtensions')}
        </Text>
        <Icon name='extension-puzzle-outline' size={20} />
      </Bar>
      <Bar>
        <View className='size-8 items-center justify-center rounded-full bg-accent'>
          <Icon name='reader-outline' size={18} color='onAccent' />
        </View>
        <Text size='secondary' color='muted' className='flex-1 text-center'>
          example.com
        </Text>
        <Icon name='refresh' size={18} color='muted' />
      </Bar>
    </>
  )
}

export function ExtensionSwitchIllustration(): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <View className='flex-row gap-3 px-1'>
        <Text size='label' font='semibold' className='flex-1'>
          {t('extensionSetup.manageExtensions')}
        </Text>
        <Text size='label' font='semibold' color='onTint'>
          {t('common.done')}
        </Text>
      </View>
      <Bar isTarget>
        <Logo size={28} />
        <Text size='secondary' font='medium' className='flex-1'>
          {APP_NAME}
        </Text>
        <View className='my-1.5 w-12 items-end rounded-full bg-success p-0.5'>
          <View className='size-6 rounded-full bg-surface' />
        </View>
      </Bar>
    </>
  )
}

export function PermissionIllustration(): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <Bar>
        <Text size='secondary' color='muted' className='shrink'>
          {t('extensionSetup.allowOneDay')}
        </Text>
      </Bar>
      <Bar isTarget>
        <Text
          size='secondary'
          font='semibold'
          color='accent'
          className='shrink'>
          {t('extensionSetup.alwaysAllow')}
        </Text>
      </Bar>
    </>
  )
}

export function LookupIllustration(): ReactElement {
  const { highlights } = usePalette()
  return (
    <>
      <Text size='hanzi' font='hanzi' className='text-center'>
        我喜欢学
        <Text
          size='hanzi'
          font='hanzi'
          style={{ backgroundColor: highlights.lookup }}>
          汉语
        </Text>
        。
      </Text>
      <Bar>
        <Text size='hanzi' font='hanzi' className='my-1'>
          汉语
        </Text>
        <TonePinyin syllables={SAMPLE_SYLLABLES} />
        <HskBadge level={1} />
      </Bar>
    </>
  )
}
