import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { BackupCard } from '@/components/backup/backup-card'
import {
  RestoreErrorDialog,
  RestorePreviewDialog,
} from '@/components/backup/restore-dialogs'
import { WordListGate } from '@/components/saved-words/word-list-gate'
import { BackHeader } from '@/components/ui/headers'
import { IconTile } from '@/components/ui/icon'
import { Spinner } from '@/components/ui/progress'
import { ActionRow } from '@/components/ui/rows'
import { Screen, ScreenScrollView } from '@/components/ui/screen'
import { Section } from '@/components/ui/section'
import { useBackup } from '@/hooks/backup/use-backup'
import { useRestore } from '@/hooks/backup/use-restore'
import { useWordList } from '@/hooks/saved-words/use-word-list'
import { leaveScreen } from '@/utils/navigation.helpers'

export default function BackupScreen(): ReactElement {
  const { t } = useTranslation()
  const wordList = useWordList()
  const { isCreatingFile, shareBackup } = useBackup()
  const { step, ...restore } = useRestore()

  return (
    <Screen hasTabBar>
      <BackHeader title={t('backup.title')} onBack={leaveScreen} />
      <WordListGate status={wordList.status} onRetry={wordList.reload}>
        <ScreenScrollView>
          <BackupCard
            wordList={wordList}
            isLoading={isCreatingFile}
            onSave={shareBackup}
          />
          <Section
            title={t('backup.restore.title')}
            footnote={t('backup.restore.footnote')}>
            <ActionRow
              label={t('backup.restore.action')}
              labelColor='accent'
              leading={<IconTile name='folder-open' />}
              onPress={restore.chooseFile}>
              {restore.isBusy && <Spinner />}
            </ActionRow>
          </Section>
        </ScreenScrollView>
      </WordListGate>

      {step.name === 'confirming' && (
        <RestorePreviewDialog
          createdAt={step.backup.createdAt}
          plan={step.plan}
          onConfirm={() => restore.confirmRestore(step.backup)}
          onCancel={restore.cancelRestore}
        />
      )}
      {step.name === 'rejected' && (
        <RestoreErrorDialog
          error={step.error}
          onClose={restore.cancelRestore}
        />
      )}
    </Screen>
  )
}
