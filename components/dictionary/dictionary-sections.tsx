import type { TFunction } from 'i18next'
import type { ReactElement } from 'react'

import type { DictWord } from '@/core'
import type { DictionaryResults } from '@/core/browser/dictionary-search'
import { type DisplaySettings, summarizeWord } from '@/core/reader/word-summary'

import type { ListSection } from '../ui/grouped-list'
import { IconTile } from '../ui/icon'
import { LinkRow } from '../ui/rows'
import { UnknownCharacterRow } from '../word/unknown-character-row'
import { WordRow } from '../word/word-row'

export type DictionaryRowProps = {
  settings: DisplaySettings
  onOpenWord: (word: DictWord) => void
  onReadAsText: () => void
}

/** The results as the Dictionary screen and the address bar both list them. */
export function listDictionarySections(
  results: DictionaryResults,
  { settings, onOpenWord, onReadAsText }: DictionaryRowProps,
  { t, matchesTitle }: { t: TFunction; matchesTitle?: string },
): ListSection[] {
  const renderWord = (word: DictWord, index: number): ReactElement => (
    <WordRow
      key={index}
      className='px-4'
      word={summarizeWord(word, settings)}
      onPress={() => onOpenWord(word)}
    />
  )
  const readAsTextRow = (
    <LinkRow
      key='readAsText'
      label={t('dictionarySearch.readAsText')}
      description={t('dictionarySearch.readAsTextHint')}
      leading={<IconTile name='reader-outline' />}
      onPress={onReadAsText}
    />
  )

  return [
    { key: 'text', rows: results.canReadAsText ? [readAsTextRow] : [] },
    {
      key: 'matches',
      title: matchesTitle,
      rows: results.matches.map(renderWord),
    },
    {
      key: 'segments',
      title: t('dictionarySearch.segments'),
      rows: results.segments.map(renderWord),
    },
    {
      key: 'characters',
      title: t('popup.noEntry'),
      rows: results.characters.map(({ text, word }, index) =>
        word ? (
          renderWord(word, index)
        ) : (
          <UnknownCharacterRow key={index} className='px-4' character={text} />
        ),
      ),
    },
  ]
}
