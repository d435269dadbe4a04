import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { createExportFileName } from '@/core/saved-words/anki-export'
import { createExportText } from '@/core/saved-words/export-cards'
import {
  fetchMissingTranslations,
  type TranslationProgress,
} from '@/core/saved-words/export-translations'
import type { SavedWord } from '@/core/saved-words/schemas'
import { createTranslator } from '@/core/translation/translator'
import { getFolderName } from '@/i18n/folder-names'

import { useWordRepository } from '../saved-words/use-word-repository'
import { useFileSharing } from '../use-file-sharing'
import { usePlatformServices } from '../use-platform-services'
import type { ExportSelection } from './use-export-options'

type ExportStep =
  | { name: 'idle' }
  | { name: 'translating'; progress: TranslationProgress }
  | { name: 'incomplete'; words: SavedWord[]; missingCount: number }

type ExportJob = {
  step: ExportStep
  isCreatingFile: boolean
  /** Fetches missing translations first, if the export includes them. */
  startExport: () => Promise<void>
  shareWords: (words: SavedWord[]) => Promise<void>
  cancelExport: () => void
}

export function useExportJob({
  folder,
  words,
  context,
}: ExportSelection): ExportJob {
  const { t } = useTranslation()
  const { storage, api } = usePlatformServices()
  const repository = useWordRepository()
  const { isCreatingFile, shareFile } = useFileSharing()
  const [step, setStep] = useState<ExportStep>({ name: 'idle' })
  const abortController = useRef<AbortController>(null)

  useEffect(() => () => abortController.current?.abort(), [])

  function shareWords(exportedWords: SavedWord[]): Promise<void> {
    setStep({ name: 'idle' })
    return shareFile(async () => ({
      name: createExportFileName(getFolderName(folder, t)),
      mimeType: 'text/tab-separated-values',
      text: await createExportText(exportedWords, context),
    }))
  }

  async function startExport(): Promise<void> {
    const { exportFields, nativeLang } = context.settings
    if (!exportFields.includes('translation') || nativeLang === 'en') {
      return shareWords(words)
    }
    abortController.current?.abort()
    abortController.current = new AbortController()
    const { signal } = abortController.current
    const result = await fetchMissingTranslations(words, {
      repository,
      translator: createTranslator({ storage: storage.translations, api }),
      lang: nativeLang,
      signal,
      onProgress: (progress) => setStep({ name: 'translating', progress }),
    })
    if (signal.aborted) return
    if (result.missingCount > 0) setStep({ name: 'incomplete', ...result })
    else await shareWords(result.words)
  }

  function cancelExport(): void {
    abortController.current?.abort()
    setStep({ name: 'idle' })
  }

  return { step, isCreatingFile, startExport, shareWords, cancelExport }
}
