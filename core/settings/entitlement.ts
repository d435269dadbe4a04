import * as z from 'zod'

import type { RecordStorage } from '../storage/record-storage'
import { createWrite, readRecord } from '../storage/records'

export const ENTITLEMENT_KEY = 'entitlement'

const entitlementSchema = z.object({
  premium: z.boolean(),
  orderId: z.string().nullable(),
  verifiedAt: z.iso.datetime().nullable(),
  state: z.enum(['none', 'pending', 'active', 'failed']),
})

export type Entitlement = z.infer<typeof entitlementSchema>

export const FREE_ENTITLEMENT: Entitlement = {
  premium: false,
  orderId: null,
  verifiedAt: null,
  state: 'none',
}

export async function readEntitlement(
  storage: RecordStorage,
): Promise<Entitlement> {
  const stored = await readRecord(storage, ENTITLEMENT_KEY, entitlementSchema)
  return stored ?? FREE_ENTITLEMENT
}

export function writeEntitlement(
  storage: RecordStorage,
  entitlement: Entitlement,
): Promise<void> {
  return storage.applyChanges([createWrite(ENTITLEMENT_KEY, entitlement)])
}
