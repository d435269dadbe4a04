import { createSuccess } from '@/core/result'
import type { Billing } from '@/services/billing.service'

export class FakeBilling implements Billing {
  purchase: Billing['purchase'] = async () => createSuccess(`OK${Date.now()}`)
}
