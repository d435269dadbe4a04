export const NEUTRAL_TONE = 5

/** `tone` is 1 to 4, or 5 for a neutral tone and for letters, as in T恤. */
export type Syllable = { text: string; tone: number }

/** How a phonetic script writes a syllable, and the suffix 儿. */
type SyllableNotation = {
  formatSyllable: (letters: string, tone: number) => string
  erhuaSuffix: string
}

/** The combining marks of tones 1 to 4. */
export const TONE_MARKS = '\u0304\u0301\u030c\u0300'

const NUMBERED_SYLLABLE = /^([a-z:]+)([1-5])$/i
const ERHUA_SYLLABLE = 'r5'
/** CC-CEDICT's placeholder for a character with no known reading. */
const UNKNOWN_SYLLABLE = 'xx5'
/** The mark goes on a, e or o, else on the last vowel, else on the nasal. */
const MARKED_LETTER = /[aeo]|[iuü](?![aeiou])|[mn](?![aeiouü])/i

const PINYIN_NOTATION: SyllableNotation = {
  formatSyllable: (letters, tone) =>
    letters
      .replace(MARKED_LETTER, `$&${TONE_MARKS.charAt(tone - 1)}`)
      .normalize('NFC'),
  erhuaSuffix: 'r',
}

/** Returns a function that writes numbered Pinyin in `notation`. */
export function createSyllableParser(
  notation: SyllableNotation,
): (numbered: string) => Syllable[] {
  // Mandarin has under 2,000 toned syllables, which bounds the cache.
  const cache = new Map<string, Syllable>()

  function parseSyllable(numberedSyllable: string): Syllable {
    const cached = cache.get(numberedSyllable)
    if (cached) return cached
    const match = NUMBERED_SYLLABLE.exec(numberedSyllable)
    if (!match) return { text: numberedSyllable, tone: NEUTRAL_TONE }
    const tone = Number(match[2])
    const text = notation.formatSyllable(match[1].replace('u:', 'ü'), tone)
    cache.set(numberedSyllable, { text, tone })
    return { text, tone }
  }

  return (numbered) => {
    const syllables: Syllable[] = []
    for (const part of numbered.split(' ')) {
      if (part === '' || part === UNKNOWN_SYLLABLE) continue
      if (part === ERHUA_SYLLABLE && syllables.length > 0) {
        syllables[syllables.length - 1].text += notation.erhuaSuffix
      } else {
        const { text, tone } = parseSyllable(part)
        syllables.push({ text, tone })
      }
    }
    return syllables
  }
}

/** `na3 r5` gives the one syllable nǎr. */
export const parseSyllables = createSyllableParser(PINYIN_NOTATION)

/** `xue2 xi2` gives `xué xí`. */
export function formatPinyin(numbered: string): string {
  return parseSyllables(numbered)
    .map((syllable) => syllable.text)
    .join(' ')
    .replace(/ ,/g, ',')
}

/** `xue2 xi2` gives `xuéxí`, and `xi1 an1` gives `xī'ān`. */
export function formatPinyinWord(numbered: string): string {
  return (
    formatPinyin(numbered)
      .replace(/([^,·]) (?=[aāáǎàeēéěèoōóǒò])/g, "$1'")
      // A capital starts another part of a name, which keeps its space.
      .replace(/([^,·]) (?=[a-z])/g, '$1')
  )
}
