import { useEffect, useMemo } from 'react'
import type { LayoutChangeEvent } from 'react-native'

import { useBrowserStore } from '@/controllers/stores/browser.store'
import {
  getCurrentEntry,
  getDocumentKey,
  type TabEntry,
} from '@/core/browser/tab-history'
import type { PageSession } from '@/core/reader/page-session'
import {
  createPrestudySession,
  type PrestudySession,
} from '@/core/reader/prestudy-session'
import { useObservable } from '@/utils/use-observable'

import { type Reader, showReaderNotice, useReader } from '../reader/use-reader'
import { usePremiumGate } from '../use-premium-gate'
import { type LinkPolicy, useLinkPolicy } from './use-link-policy'
import { usePageSession } from './use-page-session'
import { type PageViewModel, usePageViews } from './use-page-views'
import { useSheetOverlap } from './use-sheet-overlap'
import { type TabNavigation, useTabNavigation } from './use-tab-navigation'

export type Browser = Reader & {
  entry: TabEntry
  page: PageSession
  pageViews: PageViewModel[]
  navigation: TabNavigation
  externalLink: LinkPolicy['externalLink']
  prestudy: PrestudySession
  openPrestudy: () => void
  onPageLayout: (event: LayoutChangeEvent) => void
}

/** The Browser tab's current page, and the reader on it. */
export function useBrowser(): Browser {
  const entry = useBrowserStore(getCurrentEntry)
  const reader = useReader()
  const { controller, popup } = reader
  const page = usePageSession(reader, entry)
  const navigation = useTabNavigation()
  const linkPolicy = useLinkPolicy(navigation)
  const { runIfPremium } = usePremiumGate()

  const prestudy = useMemo(
    () =>
      createPrestudySession({ controller, page, onNotice: showReaderNotice }),
    [controller, page],
  )
  const documentKey = getDocumentKey(entry)
  useEffect(() => prestudy.close, [prestudy, documentKey])

  const isPopupOpen = useObservable(popup, (state) => state !== null)
  const isPrestudyOpen = useObservable(
    prestudy,
    ({ status }) => status !== 'closed',
  )

  return {
    ...reader,
    entry,
    page,
    pageViews: usePageViews(page, linkPolicy),
    navigation,
    externalLink: linkPolicy.externalLink,
    prestudy,
    openPrestudy: () => runIfPremium(prestudy.open),
    onPageLayout: useSheetOverlap(page, {
      isSheetOpen: isPopupOpen || isPrestudyOpen,
    }),
  }
}
