import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { AUTO_SAVED_FOLDER } from '@/core/saved-words/folders'
import type { WordStatus } from '@/core/saved-words/word-repository'
import { getFolderName } from '@/i18n/folder-names'
import { cn } from '@/utils/cn'

import { Button } from '../ui/button'
import { Icon } from '../ui/icon'
import { useCompactLayout } from '../ui/use-compact-layout'
import { FolderButton } from './folder-button'

type Props = {
  status: WordStatus | null
  onToggleSaved: () => void
  onToggleKnown: () => void
  onPickFolder: () => void
}

export function WordActions({
  status,
  onToggleSaved,
  onToggleKnown,
  onPickFolder,
}: Props): ReactElement {
  const { t } = useTranslation()
  const isCompact = useCompactLayout()
  const isSaved = Boolean(status?.savedWord)
  const isKnown = Boolean(status?.isKnown)
  const folder = status?.folders.find(({ id }) => id === status.folderId)
  const folderName = getFolderName(folder ?? AUTO_SAVED_FOLDER, t)
  const saveIcon = isSaved ? 'bookmark' : 'bookmark-outline'

  return (
    <View className='flex-row gap-2'>
      <Button
        variant={isSaved ? 'tinted' : 'primary'}
        icon={isCompact ? undefined : saveIcon}
        label={isSaved ? t('popup.unsave') : t('popup.save')}
        onPress={onToggleSaved}
        style={{ flexGrow: 1, paddingHorizontal: 12 }}
      />
      <FolderButton folderName={folderName} onPress={onPickFolder} />
      <Pressable
        role='checkbox'
        aria-label={t('popup.known')}
        aria-checked={isKnown}
        onPress={() => onToggleKnown()}
        className={cn(
          'w-12 items-center justify-center rounded-card active:opacity-60',
          isKnown ? 'bg-success' : 'bg-fill',
        )}>
        <Icon
          name='checkmark-done'
          color={isKnown ? 'onAccent' : 'foreground'}
        />
      </Pressable>
    </View>
  )
}
