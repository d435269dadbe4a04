import { router } from 'expo-router'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  EXPORT_FIELDS,
  type ExportCard,
  type ExportField,
  type ExportLayout,
} from '@/core/saved-words/anki-export'
import {
  buildPreviewCard,
  type ExportContext,
} from '@/core/saved-words/export-cards'
import { ALL_FOLDER, SYSTEM_FOLDERS } from '@/core/saved-words/folders'
import type { Folder, SavedWord } from '@/core/saved-words/schemas'
import { selectFolderWords, type WordList } from '@/core/saved-words/word-list'
import { showToast } from '@/utils/toast.helpers'

import { useDictionary } from '../use-dictionary'
import { usePremiumGate } from '../use-premium-gate'
import { useSettings, useUpdateSettings } from '../use-settings'

export type ExportSelection = {
  folder: Folder
  words: SavedWord[]
  /** Its `exportFields` leave out a translation that the learner cannot get. */
  context: ExportContext
}

type ExportOptions = ExportSelection & {
  folders: Folder[]
  previewCard: ExportCard | null
  isPremium: boolean
  selectFolder: (folderId: string) => void
  selectLayout: (layout: ExportLayout) => void
  toggleField: (field: ExportField) => void
}

export function useExportOptions(
  wordList: WordList,
  initialFolderId?: string,
): ExportOptions {
  const { t } = useTranslation()
  const dictionary = useDictionary()
  const settings = useSettings()
  const updateSettings = useUpdateSettings()
  const { isPremium, runIfPremium } = usePremiumGate()
  const [folderId, selectFolder] = useState(initialFolderId)

  const folders = [...SYSTEM_FOLDERS, ...wordList.folders]
  const folder = folders.find(({ id }) => id === folderId) ?? ALL_FOLDER
  const words = useMemo(
    () => selectFolderWords(wordList.words, folder.id),
    [wordList.words, folder.id],
  )

  const canTranslate = isPremium && settings.nativeLang !== 'en'
  const context = useMemo(() => {
    const exportFields = settings.exportFields.filter(
      (field) => field !== 'translation' || canTranslate,
    )
    return { dictionary, settings: { ...settings, exportFields } }
  }, [dictionary, settings, canTranslate])
  const previewCard = useMemo(
    () => buildPreviewCard(words, context),
    [words, context],
  )

  function requestNativeLanguage(): void {
    showToast({
      kind: 'info',
      message: t('export.needsLanguage'),
      action: {
        label: t('tabs.settings'),
        onPress: () => router.dismissTo('/settings'),
      },
    })
  }

  function toggleField(field: ExportField): void {
    if (field === 'translation' && !canTranslate) {
      runIfPremium(requestNativeLanguage)
      return
    }
    const fields = new Set(settings.exportFields)
    if (!fields.delete(field)) fields.add(field)
    void updateSettings({
      exportFields: EXPORT_FIELDS.filter((name) => fields.has(name)),
    })
  }

  return {
    folders,
    folder,
    words,
    context,
    previewCard,
    isPremium,
    selectFolder,
    selectLayout: (exportLayout) => void updateSettings({ exportLayout }),
    toggleField,
  }
}
