import type { TranslationLanguage } from '../api/api-client'
import type { DictWord } from '../dictionary/types'
import type { TextRange } from '../protocol/host-messages'
import type { WordSummary } from './word-summary'

/** A span of the looked-up text that the popup can describe. */
export type PopupMatch = TextRange & {
  text: string
  /** The reading in context, or null where `text` has no entry. */
  entryId: number | null
  /** What a converted page shows in place of `text`. */
  converted?: { displayText: string; pinyin: string }
}

/** A line below the headword. Each `kind` has a label in the string tables. */
export type WordNote = {
  kind: 'converted' | 'spoken' | 'taiwan' | 'measureWord'
  value: string
}

/** An example in the current script, split around the emphasized word. */
export type ExampleView = {
  prefix: string
  word: string
  suffix: string
  pinyin: string
  translation: string
}

export type WordContent = WordSummary & {
  kind: 'word'
  word: DictWord
  /** The headword's forms other than `headword`, in either script. */
  otherForms: string[]
  notes: WordNote[]
  otherReadings: WordSummary[]
  examples: ExampleView[]
  /** Null when definitions are shown in English only. */
  translationTarget: {
    lang: TranslationLanguage
    replacesEnglish: boolean
  } | null
}

/** Text with no entry, as one row per character. */
export type SplitContent = {
  kind: 'split'
  text: string
  characters: { match: PopupMatch; summary: WordSummary | null }[]
}

export type PopupContent = WordContent | SplitContent

/** `content` describes the first of `matches`. */
export type PopupModel = { matches: PopupMatch[]; content: PopupContent }
