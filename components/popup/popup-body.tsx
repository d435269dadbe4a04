import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PopupState } from '@/core/reader/popup-state'
import type { PopupWithSpeech } from '@/core/speech/speak-session'
import { useObservableState } from '@/utils/use-observable'

import { WordRow } from '../word/word-row'
import { Definitions } from './definitions'
import { ExampleList } from './example-list'
import { MatchChips } from './match-chips'
import { PopupHeader } from './popup-header'
import { PopupSection } from './popup-section'
import { ReadFromHereButton } from './read-from-here-button'
import { SavedSentence } from './saved-sentence'
import { SplitView } from './split-view'

type Props = {
  state: PopupState
  popup: PopupWithSpeech
  onOpenUrl: (url: string) => void
  onReadFromHere?: () => void
}

export function PopupBody({
  state,
  popup,
  onOpenUrl,
  onReadFromHere,
}: Props): ReactElement {
  const { t } = useTranslation()
  const { content, origin, status, translation } = state
  const isSpeechLocked = useObservableState(popup.speak.isLocked)
  const chips = (state.matches.length > 1 || onReadFromHere) && (
    <View className='flex-row flex-wrap items-start justify-between gap-2'>
      <MatchChips {...state} onSelect={popup.selectMatch} />
      {onReadFromHere && (
        <ReadFromHereButton
          isLocked={isSpeechLocked}
          onPress={onReadFromHere}
        />
      )}
    </View>
  )

  if (content.kind === 'split') {
    return (
      <SplitView
        content={content}
        chips={chips}
        speak={popup.speak}
        onSelect={popup.selectMatch}
      />
    )
  }

  return (
    <>
      <PopupHeader content={content} speak={popup.speak} />
      <Definitions content={content} translation={translation} />
      {chips}
      {content.otherReadings.length > 0 && (
        <PopupSection title={t('popup.otherReadings')}>
          {content.otherReadings.map((reading) => (
            <WordRow
              key={reading.entryId}
              word={reading}
              onPress={() => popup.selectReading(reading.entryId)}
            />
          ))}
        </PopupSection>
      )}
      {!origin && status?.savedWord && (
        <SavedSentence savedWord={status.savedWord} onOpenUrl={onOpenUrl} />
      )}
      {content.examples.length > 0 && (
        <PopupSection>
          <ExampleList examples={content.examples} speak={popup.speak} />
        </PopupSection>
      )}
    </>
  )
}
