import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type {
  ReadAloudSession,
  ReadAloudState,
} from '@/core/speech/read-aloud-session'

import { Icon } from '../ui/icon'
import { IconButton } from '../ui/icon-button'
import { Spinner } from '../ui/progress'

const MAIN_BUTTONS = {
  idle: { icon: 'refresh', labelKey: 'speech.replay' },
  loading: { icon: null, labelKey: 'speech.pause' },
  playing: { icon: 'pause', labelKey: 'speech.pause' },
  paused: { icon: 'play', labelKey: 'speech.play' },
  error: { icon: 'play', labelKey: 'speech.play' },
} as const

type Props = { session: ReadAloudSession; state: ReadAloudState }

export function PlaybackControls({ session, state }: Props): ReactElement {
  const { t } = useTranslation()
  const { status, cursor, sentenceCount } = state
  const { icon, labelKey } = MAIN_BUTTONS[status]
  const canSkip = sentenceCount > 0 && status !== 'idle'

  return (
    <View className='flex-row items-center'>
      <IconButton
        icon='play-skip-back'
        size={18}
        label={t('speech.previous')}
        isDisabled={!canSkip}
        onPress={() => session.skipSentence(-1)}
      />
      <Pressable
        role='button'
        aria-label={t(labelKey)}
        aria-busy={status === 'loading'}
        onPress={() => session.togglePlayback()}
        className='size-11 items-center justify-center rounded-full bg-accent active:opacity-70'>
        {icon ? (
          <Icon name={icon} color='onAccent' />
        ) : (
          <Spinner color='onAccent' />
        )}
      </Pressable>
      <IconButton
        icon='play-skip-forward'
        size={18}
        label={t('speech.next')}
        isDisabled={!canSkip || cursor === sentenceCount - 1}
        onPress={() => session.skipSentence(1)}
      />
    </View>
  )
}
