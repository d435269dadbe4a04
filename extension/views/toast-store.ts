import type { TFunction } from 'i18next'

import { createObservable, type Observable } from '@/core/observable'
import type { ReaderNotice } from '@/core/reader/popup-state'
import { formatNotice } from '@/i18n/format-notice'

const DURATIONS_MS = { success: 2_500, error: 6_000 }

type Toast = {
  kind: keyof typeof DURATIONS_MS
  formatMessage: (t: TFunction) => string
}

export type ToastStore = Observable<Toast | null> & {
  showNotice: (notice: ReaderNotice) => void
  showError: (formatMessage: Toast['formatMessage']) => void
}

export function createToastStore(): ToastStore {
  const { getState, setState, subscribe } = createObservable<Toast | null>(null)
  let timer: ReturnType<typeof setTimeout> | undefined

  function showToast(toast: Toast): void {
    clearTimeout(timer)
    timer = setTimeout(() => setState(null), DURATIONS_MS[toast.kind])
    setState(toast)
  }

  return {
    getState,
    subscribe,
    showError: (formatMessage) => showToast({ kind: 'error', formatMessage }),
    showNotice: (notice) =>
      showToast({
        kind: notice.type === 'saveFailed' ? 'error' : 'success',
        formatMessage: (t) => formatNotice(notice, t),
      }),
  }
}
