import {
  type Dictionary,
  type DictWord,
  findWordById,
  getWords,
  searchWords,
  segmentText,
} from '..'
import { MAX_SELECTED_HAN_COUNT } from '../protocol/limits'
import { findCharacterMatches } from '../reader/popup-matches'
import { countHanCharacters } from '../text/han'

const MAX_WORD_COUNT = 50
/** A longer query is a text to read, and only its beginning is listed. */
const MAX_SEGMENTED_LENGTH = 100

export type DictionaryResults = {
  /** The words that match the query or begin with it. */
  matches: DictWord[]
  /** For Chinese text with no entry: the words in it, in order. */
  segments: DictWord[]
  /** For short Chinese text with no entry: the split view. */
  characters: { text: string; word: DictWord | null }[]
  canReadAsText: boolean
}

function listSegments(dictionary: Dictionary, text: string): DictWord[] {
  const entryIds = segmentText(dictionary, text).flatMap(
    ({ entryId }) => entryId ?? [],
  )
  return [...new Set(entryIds)].flatMap(
    (entryId) => findWordById(dictionary, entryId) ?? [],
  )
}

function listCharacters(
  dictionary: Dictionary,
  text: string,
): DictionaryResults['characters'] {
  const match = { text, entryId: null, startOffset: 0, endOffset: text.length }
  return findCharacterMatches(dictionary, match).map((character) => ({
    text: character.text,
    word:
      character.entryId === null
        ? null
        : findWordById(dictionary, character.entryId),
  }))
}

export function searchDictionary(
  dictionary: Dictionary,
  query: string,
): DictionaryResults {
  const text = query.trim().slice(0, MAX_SEGMENTED_LENGTH)
  const matches = searchWords(dictionary, text, MAX_WORD_COUNT)
  const hanCount = countHanCharacters(text)
  if (hanCount === 0 || getWords(dictionary, text).length > 0) {
    return { matches, segments: [], characters: [], canReadAsText: false }
  }

  const segments = listSegments(dictionary, text)
  const characters =
    hanCount <= MAX_SELECTED_HAN_COUNT ? listCharacters(dictionary, text) : []
  const repeatsCharacters =
    characters.length > 0 &&
    segments.every(({ simplified }) => [...simplified].length === 1)
  return {
    matches,
    segments: repeatsCharacters ? [] : segments,
    characters,
    canReadAsText: hanCount > 1 && matches.length === 0,
  }
}
