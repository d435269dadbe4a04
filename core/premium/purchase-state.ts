import type { Entitlement } from '../settings/entitlement'
import type { BillingError } from './billing'
import type { VerificationError } from './order-verification'

export type PurchaseAction = 'purchase' | 'restore'

export type PurchaseError =
  BillingError | VerificationError | 'emptyOrderId' | 'saveFailed'

export type PurchaseAttempt = { action: PurchaseAction } & (
  | { status: 'billing' | 'deferred' | 'verifying' }
  | { status: 'failed'; error: PurchaseError }
)

export type PurchaseState = {
  /** With `premium` false, `orderId` is a paid order that is not yet verified. */
  entitlement: Entitlement
  /** The attempt that is in progress or has failed. It is not stored. */
  attempt: PurchaseAttempt | null
}

/** A deferred purchase can take days, so it does not block another attempt. */
export function isAttemptRunning(attempt: PurchaseAttempt | null): boolean {
  return attempt?.status === 'billing' || attempt?.status === 'verifying'
}

export function getEntitlementState(
  { premium, orderId }: Entitlement,
  attempt: PurchaseAttempt | null,
): Entitlement['state'] {
  if (attempt) return attempt.status === 'failed' ? 'failed' : 'pending'
  if (premium) return 'active'
  return orderId === null ? 'none' : 'failed'
}
