import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button, type ButtonProps } from './button'
import { Icon, type IconName } from './icon'
import { Spinner } from './progress'
import { Text } from './text'

type Props = {
  icon: IconName
  title: string
  message?: string
  action?: ButtonProps
  secondaryAction?: ButtonProps
}

/** An empty, error or offline state, with its next step. */
export function MessageState({
  icon,
  title,
  message,
  action,
  secondaryAction,
}: Props): ReactElement {
  return (
    <View className='grow items-center justify-center gap-2 px-6 py-6'>
      <View className='mb-2 size-20 items-center justify-center rounded-full bg-tint'>
        <Icon name={icon} size={38} color='accent' />
      </View>
      <Text
        role='heading'
        size='header'
        font='semibold'
        className='text-center'>
        {title}
      </Text>
      {message ? (
        <Text color='muted' className='max-w-72 text-center'>
          {message}
        </Text>
      ) : null}
      <View className='mt-3 max-w-full gap-1'>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant='plain' {...secondaryAction} />}
      </View>
    </View>
  )
}

export function LoadingState({ message }: { message: string }): ReactElement {
  return (
    <View className='grow items-center justify-center gap-4 p-6'>
      <Spinner size='large' />
      <Text color='muted' className='text-center'>
        {message}
      </Text>
    </View>
  )
}
