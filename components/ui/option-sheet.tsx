import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { MenuSheet } from './menu-sheet'
import { ChoiceRow } from './rows'

type SheetOption<Value> = {
  value: Value
  label: string
  description?: string
  leading?: ReactNode
}

export type PickerProps<Value> = {
  value: Value | null
  onSelect: (value: Value) => void
  onClose: () => void
}

type Props<Value> = PickerProps<Value> & {
  title: string
  options: SheetOption<Value>[]
  /** Rows below the options. */
  children?: ReactNode
}

/** A single choice. Selecting an option closes the sheet. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  value: selectedValue,
  onSelect,
  onClose,
  children,
}: Props<Value>): ReactElement {
  return (
    <MenuSheet title={title} onClose={onClose}>
      <View role='radiogroup' aria-label={title}>
        {options.map(({ value, ...rowProps }) => (
          <ChoiceRow
            key={value}
            {...rowProps}
            role='radio'
            isChecked={value === selectedValue}
            onPress={() => {
              onClose()
              onSelect(value)
            }}
          />
        ))}
      </View>
      {children}
    </MenuSheet>
  )
}
