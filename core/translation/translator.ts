import * as z from 'zod'

import type {
  ApiClient,
  ApiResult,
  TranslationLanguage,
} from '../api/api-client'
import type { DictWord } from '../dictionary/types'
import { createSuccess } from '../result'
import type { RecordStorage } from '../storage/record-storage'
import { createWrite, readRecord } from '../storage/records'

/** The server's limit for the length of `text`. */
const MAX_TEXT_LENGTH = 2_000
const DEFINITION_SEPARATOR = '; '

const cacheRecordSchema = z.object({
  text: z.string(),
  fetchedAt: z.iso.datetime(),
})

export type Translator = {
  /** Translates the word's definitions, from the cache if possible. Never rejects. */
  translateWord: (
    word: DictWord,
    lang: TranslationLanguage,
  ) => Promise<ApiResult<string>>
  /** Sends no request. Returns null on a cache miss or a failed read. */
  readCachedTranslation: (
    entryId: number,
    lang: TranslationLanguage,
  ) => Promise<string | null>
}

function getCacheKey(entryId: number, lang: TranslationLanguage): string {
  return `translation:${entryId}:${lang}`
}

/** Drops the trailing definitions that exceed `MAX_TEXT_LENGTH`. */
function joinDefinitions(defs: string[]): string {
  const text = defs.join(DEFINITION_SEPARATOR)
  if (text.length <= MAX_TEXT_LENGTH) return text
  const endOffset = text.lastIndexOf(DEFINITION_SEPARATOR, MAX_TEXT_LENGTH)
  return text.slice(0, endOffset > 0 ? endOffset : MAX_TEXT_LENGTH)
}

/** `storage` is the `translations` store. */
export function createTranslator({
  storage,
  api,
}: {
  storage: RecordStorage
  api: Pick<ApiClient, 'translateDefinition'>
}): Translator {
  const pendingResults = new Map<string, Promise<ApiResult<string>>>()

  async function readCachedTranslation(
    entryId: number,
    lang: TranslationLanguage,
  ): Promise<string | null> {
    const key = getCacheKey(entryId, lang)
    const record = await readRecord(storage, key, cacheRecordSchema).catch(
      () => null,
    )
    return record?.text ?? null
  }

  async function loadTranslation(
    word: DictWord,
    lang: TranslationLanguage,
  ): Promise<ApiResult<string>> {
    const cachedText = await readCachedTranslation(word.id, lang)
    if (cachedText !== null) return createSuccess(cachedText)

    const response = await api.translateDefinition({
      entryId: word.id,
      headword: word.simplified,
      text: joinDefinitions(word.defs),
      lang,
    })
    if (!response.ok) return response

    const record: z.infer<typeof cacheRecordSchema> = {
      text: response.value.text,
      fetchedAt: new Date().toISOString(),
    }
    // A failed cache write costs only another request later.
    await storage
      .applyChanges([createWrite(getCacheKey(word.id, lang), record)])
      .catch(() => undefined)
    return createSuccess(record.text)
  }

  return {
    readCachedTranslation,
    translateWord(word, lang) {
      const key = getCacheKey(word.id, lang)
      const result =
        pendingResults.get(key) ??
        loadTranslation(word, lang).finally(() => pendingResults.delete(key))
      pendingResults.set(key, result)
      return result
    },
  }
}
