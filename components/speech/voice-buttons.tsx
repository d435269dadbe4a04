import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { ReadAloudState } from '@/core/speech/read-aloud-session'
import {
  formatSpeed,
  getOtherEngine,
  SPEECH_ENGINE_NAMES,
} from '@/core/speech/voice-options'
import { formatSpeechStatus } from '@/i18n/format-speech-status'

import { MenuSheet } from '../ui/menu-sheet'
import { Text } from '../ui/text'
import {
  SpeechEngineRow,
  type SpeechOptionsProps,
  SpeechSpeedRow,
} from './speech-options'

/** The bar keeps its six controls on one line. */
const MAX_FONT_SCALE = 1.2

/** Shows the engine above the position, and switches it on a tap. */
export function EngineButton({
  settings: { ttsEngine },
  state,
  onChange,
}: SpeechOptionsProps & { state: ReadAloudState }): ReactElement {
  const { t } = useTranslation()
  const otherEngine = getOtherEngine(ttsEngine)

  return (
    <Pressable
      role='button'
      aria-label={t('speech.switchEngine', {
        engine: SPEECH_ENGINE_NAMES[ttsEngine],
        otherEngine: SPEECH_ENGINE_NAMES[otherEngine],
      })}
      onPress={() => onChange({ ttsEngine: otherEngine })}
      className='min-h-touch flex-1 justify-center active:opacity-60'>
      <Text
        size='secondary'
        font='semibold'
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {SPEECH_ENGINE_NAMES[ttsEngine]}
      </Text>
      <Text
        size='label'
        color={state.status === 'error' ? 'danger' : 'muted'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatSpeechStatus(state, t)}
      </Text>
    </Pressable>
  )
}

/** Shows the speed, and opens the voice options. */
export function SpeedButton(props: SpeechOptionsProps): ReactElement {
  const { t, i18n } = useTranslation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const speed = formatSpeed(props.settings.ttsSpeed, i18n.language)

  return (
    <>
      <Pressable
        role='button'
        aria-label={t('speech.changeSpeed', { speed })}
        onPress={() => setIsSheetOpen(true)}
        className='min-h-touch justify-center active:opacity-60'>
        <View className='rounded-full bg-fill px-2.5 py-2'>
          <Text
            size='label'
            font='semibold'
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {speed}
          </Text>
        </View>
      </Pressable>
      {isSheetOpen && (
        <MenuSheet
          title={t('speech.readAloud')}
          onClose={() => setIsSheetOpen(false)}>
          <SpeechSpeedRow {...props} />
          <SpeechEngineRow {...props} />
        </MenuSheet>
      )}
    </>
  )
}
