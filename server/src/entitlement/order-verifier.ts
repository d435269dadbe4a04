export interface OrderVerifier {
  /** `orderId` is already normalized by `orderIdSchema`. */
  isOrderActive(orderId: string): boolean
}

export const ORDER_VERIFIER = Symbol('ORDER_VERIFIER')
