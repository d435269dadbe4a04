import { createBackupText } from '@/core/backup/backup-file'

import { useFileSharing } from '../export/use-file-sharing'
import { usePlatformServices } from '../use-platform-services'

/** YYYY-MM-DD in the device's time zone. */
function formatLocalDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-')
}

export function useBackup(): {
  isCreatingFile: boolean
  shareBackup: () => Promise<void>
} {
  const { storage } = usePlatformServices()
  const { isCreatingFile, shareFile } = useFileSharing()

  return {
    isCreatingFile,
    shareBackup: () =>
      shareFile(async () => ({
        name: `Diandu-backup-${formatLocalDate(new Date())}.json`,
        mimeType: 'application/json',
        text: await createBackupText(storage.records),
      })),
  }
}
