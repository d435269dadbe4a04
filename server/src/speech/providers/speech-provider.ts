import type {
  SpeechEngine,
  SpeechRequest,
  SpeechToken,
} from '../speech.schemas.js'

export interface SynthesizedSpeech {
  pcm: Buffer
  tokens: SpeechToken[]
}

export interface SpeechProvider {
  synthesizeSpeech(
    request: SpeechRequest,
    signal: AbortSignal,
  ): Promise<SynthesizedSpeech>
}

/** An engine that is not configured has no provider. */
export type SpeechProviders = Partial<Record<SpeechEngine, SpeechProvider>>

export const SPEECH_PROVIDERS = Symbol('SPEECH_PROVIDERS')
