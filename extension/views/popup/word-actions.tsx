import type { VNode } from 'preact'

import type { PopupSession } from '@/core/reader/popup-session'
import { AUTO_SAVED_FOLDER } from '@/core/saved-words/folders'
import type { WordStatus } from '@/core/saved-words/word-repository'
import { getFolderName } from '@/i18n/folder-names'

import { Button } from '../ui/button'
import { Icon } from '../ui/icon'
import {
  bookmark,
  bookmarkOutline,
  checkmarkDone,
  chevronDown,
  folderOutline,
} from '../ui/icons'
import { PrivateText } from '../ui/private-text'
import { useViewState } from '../view-context'

type Props = {
  status: WordStatus | null
  popup: PopupSession
  onPickFolder: () => Promise<void>
}

export function WordActions({ status, popup, onPickFolder }: Props): VNode {
  const { t } = useViewState()
  const isSaved = Boolean(status?.savedWord)
  const saveLabel = isSaved ? t('popup.unsave') : t('popup.save')
  const folder = status?.folders.find(({ id }) => id === status.folderId)
  const name = getFolderName(folder ?? AUTO_SAVED_FOLDER, t)

  return (
    <div className='word-actions'>
      <Button
        aria-label={saveLabel}
        className={`button save-button ${isSaved ? 'tinted' : 'primary'}`}
        onPress={popup.toggleSaved}>
        <Icon icon={isSaved ? bookmark : bookmarkOutline} size={20} />
        <PrivateText text={saveLabel} />
      </Button>
      <Button
        aria-label={t('popup.folder', { name })}
        className='button folder-button text-secondary'
        onPress={onPickFolder}>
        <span className='folder-label'>
          <PrivateText text={name} className='truncate' />
          <Icon icon={folderOutline} size={18} />
        </span>
        <Icon icon={chevronDown} size={16} />
      </Button>
      <Button
        role='checkbox'
        aria-label={t('popup.known')}
        aria-checked={Boolean(status?.isKnown)}
        className='button known-button'
        onPress={popup.toggleKnown}>
        <Icon icon={checkmarkDone} />
      </Button>
    </div>
  )
}
