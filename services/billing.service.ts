import type { Billing } from '@/core/premium/billing'

export type { Billing }

/**
 * The app includes no billing library, so it cannot sell. A restore needs no
 * store, because the server verifies the order ID.
 */
export function createStoreBilling(): Billing {
  return {
    purchase: async () => ({ status: 'failed', error: 'billingUnavailable' }),
    restore: async (orderId) => ({ status: 'purchased', orderId }),
    onState: () => () => undefined,
  }
}
