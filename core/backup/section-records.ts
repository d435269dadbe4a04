import type { RecordStorage } from '../storage/record-storage'
import { parseJson } from '../storage/records'
import { processInSlices } from '../time-slicing'
import type { BackupSection } from './backup-section'

/** Reads a section's records by id, except those that a restore would reject. */
export async function readSectionRecords(
  storage: RecordStorage,
  section: BackupSection<unknown>,
): Promise<Map<string, unknown>> {
  const keys = await storage.listKeys(section.keyPrefix)
  const values = await storage.readValues(keys)
  const records = new Map<string, unknown>()
  await processInSlices(keys.entries(), ([index, key]) => {
    const id = key.slice(section.keyPrefix.length)
    const record = parseJson(section.schema, values[index])
    if (record !== null && section.isValidEntry(id, record))
      records.set(id, record)
  })
  return records
}
