import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { useAnnouncement } from '@/utils/use-announcement'

import type { IconName } from './icon'
import { IconButton } from './icon-button'
import { Row } from './rows'
import { Text } from './text'

/** `value` is undefined at the end of the range, which disables the button. */
type Step = { label: string; value: number | undefined }

type Props = {
  label: string
  isLocked?: boolean
  valueText: string
  decrement: Step
  increment: Step
  onChange: (value: number) => void
}

export function StepperRow({
  valueText,
  decrement,
  increment,
  onChange,
  ...labelProps
}: Props): ReactElement {
  const [wasPressed, setWasPressed] = useState(false)
  useAnnouncement(wasPressed ? valueText : null)

  function renderButton(icon: IconName, { label, value }: Step): ReactElement {
    return (
      <IconButton
        icon={icon}
        size={20}
        label={label}
        isDisabled={value === undefined}
        onPress={() => {
          setWasPressed(true)
          if (value !== undefined) onChange(value)
        }}
      />
    )
  }

  return (
    <Row {...labelProps}>
      <View className='flex-row items-center rounded-field bg-fill'>
        {renderButton('remove', decrement)}
        <Text size='secondary' font='semibold' className='min-w-12 text-center'>
          {valueText}
        </Text>
        {renderButton('add', increment)}
      </View>
    </Row>
  )
}
