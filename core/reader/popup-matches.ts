import {
  convertTokens,
  type Dictionary,
  findMatches,
  getWords,
  segmentText,
  type Token,
} from '..'
import type { LookupMessage } from '../protocol/page-messages'
import type { Settings } from '../settings/settings-schema'
import type { PopupMatch } from './popup-model'

export type LookupQuery = Pick<
  LookupMessage,
  'gesture' | 'text' | 'startOffset' | 'endOffset'
>

/** `baseOffset` is the offset of `text` in the looked-up text. */
function toMatch(text: string, token: Token, baseOffset = 0): PopupMatch {
  return {
    text: text.slice(token.startOffset, token.endOffset),
    entryId: token.entryId,
    startOffset: baseOffset + token.startOffset,
    endOffset: baseOffset + token.endOffset,
  }
}

/** Each character of `match`, with its reading inside that text. */
export function findCharacterMatches(
  dictionary: Dictionary,
  { text, startOffset }: PopupMatch,
): PopupMatch[] {
  const matches: PopupMatch[] = []
  let offset = 0
  for (const character of text) {
    const endOffset = offset + character.length
    const token = findMatches(dictionary, text, offset).find(
      (match) => match.startOffset === offset && match.endOffset === endOffset,
    )
    if (token) matches.push(toMatch(text, token, startOffset))
    offset = endOffset
  }
  return matches
}

function findTapMatches(
  dictionary: Dictionary,
  { text, startOffset }: LookupQuery,
  settings: Settings,
): PopupMatch[] {
  const matches = findMatches(dictionary, text, startOffset).map((token) =>
    toMatch(text, token),
  )
  if (matches.length === 0 || !settings.scriptConversionOn) return matches

  const [tapped, ...others] = matches
  const tokens = segmentText(dictionary, text)
  const converted = convertTokens(dictionary, text, tokens, settings.script)
  const index = tokens.findIndex(
    (token) => token.startOffset === tapped.startOffset,
  )
  return [{ ...tapped, converted: converted[index] }, ...others]
}

/** The selection without surrounding punctuation, then its parts. */
function findSelectionMatches(
  dictionary: Dictionary,
  { text, startOffset, endOffset }: LookupQuery,
): PopupMatch[] {
  const selectedText = text.slice(startOffset, endOffset)
  const words = segmentText(dictionary, selectedText).map((token) =>
    toMatch(selectedText, token, startOffset),
  )
  if (words.length === 0) return []

  const range = {
    startOffset: words[0].startOffset,
    endOffset: words[words.length - 1].endOffset,
  }
  const inContext = findMatches(dictionary, text, range.startOffset).find(
    (token) =>
      token.startOffset === range.startOffset &&
      token.endOffset === range.endOffset,
  )
  const selection: PopupMatch = {
    ...range,
    text: text.slice(range.startOffset, range.endOffset),
    entryId: inContext?.entryId ?? null,
  }
  return getWords(dictionary, selection.text).length > 0
    ? [selection, ...findCharacterMatches(dictionary, selection)]
    : [selection, ...words]
}

/** Keeps the first of the matches that would show the same chip. */
export function removeRepeatedMatches(matches: PopupMatch[]): PopupMatch[] {
  return matches.filter(
    (match, index) =>
      matches.findIndex(({ text }) => text === match.text) === index,
  )
}

export function findPopupMatches(
  dictionary: Dictionary,
  query: LookupQuery,
  settings: Settings,
): PopupMatch[] {
  return removeRepeatedMatches(
    query.gesture === 'tap'
      ? findTapMatches(dictionary, query, settings)
      : findSelectionMatches(dictionary, query),
  )
}
