import type { OrderVerifier } from '../src/entitlement/order-verifier.js'

export class StubOrderVerifier implements OrderVerifier {
  isOrderActive(orderId: string): boolean {
    return orderId.startsWith('OK')
  }
}
