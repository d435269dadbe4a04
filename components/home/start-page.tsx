import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { APP_NAME } from '@/constants/app'
import { STORIES } from '@/constants/stories'
import type { PageSource } from '@/core/browser/tab-history'

import { Icon } from '../ui/icon'
import { Logo } from '../ui/logo'
import { Screen, ScreenScrollView, TitleHeader } from '../ui/screen'
import { SectionHeader } from '../ui/section'
import { Text } from '../ui/text'
import { StoryCard } from './story-card'

type Props = {
  onEditAddress: () => void
  onOpenPage: (source: PageSource) => void
}

export function StartPage({ onEditAddress, onOpenPage }: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen hasTabBar>
      <TitleHeader title={APP_NAME} leading={<Logo size={38} />} />
      <ScreenScrollView>
        <Pressable
          role='button'
          onPress={() => onEditAddress()}
          className='min-h-[50px] flex-row items-center gap-2 rounded-card bg-surface px-4 active:opacity-70'>
          <Icon name='search-outline' size={20} color='muted' />
          <Text color='muted' className='flex-1'>
            {t('browser.address')}
          </Text>
        </Pressable>
        <View className='gap-2'>
          <SectionHeader title={t('browser.stories')} />
          {STORIES.map((story) => (
            <StoryCard
              key={story.id}
              story={story}
              onPress={() => onOpenPage({ kind: 'story', storyId: story.id })}
            />
          ))}
        </View>
      </ScreenScrollView>
    </Screen>
  )
}
