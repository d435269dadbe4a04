import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  BackupTooLargeError,
  MAX_BACKUP_MEGABYTES,
} from '@/core/backup/backup-file'
import type { TextFile } from '@/services/user-files.service'
import { showToast } from '@/utils/toast.helpers'

import { usePlatformServices } from './use-platform-services'

type FileSharing = {
  isCreatingFile: boolean
  /** Opens the share sheet with the created file, or shows the failure. */
  shareFile: (createFile: () => Promise<TextFile>) => Promise<void>
}

export function useFileSharing(): FileSharing {
  const { t } = useTranslation()
  const { userFiles } = usePlatformServices()
  const [isCreatingFile, setIsCreatingFile] = useState(false)

  return {
    isCreatingFile,
    async shareFile(createFile) {
      setIsCreatingFile(true)
      try {
        const file = await createFile().finally(() => setIsCreatingFile(false))
        await userFiles.shareFile(file)
      } catch (error) {
        const message =
          error instanceof BackupTooLargeError
            ? t('backup.create.tooLarge', {
                maxMegabytes: MAX_BACKUP_MEGABYTES,
              })
            : t('export.failed')
        showToast({ kind: 'error', message })
      }
    },
  }
}
