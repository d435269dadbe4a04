import { z } from 'zod'

import { parseJson } from '../../common/parse-json.js'
import type { TimeSpan } from '../timing/voiced-spans.js'
import type { EngineProfile } from './engine-profile.js'

const wordTimestampsSchema = z.array(
  z.object({ start_ms: z.number(), end_ms: z.number() }),
)

function readTokenSpans(
  headers: Headers,
  speed: number,
): TimeSpan[] | undefined {
  const header = headers.get('X-Word-Timestamps')
  if (!header) return undefined
  // The engine reports the times of the audio before it applies `speed`.
  return parseJson(header, wordTimestampsSchema)?.map((timestamp) => ({
    startMs: timestamp.start_ms / speed,
    endMs: timestamp.end_ms / speed,
  }))
}

export function createQwen3Profile(options: {
  voice: string
  hasWordTimestamps: boolean
}): EngineProfile {
  return {
    // The engine omits the timestamps header above about 74 hanzi.
    segmentation: { unit: 'sentence', maxSyllableCount: 60 },
    bodyFields: {
      voice: options.voice,
      language: 'Chinese',
      task_type: 'CustomVoice',
      ...(options.hasWordTimestamps && { word_timestamps: true }),
    },
    isTruncated: (headers) => headers.get('X-Audio-Truncated') === 'true',
    readTokenSpans,
  }
}
