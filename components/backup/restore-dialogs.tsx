import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import {
  type BackupError,
  MAX_BACKUP_MEGABYTES,
} from '@/core/backup/backup-file'
import type { RestorePlan } from '@/core/backup/restore'

import { Dialog } from '../ui/dialog'
import { Text } from '../ui/text'

type PreviewProps = {
  createdAt: string
  plan: RestorePlan
  onConfirm: () => void
  onCancel: () => void
}

export function RestorePreviewDialog({
  createdAt,
  plan,
  onConfirm,
  onCancel,
}: PreviewProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Dialog
      title={t('backup.preview.title')}
      message={t('backup.preview.message', { date: new Date(createdAt) })}
      action={{ label: t('backup.preview.action'), onPress: onConfirm }}
      onCancel={onCancel}>
      <View className='gap-3 rounded-field bg-fill p-4'>
        {plan.map(({ name, changes }) => (
          <View key={name} accessible className='flex-row gap-3'>
            <Text className='flex-1'>{t(`backup.sections.${name}`)}</Text>
            <Text font='semibold'>
              {name === 'settings'
                ? t('backup.preview.changedCount', { count: changes.length })
                : t('backup.preview.addedCount', { value: changes.length })}
            </Text>
          </View>
        ))}
      </View>
    </Dialog>
  )
}

type ErrorProps = { error: BackupError | 'unreadable'; onClose: () => void }

export function RestoreErrorDialog({
  error,
  onClose,
}: ErrorProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Dialog
      title={t('backup.errors.title')}
      message={t(`backup.errors.${error}`, {
        maxMegabytes: MAX_BACKUP_MEGABYTES,
      })}
      cancelLabel={t('common.close')}
      onCancel={onClose}
    />
  )
}
