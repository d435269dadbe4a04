import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { AUTO_SAVED_FOLDER } from '@/core/saved-words/folders'
import type { WordStatus } from '@/core/saved-words/word-repository'
import { getFolderName } from '@/i18n/folder-names'
import { cn } from '@/utils/cn'

import { Button } from '../ui/button'
import { Icon } from '../ui/icon'
import { Text } from '../ui/text'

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
  const isSaved = Boolean(status?.savedWord)
  const isKnown = Boolean(status?.isKnown)
  const folder = status?.folders.find(({ id }) => id === status.folderId)
  const folderName = getFolderName(folder ?? AUTO_SAVED_FOLDER, t)

  return (
    <View className='flex-row gap-2'>
      <Button
        variant={isSaved ? 'tinted' : 'primary'}
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={isSaved ? t('popup.unsave') : t('popup.save')}
        onPress={onToggleSaved}
        style={{ flexGrow: 1, paddingHorizontal: 12 }}
      />
      <Pressable
        role='button'
        aria-label={t('popup.folder', { name: folderName })}
        onPress={() => onPickFolder()}
        className='max-w-[45%] shrink flex-row items-center gap-1.5 rounded-card bg-fill px-3 active:opacity-60'>
        <Icon name='folder-outline' size={18} />
        <Text
          size='secondary'
          font='semibold'
          numberOfLines={1}
          className='shrink'>
          {folderName}
        </Text>
        <Icon name='chevron-down' size={16} />
      </Pressable>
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
