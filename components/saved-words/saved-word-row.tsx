import { type ReactElement, useEffect, useLayoutEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'

import type { WordSummary } from '@/core/reader/word-summary'
import {
  createAccessibilityActionProps,
  type RowAction,
} from '@/utils/accessibility.helpers'

import { Icon } from '../ui/icon'
import { Text } from '../ui/text'
import { WordRow } from '../word/word-row'

/** Leaves the screen's left edge to the system's back gesture. */
const SWIPE_HIT_SLOP = { left: -32 }

/** Hidden from screen readers, which reach it as an action of the row. */
function DeleteButton({ label, onPress }: RowAction): ReactElement {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress()}
      className='min-w-20 items-center justify-center gap-0.5 bg-danger px-3 active:opacity-80'>
      <Icon name='trash-outline' color='onAccent' />
      <Text size='label' font='medium' color='onAccent'>
        {label}
      </Text>
    </Pressable>
  )
}

type Props = {
  word: WordSummary
  /** Whether this is the row that was swiped last. Any other row closes. */
  isSwiped: boolean
  onSwipe: () => void
  onPress: () => void
  onMove: () => void
  onDelete: () => void
}

export function SavedWordRow({
  word,
  isSwiped,
  onSwipe,
  onPress,
  onMove,
  onDelete,
}: Props): ReactElement {
  const { t } = useTranslation()
  const swipeable = useRef<SwipeableMethods>(null)
  const deleteAction = { label: t('common.delete'), onPress: onDelete }
  const moveAction = { label: t('words.move'), onPress: onMove }

  // FlashList reuses a row for another word, which must not inherit the swipe.
  useLayoutEffect(() => swipeable.current?.reset(), [word.entryId])
  useEffect(() => {
    if (!isSwiped) swipeable.current?.close()
  }, [isSwiped])

  return (
    <Swipeable
      ref={swipeable}
      hitSlop={SWIPE_HIT_SLOP}
      overshootRight={false}
      onSwipeableWillOpen={onSwipe}
      renderRightActions={() => <DeleteButton {...deleteAction} />}>
      <View className='bg-background'>
        <WordRow
          word={word}
          className='px-4'
          onPress={() => onPress()}
          onLongPress={() => onMove()}
          {...createAccessibilityActionProps([moveAction, deleteAction])}
        />
      </View>
    </Swipeable>
  )
}
