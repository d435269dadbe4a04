import type { ReactElement } from 'react'

import { useAnnouncement } from '@/utils/use-announcement'

import { Text } from './text'

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message)
  return (
    <Text role='alert' size='secondary' color='danger' className='px-1'>
      {message}
    </Text>
  )
}
