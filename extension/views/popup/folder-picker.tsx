import type { VNode } from 'preact'
import { useState } from 'preact/hooks'

import type { PopupSession } from '@/core/reader/popup-session'
import { MAX_FOLDER_NAME_LENGTH } from '@/core/saved-words/folders'
import type { WordStatus } from '@/core/saved-words/word-repository'
import { getFolderName, getReservedFolderNames } from '@/i18n/folder-names'

import { Button } from '../ui/button'
import { IconTile } from '../ui/icon'
import { add, flash, folder as folderIcon } from '../ui/icons'
import { DialogActions, Modal } from '../ui/modal'
import { OptionMenu } from '../ui/option-menu'
import { useViewState } from '../view-context'

type Props = { popup: PopupSession; onClose: () => void }

function NewFolderDialog({ popup, onClose }: Props): VNode {
  const { t } = useViewState()
  const [name, setName] = useState('')
  const [errorMessage, setErrorMessage] = useState('')

  async function submitName(): Promise<void> {
    const failure = await popup.saveToNewFolder(name, getReservedFolderNames(t))
    if (!failure) return onClose()
    setErrorMessage(
      failure === 'saveFailed'
        ? t('common.saveFailed')
        : t(`folders.nameErrors.${failure}`, { max: MAX_FOLDER_NAME_LENGTH }),
    )
  }

  return (
    <Modal variant='dialog' title={t('folders.new')} onClose={onClose}>
      {/* The form makes the Return key press the confirming button. */}
      <form onSubmit={(event) => event.preventDefault()}>
        <label className='text-label semibold muted'>
          {t('folders.name')}
          <input
            className='text-field text-body'
            value={name}
            autoComplete='off'
            enterKeyHint='done'
            aria-invalid={errorMessage !== ''}
            onInput={({ currentTarget }) => {
              setName(currentTarget.value)
              setErrorMessage('')
            }}
          />
        </label>
        <p role='alert' className='danger text-label'>
          {errorMessage}
        </p>
        <DialogActions
          confirmLabel={t('folders.create')}
          onConfirm={submitName}
          onCancel={onClose}
        />
      </form>
    </Modal>
  )
}

export function FolderPicker({
  status,
  popup,
  onClose,
}: Props & { status: WordStatus }): VNode {
  const { t } = useViewState()
  const [isNaming, setIsNaming] = useState(false)
  if (isNaming) return <NewFolderDialog popup={popup} onClose={onClose} />

  return (
    <OptionMenu
      title={t('folders.saveTo')}
      options={status.folders.map((folder) => ({
        value: folder.id,
        label: getFolderName(folder, t),
        leading: <IconTile icon={folder.system ? flash : folderIcon} />,
      }))}
      value={status.savedWord ? status.folderId : null}
      onSelect={popup.saveToFolder}
      onClose={onClose}>
      <Button className='row accent' onPress={() => setIsNaming(true)}>
        <IconTile icon={add} />
        {t('folders.new')}
      </Button>
    </OptionMenu>
  )
}
