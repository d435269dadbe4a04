import { type Dictionary, findWordById, getWords } from '..'
import type { DictWord } from '../dictionary/types'
import { MAX_SELECTED_HAN_COUNT } from '../protocol/limits'
import type { Settings } from '../settings/settings-schema'
import { countHanCharacters } from '../text/han'
import {
  findCharacterMatches,
  findPopupMatches,
  type LookupQuery,
  removeRepeatedMatches,
} from './popup-matches'
import type { PopupContent, PopupMatch, PopupModel } from './popup-model'
import { buildWordContent } from './word-content'
import { getHeadword, summarizeWord } from './word-summary'

/** The reading that `match` names, or else its best one. */
function findMatchedWord(
  dictionary: Dictionary,
  match: PopupMatch,
): DictWord | undefined {
  const words = getWords(dictionary, match.text)
  return words.find(({ id }) => id === match.entryId) ?? words[0]
}

export function buildPopupContent(
  dictionary: Dictionary,
  match: PopupMatch,
  settings: Settings,
): PopupContent {
  const word = findMatchedWord(dictionary, match)
  if (word) return buildWordContent(dictionary, word, match, settings)

  const characters = findCharacterMatches(dictionary, match).map(
    (characterMatch) => {
      const characterWord = findMatchedWord(dictionary, characterMatch)
      return {
        match: characterMatch,
        summary: characterWord ? summarizeWord(characterWord, settings) : null,
      }
    },
  )
  return { kind: 'split', text: match.text, characters }
}

/** Returns null when `query` points at no Chinese text, or at too much. */
export function buildTextPopup(
  dictionary: Dictionary,
  query: LookupQuery,
  settings: Settings,
): PopupModel | null {
  const selectedText = query.text.slice(query.startOffset, query.endOffset)
  if (countHanCharacters(selectedText) > MAX_SELECTED_HAN_COUNT) return null

  const matches = findPopupMatches(dictionary, query, settings)
  if (matches.length === 0) return null
  return {
    matches,
    content: buildPopupContent(dictionary, matches[0], settings),
  }
}

/** Shows `listedWord` as given if the dictionary no longer has its entry. */
export function buildWordPopup(
  dictionary: Dictionary,
  listedWord: DictWord,
  settings: Settings,
): PopupModel {
  const word = findWordById(dictionary, listedWord.id) ?? listedWord
  const text = getHeadword(word, settings)
  const match: PopupMatch = {
    text,
    entryId: word.id,
    startOffset: 0,
    endOffset: text.length,
  }
  return {
    matches: removeRepeatedMatches([
      match,
      ...findCharacterMatches(dictionary, match),
    ]),
    content: buildWordContent(dictionary, word, match, settings),
  }
}
