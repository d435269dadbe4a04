import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { PopupState } from '@/core/reader/popup-state'
import type { PopupWithSpeech } from '@/core/speech/speak-session'

import { WordRow } from '../word/word-row'
import { Definitions } from './definitions'
import { ExampleList } from './example-list'
import { MatchChips } from './match-chips'
import { PopupHeader } from './popup-header'
import { PopupSection } from './popup-section'
import { SavedSentence } from './saved-sentence'
import { SpeechActions } from './speech-actions'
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
  const matchChips = <MatchChips {...state} onSelect={popup.selectMatch} />
  const speechActions = (
    <SpeechActions
      text={content.kind === 'split' ? content.text : content.headword}
      speak={popup.speak}
      onReadFromHere={onReadFromHere}
    />
  )

  if (content.kind === 'split') {
    return (
      <SplitView
        content={content}
        matchChips={matchChips}
        actions={speechActions}
        onSelect={popup.selectMatch}
      />
    )
  }

  return (
    <>
      <PopupHeader content={content} actions={speechActions} />
      <Definitions content={content} translation={translation} />
      {matchChips}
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
