import { useNavigation } from 'expo-router'
import {
  type NavigationAction,
  usePreventRemove,
} from 'expo-router/react-navigation'
import { useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { countCharacters, MAX_TEXT_LENGTH } from '@/core/browser/pasted-text'
import type { TextDraft } from '@/core/browser/view-models'

import { useBrowserTab } from '../browser/use-browser-tab'
import { usePlatformServices } from '../use-platform-services'
import { useOpenText } from './use-open-text'

export function useTextDraft(): TextDraft {
  const { t } = useTranslation()
  const browserTab = useBrowserTab()
  const { readClipboardText } = usePlatformServices()
  const navigation = useNavigation()
  const openText = useOpenText(browserTab.openPage)
  const [text, setText] = useState('')
  const [errorMessage, setErrorMessage] = useState<string | null>(null)
  const [pendingAction, setPendingAction] = useState<
    NavigationAction | 'clear' | null
  >(null)
  const isSubmitted = useRef(false)

  usePreventRemove(text.trim() !== '', ({ data }) => {
    if (isSubmitted.current) navigation.dispatch(data.action)
    else setPendingAction(data.action)
  })

  function changeText(nextText: string): void {
    const isTooLong = countCharacters(nextText) > MAX_TEXT_LENGTH
    setErrorMessage(
      isTooLong ? t('paste.tooLong', { max: MAX_TEXT_LENGTH }) : null,
    )
    if (!isTooLong) setText(nextText)
  }

  async function appendClipboardText(): Promise<void> {
    // iOS reports a refused paste as an empty clipboard.
    const clipboardText = await readClipboardText().catch(() => '')
    if (!clipboardText.trim()) return setErrorMessage(t('paste.emptyClipboard'))
    changeText(text.trim() ? `${text}\n${clipboardText}` : clipboardText)
  }

  function submitText(): void {
    if (isSubmitted.current) return
    isSubmitted.current = true
    void openText(text)
  }

  return {
    text,
    characterCount: useMemo(() => countCharacters(text), [text]),
    errorMessage,
    onChangeText: changeText,
    onPaste: appendClipboardText,
    onClear: () => setPendingAction('clear'),
    onRead: submitText,
    discardDialog: pendingAction && {
      onCancel: () => setPendingAction(null),
      onConfirm() {
        setPendingAction(null)
        if (pendingAction === 'clear') changeText('')
        else navigation.dispatch(pendingAction)
      },
    },
  }
}
