import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import {
  createAccessibilityActionProps,
  type RowAction,
} from '@/utils/accessibility.helpers'

import { Icon } from '../ui/icon'
import { Text } from '../ui/text'

const TRAILING_CLASSES = 'w-touch items-center justify-center self-stretch'

type Props = {
  name: string
  icon: ReactNode
  wordCount: number
  onPress: () => void
  onLongPress?: () => void
  /** Replaces the chevron with a drag handle. */
  onDragStart?: () => void
  accessibilityActions?: RowAction[]
}

export function FolderRow({
  name,
  icon,
  wordCount,
  onPress,
  onLongPress,
  onDragStart,
  accessibilityActions = [],
}: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <Pressable
      role='button'
      aria-label={t('words.folderLabel', { name, count: wordCount })}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className='min-h-row flex-row items-center pl-4 pr-1 active:bg-fill'
      {...createAccessibilityActionProps(accessibilityActions)}>
      {icon}
      <Text font='medium' className='min-w-0 flex-1 px-3 py-2'>
        {name}
      </Text>
      <Text size='secondary' color='muted'>
        {t('words.number', { value: wordCount })}
      </Text>
      {onDragStart ? (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPressIn={onDragStart}
          className={TRAILING_CLASSES}>
          <Icon name='reorder-two-outline' color='muted' />
        </Pressable>
      ) : (
        <View className={TRAILING_CLASSES}>
          <Icon name='chevron-forward' size={18} color='muted' />
        </View>
      )}
    </Pressable>
  )
}
