import { useMemo } from 'react'

import {
  createWordRepository,
  type WordRepository,
} from '@/core/saved-words/word-repository'
import { i18n } from '@/i18n'
import { showToast } from '@/utils/toast.helpers'

import { usePlatformServices } from '../use-platform-services'

export function useWordRepository(): WordRepository {
  const { storage, createId } = usePlatformServices()
  return useMemo(
    () => createWordRepository({ storage: storage.records, createId }),
    [storage, createId],
  )
}

export function showSaveFailure(): void {
  showToast({ kind: 'error', message: i18n.t('common.saveFailed') })
}
