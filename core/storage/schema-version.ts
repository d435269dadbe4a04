import * as z from 'zod'

import type { RecordStorage } from './record-storage'
import { createWrite, readRecord } from './records'

/** The version of the record shapes, in the store and in backup files. */
export const SCHEMA_VERSION = 1

const SCHEMA_VERSION_KEY = 'schemaVersion'

/** Stamps a new store. A version that another release wrote is left as it is. */
export async function initializeSchemaVersion(
  storage: RecordStorage,
): Promise<void> {
  if ((await readRecord(storage, SCHEMA_VERSION_KEY, z.int())) !== null) return
  await storage.applyChanges([createWrite(SCHEMA_VERSION_KEY, SCHEMA_VERSION)])
}
