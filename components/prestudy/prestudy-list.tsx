import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet'
import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { PrestudyWord } from '@/core/reader/build-prestudy'

import { Icon } from '../ui/icon'
import { Divider } from '../ui/section'
import { Text } from '../ui/text'
import { WordRow } from '../word/word-row'

type RowActions = {
  onReveal: (word: PrestudyWord) => void
  onToggleSaved: (word: PrestudyWord) => void
}

function PrestudyRow({
  word,
  onReveal,
  onToggleSaved,
}: RowActions & { word: PrestudyWord }): ReactElement {
  const { t } = useTranslation()
  return (
    <View className='flex-row items-center pl-5 pr-2'>
      <WordRow
        word={word}
        className='flex-1'
        accessibilityHint={t('prestudy.showOnPage')}
        onPress={() => onReveal(word)}
      />
      <Text size='label' color='muted' className='min-w-8 text-right'>
        {t('prestudy.occurrenceCount', { value: word.occurrenceCount })}
      </Text>
      <Pressable
        role='checkbox'
        aria-label={t('prestudy.saveWord', { headword: word.headword })}
        aria-checked={word.isSaved}
        onPress={() => onToggleSaved(word)}
        className='size-12 items-center justify-center active:opacity-50'>
        <Icon
          name={word.isSaved ? 'bookmark' : 'bookmark-outline'}
          color='accent'
        />
      </Pressable>
    </View>
  )
}

export function PrestudyList({
  words,
  ...actions
}: RowActions & { words: PrestudyWord[] }): ReactElement {
  const insets = useSafeAreaInsets()
  const SheetScrollView = useBottomSheetScrollableCreator()
  return (
    <FlashList
      data={words}
      keyExtractor={(word) => String(word.entryId)}
      renderItem={({ item }) => <PrestudyRow word={item} {...actions} />}
      ItemSeparatorComponent={Divider}
      renderScrollComponent={SheetScrollView}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  )
}
