import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ExportButton } from '@/components/export/export-button'
import {
  type FolderEdit,
  FolderEditor,
} from '@/components/folders/folder-editor'
import { FolderList } from '@/components/folders/folder-list'
import { FolderNameDialog } from '@/components/folders/folder-name-dialog'
import { WordListGate } from '@/components/saved-words/word-list-gate'
import { TitleHeader } from '@/components/ui/headers'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { useBrowserTab } from '@/hooks/browser/use-browser-tab'
import { useFolderActions } from '@/hooks/saved-words/use-folder-actions'
import { useWordList } from '@/hooks/saved-words/use-word-list'
import {
  openExportScreen,
  openFolderScreen,
  openKnownWordsScreen,
} from '@/utils/navigation.helpers'

export default function WordsScreen(): ReactElement {
  const { t } = useTranslation()
  const browserTab = useBrowserTab()
  const wordList = useWordList()
  const folderActions = useFolderActions()
  const [isCreatingFolder, setIsCreatingFolder] = useState(false)
  const [folderEdit, setFolderEdit] = useState<FolderEdit | null>(null)

  return (
    <Screen hasTabBar>
      <TitleHeader title={t('tabs.words')}>
        <ExportButton onPress={openExportScreen} />
        <IconButton
          icon='add'
          size={28}
          color='accent'
          label={t('folders.new')}
          onPress={() => setIsCreatingFolder(true)}
        />
      </TitleHeader>
      <WordListGate status={wordList.status} onRetry={wordList.reload}>
        <FolderList
          wordList={wordList}
          onOpenFolder={openFolderScreen}
          onOpenKnownWords={openKnownWordsScreen}
          onEdit={setFolderEdit}
          onReorder={folderActions.reorderFolders}
          onStartReading={browserTab.showTab}
        />
      </WordListGate>

      {isCreatingFolder && (
        <FolderNameDialog
          title={t('folders.new')}
          actionLabel={t('folders.create')}
          onSubmit={folderActions.createFolder}
          onClose={() => setIsCreatingFolder(false)}
        />
      )}
      {folderEdit && (
        <FolderEditor
          edit={folderEdit}
          words={wordList.words}
          onChange={setFolderEdit}
          actions={folderActions}
        />
      )}
    </Screen>
  )
}
