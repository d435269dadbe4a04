// These are sheets and not dialogs because the share sheet follows them: iOS
// does not present it while a native modal is being dismissed.
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { TranslationProgress } from '@/core/saved-words/export-translations'

import { Button } from '../ui/button'
import { MenuSheet } from '../ui/menu-sheet'
import { ProgressBar } from '../ui/progress'
import { Text } from '../ui/text'

type ProgressProps = { progress: TranslationProgress; onCancel: () => void }

export function TranslationProgressSheet({
  progress,
  onCancel,
}: ProgressProps): ReactElement {
  const { t } = useTranslation()
  return (
    <MenuSheet title={t('export.translating')} onClose={onCancel}>
      <View className='gap-3 px-4'>
        <Text color='muted'>{t('export.progress', progress)}</Text>
        <ProgressBar
          label={t('export.translating')}
          ratio={progress.completedCount / progress.totalCount}
          className='mb-3'
        />
        <Button
          variant='neutral'
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </View>
    </MenuSheet>
  )
}

type MissingProps = {
  missingCount: number
  onExport: () => void
  onCancel: () => void
}

export function MissingTranslationsSheet({
  missingCount,
  onExport,
  onCancel,
}: MissingProps): ReactElement {
  const { t } = useTranslation()
  return (
    <MenuSheet
      title={t('export.incomplete.title', { count: missingCount })}
      onClose={onCancel}>
      <View className='gap-2 px-4'>
        <Text color='muted' className='mb-3'>
          {t('export.incomplete.message')}
        </Text>
        <Button label={t('export.incomplete.action')} onPress={onExport} />
        <Button
          variant='neutral'
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </View>
    </MenuSheet>
  )
}
