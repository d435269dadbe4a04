import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { getPageId } from '@/core/browser/page-source'
import type { Suggestions } from '@/core/browser/suggestions'
import type { Visit } from '@/core/browser/visits'

import { DictionaryEmptyState } from '../dictionary/dictionary-empty-state'
import {
  type DictionaryRowProps,
  listDictionarySections,
} from '../dictionary/dictionary-sections'
import { BookmarkRow, PageRow, VisitRow } from '../history/page-rows'
import { GroupedList, type ListSection } from '../ui/grouped-list'
import { IconTile } from '../ui/icon'

export type AddressSuggestionsProps = DictionaryRowProps & {
  text: string
  suggestions: Suggestions
  onChangeText: (text: string) => void
  onOpenUrl: (url: string) => void
  onOpenVisit: (visit: Visit) => void
}

export function AddressSuggestions({
  text,
  suggestions: { url, bookmarks, visits, words },
  onChangeText,
  onOpenUrl,
  onOpenVisit,
  ...dictionaryProps
}: AddressSuggestionsProps): ReactElement {
  const { t } = useTranslation()

  const addressRow = url && (
    <PageRow
      key='address'
      leading={<IconTile name='globe-outline' />}
      title={url}
      detail={t('home.openAddress')}
      onOpen={() => onOpenUrl(url)}
    />
  )
  const sections: ListSection[] = [
    { key: 'address', rows: addressRow ? [addressRow] : [] },
    {
      key: 'bookmarks',
      title: t('home.screens.bookmarks'),
      rows: bookmarks.map((bookmark) => (
        <BookmarkRow
          key={bookmark.id}
          bookmark={bookmark}
          onOpen={() => onOpenUrl(bookmark.url)}
        />
      )),
    },
    {
      key: 'history',
      title: t('home.screens.history'),
      rows: visits.map((visit) => (
        <VisitRow
          key={getPageId(visit.page)}
          visit={visit}
          onOpen={() => onOpenVisit(visit)}
        />
      )),
    },
    ...listDictionarySections(words, dictionaryProps, {
      t,
      matchesTitle: t('home.screens.dictionary'),
    }),
  ]

  return (
    <GroupedList
      sections={sections}
      query={text}
      emptyState={
        <DictionaryEmptyState query={text} onChangeQuery={onChangeText} />
      }
    />
  )
}
