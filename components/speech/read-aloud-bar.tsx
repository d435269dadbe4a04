import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ReadAloudSession } from '@/core/speech/read-aloud-session'
import { cn } from '@/utils/cn'
import { useObservableState } from '@/utils/use-observable'

import { IconButton } from '../ui/icon-button'
import { ProgressBar } from '../ui/progress'
import { useCompactLayout } from '../ui/use-compact-layout'
import { PlaybackControls } from './playback-controls'
import { SpeechNoticeDialog } from './speech-notice-dialog'
import type { SpeechOptionsProps } from './speech-options'
import { EngineButton, SpeedButton } from './voice-buttons'

type ReadAloudBarProps = SpeechOptionsProps & {
  session: ReadAloudSession
  /** Whether the page above has the app's paper color. */
  isOnPaper: boolean
}

/** It sits below the page, not over it, so that it hides no text. */
export function ReadAloudBar({
  session,
  isOnPaper,
  ...options
}: ReadAloudBarProps): ReactElement {
  const { t } = useTranslation()
  const state = useObservableState(session)
  const isCompact = useCompactLayout()

  return (
    <>
      <SpeechNoticeDialog notice={session.notice} />
      {state && (
        <View
          className={cn(
            'items-center pb-2.5 pt-1.5',
            isCompact ? 'px-1' : 'px-3',
            isOnPaper ? 'bg-paper' : 'bg-background',
          )}>
          <View
            role='toolbar'
            aria-label={t('speech.readAloud')}
            className='w-full max-w-content overflow-hidden rounded-[20px] border border-border bg-surface'>
            <View className='flex-row items-center px-0.5 pb-1.5 pt-2'>
              <PlaybackControls session={session} state={state} />
              <EngineButton {...options} state={state} />
              <SpeedButton {...options} />
              <IconButton
                icon='close'
                color='muted'
                label={t('speech.close')}
                onPress={session.close}
              />
            </View>
            <ProgressBar
              label={t('speech.progress')}
              ratio={
                state.status === 'idle'
                  ? 1
                  : state.cursor / Math.max(1, state.sentenceCount)
              }
              className='h-[3px] rounded-none'
            />
          </View>
        </View>
      )}
    </>
  )
}
