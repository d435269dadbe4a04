import { type Dictionary, findWordById } from '..'
import type { ApiClient, TranslationLanguage } from '../api/api-client'
import type { DictWord } from '../dictionary/types'
import type { WordAnnotation } from '../protocol/host-messages'
import {
  createWordRepository,
  type WordInput,
  type WordRepository,
} from '../saved-words/word-repository'
import type { AppStorage } from '../storage/record-storage'
import { createTranslator } from '../translation/translator'
import { annotateText } from './annotate-text'
import { isAnnotationOn } from './annotation-settings'
import {
  buildPopupContent,
  buildTextPopup,
  buildWordPopup,
} from './build-popup'
import { buildPrestudy, type PrestudyModel } from './build-prestudy'
import type { LookupQuery } from './popup-matches'
import type { PopupContent, PopupMatch, PopupModel } from './popup-model'
import type { Preferences } from './preferences'
import { findWordRanges, type WordRange } from './word-ranges'

type EntryInput = Omit<WordInput, 'word' | 'translation'> & {
  entryId: number
}

/**
 * Everything that a reader needs the dictionary, the storage or the API for.
 * It keeps no page state, and its arguments and results are JSON-serializable,
 * so the extension calls it through messages to its background script.
 */
export type ReaderController = Pick<
  WordRepository,
  'getWordStatus' | 'saveWords' | 'unsaveWord' | 'setKnown' | 'createFolder'
> & {
  lookUpText: (query: LookupQuery) => Promise<PopupModel | null>
  lookUpWord: (word: DictWord) => Promise<PopupModel>
  describeMatch: (match: PopupMatch) => Promise<PopupContent>
  recordLookup: (input: WordInput) => Promise<{ wasAutoSaved: boolean }>
  /** Returns null when the translation is neither cached nor reachable. */
  translateWord: (
    word: DictWord,
    lang: TranslationLanguage,
  ) => Promise<string | null>
  isAnnotationOn: () => Promise<boolean>
  annotateTexts: (texts: string[]) => Promise<WordAnnotation[][]>
  findWordRanges: (text: string) => Promise<WordRange[]>
  buildPrestudy: (text: string) => Promise<PrestudyModel>
  saveEntries: (inputs: EntryInput[]) => Promise<void>
}

export type ReaderControllerOptions = {
  dictionary: Dictionary
  storage: Pick<AppStorage, 'records' | 'translations'>
  api: Pick<ApiClient, 'translateDefinition'>
  createId: () => string
  /** The host's cached copy, so that a lookup never waits for the storage. */
  getPreferences: () => Preferences
}

export function createReaderController({
  dictionary,
  storage,
  api,
  createId,
  getPreferences,
}: ReaderControllerOptions): ReaderController {
  const words = createWordRepository({ storage: storage.records, createId })
  const translator = createTranslator({ storage: storage.translations, api })

  return {
    getWordStatus: words.getWordStatus,
    saveWords: words.saveWords,
    unsaveWord: words.unsaveWord,
    setKnown: words.setKnown,
    createFolder: words.createFolder,

    lookUpText: async (query) =>
      buildTextPopup(dictionary, query, getPreferences().settings),

    lookUpWord: async (word) =>
      buildWordPopup(dictionary, word, getPreferences().settings),

    describeMatch: async (match) =>
      buildPopupContent(dictionary, match, getPreferences().settings),

    recordLookup: (input) =>
      words.recordLookup(input, getPreferences().settings),

    async translateWord(word, lang) {
      const result = await translator.translateWord(word, lang)
      if (!result.ok) return null
      // If this write fails, the cache still supplies the export's translation.
      words
        .setTranslation(word.id, { lang, text: result.value })
        .catch(() => undefined)
      return result.value
    },

    isAnnotationOn: async () => isAnnotationOn(getPreferences().settings),

    annotateTexts: async (texts) =>
      texts.map((text) => annotateText(dictionary, text, getPreferences())),

    findWordRanges: async (text) =>
      findWordRanges(dictionary, text, getPreferences().settings),

    async buildPrestudy(text) {
      // Without the storage, the list is still useful; saving reports the fault.
      const savedEntryIds = await words.listSavedEntryIds().catch(() => [])
      return buildPrestudy(dictionary, text, {
        ...getPreferences(),
        savedEntryIds: new Set(savedEntryIds),
      })
    },

    saveEntries: (inputs) =>
      words.saveWords(
        inputs.flatMap(({ entryId, ...input }) => {
          const word = findWordById(dictionary, entryId)
          return word ? [{ ...input, word, translation: null }] : []
        }),
      ),
  }
}
