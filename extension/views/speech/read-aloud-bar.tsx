import type { VNode } from 'preact'
import { useState } from 'preact/hooks'

import type { ReadAloudState } from '@/core/speech/read-aloud-session'
import {
  formatSpeed,
  getOtherEngine,
  SPEECH_ENGINE_NAMES,
  SPEECH_SPEEDS,
} from '@/core/speech/voice-options'
import { formatSpeechStatus } from '@/i18n/format-speech-status'

import type { SpeechSessions } from '../reader'
import { Button } from '../ui/button'
import { Icon } from '../ui/icon'
import { close } from '../ui/icons'
import { OptionMenu } from '../ui/option-menu'
import { useViewState } from '../view-context'
import { PlaybackControls } from './playback-controls'

/** The height of `.read-aloud-bar` with its margins. */
export const READ_ALOUD_BAR_HEIGHT = 104

type Props = { state: ReadAloudState; speech: SpeechSessions }

export function ReadAloudBar({ state, speech }: Props): VNode {
  const { t, settings } = useViewState()
  const { readAloud, updateSettings } = speech
  const { ttsEngine, ttsSpeed, uiLang } = settings
  const [isSpeedMenuOpen, setIsSpeedMenuOpen] = useState(false)
  const otherEngine = getOtherEngine(ttsEngine)
  const speed = formatSpeed(ttsSpeed, uiLang)

  return (
    <>
      <div
        role='toolbar'
        aria-label={t('speech.readAloud')}
        className='read-aloud-bar'>
        <PlaybackControls session={readAloud} state={state} />
        <Button
          aria-label={t('speech.switchEngine', {
            engine: SPEECH_ENGINE_NAMES[ttsEngine],
            otherEngine: SPEECH_ENGINE_NAMES[otherEngine],
          })}
          className='grow'
          onPress={() => updateSettings({ ttsEngine: otherEngine })}>
          <strong className='truncate text-secondary'>
            {SPEECH_ENGINE_NAMES[ttsEngine]}
          </strong>
          <span
            className={`truncate text-label ${state.status === 'error' ? 'danger' : 'muted'}`}>
            {formatSpeechStatus(state, t)}
          </span>
        </Button>
        <Button
          aria-label={t('speech.changeSpeed', { speed })}
          className='chip text-label semibold'
          onPress={() => setIsSpeedMenuOpen(true)}>
          {speed}
        </Button>
        <Button
          aria-label={t('speech.close')}
          className='icon-button muted'
          onPress={readAloud.close}>
          <Icon icon={close} />
        </Button>
        <progress
          aria-label={t('speech.progress')}
          value={
            state.status === 'idle'
              ? 1
              : state.cursor / Math.max(1, state.sentenceCount)
          }
        />
      </div>
      {isSpeedMenuOpen && (
        <OptionMenu
          title={t('speech.speed')}
          options={SPEECH_SPEEDS.map((value) => ({
            value,
            label: formatSpeed(value, uiLang),
          }))}
          value={ttsSpeed}
          onSelect={(value) => updateSettings({ ttsSpeed: value })}
          onClose={() => setIsSpeedMenuOpen(false)}
        />
      )}
    </>
  )
}
