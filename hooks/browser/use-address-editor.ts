import { router, useFocusEffect } from 'expo-router'
import { useCallback, useMemo, useState } from 'react'

import { browserActions } from '@/controllers/stores/browser.store'
import type { DictWord } from '@/core'
import { parseAddress } from '@/core/browser/address'
import type { PageSource } from '@/core/browser/page-source'
import { buildSuggestions, type Suggestions } from '@/core/browser/suggestions'
import { getWebUrl } from '@/core/browser/tab-history'
import type { Visit } from '@/core/browser/visits'
import type { DisplaySettings } from '@/core/reader/word-summary'

import { useBookmarks } from '../history/use-bookmarks'
import { useHistory } from '../history/use-history'
import { useOpenText } from '../paste/use-open-text'
import { useDictionary } from '../use-dictionary'
import { useSettings } from '../use-settings'
import type { Browser } from './use-browser'

type AddressEditorModel = {
  isOpen: boolean
  text: string
  suggestions: Suggestions
  settings: DisplaySettings
  onOpen: () => void
  onClose: () => void
  onChangeText: (text: string) => void
  onSubmit: () => void
  onOpenUrl: (url: string) => void
  onOpenVisit: (visit: Visit) => void
  onOpenWord: (word: DictWord) => void
  onReadAsText: () => void
}

export function useAddressEditor({
  entry,
  popup,
  prestudy,
}: Browser): AddressEditorModel {
  const [isOpen, setIsOpen] = useState(false)
  /** Null while the field still holds the current page's address. */
  const [typedText, setTypedText] = useState<string | null>(null)
  const text = typedText ?? getWebUrl(entry) ?? ''

  const closeEditor = useCallback(() => {
    setIsOpen(false)
    setTypedText(null)
  }, [])
  // Otherwise the editor would take Android's back button on other screens.
  useFocusEffect(useCallback(() => closeEditor, [closeEditor]))

  function openPage(source: PageSource): void {
    closeEditor()
    browserActions.openPage(source)
  }

  const dictionary = useDictionary()
  const { bookmarks } = useBookmarks()
  const { visits, openVisit } = useHistory(openPage)
  const openText = useOpenText(openPage)
  const query = typedText ?? ''
  const suggestions = useMemo(
    () => buildSuggestions(query, { dictionary, bookmarks, visits }),
    [query, dictionary, bookmarks, visits],
  )

  return {
    isOpen,
    text,
    suggestions,
    settings: useSettings(),
    onOpen() {
      popup.close()
      prestudy.close()
      setIsOpen(true)
    },
    onClose() {
      popup.close()
      closeEditor()
    },
    onChangeText(nextText) {
      popup.close()
      setTypedText(nextText)
    },
    onSubmit() {
      const url = parseAddress(text)
      if (url) openPage({ kind: 'web', url })
      else if (text.trim()) {
        router.navigate({ pathname: '/dictionary', params: { query: text } })
      }
    },
    onOpenUrl: (url) => openPage({ kind: 'web', url }),
    onOpenVisit: openVisit,
    onOpenWord: popup.openWord,
    onReadAsText: () => openText(text),
  }
}
