import { containsHan } from '../text/han'
import type { Dictionary } from './format'
import { normalizeText, restoreOffsets } from './normalize-text'
import { createToken, segmentText } from './segment-text'
import { findValue } from './trie'
import type { Token } from './types'
import { getDefaultWordIndex, getWordIndexes, getWordPinyin } from './words'

/** In code units. Proverbs are offered although they are never tokens. */
const MAX_MATCH_LENGTH = 20

function isChineseWord(headword: string): boolean {
  return Array.from(headword).length > 1 && containsHan(headword)
}

/** The headwords that cover `offset`, longest first. */
function findCoveringTokens(
  dictionary: Dictionary,
  text: string,
  offset: number,
): Token[] {
  const tokens: Token[] = []
  for (let length = MAX_MATCH_LENGTH; length > 1; length--) {
    const lastStart = Math.min(offset, text.length - length)
    for (
      let start = Math.max(0, offset - length + 1);
      start <= lastStart;
      start++
    ) {
      const headword = text.slice(start, start + length)
      const value = findValue(dictionary.headwords, headword)
      if (value === null || !isChineseWord(headword)) continue
      const wordIndex = getDefaultWordIndex(dictionary, value)
      tokens.push(createToken(dictionary, wordIndex, start, start + length))
    }
  }
  return tokens
}

/** The reading of a character that its word pronounces `syllable`. */
function selectCharacterWordIndex(
  dictionary: Dictionary,
  headwordValue: number,
  syllable: string,
): number {
  const wordIndexes = getWordIndexes(dictionary, headwordValue)
  const readings = wordIndexes.map((index) => getWordPinyin(dictionary, index))
  if (readings.includes(syllable)) {
    return wordIndexes[readings.indexOf(syllable)]
  }
  // The word may have neutralized the character's tone.
  const tonelessIndex = readings.findIndex(
    (reading) => reading.slice(0, -1) === syllable.slice(0, -1),
  )
  return wordIndexes[Math.max(tonelessIndex, 0)]
}

function splitIntoCharacters(
  dictionary: Dictionary,
  text: string,
  token: Token,
): Token[] {
  const syllables = token.pinyin.split(' ')
  const characters = Array.from(text.slice(token.startOffset, token.endOffset))
  let endOffset = token.startOffset
  return characters.flatMap((character, index) => {
    const startOffset = endOffset
    endOffset += character.length
    const value = findValue(dictionary.headwords, character)
    if (value === null || !containsHan(character)) return []
    const wordIndex = selectCharacterWordIndex(
      dictionary,
      value,
      syllables[index] ?? '',
    )
    return createToken(dictionary, wordIndex, startOffset, endOffset)
  })
}

function hasSameRange(left: Token, right: Token): boolean {
  return (
    left.startOffset === right.startOffset && left.endOffset === right.endOffset
  )
}

/**
 * The token at `offset`, then the other headwords that cover that character,
 * then the token's characters. Empty when `offset` is not in a Chinese token.
 */
export function findMatches(
  dictionary: Dictionary,
  text: string,
  offset: number,
): Token[] {
  if (offset < 0) return []
  const normalized = normalizeText(dictionary, text)
  const normalizedOffset =
    normalized.offsetShifts?.findIndex(
      (shift, index) => index + shift >= offset,
    ) ?? offset
  const token = segmentText(dictionary, normalized.text).find(
    ({ startOffset, endOffset }) =>
      startOffset <= normalizedOffset && normalizedOffset < endOffset,
  )
  if (!token) return []

  const matches = [
    token,
    ...findCoveringTokens(dictionary, normalized.text, normalizedOffset),
    ...splitIntoCharacters(dictionary, normalized.text, token),
  ].filter(
    (match, index, candidates) =>
      candidates.findIndex((other) => hasSameRange(match, other)) === index,
  )
  restoreOffsets(matches, normalized)
  return matches
}
