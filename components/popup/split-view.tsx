import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PopupMatch, SplitContent } from '@/core/reader/popup-model'

import { Text } from '../ui/text'
import { WordRow } from '../word/word-row'
import { Headword } from './popup-header'

type Props = {
  content: SplitContent
  matchChips: ReactNode
  actions: ReactNode
  onSelect: (match: PopupMatch) => void
}

export function SplitView({
  content,
  matchChips,
  actions,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <View>
        <Headword text={content.text} actions={actions} />
        <Text size='secondary' color='muted'>
          {t('popup.noEntry')}
        </Text>
      </View>
      {matchChips}
      <View>
        {content.characters.map(({ match, summary }) => (
          <WordRow
            key={match.startOffset}
            className='border-t border-border'
            disabled={!summary}
            onPress={() => onSelect(match)}
            word={
              summary ?? {
                headword: match.text,
                syllables: [],
                gloss: t('popup.noCharacterEntry'),
                hskLevel: null,
              }
            }
          />
        ))}
      </View>
    </>
  )
}
