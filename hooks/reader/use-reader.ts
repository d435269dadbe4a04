import { useMemo } from 'react'

import { usePreferencesStore } from '@/controllers/stores/preferences.store'
import {
  createPopupSession,
  type PopupSession,
} from '@/core/reader/popup-session'
import type { ReaderNotice } from '@/core/reader/popup-state'
import {
  createReaderController,
  type ReaderController,
} from '@/core/reader/reader-controller'
import { i18n } from '@/i18n'
import { formatNotice } from '@/i18n/format-notice'
import { showToast } from '@/utils/toast.helpers'

import { useDictionary } from '../use-dictionary'
import { usePlatformServices } from '../use-platform-services'

export type Reader = { controller: ReaderController; popup: PopupSession }

export function showReaderNotice(notice: ReaderNotice): void {
  showToast({
    kind: notice.type === 'saveFailed' ? 'error' : 'success',
    message: formatNotice(notice, i18n.t),
  })
}

/** The reader controller and a popup for the calling screen. */
export function useReader(): Reader {
  const { storage, api, createId } = usePlatformServices()
  const dictionary = useDictionary()

  return useMemo(() => {
    const controller = createReaderController({
      dictionary,
      storage,
      api,
      createId,
      getPreferences: () => usePreferencesStore.getState(),
    })
    const popup = createPopupSession(controller, showReaderNotice)
    return { controller, popup }
  }, [dictionary, storage, api, createId])
}
