import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Settings } from '@/core/settings/settings-schema'
import {
  formatSpeed,
  SPEECH_ENGINE_NAMES,
  SPEECH_ENGINES,
  SPEECH_SPEEDS,
} from '@/core/speech/voice-options'

import { SegmentedRow } from '../ui/rows'
import { StepperRow } from '../ui/stepper-row'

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
    <StepperRow
      label={t('speech.speed')}
      isLocked={props.isLocked}
      valueText={formatSpeed(ttsSpeed, i18n.language)}
      decrement={{ label: t('speech.slower'), value: slowerSpeed }}
      increment={{ label: t('speech.faster'), value: fasterSpeed }}
      onChange={(speed) => props.onChange({ ttsSpeed: speed })}
    />
  )
}
