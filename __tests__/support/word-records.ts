// Builds records, keyed by storage key, from words of the real dictionary.
import { getWords } from '@/core/dictionary/lookup'
import { toWordSnapshot } from '@/core/saved-words/saved-word'
import type { SavedWord } from '@/core/saved-words/schemas'

import { dictionary } from './dictionary'
import { buildSavedWord } from './saved-words'

/** A higher `index` is older, so that a list shows the words in the given order. */
function getCreationTime(index: number) {
  return new Date(Date.UTC(2027, 0, 1) - index * 1_000).toISOString()
}

/** Each folder's id is its name. */
export function buildFolderRecords(names: string[]) {
  return Object.fromEntries(
    names.map((name, order) => [
      `folder:${name}`,
      { id: name, name, order, system: false },
    ]),
  )
}

export function buildWordRecords(
  headwords: string[],
  overrides: Partial<SavedWord> = {},
) {
  return Object.fromEntries(
    headwords.map((headword, index) => {
      const [word] = getWords(dictionary, headword)
      return [
        `savedWord:${word.id}`,
        buildSavedWord(word, {
          createdAt: getCreationTime(index),
          ...overrides,
        }),
      ]
    }),
  )
}

export function buildKnownWordRecords(headwords: string[]) {
  return Object.fromEntries(
    headwords.map((headword, index) => {
      const [word] = getWords(dictionary, headword)
      return [
        `knownWord:${word.id}`,
        { ...toWordSnapshot(word), createdAt: getCreationTime(index) },
      ]
    }),
  )
}
