import { FlashList, type FlashListRef } from '@shopify/flash-list'
import {
  type ReactElement,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { WordSnapshot } from '@/core/saved-words/schemas'
import { filterWords } from '@/core/saved-words/word-search'

import { NoResultsState } from '../ui/no-results-state'
import { ScreenScrollView } from '../ui/screen'
import { Divider } from '../ui/section'
import { SearchField } from '../ui/text-field'

/** FlashList's default would insert a restored first row above the viewport. */
const SCROLL_ANCHORING = { disabled: true }

type Props<Word> = {
  words: Word[]
  renderRow: (word: Word) => ReactElement
  /** Replaces the search field and the list while `words` is empty. */
  emptyState: ReactElement
}

export function SearchableWordList<Word extends WordSnapshot>({
  words,
  renderRow,
  emptyState,
}: Props<Word>): ReactElement {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const deferredQuery = useDeferredValue(query)
  const matches = useMemo(
    () => filterWords(words, deferredQuery),
    [words, deferredQuery],
  )

  const list = useRef<FlashListRef<Word>>(null)
  useEffect(() => {
    list.current?.scrollToTop({ animated: false })
  }, [deferredQuery])

  if (words.length === 0) {
    return <ScreenScrollView>{emptyState}</ScreenScrollView>
  }

  return (
    <>
      <View className='px-4 pb-2'>
        <SearchField
          label={t('words.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {matches.length > 0 ? (
        <FlashList
          ref={list}
          data={matches}
          keyExtractor={({ entryId }) => String(entryId)}
          renderItem={({ item }) => renderRow(item)}
          ItemSeparatorComponent={Divider}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyboardDismissMode='on-drag'
          keyboardShouldPersistTaps='handled'
        />
      ) : (
        <ScreenScrollView>
          <NoResultsState
            title={t('words.noMatches.title')}
            message={t('words.noMatches.message')}
            onClearSearch={() => setQuery('')}
          />
        </ScreenScrollView>
      )}
    </>
  )
}
