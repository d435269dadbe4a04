import { router } from 'expo-router'

import { browserActions } from '@/controllers/stores/browser.store'
import type { PageSource } from '@/core/browser/page-source'

/** Shows `source` in the Browser tab, from a screen that covers the tabs. */
export function openInBrowser(source: PageSource): void {
  browserActions.openPage(source)
  router.dismissTo('/')
}
