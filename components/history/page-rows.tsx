import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { formatHost } from '@/core/browser/address'
import type { Bookmark } from '@/core/browser/bookmarks'
import type { Visit } from '@/core/browser/visits'
import { containsHan } from '@/core/text/han'
import { cn } from '@/utils/cn'
import { formatDay } from '@/utils/date.helpers'

import { Icon, IconTile } from '../ui/icon'
import { IconButton } from '../ui/icon-button'
import { Text } from '../ui/text'
import { SiteTile } from './site-tile'

type RowActions = { onOpen: () => void; onRemove?: () => void }

type PageRowProps = RowActions & {
  leading: ReactNode
  title: string
  detail: string
}

export function PageRow({
  leading,
  title,
  detail,
  onOpen,
  onRemove,
}: PageRowProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View className='flex-row'>
      <Pressable
        role='link'
        onPress={() => onOpen()}
        className={cn(
          'min-h-[60px] flex-1 flex-row items-center gap-3 py-2 pl-4 active:opacity-60',
          !onRemove && 'pr-4',
        )}>
        {leading}
        <View className='flex-1'>
          <Text
            font={containsHan(title) ? 'hanzi' : 'regular'}
            numberOfLines={1}>
            {title}
          </Text>
          <Text size='label' color='muted' numberOfLines={1}>
            {detail}
          </Text>
        </View>
        {!onRemove && <Icon name='chevron-forward' size={18} color='muted' />}
      </Pressable>
      {onRemove && (
        <IconButton
          icon='close'
          label={t('home.removePage', { title })}
          size={18}
          color='muted'
          className='w-12'
          onPress={onRemove}
        />
      )}
    </View>
  )
}

export function BookmarkRow({
  bookmark,
  ...actions
}: RowActions & { bookmark: Bookmark }): ReactElement {
  return (
    <PageRow
      leading={<SiteTile site={bookmark} />}
      title={bookmark.title}
      detail={formatHost(bookmark.url)}
      {...actions}
    />
  )
}

const LOCAL_PAGES = {
  story: { icon: 'book-outline', labelKey: 'history.story' },
  text: { icon: 'clipboard-outline', labelKey: 'paste.source' },
} as const

type VisitRowProps = RowActions & {
  visit: Visit
  formatTimestamp?: typeof formatDay
}

export function VisitRow({
  visit: { page, title, visitedAt },
  formatTimestamp = formatDay,
  ...actions
}: VisitRowProps): ReactElement {
  const { t, i18n } = useTranslation()
  const isWebPage = page.kind === 'web'
  const source = isWebPage
    ? formatHost(page.url)
    : t(LOCAL_PAGES[page.kind].labelKey)
  return (
    <PageRow
      leading={
        isWebPage ? (
          <SiteTile site={{ url: page.url, title }} />
        ) : (
          <IconTile name={LOCAL_PAGES[page.kind].icon} />
        )
      }
      title={title || source}
      detail={t('history.detail', {
        source,
        time: formatTimestamp(visitedAt, i18n),
      })}
      {...actions}
    />
  )
}
