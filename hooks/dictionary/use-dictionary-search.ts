import { useLocalSearchParams } from 'expo-router'
import { useMemo, useState } from 'react'

import {
  type DictionaryResults,
  searchDictionary,
} from '@/core/browser/dictionary-search'

import { useBrowserTab } from '../browser/use-browser-tab'
import { useOpenText } from '../paste/use-open-text'
import { useDictionary } from '../use-dictionary'

type DictionarySearchModel = {
  query: string
  hasInitialQuery: boolean
  results: DictionaryResults
  onChangeQuery: (query: string) => void
  onReadAsText: () => void
}

export function useDictionarySearch(): DictionarySearchModel {
  const dictionary = useDictionary()
  const browserTab = useBrowserTab()
  const openText = useOpenText(browserTab.openPage)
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
