import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ALL_FOLDER_ID, AUTO_SAVED_FOLDER_ID } from '@/core/saved-words/folders'
import type { Folder } from '@/core/saved-words/schemas'
import { getFolderName } from '@/i18n/folder-names'

import { type IconName, IconTile } from '../ui/icon'
import { OptionSheet, type PickerProps } from '../ui/option-sheet'
import { ActionRow } from '../ui/rows'
import { FolderNameDialog, type FolderNameFailure } from './folder-name-dialog'

const SYSTEM_FOLDER_ICONS: Record<string, IconName> = {
  [ALL_FOLDER_ID]: 'albums',
  [AUTO_SAVED_FOLDER_ID]: 'flash',
}

export function FolderIcon({ folder }: { folder: Folder }): ReactElement {
  return <IconTile name={SYSTEM_FOLDER_ICONS[folder.id] ?? 'folder'} />
}

type Props = PickerProps<string> & {
  title: string
  folders: Folder[]
  /** Adds a "New folder" row. Resolves to null on success. */
  onCreate?: (name: string) => Promise<FolderNameFailure | null>
}

export function FolderPickerSheet({
  folders,
  onCreate,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation()
  const [isNaming, setIsNaming] = useState(false)

  if (isNaming && onCreate) {
    return (
      <FolderNameDialog
        title={t('folders.new')}
        actionLabel={t('folders.create')}
        onSubmit={onCreate}
        onClose={sheetProps.onClose}
      />
    )
  }

  const options = folders.map((folder) => ({
    value: folder.id,
    label: getFolderName(folder, t),
    leading: <FolderIcon folder={folder} />,
  }))
  return (
    <OptionSheet options={options} {...sheetProps}>
      {onCreate && (
        <ActionRow
          label={t('folders.new')}
          labelColor='accent'
          leading={<IconTile name='add' />}
          onPress={() => setIsNaming(true)}
        />
      )}
    </OptionSheet>
  )
}
