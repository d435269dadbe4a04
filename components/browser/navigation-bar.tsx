import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { formatHost } from '@/core/browser/address'
import { isReadingSource } from '@/core/browser/page-source'
import type { TabEntry } from '@/core/browser/tab-history'
import { getEntryTitle } from '@/utils/reading-document.helpers'

import { Icon, type IconName } from '../ui/icon'
import { IconButton } from '../ui/icon-button'
import { ProgressBar } from '../ui/progress'
import { Text } from '../ui/text'

/** The bar never looks empty while a request awaits its first byte. */
const MIN_VISIBLE_PROGRESS = 0.08

export type NavigationBarProps = {
  entry: TabEntry
  navigation: {
    canGoForward: boolean
    goBack: () => void
    goForward: () => void
    reload: () => void
    stop: () => void
  }
  onEditAddress: () => void
  onOpenMenu: () => void
  onOpenAppearance: () => void
}

type Location = {
  icon: IconName
  text: string
  /** The end of a long host is the part that names the site. */
  ellipsizeMode: 'head' | 'tail'
}

function describeLocation(entry: TabEntry): Location {
  const { source, url } = entry
  if (source.kind === 'story' || source.kind === 'text') {
    const icon = source.kind === 'story' ? 'book' : 'clipboard'
    return { icon, text: getEntryTitle(entry), ellipsizeMode: 'tail' }
  }
  if (source.kind === 'article') {
    return {
      icon: 'reader',
      text: formatHost(source.url),
      ellipsizeMode: 'head',
    }
  }
  const icon = url.startsWith('https:') ? 'lock-closed' : 'globe-outline'
  return { icon, text: formatHost(url), ellipsizeMode: 'head' }
}

export function NavigationBar({
  entry,
  navigation,
  onEditAddress,
  onOpenMenu,
  onOpenAppearance,
}: NavigationBarProps): ReactElement {
  const { t } = useTranslation()
  const location = describeLocation(entry)
  const isLoading = entry.progress < 1

  return (
    <View className='flex-row items-center border-b border-border px-1 pb-2 pt-1'>
      <IconButton
        icon='chevron-back'
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <IconButton
        icon='chevron-forward'
        label={t('browser.forward')}
        isDisabled={!navigation.canGoForward}
        onPress={navigation.goForward}
      />
      <View className='flex-1 flex-row rounded-field bg-fill'>
        <Pressable
          role='button'
          aria-label={t('browser.editAddress', { address: location.text })}
          onPress={() => onEditAddress()}
          className='flex-1 flex-row items-center gap-2 pl-3 active:opacity-60'>
          <Icon name={location.icon} size={14} color='muted' />
          <Text
            numberOfLines={1}
            ellipsizeMode={location.ellipsizeMode}
            className='flex-1'>
            {location.text}
          </Text>
        </Pressable>
        {isReadingSource(entry.source) ? (
          <IconButton
            icon='text'
            label={t('readerView.appearance')}
            size={19}
            color='accent'
            onPress={onOpenAppearance}
          />
        ) : (
          <IconButton
            icon={isLoading ? 'close' : 'refresh'}
            label={isLoading ? t('browser.stop') : t('browser.reload')}
            size={19}
            color='muted'
            onPress={isLoading ? navigation.stop : navigation.reload}
          />
        )}
      </View>
      <IconButton
        icon='ellipsis-horizontal'
        label={t('browser.menu')}
        onPress={onOpenMenu}
      />
      {isLoading && (
        <ProgressBar
          label={t('browser.progress')}
          ratio={Math.max(entry.progress, MIN_VISIBLE_PROGRESS)}
          className='absolute inset-x-0 -bottom-px h-0.5 rounded-none'
        />
      )}
    </View>
  )
}
