import { z } from 'zod'

import {
  INVALID_BODY_MESSAGE,
  requestTextSchema,
} from '../common/request.schemas.js'
import { TRANSLATION_LANGUAGES } from './translation-languages.js'

export const translationRequestSchema = z
  .object(
    {
      entryId: z.int().nonnegative(),
      text: requestTextSchema.describe('The English definition.'),
      lang: z.enum(TRANSLATION_LANGUAGES).meta({ id: 'TranslationLanguage' }),
      headword: z
        .string()
        .min(1)
        .max(64)
        .optional()
        .describe('The Chinese word, which selects the sense of the text.'),
    },
    INVALID_BODY_MESSAGE,
  )
  .meta({ id: 'TranslationRequest' })

export const translationResponseSchema = z
  .object({ text: z.string() })
  .meta({ id: 'TranslationResponse' })

export type TranslationRequest = z.infer<typeof translationRequestSchema>
export type TranslationResponse = z.infer<typeof translationResponseSchema>
