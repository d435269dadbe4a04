import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { type DisplaySettings, summarizeWord } from '@/core/reader/word-summary'
import { toDictWord } from '@/core/saved-words/saved-word'
import type { KnownWord } from '@/core/saved-words/schemas'

import { IconButton } from '../ui/icon-button'
import { MessageState } from '../ui/message-state'
import { WordRow } from '../word/word-row'
import { SearchableWordList } from './searchable-word-list'

type Props = {
  words: KnownWord[]
  settings: DisplaySettings
  onOpen: (word: KnownWord) => void
  onUnmark: (word: KnownWord) => void
  onStartReading: () => void
}

export function KnownWordList({
  words,
  settings,
  onOpen,
  onUnmark,
  onStartReading,
}: Props): ReactElement {
  const { t } = useTranslation()

  function renderRow(word: KnownWord): ReactElement {
    const summary = summarizeWord(toDictWord(word), settings)
    return (
      <View className='flex-row items-center gap-1 pl-4 pr-2'>
        <WordRow
          word={summary}
          className='flex-1'
          onPress={() => onOpen(word)}
        />
        <IconButton
          icon='remove-circle-outline'
          color='muted'
          label={t('knownWords.unmark', { headword: summary.headword })}
          onPress={() => onUnmark(word)}
        />
      </View>
    )
  }

  return (
    <SearchableWordList
      words={words}
      renderRow={renderRow}
      emptyState={
        <MessageState
          icon='checkmark-done-outline'
          title={t('knownWords.empty.title')}
          message={t('knownWords.empty.message')}
          action={{ label: t('words.startReading'), onPress: onStartReading }}
        />
      }
    />
  )
}
