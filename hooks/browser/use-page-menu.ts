import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  browserActions,
  useBrowserStore,
} from '@/controllers/stores/browser.store'
import { findBookmark } from '@/core/browser/bookmarks'
import {
  getCurrentEntry,
  getDocumentKey,
  getWebUrl,
} from '@/core/browser/tab-history'
import type { PageMenuModel } from '@/core/browser/view-models'
import { openHomeScreen } from '@/utils/navigation.helpers'
import { getEntryTitle } from '@/utils/reading-document.helpers'
import { showToast } from '@/utils/toast.helpers'

import { useBookmarks } from '../history/use-bookmarks'
import type { Browser } from './use-browser'

export function usePageMenu({
  entry,
  page,
  navigation,
}: Browser): PageMenuModel {
  const { t } = useTranslation()
  const { bookmarks, addBookmark, removeBookmark } = useBookmarks()
  const [isExtractingArticle, setIsExtractingArticle] = useState(false)
  const url = getWebUrl(entry)
  const bookmark = url ? findBookmark(bookmarks, url) : undefined

  async function openReaderView(): Promise<void> {
    setIsExtractingArticle(true)
    const article = await page.extractArticle()
    setIsExtractingArticle(false)

    const current = getCurrentEntry(useBrowserStore.getState())
    if (getDocumentKey(current) !== getDocumentKey(entry)) return
    if (article)
      browserActions.openPage({ kind: 'article', url: entry.url, ...article })
    else showToast({ kind: 'info', message: t('readerView.noArticle') })
  }

  function openOriginalPage(articleUrl: string): void {
    const { entries, index } = useBrowserStore.getState()
    // An article that was restored at launch has no web page behind it.
    if (entries[index - 1].url === articleUrl) navigation.goBack()
    else navigation.followLink(articleUrl)
  }

  return {
    entry,
    isBookmarked: bookmark !== undefined,
    isExtractingArticle,
    onToggleBookmark() {
      if (bookmark) removeBookmark(bookmark)
      else if (url) addBookmark({ url, title: getEntryTitle(entry) })
    },
    async onToggleReaderView() {
      if (entry.source.kind === 'article') openOriginalPage(entry.source.url)
      else if (!isExtractingArticle) await openReaderView()
    },
    onOpenStartPage: () => browserActions.openPage({ kind: 'start' }),
    onOpenScreen: openHomeScreen,
  }
}
