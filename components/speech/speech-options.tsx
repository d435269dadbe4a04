import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Settings } from '@/core/settings/settings-schema'
import {
  formatSpeed,
  SPEECH_ENGINE_NAMES,
  SPEECH_ENGINES,
  SPEECH_SPEEDS,
} from '@/core/speech/voice-options'

import { IconButton } from '../ui/icon-button'
import { Row, SegmentedRow } from '../ui/rows'
import { Text } from '../ui/text'

type VoiceSettings = Pick<Settings, 'ttsEngine' | 'ttsSpeed'>

export type SpeechOptionsProps = {
  settings: VoiceSettings
  onChange: (patch: Partial<VoiceSettings>) => void
}

type RowProps = SpeechOptionsProps & { isLocked?: boolean }

const ENGINE_OPTIONS = SPEECH_ENGINES.map((engine) => ({
  value: engine,
  label: SPEECH_ENGINE_NAMES[engine],
}))

export function SpeechEngineRow(props: RowProps): ReactElement {
  const { t } = useTranslation()
  return (
    <SegmentedRow
      label={t('speech.engine')}
      isLocked={props.isLocked}
      options={ENGINE_OPTIONS}
      value={props.settings.ttsEngine}
      onChange={(ttsEngine) => props.onChange({ ttsEngine })}
    />
  )
}

export function SpeechSpeedRow(props: RowProps): ReactElement {
  const { t, i18n } = useTranslation()
  const { ttsSpeed } = props.settings
  const slowerSpeed = SPEECH_SPEEDS.findLast((speed) => speed < ttsSpeed)
  const fasterSpeed = SPEECH_SPEEDS.find((speed) => speed > ttsSpeed)

  return (
    <Row label={t('speech.speed')} isLocked={props.isLocked}>
      <View className='flex-row items-center rounded-field bg-fill'>
        <IconButton
          icon='remove'
          size={20}
          label={t('speech.slower')}
          isDisabled={!slowerSpeed}
          onPress={() => props.onChange({ ttsSpeed: slowerSpeed })}
        />
        <Text
          aria-live='polite'
          size='secondary'
          font='semibold'
          className='min-w-14 text-center'>
          {formatSpeed(ttsSpeed, i18n.language)}
        </Text>
        <IconButton
          icon='add'
          size={20}
          label={t('speech.faster')}
          isDisabled={!fasterSpeed}
          onPress={() => props.onChange({ ttsSpeed: fasterSpeed })}
        />
      </View>
    </Row>
  )
}
