import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { containsHan } from '@/core/text/han'

import { MessageState } from '../ui/message-state'
import { NoResultsState } from '../ui/no-results-state'
import { Text } from '../ui/text'

const EXAMPLE_QUERIES = ['学习', 'pengyou', 'mǎi', 'tea']

type Props = { query: string; onChangeQuery: (query: string) => void }

/** Examples to try before the first letter, and advice when nothing matches. */
export function DictionaryEmptyState({
  query,
  onChangeQuery,
}: Props): ReactElement {
  const { t } = useTranslation()
  if (query.trim()) {
    return (
      <NoResultsState
        title={t('dictionarySearch.noResults.title')}
        message={t('dictionarySearch.noResults.message')}
        onClearSearch={() => onChangeQuery('')}
      />
    )
  }
  return (
    <View className='pt-4'>
      <MessageState
        icon='book-outline'
        title={t('dictionarySearch.intro.title')}
        message={t('dictionarySearch.intro.message')}
      />
      <View className='-mt-4 flex-row flex-wrap justify-center gap-2'>
        {EXAMPLE_QUERIES.map((example) => (
          <Pressable
            key={example}
            role='button'
            onPress={() => onChangeQuery(example)}
            className='min-h-touch justify-center rounded-full bg-surface px-4 active:opacity-60'>
            <Text
              font={containsHan(example) ? 'hanzi' : 'medium'}
              color='accent'>
              {example}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  )
}
