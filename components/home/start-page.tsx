import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { APP_NAME } from '@/constants/app'
import { HOME_SCREEN_ICONS } from '@/constants/home-screens'
import type { Story } from '@/constants/stories'
import type { Bookmark } from '@/core/browser/bookmarks'
import { getPageId } from '@/core/browser/page-source'
import type { Visit } from '@/core/browser/visits'

import { VisitRow } from '../history/page-rows'
import { TitleHeader } from '../ui/headers'
import { IconTile } from '../ui/icon'
import { Logo } from '../ui/logo'
import { Row } from '../ui/rows'
import { Screen, ScreenScrollView } from '../ui/screen'
import { Card, Section, SectionHeader } from '../ui/section'
import { BookmarkGrid } from './bookmark-grid'
import { StartActions, type StartActionsProps } from './start-actions'
import { StoryCard } from './story-card'

const MAX_BOOKMARK_COUNT = 8
const MAX_RECENT_COUNT = 5

type Props = StartActionsProps & {
  stories: Story[]
  bookmarks: Bookmark[]
  visits: Visit[]
  onOpenStory: (story: Story) => void
  onOpenUrl: (url: string) => void
  onOpenVisit: (visit: Visit) => void
}

function EmptyRow({ kind }: { kind: 'bookmarks' | 'history' }): ReactElement {
  const { t } = useTranslation()
  return (
    <View className='py-1'>
      <Row
        leading={<IconTile name={HOME_SCREEN_ICONS[kind]} />}
        label={t(`${kind}.empty.title`)}
        description={t(`${kind}.empty.message`)}
      />
    </View>
  )
}

export function StartPage(props: Props): ReactElement {
  const { t } = useTranslation()
  const { stories, bookmarks, visits, onOpenScreen } = props

  return (
    <Screen hasTabBar>
      <TitleHeader title={APP_NAME} leading={<Logo size={38} />} />
      <ScreenScrollView>
        <StartActions
          onEditAddress={props.onEditAddress}
          onOpenScreen={onOpenScreen}
        />

        <View className='gap-2'>
          <SectionHeader title={t('browser.stories')} />
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            className='-mx-4 sm:mx-0 sm:rounded-card'
            contentContainerClassName='gap-2.5 px-4 sm:px-0'>
            {stories.map((story) => (
              <StoryCard
                key={story.id}
                story={story}
                onPress={() => props.onOpenStory(story)}
              />
            ))}
          </ScrollView>
        </View>

        <View className='gap-2'>
          <SectionHeader
            title={t('home.screens.bookmarks')}
            action={{
              label: t('home.seeAll'),
              onPress: () => onOpenScreen('bookmarks'),
            }}
          />
          {bookmarks.length > 0 ? (
            <BookmarkGrid
              bookmarks={bookmarks.slice(0, MAX_BOOKMARK_COUNT)}
              onOpenUrl={props.onOpenUrl}
            />
          ) : (
            <Card>
              <EmptyRow kind='bookmarks' />
            </Card>
          )}
        </View>

        <Section
          title={t('home.recent')}
          action={{
            label: t('home.seeAll'),
            onPress: () => onOpenScreen('history'),
          }}>
          {visits.length === 0 && <EmptyRow kind='history' />}
          {visits.slice(0, MAX_RECENT_COUNT).map((visit) => (
            <VisitRow
              key={getPageId(visit.page)}
              visit={visit}
              onOpen={() => props.onOpenVisit(visit)}
            />
          ))}
        </Section>
      </ScreenScrollView>
    </Screen>
  )
}
