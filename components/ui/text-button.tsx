import type { ReactElement } from 'react'
import { Pressable } from 'react-native'

import { Text, type TextSize } from './text'

export type TextButtonProps = {
  label: string
  onPress: () => void
  size?: TextSize
}

/** An action in a header line. Its hit slop makes up the touch target. */
export function TextButton({
  label,
  onPress,
  size = 'label',
}: TextButtonProps): ReactElement {
  return (
    <Pressable
      role='button'
      hitSlop={14}
      onPress={() => onPress()}
      className='active:opacity-50'>
      <Text size={size} font='semibold' color='accent'>
        {label}
      </Text>
    </Pressable>
  )
}
