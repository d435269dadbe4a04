import { useLocalSearchParams } from 'expo-router'
import { useMemo, useState } from 'react'

import {
  type DictionaryResults,
  searchDictionary,
} from '@/core/browser/dictionary-search'

import { openInBrowser } from '../browser/open-in-browser'
import { useDictionary } from '../use-dictionary'
import { useOpenText } from './use-open-text'

export type DictionarySearchModel = {
  query: string
  hasInitialQuery: boolean
  results: DictionaryResults
  onChangeQuery: (query: string) => void
  onReadAsText: () => void
}

export function useDictionarySearch(): DictionarySearchModel {
  const dictionary = useDictionary()
  const openText = useOpenText(openInBrowser)
  const initialQuery = String(useLocalSearchParams().query ?? '')
  const [query, setQuery] = useState(initialQuery)

  return {
    query,
    hasInitialQuery: initialQuery !== '',
    results: useMemo(
      () => searchDictionary(dictionary, query),
      [dictionary, query],
    ),
    onChangeQuery: setQuery,
    onReadAsText: () => openText(query),
  }
}
