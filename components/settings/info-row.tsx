import type { ReactElement } from 'react'
import { View } from 'react-native'

import { type IconName, IconTile } from '../ui/icon'
import { Text } from '../ui/text'

type Props = { icon: IconName; title: string; message: string }

/** A titled paragraph in a card. */
export function InfoRow({ icon, title, message }: Props): ReactElement {
  return (
    // Focusable, so that a keyboard can scroll a screen that has only text.
    <View accessible tabIndex={0} className='flex-row gap-3 px-4 py-3.5'>
      <IconTile name={icon} />
      <View className='flex-1 gap-0.5'>
        <Text font='medium'>{title}</Text>
        <Text size='secondary' color='muted'>
          {message}
        </Text>
      </View>
    </View>
  )
}
