import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PopupMatch, SplitContent } from '@/core/reader/popup-model'
import type { SpeakSession } from '@/core/speech/speak-session'

import { Text } from '../ui/text'
import { WordRow } from '../word/word-row'
import { Headword } from './popup-header'

type Props = {
  content: SplitContent
  chips: ReactNode
  speak: SpeakSession
  onSelect: (match: PopupMatch) => void
}

export function SplitView({
  content,
  chips,
  speak,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <View>
        <Headword text={content.text} speak={speak} />
        <Text size='secondary' color='muted'>
          {t('popup.noEntry')}
        </Text>
      </View>
      {chips}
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
