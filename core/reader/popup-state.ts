import type { TextRange } from '../protocol/host-messages'
import type { WordInput, WordStatus } from '../saved-words/word-repository'
import type { PopupContent, PopupMatch, WordContent } from './popup-model'

/** The page that a popup was opened from. */
export type LookupOrigin = {
  sourceUrl: string | null
  contextSentence: string | null
  linkUrl: string | null
  /** Moves the page's highlight; null removes it. */
  setHighlight: (range: TextRange | null) => void
}

export type TranslationState =
  | { status: 'loading' }
  | { status: 'ready'; text: string }
  | { status: 'unavailable' }

export type PopupState = {
  matches: PopupMatch[]
  selectedMatch: PopupMatch
  content: PopupContent
  /** Null for a word opened from a list. */
  origin: LookupOrigin | null
  /** Null until the storage has answered. */
  status: WordStatus | null
  /** Applies only where `content` has a `translationTarget`. */
  translation: TranslationState
}

/** A short message for the learner, which each host shows as a toast. */
export type ReaderNotice =
  | { type: 'autoSaved' | 'markedKnown'; headword: string }
  | { type: 'savedAll'; count: number }
  | { type: 'saveFailed' }

/** English stays until the translation that replaces it has arrived. */
export function isEnglishVisible(
  content: WordContent,
  translation: TranslationState,
): boolean {
  return !(
    content.translationTarget?.replacesEnglish && translation.status === 'ready'
  )
}

/** What a save of the popup's word stores, or null in the split view. */
export function toWordInput({
  content,
  origin,
  translation,
}: PopupState): WordInput | null {
  if (content.kind !== 'word') return null
  return {
    word: content.word,
    headword: content.headword,
    sourceUrl: origin?.sourceUrl ?? null,
    contextSentence: origin?.contextSentence ?? null,
    translation:
      content.translationTarget && translation.status === 'ready'
        ? { lang: content.translationTarget.lang, text: translation.text }
        : null,
  }
}
