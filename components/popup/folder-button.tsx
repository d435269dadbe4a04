import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { cn } from '@/utils/cn'

import { Icon } from '../ui/icon'
import { Text } from '../ui/text'
import { useCompactLayout } from '../ui/use-compact-layout'

const MAX_INLINE_NAME_LENGTH = 10

type Props = { folderName: string; onPress: () => void }

/** A name with no room between the two icons goes below them, in small text. */
export function FolderButton({ folderName, onPress }: Props): ReactElement {
  const { t } = useTranslation()
  const isStacked =
    useCompactLayout() || folderName.length > MAX_INLINE_NAME_LENGTH
  const label = (
    <Text
      size={isStacked ? 'caption' : 'secondary'}
      font='semibold'
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      className='max-w-full shrink'>
      {folderName}
    </Text>
  )

  return (
    <Pressable
      role='button'
      aria-label={t('popup.folder', { name: folderName })}
      onPress={() => onPress()}
      className={cn(
        'max-w-[45%] shrink items-center justify-center rounded-card bg-fill active:opacity-60',
        isStacked ? 'px-2.5' : 'px-3',
      )}>
      <View className='max-w-full flex-row items-center gap-1.5'>
        <Icon name='folder-outline' size={18} />
        {!isStacked && label}
        <Icon name='chevron-down' size={16} />
      </View>
      {isStacked && label}
    </Pressable>
  )
}
