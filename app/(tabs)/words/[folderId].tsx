import { useLocalSearchParams } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ExportButton } from '@/components/export/export-button'
import {
  type FolderEdit,
  FolderEditor,
} from '@/components/folders/folder-editor'
import { WordPopup } from '@/components/popup/word-popup'
import { SavedWordList } from '@/components/saved-words/saved-word-list'
import { WordListGate } from '@/components/saved-words/word-list-gate'
import { BackHeader } from '@/components/ui/headers'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { useBrowserTab } from '@/hooks/browser/use-browser-tab'
import { useReader } from '@/hooks/reader/use-reader'
import { useFolder } from '@/hooks/saved-words/use-folder'
import { useFolderActions } from '@/hooks/saved-words/use-folder-actions'
import { useWordActions } from '@/hooks/saved-words/use-word-actions'
import { useWordList } from '@/hooks/saved-words/use-word-list'
import { useSettings } from '@/hooks/use-settings'
import { getFolderName } from '@/i18n/folder-names'
import { leaveScreen, openExportScreen } from '@/utils/navigation.helpers'

export default function FolderScreen(): ReactElement {
  const { t } = useTranslation()
  const browserTab = useBrowserTab()
  const { folderId } = useLocalSearchParams<{ folderId: string }>()
  const settings = useSettings()
  const wordList = useWordList()
  const { folder, folderWords } = useFolder(folderId, wordList)
  const { popup } = useReader()
  const wordActions = useWordActions(popup)
  const folderActions = useFolderActions()
  const [folderEdit, setFolderEdit] = useState<FolderEdit | null>(null)
  const count = folderWords.length

  return (
    <Screen hasTabBar background='background'>
      <BackHeader
        title={folder ? getFolderName(folder, t) : t('tabs.words')}
        detail={count > 0 ? t('words.count', { count }) : undefined}
        onBack={leaveScreen}>
        {count > 0 && (
          <ExportButton onPress={() => openExportScreen(folderId)} />
        )}
        {folder && !folder.system && (
          <IconButton
            icon='ellipsis-horizontal'
            color='accent'
            label={t('words.folderOptions')}
            onPress={() => setFolderEdit({ folder, step: 'menu' })}
          />
        )}
      </BackHeader>
      <WordListGate status={wordList.status} onRetry={wordList.reload}>
        <SavedWordList
          words={folderWords}
          folders={wordList.folders}
          settings={settings}
          onOpen={wordActions.openWord}
          onMove={wordActions.moveWord}
          onDelete={wordActions.deleteWord}
          onCreateFolder={folderActions.createFolder}
          onStartReading={browserTab.showTab}
        />
      </WordListGate>

      <WordPopup popup={popup} onOpenUrl={browserTab.openUrl} />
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
