import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { DictionaryResults } from '@/core/browser/dictionary-search'

import { GroupedList } from '../ui/grouped-list'
import { SearchField } from '../ui/text-field'
import { DictionaryEmptyState } from './dictionary-empty-state'
import {
  type DictionaryRowProps,
  listDictionarySections,
} from './dictionary-sections'

type Props = DictionaryRowProps & {
  query: string
  /** A query from the address bar is complete, so the keyboard stays closed. */
  hasInitialQuery: boolean
  results: DictionaryResults
  onChangeQuery: (query: string) => void
  onFocus: () => void
}

export function DictionarySearch({
  query,
  hasInitialQuery,
  results,
  onChangeQuery,
  onFocus,
  ...rowProps
}: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <View className='px-4 pb-3'>
        <SearchField
          autoFocus={!hasInitialQuery}
          background='surface'
          label={t('dictionarySearch.label')}
          value={query}
          onChangeText={onChangeQuery}
          onFocus={() => onFocus()}
        />
      </View>
      <GroupedList
        sections={listDictionarySections(results, rowProps, { t })}
        query={query}
        emptyState={
          <DictionaryEmptyState query={query} onChangeQuery={onChangeQuery} />
        }
      />
    </>
  )
}
