import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'

import type { SpeakSession } from '@/core/speech/speak-session'
import { cn } from '@/utils/cn'
import { useObservable, useObservableState } from '@/utils/use-observable'

import { Icon } from '../ui/icon'
import { PremiumLock } from '../ui/premium-lock'
import { Spinner } from '../ui/progress'

const STYLES = {
  headword: { icon: 'volume-high', color: 'onTint', fill: 'bg-tint' },
  example: {
    icon: 'volume-medium-outline',
    color: 'muted',
    fill: 'bg-surface',
  },
  speaking: { icon: 'stop', color: 'onTint', fill: 'bg-tint' },
} as const

type Props = {
  variant: 'headword' | 'example'
  text: string
  speak: SpeakSession
}

export function SpeakButton({ variant, text, speak }: Props): ReactElement {
  const { t } = useTranslation()
  const isLocked = useObservableState(speak.isLocked)
  const status = useObservable(speak, (state) =>
    state?.text === text ? state.status : null,
  )
  const { icon, color, fill } = STYLES[status ? 'speaking' : variant]

  return (
    <Pressable
      role='button'
      aria-label={
        status ? t('speech.stopSpeaking') : t('speech.speak', { text })
      }
      aria-busy={status === 'loading'}
      accessibilityHint={isLocked ? t('common.premiumFeature') : undefined}
      onPress={() => speak.toggleText(text)}
      className={cn(
        'size-11 items-center justify-center rounded-full active:opacity-60',
        fill,
      )}>
      {status === 'loading' ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} color={color} />
      )}
      {isLocked && (
        <PremiumLock
          className={cn(
            'absolute',
            variant === 'headword' ? '-right-1 -top-1' : 'right-0 top-0',
          )}
        />
      )}
    </Pressable>
  )
}
