export type Example = {
  /** The sentence, in Simplified characters. */
  zh: string
  /** With tone marks, a space between words, and the sentence's punctuation. */
  pinyin: string
  en: string
  /** The range of the entry's word in `zh`. */
  startOffset: number
  endOffset: number
}

export type MeasureWord = {
  simplified: string
  traditional: string
  pinyin: string
}

export type DictEntry = {
  id: number
  simplified: string
  traditional: string
  /** Numbered, such as `xue2 xi2`. */
  pinyin: string
  taiwanPinyin: string | null
  defs: string[]
  measureWords: MeasureWord[]
  hskNew: number | null
  hskOld: number | null
  examples: Example[]
}

/**
 * The entries that share a headword and a reading, merged under the `id` of
 * the first. The learner sees and saves them as one word.
 */
export type DictWord = DictEntry & {
  /** The distinct Traditional forms of the merged entries: 面 and 麵. */
  traditionalForms: string[]
}

/** Offsets are UTF-16 indexes into the text as given. */
export type Token = {
  startOffset: number
  endOffset: number
  entryId: number | null
  /** Numbered and in lower case, as read in this context. Empty with no entry. */
  pinyin: string
  hskNew: number | null
  hskOld: number | null
}

/** Word indexes, best first. */
export type SearchMatches = { exact: number[]; partial: number[] }
