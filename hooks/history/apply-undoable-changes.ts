import type { RecordChange, RecordStorage } from '@/core/storage/record-storage'
import { showSaveFailure, showUndoToast } from '@/utils/toast.helpers'

/** Applies `changes`, then shows `message` with Undo, or else the failure. */
export async function applyUndoableChanges(
  storage: RecordStorage,
  changes: RecordChange[],
  message: string,
): Promise<void> {
  try {
    const values = await storage.readValues(changes.map(({ key }) => key))
    const inverseChanges = changes
      .map(({ key }, index) => ({ key, value: values[index] }))
      .reverse()
    await storage.applyChanges(changes)
    showUndoToast(message, () => storage.applyChanges(inverseChanges))
  } catch {
    showSaveFailure()
  }
}
