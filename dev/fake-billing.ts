import type { Billing, BillingState } from '@/core/premium/billing'

export type FakeOutcome = BillingState['status']

export const FAKE_OUTCOMES: FakeOutcome[] = [
  'purchased',
  'failed',
  'cancelled',
  'deferred',
]

export class FakeBilling implements Billing {
  /** The server's dev entry accepts every ID that starts with `OK`. */
  orderId = 'OK-2741-8093-5526'
  private outcome: FakeOutcome = 'purchased'
  private hasDeferredPurchase = false
  private readonly listeners = new Set<(state: BillingState) => void>()

  /** Decides how later purchases end, and ends a deferred one in the same way. */
  setOutcome(outcome: FakeOutcome): void {
    this.outcome = outcome
    if (!this.hasDeferredPurchase) return
    const state = this.settlePurchase()
    this.listeners.forEach((listener) => listener(state))
  }

  async purchase(): Promise<BillingState> {
    return this.settlePurchase()
  }

  async restore(orderId: string): Promise<BillingState> {
    return { status: 'purchased', orderId }
  }

  onState(listener: (state: BillingState) => void): () => void {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  private settlePurchase(): BillingState {
    const status = this.outcome
    this.hasDeferredPurchase = status === 'deferred'
    if (status === 'purchased') return { status, orderId: this.orderId }
    return status === 'failed' ? { status, error: 'paymentFailed' } : { status }
  }
}
