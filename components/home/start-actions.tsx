import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { HomeScreenName } from '@/core/browser/view-models'

import { Icon } from '../ui/icon'
import { Text } from '../ui/text'
import { ScreenShortcuts } from './screen-shortcuts'

export type StartActionsProps = {
  onEditAddress: () => void
  onOpenScreen: (name: HomeScreenName) => void
}

export function StartActions({
  onEditAddress,
  onOpenScreen,
}: StartActionsProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View className='gap-2.5'>
      <Pressable
        role='button'
        onPress={() => onEditAddress()}
        className='min-h-[50px] flex-row items-center gap-2 rounded-card bg-surface px-4 py-2 active:opacity-70'>
        <Icon name='search-outline' size={20} color='muted' />
        <Text color='muted' className='flex-1'>
          {t('browser.address')}
        </Text>
      </Pressable>
      <ScreenShortcuts
        names={['paste', 'dictionary']}
        background='surface'
        onOpenScreen={onOpenScreen}
      />
    </View>
  )
}
