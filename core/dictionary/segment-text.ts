import { isHanCodePoint } from '../text/han'
import type { Dictionary } from './format'
import { normalizeText, restoreOffsets } from './normalize-text'
import { resolveHomograph } from './readings'
import { matchKeys, UNMATCHED } from './trie'
import type { Token } from './types'
import { getWordPinyin } from './words'

function loadPinyin(dictionary: Dictionary, wordIndex: number): string {
  const { pinyinCache } = dictionary
  const pinyin = getWordPinyin(dictionary, wordIndex)
  if (wordIndex < pinyinCache.length) pinyinCache[wordIndex] = pinyin
  return pinyin
}

export function createToken(
  dictionary: Dictionary,
  wordIndex: number,
  startOffset: number,
  endOffset: number,
): Token {
  const { entries, words, pinyinCache } = dictionary
  return {
    startOffset,
    endOffset,
    entryId: entries.ids[wordIndex],
    pinyin: pinyinCache[wordIndex] ?? loadPinyin(dictionary, wordIndex),
    hskNew: words.hskNew[wordIndex] || null,
    hskOld: words.hskOld[wordIndex] || null,
  }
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
    tokens.push({
      startOffset,
      endOffset,
      entryId: null,
      pinyin: '',
      hskNew: null,
      hskOld: null,
    })
  }
}

/** The Chinese tokens of `text` in order, each with its reading in context. */
export function segmentText(dictionary: Dictionary, text: string): Token[] {
  const normalized = normalizeText(dictionary, text)
  const spans = matchKeys(dictionary.headwords, normalized.text)
  const { offsets, values, spanCount } = spans
  const { wordCount } = dictionary
  const tokens: Token[] = []
  for (let index = 0; index < spanCount; index++) {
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
