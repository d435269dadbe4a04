import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Folder, SavedWord } from '@/core/saved-words/schemas'
import { selectFolderWords } from '@/core/saved-words/word-list'

import { Dialog } from '../ui/dialog'
import { IconTile } from '../ui/icon'
import { MenuSheet } from '../ui/menu-sheet'
import { ActionRow } from '../ui/rows'
import { FolderNameDialog, type FolderNameFailure } from './folder-name-dialog'

export type FolderEdit = { folder: Folder; step: 'menu' | 'rename' | 'delete' }

type Props = {
  edit: FolderEdit
  /** Every saved word. */
  words: SavedWord[]
  /** Null closes the editor. */
  onChange: (edit: FolderEdit | null) => void
  actions: {
    renameFolder: (
      folderId: string,
      name: string,
    ) => Promise<FolderNameFailure | null>
    deleteFolder: (folderId: string) => void
  }
}

/** The menu of one of the learner's folders, and the dialogs that it opens. */
export function FolderEditor({
  edit: { folder, step },
  words,
  onChange,
  actions,
}: Props): ReactElement {
  const { t } = useTranslation()
  const closeEditor = (): void => onChange(null)

  if (step === 'rename') {
    return (
      <FolderNameDialog
        title={t('words.renameFolder')}
        actionLabel={t('words.rename')}
        initialName={folder.name}
        onSubmit={(name) => actions.renameFolder(folder.id, name)}
        onClose={closeEditor}
      />
    )
  }

  if (step === 'delete') {
    const wordCount = selectFolderWords(words, folder.id).length
    return (
      <Dialog
        title={t('words.deleteFolder.title', { name: folder.name })}
        message={
          wordCount === 0
            ? t('words.deleteFolder.emptyMessage')
            : t('words.deleteFolder.message', { count: wordCount })
        }
        action={{
          variant: 'danger',
          label: t('common.delete'),
          onPress() {
            closeEditor()
            actions.deleteFolder(folder.id)
          },
        }}
        onCancel={closeEditor}
      />
    )
  }

  return (
    <MenuSheet title={folder.name} onClose={closeEditor}>
      <ActionRow
        label={t('words.renameFolder')}
        leading={<IconTile name='create-outline' />}
        onPress={() => onChange({ folder, step: 'rename' })}
      />
      <ActionRow
        label={t('words.deleteFolder.action')}
        labelColor='danger'
        leading={<IconTile name='trash-outline' color='danger' />}
        onPress={() => onChange({ folder, step: 'delete' })}
      />
    </MenuSheet>
  )
}
