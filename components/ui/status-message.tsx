import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useAnnouncement } from '@/utils/use-announcement'

import { Icon } from './icon'
import { Spinner } from './progress'
import { Text } from './text'

const ICONS = {
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'danger' },
  waiting: { name: 'time', color: 'accent' },
} as const

type Props = {
  kind: 'loading' | keyof typeof ICONS
  message: string
  detail?: string
}

/** The progress or outcome of an action, shown beside its control. */
export function StatusMessage({ kind, message, detail }: Props): ReactElement {
  useAnnouncement(detail ? `${message} ${detail}` : message)

  return (
    <View className='flex-row items-start gap-2.5'>
      {kind === 'loading' ? <Spinner /> : <Icon size={20} {...ICONS[kind]} />}
      <View className='flex-1 gap-0.5'>
        <Text size='secondary' font='medium'>
          {message}
        </Text>
        {detail ? (
          <Text size='label' color='muted'>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  )
}
