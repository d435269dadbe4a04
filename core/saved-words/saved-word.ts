import type { DictWord } from '../dictionary/types'
import type { SavedWord, WordSnapshot } from './schemas'

export type WordTranslation = { lang: string; text: string }

export type WordInput = {
  word: DictWord
  headword: string
  sourceUrl: string | null
  contextSentence: string | null
  translation: WordTranslation | null
}

export function toWordSnapshot(word: DictWord): WordSnapshot {
  return {
    entryId: word.id,
    simplified: word.simplified,
    traditional: word.traditional,
    traditionalForms: word.traditionalForms,
    pinyin: word.pinyin,
    defs: word.defs,
    hskNew: word.hskNew,
    hskOld: word.hskOld,
  }
}

/** Rebuilds a saved or known word whose dictionary entry no longer exists. */
export function toDictWord(snapshot: WordSnapshot): DictWord {
  const { entryId, simplified, traditional, traditionalForms } = snapshot
  const { pinyin, defs, hskNew, hskOld } = snapshot
  return {
    id: entryId,
    simplified,
    traditional,
    traditionalForms,
    pinyin,
    taiwanPinyin: null,
    defs,
    measureWords: [],
    hskNew,
    hskOld,
    examples: [],
  }
}

export function createSavedWord(
  input: WordInput,
  fields: Pick<SavedWord, 'id' | 'folderId' | 'source' | 'lookupCount'>,
): SavedWord {
  return {
    ...toWordSnapshot(input.word),
    ...fields,
    headword: input.headword,
    translation: input.translation?.text ?? null,
    translationLang: input.translation?.lang ?? null,
    sourceUrl: input.sourceUrl,
    contextSentence: input.contextSentence,
    createdAt: new Date().toISOString(),
  }
}

export function applyTranslation(
  savedWord: SavedWord,
  { lang, text }: WordTranslation,
): SavedWord {
  return { ...savedWord, translation: text, translationLang: lang }
}

/**
 * Applies a duplicate manual save. The URL and the sentence describe one
 * occurrence, so they are replaced together, and kept if `input` has neither.
 */
export function updateSavedWord(
  savedWord: SavedWord,
  input: WordInput,
  folderId: string,
): SavedWord {
  const { sourceUrl, contextSentence } =
    input.sourceUrl === null && input.contextSentence === null
      ? savedWord
      : input
  const updated: SavedWord = {
    ...savedWord,
    ...toWordSnapshot(input.word),
    headword: input.headword,
    source: 'manual',
    folderId,
    sourceUrl,
    contextSentence,
  }
  return input.translation
    ? applyTranslation(updated, input.translation)
    : updated
}
