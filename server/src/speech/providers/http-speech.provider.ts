import { EngineFailedException } from '../../upstream/upstream.exceptions.js'
import {
  postJson,
  type UpstreamEndpoint,
  type UpstreamResponse,
} from '../../upstream/upstream-http.js'
import { BYTES_PER_SAMPLE, createSilence, getDurationMs } from '../audio/pcm.js'
import type { SpeechRequest, SpeechToken } from '../speech.schemas.js'
import { splitSegments } from '../timing/segments.js'
import { joinTokens, tokenizeText } from '../timing/text-tokens.js'
import { alignTokens } from '../timing/token-timing.js'
import type { EngineProfile } from './engine-profile.js'
import type { SpeechProvider, SynthesizedSpeech } from './speech-provider.js'

const PAUSE_MS = 200
const AUDIO_CONTENT_TYPE_PATTERN = /^(audio\/|application\/octet-stream)/i

/** The speech of a text with nothing to pronounce, such as "……". */
export function createPause(text: string): SynthesizedSpeech {
  return {
    pcm: createSilence(PAUSE_MS),
    tokens: [{ text, start: 0, end: PAUSE_MS }],
  }
}

function concatenateSpeech(parts: SynthesizedSpeech[]): SynthesizedSpeech {
  const tokens: SpeechToken[] = []
  let byteOffset = 0
  for (const part of parts) {
    const offsetMs = getDurationMs(byteOffset)
    for (const { text, start, end } of part.tokens) {
      tokens.push({ text, start: start + offsetMs, end: end + offsetMs })
    }
    byteOffset += part.pcm.length
  }
  return { pcm: Buffer.concat(parts.map((part) => part.pcm)), tokens }
}

/**
 * Calls an OpenAI-compatible speech endpoint once per clause or sentence, so
 * that the error of estimated timings resets at each one.
 */
export class HttpSpeechProvider implements SpeechProvider {
  constructor(
    private readonly endpoint: UpstreamEndpoint,
    private readonly profile: EngineProfile,
  ) {}

  async synthesizeSpeech(
    { text, speed }: SpeechRequest,
    signal: AbortSignal,
  ): Promise<SynthesizedSpeech> {
    const { profile } = this
    const segments = splitSegments(tokenizeText(text), profile.segmentation)
    if (segments.length === 0) return createPause(text)

    const segmentTexts = segments.map((tokens) => joinTokens(tokens).trim())
    const inputs = profile.prepareInputs?.(segmentTexts) ?? segmentTexts
    const parts: SynthesizedSpeech[] = []
    for (const [index, tokens] of segments.entries()) {
      const input = inputs[index]
      const response = await postJson(
        this.endpoint,
        { ...profile.bodyFields, input, speed, response_format: 'pcm' },
        signal,
      )
      const pcm = this.readPcm(response)
      const engineSpans = profile.readTokenSpans?.(response.headers, speed)
      parts.push({ pcm, tokens: alignTokens(tokens, pcm, engineSpans) })
    }
    return concatenateSpeech(parts)
  }

  private readPcm({ headers, body }: UpstreamResponse): Buffer {
    const { engineName } = this.endpoint
    if (!AUDIO_CONTENT_TYPE_PATTERN.test(headers.get('Content-Type') ?? '')) {
      throw new EngineFailedException(engineName, 'Content-Type is not audio')
    }
    if (body.length === 0 || body.length % BYTES_PER_SAMPLE !== 0) {
      throw new EngineFailedException(
        engineName,
        `expected 16-bit samples, received ${body.length} bytes`,
      )
    }
    if (this.profile.isTruncated?.(headers)) {
      throw new EngineFailedException(engineName, 'audio is truncated')
    }
    return body
  }
}
