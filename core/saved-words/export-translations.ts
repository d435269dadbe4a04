import type { TranslationLanguage } from '../api/api-client'
import { translateWords } from '../translation/batch-translation'
import type { Translator } from '../translation/translator'
import { getStoredTranslation } from './export-cards'
import { applyTranslation, toDictWord } from './saved-word'
import type { SavedWord } from './schemas'
import type { EntryTranslation } from './word-operations'
import type { WordRepository } from './word-repository'

export type TranslationProgress = { completedCount: number; totalCount: number }

type Options = {
  repository: WordRepository
  translator: Translator
  lang: TranslationLanguage
  signal: AbortSignal
  /** Not called if no translation is missing, or after an abort. */
  onProgress: (progress: TranslationProgress) => void
}

/** Fetches the translations that `words` lack, and stores them even after an abort. */
export async function fetchMissingTranslations(
  words: SavedWord[],
  { repository, onProgress, ...batchOptions }: Options,
): Promise<{ words: SavedWord[]; missingCount: number }> {
  const { lang } = batchOptions
  const untranslatedWords = words.filter(
    (word) => getStoredTranslation(word, lang) === null,
  )
  const totalCount = untranslatedWords.length
  if (totalCount === 0) return { words, missingCount: 0 }

  const translations = new Map<number, EntryTranslation>()
  onProgress({ completedCount: 0, totalCount })
  await translateWords(untranslatedWords.map(toDictWord), {
    ...batchOptions,
    onTranslation(entryId, text) {
      translations.set(entryId, { entryId, lang, text })
      onProgress({ completedCount: translations.size, totalCount })
    },
  })
  // If this write fails, the next export finds the translations in the cache.
  await repository
    .setTranslations([...translations.values()])
    .catch(() => undefined)

  return {
    words: words.map((word) => {
      const translation = translations.get(word.entryId)
      return translation ? applyTranslation(word, translation) : word
    }),
    missingCount: totalCount - translations.size,
  }
}
