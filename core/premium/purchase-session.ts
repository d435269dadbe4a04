import type { ApiClient } from '../api/api-client'
import { createObservable, type Observable } from '../observable'
import {
  type Entitlement,
  FREE_ENTITLEMENT,
  readEntitlement,
  writeEntitlement,
} from '../settings/entitlement'
import type { RecordStorage } from '../storage/record-storage'
import type { Billing, BillingState } from './billing'
import { normalizeOrderId, verifyOrder } from './order-verification'
import {
  getEntitlementState,
  isAttemptRunning,
  type PurchaseAction,
  type PurchaseAttempt,
  type PurchaseError,
  type PurchaseState,
} from './purchase-state'

/** The only writer of the entitlement. No failure takes Premium away. */
export type PurchaseSession = Observable<PurchaseState> & {
  /** Call once at launch. Resets a state that the last run left pending. */
  loadEntitlement: () => Promise<void>
  /** Returns a function that ends the subscription. */
  subscribeToBilling: () => () => void
  purchasePremium: () => Promise<void>
  restoreOrder: (orderIdInput: string) => Promise<void>
  /** Verifies the paid order again, with no new payment. */
  retryVerification: () => Promise<void>
  dismissFailure: () => void
}

type Options = {
  billing: Billing
  api: Pick<ApiClient, 'verifyOrder'>
  storage: RecordStorage
}

export function createPurchaseSession({
  billing,
  api,
  storage,
}: Options): PurchaseSession {
  const { getState, setState, subscribe } = createObservable<PurchaseState>({
    entitlement: FREE_ENTITLEMENT,
    attempt: null,
  })

  async function setAttempt(
    attempt: PurchaseAttempt | null,
    baseEntitlement = getState().entitlement,
  ): Promise<void> {
    const state = getEntitlementState(baseEntitlement, attempt)
    const entitlement = { ...baseEntitlement, state }
    setState({ entitlement, attempt })
    // On a full disk the attempt continues in memory, and activation reports it.
    await writeEntitlement(storage, entitlement).catch(() => undefined)
  }

  function failAttempt(
    action: PurchaseAction,
    error: PurchaseError,
  ): Promise<void> {
    return setAttempt({ action, status: 'failed', error })
  }

  async function activateOrder(
    action: PurchaseAction,
    orderId: string,
  ): Promise<void> {
    const current = getState().entitlement
    // A paid order's ID is stored before the request, so that it survives a crash.
    const isPaidOrder = action === 'purchase' && !current.premium
    await setAttempt(
      { action, status: 'verifying' },
      isPaidOrder ? { ...current, orderId } : current,
    )

    const verification = await verifyOrder(api, orderId)
    if (!verification.ok) return failAttempt(action, verification.error)

    const entitlement: Entitlement = {
      premium: true,
      orderId,
      verifiedAt: new Date().toISOString(),
      state: 'active',
    }
    try {
      await writeEntitlement(storage, entitlement)
      setState({ entitlement, attempt: null })
    } catch {
      await failAttempt(action, 'saveFailed')
    }
  }

  function handleBillingState(
    action: PurchaseAction,
    billingState: BillingState,
  ): Promise<void> {
    switch (billingState.status) {
      case 'purchased':
        return activateOrder(action, billingState.orderId)
      case 'deferred':
        return setAttempt({ action, status: 'deferred' })
      case 'cancelled':
        return setAttempt(null)
      case 'failed':
        return failAttempt(action, billingState.error)
    }
  }

  async function startAttempt(
    action: PurchaseAction,
    callBilling: () => Promise<BillingState>,
  ): Promise<void> {
    await setAttempt({ action, status: 'billing' })
    await callBilling().then(
      (billingState) => handleBillingState(action, billingState),
      () => failAttempt(action, 'billingUnavailable'),
    )
  }

  const isRunning = (): boolean => isAttemptRunning(getState().attempt)

  return {
    getState,
    subscribe,

    async loadEntitlement() {
      const entitlement = await readEntitlement(storage)
      if (entitlement.state === 'pending') await setAttempt(null, entitlement)
      else setState({ entitlement, attempt: null })
    },

    subscribeToBilling: () =>
      billing.onState((state) => void handleBillingState('purchase', state)),

    async purchasePremium() {
      if (!isRunning()) await startAttempt('purchase', () => billing.purchase())
    },

    async restoreOrder(orderIdInput) {
      if (isRunning()) return
      const orderId = normalizeOrderId(orderIdInput)
      if (orderId === '') await failAttempt('restore', 'emptyOrderId')
      else await startAttempt('restore', () => billing.restore(orderId))
    },

    async retryVerification() {
      const { orderId } = getState().entitlement
      if (orderId !== null && !isRunning()) {
        await activateOrder('purchase', orderId)
      }
    },

    dismissFailure() {
      if (getState().attempt?.status === 'failed') void setAttempt(null)
    },
  }
}
