import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react'
import { View } from 'react-native'

import { Text } from './text'
import { TextButton, type TextButtonProps } from './text-button'

export function Divider(): ReactElement {
  return <View className='h-px bg-border' />
}

/** A rounded surface with a divider between its children. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View className='overflow-hidden rounded-card bg-surface'>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  )
}

type SectionHeaderProps = { title: string; action?: TextButtonProps }

export function SectionHeader({
  title,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View className='flex-row items-center gap-3 px-1'>
      <Text
        role='heading'
        size='label'
        font='semibold'
        color='muted'
        className='flex-1'>
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  )
}

type SectionProps = Partial<SectionHeaderProps> & {
  footnote?: string
  children: ReactNode
}

/** A card of rows, with an optional title above and footnote below. */
export function Section({
  title,
  action,
  footnote,
  children,
}: SectionProps): ReactElement {
  return (
    <View className='gap-2'>
      {title ? <SectionHeader title={title} action={action} /> : null}
      <Card>{children}</Card>
      {footnote ? (
        <Text size='label' color='muted' className='px-1'>
          {footnote}
        </Text>
      ) : null}
    </View>
  )
}
