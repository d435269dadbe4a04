import type { VNode } from 'preact'

import type { PopupSession } from '@/core/reader/popup-session'
import type { PopupState } from '@/core/reader/popup-state'

import { Button } from '../ui/button'
import { Hanzi } from '../ui/word'
import { useViewState } from '../view-context'

type Props = { state: PopupState; popup: PopupSession }

/** Renders nothing when there is no match to switch to. */
export function MatchChips({ state, popup }: Props): VNode | null {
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
