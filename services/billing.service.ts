import { createFailure, type Result } from '@/core/result'

export type Billing = {
  /** Resolves to the order ID of a completed purchase. */
  purchase: () => Promise<Result<string, 'unavailable'>>
}

export function createStoreBilling(): Billing {
  return { purchase: async () => createFailure('unavailable') }
}
