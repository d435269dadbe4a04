import { useTranslation } from 'react-i18next'

import type { PageSource, ReadingSource } from '@/core/browser/page-source'
import {
  countCharacters,
  getTextTitle,
  MAX_TEXT_LENGTH,
} from '@/core/browser/pasted-text'
import { showToast } from '@/utils/toast.helpers'

import { recordVisit } from '../history/use-history'
import { usePlatformServices } from '../use-platform-services'

/** Returns a function that adds a text to the history and opens it. */
export function useOpenText(
  openPage: (source: PageSource) => void,
): (text: string) => Promise<void> {
  const { t } = useTranslation()
  const { storage, createId } = usePlatformServices()

  return async (text) => {
    const characterCount = countCharacters(text)
    if (characterCount > MAX_TEXT_LENGTH) {
      const message = t('paste.tooLong', { max: MAX_TEXT_LENGTH })
      return showToast({ kind: 'error', message })
    }
    const source: ReadingSource = {
      kind: 'text',
      textId: createId(),
      characterCount,
      text,
    }
    await recordVisit(storage.history, source, getTextTitle(text)).catch(() =>
      showToast({ kind: 'error', message: t('paste.notSaved') }),
    )
    openPage(source)
  }
}
