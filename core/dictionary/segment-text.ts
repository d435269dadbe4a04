import { isHanCodePoint } from '../text/han'
import type { Dictionary } from './format'
import { normalizeText, restoreOffsets } from './normalize-text'
import { resolveHomograph } from './readings'
import { matchKeys, UNMATCHED } from './trie'
import type { Token } from './types'
import { getWordId, getWordPinyin } from './words'

const EMPTY_TOKEN: Token = {
  startOffset: 0,
  endOffset: 0,
  entryId: null,
  pinyin: '',
  hskNew: null,
  hskOld: null,
}

function loadTokenTemplate(dictionary: Dictionary, wordIndex: number): Token {
  const { words, tokenTemplates } = dictionary
  const template = {
    startOffset: 0,
    endOffset: 0,
    entryId: getWordId(dictionary, wordIndex),
    pinyin: getWordPinyin(dictionary, wordIndex),
    hskNew: words.hskNew[wordIndex] || null,
    hskOld: words.hskOld[wordIndex] || null,
  }
  if (wordIndex < tokenTemplates.length) tokenTemplates[wordIndex] = template
  return template
}

export function createToken(
  dictionary: Dictionary,
  wordIndex: number,
  startOffset: number,
  endOffset: number,
): Token {
  const { entryId, pinyin, hskNew, hskOld } =
    dictionary.tokenTemplates[wordIndex] ??
    loadTokenTemplate(dictionary, wordIndex)
  return { startOffset, endOffset, entryId, pinyin, hskNew, hskOld }
}

/** Each Han character that has no entry is a token of its own. */
function appendUnknownTokens(
  tokens: Token[],
  text: string,
  start: number,
  end: number,
): void {
  for (let startOffset = start; startOffset < end; startOffset++) {
    const codePoint = text.codePointAt(startOffset) ?? 0
    if (!isHanCodePoint(codePoint)) continue
    const endOffset = startOffset + (codePoint > 0xffff ? 2 : 1)
    tokens.push({ ...EMPTY_TOKEN, startOffset, endOffset })
  }
}

/** The Chinese tokens of `text` in order, each with its reading in context. */
export function segmentText(dictionary: Dictionary, text: string): Token[] {
  const normalized = normalizeText(dictionary, text)
  const spans = matchKeys(dictionary.headwords, normalized.text)
  const { offsets, values } = spans
  const { wordCount } = dictionary
  const tokens: Token[] = []
  for (let index = 0; index < values.length; index++) {
    const value = values[index]
    const start = offsets[index]
    const end = offsets[index + 1]
    if (value === UNMATCHED) {
      appendUnknownTokens(tokens, normalized.text, start, end)
      continue
    }
    const wordIndex =
      value < wordCount ? value : resolveHomograph(dictionary, spans, index)
    tokens.push(createToken(dictionary, wordIndex, start, end))
  }
  restoreOffsets(tokens, normalized)
  return tokens
}
