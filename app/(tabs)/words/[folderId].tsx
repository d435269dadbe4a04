import { useLocalSearchParams } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ExportButton } from '@/components/export/export-button'
import {
  type FolderEdit,
  FolderEditor,
} from '@/components/folders/folder-editor'
import { WordPopup } from '@/components/popup/word-popup'
import { IconButton } from '@/components/ui/icon-button'
import { BackHeader, Screen } from '@/components/ui/screen'
import { SavedWordList } from '@/components/words/saved-word-list'
import { WordListGate } from '@/components/words/word-list-status'
import { useReader } from '@/hooks/reader/use-reader'
import { useSettings } from '@/hooks/use-settings'
import { useFolder } from '@/hooks/words/use-folder'
import { useFolderActions } from '@/hooks/words/use-folder-actions'
import { useWordActions } from '@/hooks/words/use-word-actions'
import { useWordList } from '@/hooks/words/use-word-list'
import {
  openBrowserTab,
  openExportScreen,
  openSourcePage,
} from '@/hooks/words/word-routes'
import { getFolderName } from '@/i18n/folder-names'
import { leaveScreen } from '@/utils/navigation.helpers'

export default function FolderScreen(): ReactElement {
  const { t } = useTranslation()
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
          onStartReading={openBrowserTab}
        />
      </WordListGate>

      <WordPopup popup={popup} onOpenUrl={openSourcePage} />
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
