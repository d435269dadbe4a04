import type { VNode } from 'preact'

import type {
  ReadAloudSession,
  ReadAloudState,
} from '@/core/speech/read-aloud-session'

import { Button } from '../ui/button'
import { Icon } from '../ui/icon'
import {
  pause,
  play,
  playSkipBack,
  playSkipForward,
  refresh,
} from '../ui/icons'
import { useViewState } from '../view-context'

const MAIN_BUTTONS = {
  idle: { icon: refresh, labelKey: 'speech.replay' },
  loading: { icon: pause, labelKey: 'speech.pause' },
  playing: { icon: pause, labelKey: 'speech.pause' },
  paused: { icon: play, labelKey: 'speech.play' },
  error: { icon: play, labelKey: 'speech.play' },
} as const

type Props = { session: ReadAloudSession; state: ReadAloudState }

export function PlaybackControls({ session, state }: Props): VNode {
  const { t } = useViewState()
  const { status, cursor, sentenceCount } = state
  const { icon, labelKey } = MAIN_BUTTONS[status]
  const canSkip = sentenceCount > 0 && status !== 'idle'

  return (
    <>
      <Button
        aria-label={t('speech.previous')}
        className='icon-button'
        disabled={!canSkip}
        onPress={() => session.skipSentence(-1)}>
        <Icon icon={playSkipBack} size={18} />
      </Button>
      <Button
        aria-label={t(labelKey)}
        aria-busy={status === 'loading'}
        className='icon-button primary'
        onPress={session.togglePlayback}>
        <Icon icon={icon} />
      </Button>
      <Button
        aria-label={t('speech.next')}
        className='icon-button'
        disabled={!canSkip || cursor === sentenceCount - 1}
        onPress={() => session.skipSentence(1)}>
        <Icon icon={playSkipForward} size={18} />
      </Button>
    </>
  )
}
