import * as z from 'zod'

export const SAVED_WORD_KEY_PREFIX = 'savedWord:'
export const KNOWN_WORD_KEY_PREFIX = 'knownWord:'
export const LOOKUP_COUNT_KEY_PREFIX = 'lookupCount:'
export const FOLDER_KEY_PREFIX = 'folder:'
export const LAST_FOLDER_ID_KEY = 'lastFolderId'

/** The dictionary fields that list, search and open a word without its entry. */
const wordSnapshotSchema = z.object({
  entryId: z.int(),
  simplified: z.string().min(1),
  traditional: z.string().min(1),
  traditionalForms: z.array(z.string()),
  /** Numbered, such as `xue2 xi2`. */
  pinyin: z.string(),
  defs: z.array(z.string()),
  hskNew: z.int().min(1).max(7).nullable(),
  hskOld: z.int().min(1).max(6).nullable(),
})

export const savedWordSchema = wordSnapshotSchema.extend({
  id: z.string().min(1),
  /** The word as it was displayed when it was saved. */
  headword: z.string().min(1),
  translation: z.string().nullable(),
  translationLang: z.string().nullable(),
  folderId: z.string(),
  source: z.enum(['auto', 'manual']),
  sourceUrl: z.string().nullable(),
  contextSentence: z.string().nullable(),
  createdAt: z.iso.datetime({ offset: true }),
  lookupCount: z.int().min(0),
})

export const knownWordSchema = wordSnapshotSchema.extend({
  createdAt: z.iso.datetime({ offset: true }),
})

export const folderSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  order: z.int(),
  system: z.boolean(),
})

export type WordSnapshot = z.infer<typeof wordSnapshotSchema>
export type SavedWord = z.infer<typeof savedWordSchema>
export type KnownWord = z.infer<typeof knownWordSchema>
export type Folder = z.infer<typeof folderSchema>
