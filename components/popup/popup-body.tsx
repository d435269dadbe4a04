import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { PopupSession } from '@/core/reader/popup-session'
import type { PopupState } from '@/core/reader/popup-state'

import { WordRow } from '../word/word-row'
import { Definitions } from './definitions'
import { ExampleList } from './example-list'
import { MatchChips } from './match-chips'
import { PopupHeader } from './popup-header'
import { PopupSection } from './popup-section'
import { SavedSentence } from './saved-sentence'
import { SplitView } from './split-view'

type Props = {
  state: PopupState
  popup: PopupSession
  onOpenUrl: (url: string) => void
}

export function PopupBody({ state, popup, onOpenUrl }: Props): ReactElement {
  const { t } = useTranslation()
  const { content, origin, status, translation } = state
  const matchChips = <MatchChips {...state} onSelect={popup.selectMatch} />

  if (content.kind === 'split') {
    return (
      <SplitView
        content={content}
        matchChips={matchChips}
        onSelect={popup.selectMatch}
      />
    )
  }

  return (
    <>
      <PopupHeader content={content} />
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
          <ExampleList examples={content.examples} />
        </PopupSection>
      )}
    </>
  )
}
