import { STATUS_CODES } from 'node:http'

import { applyDecorators } from '@nestjs/common'
import { ApiResponse } from '@nestjs/swagger'
import { z } from 'zod'

const errorResponseSchema = z
  .object({
    statusCode: z.int(),
    error: z.string().describe('The HTTP reason phrase.'),
    message: z.string().describe('The cause. Names each invalid field.'),
  })
  .meta({ id: 'ErrorResponse' })

export type ErrorResponse = z.infer<typeof errorResponseSchema>

export function createErrorResponse(
  statusCode: number,
  message: string,
): ErrorResponse {
  return { statusCode, error: STATUS_CODES[statusCode] ?? 'Error', message }
}

/** Documents the error statuses of a route in the OpenAPI file. */
export function ApiErrorResponses(...statusCodes: number[]): MethodDecorator {
  return applyDecorators(
    ...statusCodes.map((status) =>
      ApiResponse({
        status,
        description: STATUS_CODES[status],
        standardSchema: errorResponseSchema,
      }),
    ),
  )
}
