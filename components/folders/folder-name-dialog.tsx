import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  type FolderNameError,
  MAX_FOLDER_NAME_LENGTH,
} from '@/core/saved-words/folders'

import { Dialog } from '../ui/dialog'
import { TextField } from '../ui/text-field'

export type FolderNameFailure = FolderNameError | 'saveFailed'

type Props = {
  title: string
  actionLabel: string
  initialName?: string
  /** Resolves to null on success, which closes the dialog. */
  onSubmit: (name: string) => Promise<FolderNameFailure | null>
  onClose: () => void
}

export function FolderNameDialog({
  title,
  actionLabel,
  initialName = '',
  onSubmit,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation()
  const [name, setName] = useState(initialName)
  const [failure, setFailure] = useState<FolderNameFailure | null>(null)

  async function submitName(): Promise<void> {
    const result = await onSubmit(name)
    if (result) setFailure(result)
    else onClose()
  }

  const errorMessage =
    failure === 'saveFailed'
      ? t('common.saveFailed')
      : failure &&
        t(`folders.nameErrors.${failure}`, { max: MAX_FOLDER_NAME_LENGTH })

  return (
    <Dialog
      title={title}
      action={{ label: actionLabel, onPress: submitName }}
      onCancel={onClose}>
      <TextField
        autoFocus
        label={t('folders.name')}
        value={name}
        errorMessage={errorMessage}
        returnKeyType='done'
        submitBehavior='submit'
        onSubmitEditing={submitName}
        onChangeText={(text) => {
          setName(text)
          setFailure(null)
        }}
      />
    </Dialog>
  )
}
