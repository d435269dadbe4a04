import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { SpeakSession } from '@/core/speech/speak-session'
import { cn } from '@/utils/cn'
import { useObservable, useObservableState } from '@/utils/use-observable'

import { Icon, type IconName } from '../ui/icon'
import { Spinner } from '../ui/progress'

const VARIANTS = {
  tinted: { className: 'bg-tint', color: 'onTint' },
  neutral: { className: 'bg-fill', color: 'foreground' },
  plain: { className: 'bg-surface', color: 'muted' },
} as const

type RoundButtonProps = {
  variant: keyof typeof VARIANTS
  icon: IconName
  label: string
  isLocked: boolean
  isLoading?: boolean
  onPress: () => void
}

function RoundButton(props: RoundButtonProps): ReactElement {
  const { t } = useTranslation()
  const { variant, icon, label, isLocked, isLoading, onPress } = props
  const { className, color } = VARIANTS[variant]

  return (
    <Pressable
      role='button'
      aria-label={label}
      aria-busy={isLoading}
      accessibilityHint={isLocked ? t('common.premiumFeature') : undefined}
      onPress={() => onPress()}
      className={cn(
        'size-11 items-center justify-center rounded-full active:opacity-60',
        className,
      )}>
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} color={color} />
      )}
      {isLocked && (
        <View className='absolute right-0 top-0 size-4 items-center justify-center rounded-full bg-surface'>
          <Icon name='lock-closed' size={10} color='muted' />
        </View>
      )}
    </Pressable>
  )
}

type SpeakProps = { text: string; speak: SpeakSession }

export function SpeakButton({
  text,
  speak,
  variant,
}: SpeakProps & { variant: 'tinted' | 'plain' }): ReactElement {
  const { t } = useTranslation()
  const isLocked = useObservableState(speak.isLocked)
  const status = useObservable(speak, (state) =>
    state?.text === text ? state.status : 'idle',
  )
  const idleIcon =
    variant === 'tinted' ? 'volume-high' : 'volume-medium-outline'

  return (
    <RoundButton
      variant={status === 'idle' ? variant : 'tinted'}
      icon={status === 'idle' ? idleIcon : 'stop'}
      label={
        status === 'idle'
          ? t('speech.speak', { text })
          : t('speech.stopSpeaking')
      }
      isLocked={isLocked}
      isLoading={status === 'loading'}
      onPress={() => speak.toggleText(text)}
    />
  )
}

/** The buttons beside the headword. */
export function SpeechActions({
  text,
  speak,
  onReadFromHere,
}: SpeakProps & { onReadFromHere?: () => void }): ReactElement {
  const { t } = useTranslation()
  const isLocked = useObservableState(speak.isLocked)

  return (
    <View className='mt-1 flex-row gap-2'>
      {onReadFromHere && (
        <RoundButton
          variant='neutral'
          icon='headset-outline'
          label={t('speech.readFromHere')}
          isLocked={isLocked}
          onPress={onReadFromHere}
        />
      )}
      <SpeakButton variant='tinted' text={text} speak={speak} />
    </View>
  )
}
