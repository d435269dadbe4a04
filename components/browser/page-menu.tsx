import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getWebUrl } from '@/core/browser/tab-history'
import type { PageMenuModel } from '@/core/browser/view-models'

import { ScreenShortcuts } from '../home/screen-shortcuts'
import { IconTile } from '../ui/icon'
import { MenuSheet } from '../ui/menu-sheet'
import { Spinner } from '../ui/progress'
import { ActionRow } from '../ui/rows'

export function PageMenu(
  props: PageMenuModel & { onClose: () => void },
): ReactElement {
  const { t } = useTranslation()
  const { entry, isBookmarked, onClose } = props
  const hasAddress = getWebUrl(entry) !== null
  const isReaderView = entry.source.kind === 'article'

  function runAction(action: () => void): void {
    onClose()
    action()
  }

  return (
    <MenuSheet title={t('browser.menu')} onClose={onClose}>
      {hasAddress && !entry.failure && (
        <ActionRow
          label={isReaderView ? t('readerView.close') : t('readerView.open')}
          description={isReaderView ? undefined : t('readerView.description')}
          leading={
            <IconTile
              name={isReaderView ? 'globe-outline' : 'reader-outline'}
            />
          }
          onPress={() => void props.onToggleReaderView().then(onClose)}>
          {props.isExtractingArticle && <Spinner />}
        </ActionRow>
      )}
      {hasAddress && (
        <ActionRow
          label={isBookmarked ? t('bookmarks.remove') : t('bookmarks.add')}
          leading={<IconTile name={isBookmarked ? 'star' : 'star-outline'} />}
          onPress={() => runAction(props.onToggleBookmark)}
        />
      )}
      <ActionRow
        label={t('browser.startPage')}
        leading={<IconTile name='home-outline' />}
        onPress={() => runAction(props.onOpenStartPage)}
      />
      <View className='px-4 pt-3'>
        <ScreenShortcuts
          names={['paste', 'dictionary', 'bookmarks', 'history']}
          background='fill'
          onOpenScreen={(name) => runAction(() => props.onOpenScreen(name))}
        />
      </View>
    </MenuSheet>
  )
}
