import type { SpeechEngine } from '../api/api-client'

export const SPEECH_ENGINES: SpeechEngine[] = ['kokoro', 'qwen3']

export const SPEECH_ENGINE_NAMES: Record<SpeechEngine, string> = {
  kokoro: 'Kokoro',
  qwen3: 'Qwen3',
}

export const SPEECH_SPEEDS = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2]

export function getOtherEngine(engine: SpeechEngine): SpeechEngine {
  return engine === 'kokoro' ? 'qwen3' : 'kokoro'
}

/** Gives `1.0×` or `0.75×`, with the decimal separator of `language`. */
export function formatSpeed(speed: number, language: string): string {
  const format = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 2,
  })
  return `${format.format(speed)}×`
}
