import { useState } from 'react'

import {
  type Backup,
  type BackupError,
  readBackupFile,
} from '@/core/backup/backup-file'
import {
  planRestore,
  restoreBackup,
  type RestorePlan,
} from '@/core/backup/restore'
import { i18n } from '@/i18n'
import { showToast } from '@/utils/toast.helpers'

import { usePlatformServices } from '../use-platform-services'

type RestoreStep =
  | { name: 'idle' | 'reading' | 'writing' }
  | { name: 'rejected'; error: BackupError | 'unreadable' }
  | { name: 'confirming'; backup: Backup; plan: RestorePlan }

type Restore = {
  step: RestoreStep
  isBusy: boolean
  chooseFile: () => Promise<void>
  confirmRestore: (backup: Backup) => Promise<void>
  cancelRestore: () => void
}

export function useRestore(): Restore {
  const { storage, userFiles } = usePlatformServices()
  const [step, setStep] = useState<RestoreStep>({ name: 'idle' })
  const isBusy = step.name === 'reading' || step.name === 'writing'

  async function inspectPickedFile(): Promise<RestoreStep> {
    const file = await userFiles.pickFile()
    if (!file) return { name: 'idle' }
    setStep({ name: 'reading' })
    const result = await readBackupFile(file)
    if (!result.ok) return { name: 'rejected', error: result.error }
    const plan = await planRestore(storage.records, result.value)
    if (plan.length === 0) {
      showToast({ kind: 'info', message: i18n.t('backup.upToDate') })
      return { name: 'idle' }
    }
    return { name: 'confirming', backup: result.value, plan }
  }

  return {
    step,
    isBusy,

    async chooseFile() {
      if (isBusy) return
      try {
        setStep(await inspectPickedFile())
      } catch {
        setStep({ name: 'rejected', error: 'unreadable' })
      }
    },

    async confirmRestore(backup) {
      setStep({ name: 'writing' })
      try {
        await restoreBackup(storage.records, backup)
        showToast({ kind: 'success', message: i18n.t('backup.restored') })
      } catch {
        showToast({ kind: 'error', message: i18n.t('backup.restoreFailed') })
      }
      setStep({ name: 'idle' })
    },

    cancelRestore: () => setStep({ name: 'idle' }),
  }
}
