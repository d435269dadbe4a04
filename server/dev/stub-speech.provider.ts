import { setTimeout } from 'node:timers/promises'

import { z } from 'zod'

import { createSilence } from '../src/speech/audio/pcm.js'
import { createPause } from '../src/speech/providers/http-speech.provider.js'
import type {
  SpeechProvider,
  SynthesizedSpeech,
} from '../src/speech/providers/speech-provider.js'
import type { SpeechRequest } from '../src/speech/speech.schemas.js'
import { tokenizeText } from '../src/speech/timing/text-tokens.js'
import { EngineFailedException } from '../src/upstream/upstream.exceptions.js'

/** Four syllables a second, the pace of Mandarin read aloud. */
const TOKEN_DURATION_MS = 250

export const stubSpeechSettingsSchema = z.strictObject({
  isFailing: z.boolean(),
  /** Seconds of delay per second of audio. */
  realTimeFactor: z.number().min(0).max(1000),
})

export type StubSpeechSettings = z.infer<typeof stubSpeechSettingsSchema>

/** Returns silence with evenly spaced tokens. */
export class StubSpeechProvider implements SpeechProvider {
  settings: StubSpeechSettings = { isFailing: false, realTimeFactor: 0 }

  async synthesizeSpeech(
    { text, engine, speed }: SpeechRequest,
    signal: AbortSignal,
  ): Promise<SynthesizedSpeech> {
    const { isFailing, realTimeFactor } = this.settings
    if (isFailing) throw new EngineFailedException(engine, 'isFailing is true')
    const tokens = tokenizeText(text)
    if (tokens.length === 0) return createPause(text)

    const tokenMs = Math.round(TOKEN_DURATION_MS / speed)
    const durationMs = tokens.length * tokenMs
    await setTimeout(durationMs * realTimeFactor, undefined, { signal })
    return {
      pcm: createSilence(durationMs),
      tokens: tokens.map((token, index) => ({
        text: token.text,
        start: index * tokenMs,
        end: (index + 1) * tokenMs,
      })),
    }
  }
}
