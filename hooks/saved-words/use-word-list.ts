import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'

import {
  useWordsStore,
  wordsActions,
  type WordsState,
} from '@/controllers/stores/words.store'
import { WORD_LIST_KEY_PREFIXES } from '@/core/saved-words/word-list'
import { subscribeToKeys } from '@/core/storage/observable-storage'

import { usePlatformServices } from '../use-platform-services'

/** Follows the storage only while the screen is focused, so reading never pays for it. */
export function useWordList(): WordsState & { reload: () => void } {
  const { records } = usePlatformServices().storage
  const reload = useCallback(
    () => void wordsActions.loadWordList(records),
    [records],
  )

  useFocusEffect(
    useCallback(() => {
      reload()
      return subscribeToKeys(records, WORD_LIST_KEY_PREFIXES, reload)
    }, [records, reload]),
  )

  return { ...useWordsStore(), reload }
}
