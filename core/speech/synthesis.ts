import type { SpeechResponse } from '../api/api-client'
import { createFailure, createSuccess } from '../result'
import type { SpeechChunk } from './speech-chunks'
import type { SpeechHost, SpeechResult } from './speech-host'
import { applyTimeout } from './timeout'
import { buildUtterance, type Utterance } from './utterance'

/** The server keeps audio for 10 minutes; the rest is time to play it. */
export const AUDIO_LIFETIME_MS = 9 * 60_000

type Synthesis = SpeechResponse & {
  utterance: Utterance
  latencyMs: number
}

export type SynthesisRequest = {
  chunk: SpeechChunk
  /** Never rejects. */
  result: Promise<SpeechResult<Synthesis>>
  getStatus: () => 'pending' | 'ready' | 'expired' | 'failed'
  /** Aborts the request, or marks its reply as failed. */
  discard: () => void
}

type Options = {
  host: SpeechHost
  text: string
  chunk: SpeechChunk
  /** The request is sent when this one has settled. */
  predecessor: SynthesisRequest | undefined
}

async function synthesizeText(
  host: SpeechHost,
  text: string,
  signal: AbortSignal,
): Promise<SpeechResult<Synthesis>> {
  const startTime = Date.now()
  const utterance = buildUtterance(text, await host.findWordRanges(text))
  const { ttsEngine, ttsSpeed } = host.preferences.getState().settings
  const result = await host.synthesizeSpeech(
    { text: utterance.text, engine: ttsEngine, speed: ttsSpeed },
    { signal },
  )
  if (result.ok) {
    const latencyMs = Date.now() - startTime
    return createSuccess({ ...result.value, utterance, latencyMs })
  }
  const { error } = result
  return createFailure(
    error === 'timeout' || error === 'unreachable' ? error : 'unavailable',
  )
}

export function requestSynthesis(options: Options): SynthesisRequest {
  const { host, text, chunk, predecessor } = options
  const controller = new AbortController()
  const expiryTime = Date.now() + AUDIO_LIFETIME_MS
  let status: 'pending' | 'ready' | 'failed' = 'pending'

  async function sendRequest(): Promise<SpeechResult<Synthesis>> {
    await predecessor?.result
    if (controller.signal.aborted) return createFailure('timeout')
    const chunkText = text.slice(chunk.startOffset, chunk.endOffset)
    const result = await applyTimeout(
      // In the extension, a call rejects when the background script is gone.
      synthesizeText(host, chunkText, controller.signal).catch(() =>
        createFailure('unavailable'),
      ),
      controller,
    )
    status = result.ok ? 'ready' : 'failed'
    return result
  }

  return {
    chunk,
    result: sendRequest(),
    discard: () => controller.abort(),

    getStatus() {
      if (controller.signal.aborted) return 'failed'
      return Date.now() < expiryTime ? status : 'expired'
    },
  }
}
