/** The strongest boundary that follows a token. */
type Boundary = 'none' | 'word' | 'clause' | 'sentence'

/** A hanzi, number or alphabetic word, with the unspoken text after it. */
export interface TextToken {
  text: string
  syllableCount: number
  boundary: Boundary
}

// The repetition limits keep a single token within an engine's input limit.
const HANZI = String.raw`\p{Script=Han}`
const NUMBER = String.raw`\p{N}(?:[.,:．]?(?!${HANZI})\p{N}){0,19}`
const WORD = String.raw`\p{L}(?:['’]?(?!${HANZI})[\p{L}\p{M}]){0,29}`
const SPOKEN_PATTERN = new RegExp(`${HANZI}|${NUMBER}|${WORD}`, 'gu')

// A full stop with nothing after it is part of a name, as in example.com.
const SENTENCE_END_PATTERN = /[。｡！？!?…\n]|[.．]./su
const CLAUSE_END_PATTERN = /[，、､；：,;:—]/u

const wordSegmenter = new Intl.Segmenter('zh', { granularity: 'word' })

function estimateSyllableCount(spokenText: string): number {
  const normalizedText = spokenText.normalize('NFKC')
  // Hanzi, digits and the letters of an acronym are read one by one.
  const syllablePattern = /[a-z]/.test(normalizedText)
    ? /[aeiouy]+/gi
    : /[\p{L}\p{N}]/gu
  return normalizedText.match(syllablePattern)?.length ?? 1
}

function classifyPunctuation(unspokenText: string): Boundary | undefined {
  if (SENTENCE_END_PATTERN.test(unspokenText)) return 'sentence'
  if (CLAUSE_END_PATTERN.test(unspokenText)) return 'clause'
  return undefined
}

/**
 * Returns tokens whose texts concatenate to `text`, or no tokens if `text`
 * has nothing to pronounce.
 */
export function tokenizeText(text: string): TextToken[] {
  const wordOffsets = new Set(
    Array.from(wordSegmenter.segment(text), ({ index }) => index),
  )
  const matches = [...text.matchAll(SPOKEN_PATTERN)]
  return matches.map((match, index) => {
    const startOffset = index === 0 ? 0 : match.index
    const endOffset = matches[index + 1]?.index ?? text.length
    const unspokenText = text.slice(match.index + match[0].length, endOffset)
    return {
      text: text.slice(startOffset, endOffset),
      syllableCount: estimateSyllableCount(match[0]),
      boundary:
        classifyPunctuation(unspokenText) ??
        (wordOffsets.has(endOffset) ? 'word' : 'none'),
    }
  })
}

export function countSyllables(tokens: TextToken[]): number {
  return tokens.reduce((sum, token) => sum + token.syllableCount, 0)
}

export function joinTokens(tokens: { text: string }[]): string {
  return tokens.map((token) => token.text).join('')
}
