import type { VNode } from 'preact'

import type { PopupSession } from '@/core/reader/popup-session'
import type { PopupState } from '@/core/reader/popup-state'

import type { Reader } from '../reader'
import { Button } from '../ui/button'
import { Icon } from '../ui/icon'
import { headsetOutline } from '../ui/icons'
import { PremiumLock } from '../ui/premium-lock'
import { Hanzi } from '../ui/word'
import { useViewState } from '../view-context'

type Props = { state: PopupState; popup: PopupSession }

/** Renders nothing when there is no match to switch to. */
function MatchChips({ state, popup }: Props): VNode | null {
  const { t } = useViewState()
  if (state.matches.length < 2) return null
  return (
    <div role='radiogroup' aria-label={t('popup.matches')} className='chips'>
      {state.matches.map((match) => (
        <Button
          key={match.text}
          role='radio'
          aria-checked={match.text === state.selectedMatch.text}
          className='chip'
          onPress={() => popup.selectMatch(match)}>
          <Hanzi>{match.text}</Hanzi>
        </Button>
      ))}
    </div>
  )
}

export function MatchRow({
  state,
  reader,
}: {
  state: PopupState
  reader: Reader
}): VNode {
  const { t } = useViewState()
  return (
    <div className='match-row'>
      <MatchChips state={state} popup={reader.popup} />
      {!reader.isFrameWord() && (
        <Button
          className='text-button text-secondary'
          onPress={reader.readAloud.readFromLookup}>
          <Icon icon={headsetOutline} size={18} />
          {t('speech.readFromHere')}
          <PremiumLock />
        </Button>
      )}
    </div>
  )
}
