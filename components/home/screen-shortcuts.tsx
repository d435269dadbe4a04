import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'

import { HOME_SCREEN_ICONS } from '@/constants/home-screens'
import type { HomeScreenName } from '@/core/browser/view-models'
import { cn } from '@/utils/cn'

import { Icon } from '../ui/icon'
import { Text } from '../ui/text'

/** At the default text size. Larger text puts each button on its own line. */
const MIN_BUTTON_WIDTH = 134

type Props = {
  names: HomeScreenName[]
  /** Use `surface` on the grouped background. */
  background: 'fill' | 'surface'
  onOpenScreen: (name: HomeScreenName) => void
}

export function ScreenShortcuts({
  names,
  background,
  onOpenScreen,
}: Props): ReactElement {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  return (
    <View className='flex-row flex-wrap gap-2.5'>
      {names.map((name) => (
        <Pressable
          key={name}
          role='button'
          onPress={() => onOpenScreen(name)}
          style={{ flexBasis: MIN_BUTTON_WIDTH * fontScale }}
          className={cn(
            'min-h-[50px] grow flex-row items-center justify-center gap-2 rounded-card p-2 active:opacity-70',
            background === 'fill' ? 'bg-fill' : 'bg-surface',
          )}>
          <Icon name={HOME_SCREEN_ICONS[name]} size={20} color='accent' />
          <Text font='medium' className='shrink'>
            {t(`home.screens.${name}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}
