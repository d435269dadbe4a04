import type { TFunction } from 'i18next'

import type { ReaderNotice } from '@/core/reader/popup-state'

export function formatNotice(notice: ReaderNotice, t: TFunction): string {
  switch (notice.type) {
    case 'saveFailed':
      return t('common.saveFailed')
    case 'savedAll':
      return t('notices.savedAll', { count: notice.count })
    default:
      return t(`notices.${notice.type}`, { headword: notice.headword })
  }
}
