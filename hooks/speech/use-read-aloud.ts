import { useEffect, useLayoutEffect, useMemo } from 'react'

import { getDocumentKey } from '@/core/browser/tab-history'
import type { Settings } from '@/core/settings/settings-schema'
import {
  createReadAloudSession,
  type ReadAloudSession,
} from '@/core/speech/read-aloud-session'

import type { Browser } from '../browser/use-browser'
import { useScreenExit } from '../use-screen-exit'
import {
  type UpdateSettings,
  useSettings,
  useUpdateSettings,
} from '../use-settings'

type ReadAloud = {
  session: ReadAloudSession
  settings: Settings
  isOnPaper: boolean
  onChange: UpdateSettings
}

/** Read Aloud for the Browser tab's current page. */
export function useReadAloud(browser: Browser): ReadAloud {
  const { entry, page, popup, prestudy, speechHost } = browser
  const session = useMemo(
    () => createReadAloudSession({ host: speechHost, page, popup }),
    [speechHost, page, popup],
  )

  // A layout effect runs before the one that closes the popup, which would
  // otherwise resume the previous page's audio.
  const documentKey = getDocumentKey(entry)
  useLayoutEffect(() => session.close, [session, documentKey])
  useEffect(() => page.loadCount.subscribe(session.close), [page, session])
  useScreenExit(session.suspend)

  // Prestudy covers the bar, and scrolls the page to words of its own.
  useEffect(
    () =>
      prestudy.subscribe(() => {
        if (prestudy.getState().status === 'loading') session.suspend()
      }),
    [prestudy, session],
  )

  return {
    session,
    settings: useSettings(),
    isOnPaper: entry.source.kind !== 'web',
    onChange: useUpdateSettings(),
  }
}
