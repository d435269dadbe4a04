import { TONE_MARKS } from './pinyin-format'

/** The longest reading in the dictionary has about 100 characters. */
const PINYIN_QUERY = new RegExp(`^[a-z][a-z0-5 ${TONE_MARKS}]{0,199}$`)
const SEPARATORS = /[\s'’‘`,·-]+/g
/** What numbered Pinyin has between the letters of two syllables. */
const SYLLABLE_BREAK = '[1-5]?[ ,·]+'

/** Lower case, v for ü, combining tone marks, and spaces as separators. */
function normalizeQuery(query: string): string {
  return query
    .normalize('NFKD')
    .toLowerCase()
    .replace(/u[:\u0308]/g, 'v')
    .replace(/\u0306/g, '\u030c') // A breve is often typed for the third tone.
    .replace(SEPARATORS, ' ')
    .trim()
}

function getLetterPattern(letter: string, previous: string): string {
  // Pinyin writes ü as u after j, q, x and y, and people type u for any ü.
  if (letter === 'v') return /[jqxy]/.test(previous) ? 'u' : '(?:u:|v)'
  return letter === 'u' ? 'u:?' : letter
}

function getCharacterPattern(character: string, previous: string): string {
  if (character === ' ') return SYLLABLE_BREAK
  if (character === '0') return '5'
  if (/[1-5]/.test(character)) {
    // The tone of `na3 r5` is also typed after the suffix, as in nar3.
    return previous === 'r'
      ? `(?:${character}|(?<=${character} r)5)`
      : character
  }
  const tone = TONE_MARKS.indexOf(character) + 1
  if (tone > 0) return `(?=[a-z:]*${tone})`
  const optionalBreak = previous.trim() === '' ? '' : `(?:${SYLLABLE_BREAK})?`
  return optionalBreak + getLetterPattern(character, previous)
}

/**
 * The letters of a query or of numbered Pinyin, with u for ü. The key of a
 * query is a prefix of the key of every reading that matches it.
 */
export function getPinyinKey(pinyin: string): string {
  return normalizeQuery(pinyin)
    .replace(/v/g, 'u')
    .replace(/[^a-z]/g, '')
}

/**
 * Returns a predicate for numbered Pinyin that starts with `query`, or null
 * when `query` cannot be Pinyin. Tones and syllable breaks are optional, and
 * must match where they are typed.
 */
export function createPinyinMatcher(
  query: string,
): ((numbered: string) => boolean) | null {
  const normalized = normalizeQuery(query)
  if (!PINYIN_QUERY.test(normalized)) return null
  const parts = Array.from(normalized, (character, index) =>
    getCharacterPattern(character, normalized.charAt(index - 1)),
  )
  const pattern = new RegExp(`^${parts.join('')}`, 'i')
  return (numbered) => pattern.test(numbered)
}
