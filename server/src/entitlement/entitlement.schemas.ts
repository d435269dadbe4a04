import { z } from 'zod'

import { INVALID_BODY_MESSAGE } from '../common/request.schemas.js'
import { orderIdSchema } from '../orders/order-id.js'

export const verificationRequestSchema = z
  .object(
    {
      orderId: orderIdSchema.describe(
        'Case, whitespace, full-width forms and a renewal suffix are ignored.',
      ),
    },
    INVALID_BODY_MESSAGE,
  )
  .meta({ id: 'VerificationRequest' })

export const verificationResponseSchema = z
  .object({ active: z.boolean() })
  .meta({ id: 'VerificationResponse' })

export type VerificationRequest = z.infer<typeof verificationRequestSchema>
export type VerificationResponse = z.infer<typeof verificationResponseSchema>
