import type { VNode } from 'preact'

import type { SpeakSession } from '@/core/speech/speak-session'

import { Button } from '../ui/button'
import { Icon } from '../ui/icon'
import { stop, volumeHigh, volumeMediumOutline } from '../ui/icons'
import { PremiumLock } from '../ui/premium-lock'
import { useObservableState } from '../use-observable-state'
import { useViewState } from '../view-context'

type Props = {
  text: string
  speak: SpeakSession
  variant: 'tinted' | 'muted'
}

export function SpeakButton({ text, speak, variant }: Props): VNode {
  const { t } = useViewState()
  const state = useObservableState(speak)
  const status = state?.text === text ? state.status : null
  const idleIcon = variant === 'tinted' ? volumeHigh : volumeMediumOutline
  return (
    <Button
      aria-label={
        status ? t('speech.stopSpeaking') : t('speech.speak', { text })
      }
      aria-busy={status === 'loading'}
      className={`icon-button ${variant}`}
      onPress={() => speak.toggleText(text)}>
      <Icon icon={status ? stop : idleIcon} />
      <PremiumLock />
    </Button>
  )
}
