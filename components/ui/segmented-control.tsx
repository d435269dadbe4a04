import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { cn } from '@/utils/cn'

import { Text } from './text'
import { useCompactLayout } from './use-compact-layout'

export type SegmentedControlProps<Value extends string> = {
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const isCompact = useCompactLayout()
  return (
    <View
      role='radiogroup'
      aria-label={label}
      className='max-w-full flex-row rounded-field bg-fill p-0.5'>
      {options.map((option) => (
        <Pressable
          key={option.value}
          role='radio'
          aria-checked={option.value === value}
          hitSlop={{ top: 4, bottom: 4 }}
          onPress={() => onChange(option.value)}
          // With `grow`, React Native would widen the control to a whole line.
          className={cn(
            'min-h-9 min-w-touch shrink items-center justify-center rounded-[10px] active:opacity-60',
            isCompact ? 'px-2' : 'px-3',
            option.value === value && 'bg-raised',
          )}>
          <Text
            size='secondary'
            font={option.value === value ? 'semibold' : 'medium'}
            className='text-center'>
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}
