import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '../ui/text'

type Props = { title?: string; children: ReactNode }

/** A block of the popup below a divider. */
export function PopupSection({ title, children }: Props): ReactElement {
  return (
    <View className='gap-1 border-t border-border pt-3'>
      {title ? (
        <Text size='label' font='semibold' color='muted'>
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  )
}
