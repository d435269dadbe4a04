import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PopupMatch, SplitContent } from '@/core/reader/popup-model'
import type { SpeakSession } from '@/core/speech/speak-session'

import { Text } from '../ui/text'
import { UnknownCharacterRow } from '../word/unknown-character-row'
import { WordRow } from '../word/word-row'
import { Headword } from './popup-header'

const ROW_CLASSES = 'border-t border-border'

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
        {content.characters.map(({ match, summary }) =>
          summary ? (
            <WordRow
              key={match.startOffset}
              className={ROW_CLASSES}
              word={summary}
              onPress={() => onSelect(match)}
            />
          ) : (
            <UnknownCharacterRow
              key={match.startOffset}
              className={ROW_CLASSES}
              character={match.text}
            />
          ),
        )}
      </View>
    </>
  )
}
