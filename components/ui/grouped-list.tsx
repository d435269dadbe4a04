import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type ReactElement, useEffect, useRef } from 'react'
import { View } from 'react-native'

import { SIZES } from '@/constants/design-tokens'
import { cn } from '@/utils/cn'

import { ScreenScrollView } from './screen'
import { SectionHeader } from './section'

export type ListSection = {
  key: string
  title?: string
  /** Each row needs a `key` that is unique in its section. */
  rows: ReactElement[]
}

type ListItem = { key: string } & (
  | { type: 'header'; title: string }
  | { type: 'row'; row: ReactElement; isFirst: boolean; isLast: boolean }
)

const CONTENT_STYLE = { paddingHorizontal: SIZES.sidePadding, paddingTop: 4 }

function listItems({ key, title, rows }: ListSection): ListItem[] {
  const items = rows.map((row, index): ListItem => ({
    type: 'row',
    key: `${key}:${row.key}`,
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }))
  return title && rows.length > 0
    ? [{ type: 'header', key, title }, ...items]
    : items
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  if (item.type === 'header') {
    return (
      <View className='pb-2'>
        <SectionHeader title={item.title} />
      </View>
    )
  }
  return (
    <View
      className={cn(
        'overflow-hidden border-border bg-surface',
        item.isFirst ? 'rounded-t-card' : 'border-t',
        item.isLast && 'mb-5 rounded-b-card',
      )}>
      {item.row}
    </View>
  )
}

type Props = {
  sections: ListSection[]
  /** The list returns to its top when this changes. */
  query: string
  emptyState: ReactElement | null
}

/** A virtualized list of search results that looks like a column of `Section`s. */
export function GroupedList({
  sections,
  query,
  emptyState,
}: Props): ReactElement {
  const list = useRef<FlashListRef<ListItem>>(null)
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [query])

  const items = sections.flatMap(listItems)
  if (items.length === 0)
    return <ScreenScrollView>{emptyState}</ScreenScrollView>
  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={CONTENT_STYLE}
    />
  )
}
