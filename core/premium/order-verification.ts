import type { ApiClient, ApiErrorCode } from '../api/api-client'
import { createFailure, createSuccess, type Result } from '../result'

export type VerificationError =
  'invalidOrderId' | 'orderRefused' | 'rateLimited' | 'serverUnreachable'

const API_ERRORS: Partial<Record<ApiErrorCode, VerificationError>> = {
  refused: 'invalidOrderId',
  rateLimited: 'rateLimited',
}

/** The form that is stored and shown. The server decides whether it is valid. */
export function normalizeOrderId(input: string): string {
  return input.normalize('NFKC').replace(/\s/g, '').toUpperCase()
}

export async function verifyOrder(
  api: Pick<ApiClient, 'verifyOrder'>,
  orderId: string,
): Promise<Result<void, VerificationError>> {
  const response = await api.verifyOrder(orderId)
  if (!response.ok) {
    return createFailure(API_ERRORS[response.error] ?? 'serverUnreachable')
  }
  return response.value.active
    ? createSuccess(undefined)
    : createFailure('orderRefused')
}
