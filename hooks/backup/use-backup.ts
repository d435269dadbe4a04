import { createBackupText } from '@/core/backup/backup-file'
import { formatLocalDate } from '@/utils/date.helpers'

import { useFileSharing } from '../use-file-sharing'
import { usePlatformServices } from '../use-platform-services'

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
