// The layout of the dictionary file, shared by its reader and its build.
// docs/dictionary.md describes each section.

export const DICTIONARY_FORMAT_VERSION = 1

/** "DIAN" as a little-endian integer. */
export const DICTIONARY_MAGIC = 0x4e414944

/** The header is these 32-bit fields, then the byte length of each section. */
export const HEADER_FIELDS = {
  magic: 0,
  formatVersion: 1,
  version: 2,
  sizeBytes: 3,
  firstSectionLength: 4,
} as const

const TRIE = {
  rootChildren: Uint16Array,
  labels: Uint16Array,
  childStarts: Uint32Array,
  values: Int32Array,
}
const LIST_TABLE = { starts: Uint32Array, items: Uint32Array }
const TEXT_TABLE = { starts: Uint32Array, items: Uint8Array }
const REPLACEMENT_MAP = { ...TRIE, starts: Uint32Array, items: Uint16Array }

/** Each table's sections and their element types, in file order. */
const TABLE_LAYOUTS = {
  headwords: TRIE,
  homographs: LIST_TABLE,
  words: {
    hskNew: Uint8Array,
    hskOld: Uint8Array,
    classes: Uint16Array,
  },
  // Each word's first entry has the word's index, and the others follow.
  entries: {
    ids: Float64Array,
    wordIndexes: Uint32Array,
    idOrder: Uint32Array,
  },
  syllableNames: { text: Uint8Array },
  wordSyllables: { starts: Uint32Array, items: Uint16Array },
  wordRecords: TEXT_TABLE,
  examples: TEXT_TABLE,
  rules: LIST_TABLE,
  conditions: {
    starts: Uint32Array,
    items: Uint8Array,
    isNegated: Uint8Array,
    classMasks: Uint16Array,
  },
  conditionWords: LIST_TABLE,
  characters: { scripts: Uint8Array },
  lookalikes: REPLACEMENT_MAP,
  simplifiedForms: REPLACEMENT_MAP,
  traditionalForms: REPLACEMENT_MAP,
  taiwanVariants: REPLACEMENT_MAP,
  hongKongVariants: REPLACEMENT_MAP,
  taiwanVocabulary: REPLACEMENT_MAP,
  hongKongVocabulary: REPLACEMENT_MAP,
  pinyinIndex: { wordIndexes: Uint32Array },
  englishTerms: TEXT_TABLE,
  englishPostings: { ...LIST_TABLE, exactCounts: Uint8Array },
}

type TableLayouts = typeof TABLE_LAYOUTS

type Table<Layout> = {
  [Name in keyof Layout]: Layout[Name] extends { prototype: infer View }
    ? View
    : never
}

export type Section =
  Uint8Array | Uint16Array | Uint32Array | Int32Array | Float64Array

export type Trie = Table<typeof TRIE>
/** List `index` is `items` from `starts[index]` up to `starts[index + 1]`. */
export type ListTable = Table<typeof LIST_TABLE>
/** A list table of UTF-8 strings. */
export type TextTable = Table<typeof TEXT_TABLE>
/** A trie whose values select UTF-16 strings in a list table. */
export type ReplacementMap = Table<typeof REPLACEMENT_MAP>

export type DictionaryTables = {
  [Name in keyof TableLayouts]: Table<TableLayouts[Name]>
}

export type Dictionary = DictionaryTables & {
  /** The version of the data, such as 2027010901. */
  version: number
  /** Words are indexed from the most common to the rarest. */
  wordCount: number
  /** Numbered syllables, by syllable id. */
  syllables: string[]
  /** A cache by word index, for the most common words only. */
  pinyinCache: (string | null)[]
}

type SectionDescriptor = {
  tableName: string
  sectionName: string
  SectionType: {
    new (buffer: ArrayBufferLike, byteOffset: number, length: number): Section
    BYTES_PER_ELEMENT: number
  }
}

export const SECTIONS: SectionDescriptor[] = Object.entries(
  TABLE_LAYOUTS,
).flatMap(([tableName, layout]) =>
  Object.entries(layout).map(([sectionName, SectionType]) => ({
    tableName,
    sectionName,
    SectionType,
  })),
)

/** Every section starts at a multiple of the largest element size. */
export const SECTION_ALIGNMENT = 8

export function alignByteLength(byteLength: number): number {
  return Math.ceil(byteLength / SECTION_ALIGNMENT) * SECTION_ALIGNMENT
}

export const HEADER_FIELD_COUNT =
  HEADER_FIELDS.firstSectionLength + SECTIONS.length

export const HEADER_BYTE_LENGTH = alignByteLength(
  HEADER_FIELD_COUNT * Uint32Array.BYTES_PER_ELEMENT,
)
