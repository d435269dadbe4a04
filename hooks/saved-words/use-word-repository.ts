import { useMemo } from 'react'

import {
  createWordRepository,
  type WordRepository,
} from '@/core/saved-words/word-repository'

import { usePlatformServices } from '../use-platform-services'

export function useWordRepository(): WordRepository {
  const { storage, createId } = usePlatformServices()
  return useMemo(
    () => createWordRepository({ storage: storage.records, createId }),
    [storage, createId],
  )
}
