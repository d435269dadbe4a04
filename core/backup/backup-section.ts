import type { ZodType } from 'zod'

/** A record with its id, which is its storage key without the section's prefix. */
export type RecordEntry<Value> = [id: string, value: Value]

/** State that one section's merge passes to the sections after it. */
export type MergeContext = {
  /** From a backup folder's id to the id of the stored folder with its name. */
  folderIdAliases: Map<string, string>
}

/** One kind of record in a backup file. */
export type BackupSection<Value> = {
  keyPrefix: string
  schema: ZodType<Value>
  /** Whether `value`, which satisfies `schema`, may be stored under `id`. */
  isValidEntry(id: string, value: Value): boolean
  /** Returns the entries to write. A restore never deletes a record. */
  mergeEntries(
    backupEntries: RecordEntry<Value>[],
    storedRecords: Map<string, Value>,
    context: MergeContext,
  ): RecordEntry<Value>[]
}

/** The merge rule under which a stored record wins over the backup's. */
export function selectMissingEntries<Value>(
  backupEntries: RecordEntry<Value>[],
  storedRecords: Map<string, Value>,
): RecordEntry<Value>[] {
  return backupEntries.filter(([id]) => !storedRecords.has(id))
}
