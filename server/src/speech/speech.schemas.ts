import { z } from 'zod'

import {
  INVALID_BODY_MESSAGE,
  requestTextSchema,
} from '../common/request.schemas.js'

const speechEngineSchema = z
  .enum(['kokoro', 'qwen3'])
  .meta({ id: 'SpeechEngine' })

export const speechRequestSchema = z
  .object(
    {
      text: requestTextSchema,
      engine: speechEngineSchema,
      speed: z.number().min(0.5).max(2),
    },
    INVALID_BODY_MESSAGE,
  )
  .meta({ id: 'SpeechRequest' })

const audioTimeSchema = z
  .int()
  .nonnegative()
  .describe('Milliseconds from the start of the audio.')

const speechTokenSchema = z
  .object({ text: z.string(), start: audioTimeSchema, end: audioTimeSchema })
  .meta({ id: 'SpeechToken' })

export const speechResponseSchema = z
  .object({
    audioUrl: z
      .string()
      .describe(
        'Path of a WAV file under the base URL. Expires in 10 minutes.',
      ),
    tokens: z
      .array(speechTokenSchema)
      .describe('In order. Their texts concatenate to the request text.'),
  })
  .meta({ id: 'SpeechResponse' })

export type SpeechEngine = z.infer<typeof speechEngineSchema>
export type SpeechRequest = z.infer<typeof speechRequestSchema>
export type SpeechToken = z.infer<typeof speechTokenSchema>
export type SpeechResponse = z.infer<typeof speechResponseSchema>
