import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { formatHost } from '@/core/browser/address'
import type { LoadProgress } from '@/core/browser/load-state'
import { isReadingSource } from '@/core/browser/page-source'
import type { TabEntry } from '@/core/browser/tab-history'
import type { Observable } from '@/core/observable'
import { getEntryTitle } from '@/utils/reading-document.helpers'

import { Icon, type IconName } from '../ui/icon'
import { IconButton } from '../ui/icon-button'
import { Text } from '../ui/text'
import { useCompactLayout } from '../ui/use-compact-layout'
import { LoadProgressBar } from './load-progress-bar'

export type NavigationBarProps = {
  entry: TabEntry
  navigation: {
    loadProgress: Observable<LoadProgress>
    canGoForward: boolean
    goBack: () => void
    goForward: () => void
    reload: () => void
    stopLoading: () => void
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
  const isCompact = useCompactLayout()
  const { isLoading } = entry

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
            size={isCompact ? 'label' : 'body'}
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
            onPress={isLoading ? navigation.stopLoading : navigation.reload}
          />
        )}
      </View>
      <IconButton
        icon='ellipsis-horizontal'
        label={t('browser.menu')}
        onPress={onOpenMenu}
      />
      {isLoading && (
        <LoadProgressBar
          entryId={entry.id}
          loadProgress={navigation.loadProgress}
        />
      )}
    </View>
  )
}
