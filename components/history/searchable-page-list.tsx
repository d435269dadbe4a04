import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { HOME_SCREEN_ICONS } from '@/constants/home-screens'

import { GroupedList, type ListSection } from '../ui/grouped-list'
import { MessageState } from '../ui/message-state'
import { NoResultsState } from '../ui/no-results-state'
import { ScreenScrollView } from '../ui/screen'
import { SearchField } from '../ui/text-field'

type Props = {
  kind: 'bookmarks' | 'history'
  isEmpty: boolean
  listSections: (query: string) => ListSection[]
  onOpenStartPage: () => void
}

export function SearchablePageList({
  kind,
  isEmpty,
  listSections,
  onOpenStartPage,
}: Props): ReactElement {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')

  if (isEmpty) {
    return (
      <ScreenScrollView>
        <MessageState
          icon={HOME_SCREEN_ICONS[kind]}
          title={t(`${kind}.empty.title`)}
          message={t(`${kind}.empty.message`)}
          action={{ label: t('home.findReading'), onPress: onOpenStartPage }}
        />
      </ScreenScrollView>
    )
  }
  return (
    <>
      <View className='px-4 pb-3'>
        <SearchField
          background='surface'
          label={t(`${kind}.search`)}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <GroupedList
        sections={listSections(query)}
        query={query}
        emptyState={
          <NoResultsState
            title={t('home.noMatches.title')}
            message={t('home.noMatches.message')}
            onClearSearch={() => setQuery('')}
          />
        }
      />
    </>
  )
}
