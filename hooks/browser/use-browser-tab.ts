import { router, useSegments } from 'expo-router'

import { browserActions } from '@/controllers/stores/browser.store'
import type { PageSource } from '@/core/browser/page-source'

type BrowserTab = {
  /** Keeps the tab's current page. */
  showTab: () => void
  openPage: (source: PageSource) => void
  openUrl: (url: string) => void
  openStartPage: () => void
}

/** Leads from any other screen to the Browser tab. */
export function useBrowserTab(): BrowserTab {
  const isInsideTabs = useSegments()[0] === '(tabs)'

  function showTab(): void {
    // `dismissTo` cannot switch tabs, and `navigate` would stack a second set.
    if (isInsideTabs) router.navigate('/')
    else router.dismissTo('/')
  }

  function openPage(source: PageSource): void {
    browserActions.openPage(source)
    showTab()
  }

  return {
    showTab,
    openPage,
    openUrl: (url) => openPage({ kind: 'web', url }),
    openStartPage: () => openPage({ kind: 'start' }),
  }
}
