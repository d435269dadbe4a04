import { useTranslation } from 'react-i18next'

import type { RecordChange, RecordStorage } from '@/core/storage/record-storage'
import { showToast } from '@/utils/toast.helpers'

/**
 * Returns a function that applies `changes`, then shows `message` with Undo. A
 * failed write shows an error instead.
 */
export function useUndoableWrite(
  storage: RecordStorage,
): (changes: RecordChange[], message: string) => Promise<void> {
  const { t } = useTranslation()

  function showFailure(): void {
    showToast({ kind: 'error', message: t('common.saveFailed') })
  }

  async function applyChanges(
    changes: RecordChange[],
    message: string,
  ): Promise<void> {
    const values = await storage.readValues(changes.map(({ key }) => key))
    const inverseChanges = changes
      .map(({ key }, index) => ({ key, value: values[index] }))
      .reverse()
    await storage.applyChanges(changes)
    showToast({
      kind: 'success',
      message,
      action: {
        label: t('common.undo'),
        onPress: () => storage.applyChanges(inverseChanges).catch(showFailure),
      },
    })
  }

  return (changes, message) => applyChanges(changes, message).catch(showFailure)
}
