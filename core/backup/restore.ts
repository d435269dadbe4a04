import type { RecordChange, RecordStorage } from '../storage/record-storage'
import { createWrite } from '../storage/records'
import type { Backup } from './backup-file'
import type { BackupSection, MergeContext } from './backup-section'
import { readSectionRecords } from './section-records'
import { BACKUP_SECTIONS, type BackupSectionName } from './sections'

/** The writes of a restore by section. A section with no writes is omitted. */
export type RestorePlan = { name: BackupSectionName; changes: RecordChange[] }[]

export async function planRestore(
  storage: RecordStorage,
  backup: Backup,
): Promise<RestorePlan> {
  const context: MergeContext = { folderIdAliases: new Map() }
  const plan: RestorePlan = []
  for (const { name, entries } of backup.sections) {
    const section: BackupSection<unknown> = BACKUP_SECTIONS[name]
    const storedRecords = await readSectionRecords(storage, section)
    const changes = section
      .mergeEntries(entries, storedRecords, context)
      .map(([id, value]) => createWrite(section.keyPrefix + id, value))
    if (changes.length > 0) plan.push({ name, changes })
  }
  return plan
}

/**
 * Plans again, because the store may have changed since the preview. It is
 * idempotent, so running it again completes an interrupted restore.
 */
export async function restoreBackup(
  storage: RecordStorage,
  backup: Backup,
): Promise<void> {
  const plan = await planRestore(storage, backup)
  await storage.applyChanges(plan.flatMap(({ changes }) => changes))
}
