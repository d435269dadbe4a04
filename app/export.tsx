import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ExportOptions } from '@/components/export/export-options'
import {
  MissingTranslationsSheet,
  TranslationProgressSheet,
} from '@/components/export/translation-sheets'
import { WordListGate } from '@/components/saved-words/word-list-gate'
import { Button } from '@/components/ui/button'
import { BackHeader } from '@/components/ui/headers'
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/screen'
import { useExportJob } from '@/hooks/export/use-export-job'
import { useExportOptions } from '@/hooks/export/use-export-options'
import { useWordList } from '@/hooks/saved-words/use-word-list'
import { leaveScreen } from '@/utils/navigation.helpers'

export default function ExportScreen(): ReactElement {
  const { t } = useTranslation()
  const { folderId } = useLocalSearchParams<{ folderId?: string }>()
  const wordList = useWordList()
  const options = useExportOptions(wordList, folderId)
  const { step, ...job } = useExportJob(options)
  const { settings } = options.context

  return (
    <Screen>
      <BackHeader title={t('export.title')} onBack={leaveScreen} />
      <WordListGate status={wordList.status} onRetry={wordList.reload}>
        <ScreenScrollView>
          <ExportOptions
            folders={options.folders}
            folder={options.folder}
            layout={settings.exportLayout}
            fields={settings.exportFields}
            previewCard={options.previewCard}
            isPremium={options.isPremium}
            onSelectFolder={options.selectFolder}
            onSelectLayout={options.selectLayout}
            onToggleField={options.toggleField}
          />
        </ScreenScrollView>
      </WordListGate>
      <ScreenFooter>
        <Button
          icon='share-outline'
          label={t('export.action', { count: options.words.length })}
          isDisabled={
            options.words.length === 0 || settings.exportFields.length === 0
          }
          isLoading={job.isCreatingFile}
          onPress={job.startExport}
        />
      </ScreenFooter>

      {step.name === 'translating' && (
        <TranslationProgressSheet
          progress={step.progress}
          onCancel={job.cancelExport}
        />
      )}
      {step.name === 'incomplete' && (
        <MissingTranslationsSheet
          missingCount={step.missingCount}
          onExport={() => job.shareWords(step.words)}
          onCancel={job.cancelExport}
        />
      )}
    </Screen>
  )
}
