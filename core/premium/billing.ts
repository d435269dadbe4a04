export type BillingError = 'billingUnavailable' | 'paymentFailed'

export type BillingState =
  | { status: 'purchased'; orderId: string }
  /** The store awaits an approval or a slow payment, and reports the end later. */
  | { status: 'deferred' }
  | { status: 'cancelled' }
  | { status: 'failed'; error: BillingError }

/** The app store's billing. Only the server can confirm an order ID. */
export type Billing = {
  purchase: () => Promise<BillingState>
  restore: (orderId: string) => Promise<BillingState>
  /**
   * Reports the states that no call is waiting for, such as the end of a
   * deferred purchase. Returns a function that removes the listener.
   */
  onState: (listener: (state: BillingState) => void) => () => void
}
