/** Soft hyphens, zero-width and direction marks, and variation selectors. */
export const INVISIBLE_RANGES =
  '\\u00ad\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069\\ufe00-\\ufe0f\\ufeff'
/** The high surrogate of the ideographic variation selectors. */
export const SELECTOR_SURROGATE = '\\udb40'

export const INVISIBLE_CHARACTER = new RegExp(
  `[${INVISIBLE_RANGES}]|${SELECTOR_SURROGATE}[\\udd00-\\uddef]`,
  'g',
)

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER, '')
}

/** The offset of each code unit that `removeInvisibleCharacters` keeps. */
export function listVisibleOffsets(text: string): number[] {
  const offsets: number[] = []
  let offset = 0
  for (const match of text.matchAll(INVISIBLE_CHARACTER)) {
    while (offset < match.index) offsets.push(offset++)
    offset += match[0].length
  }
  while (offset < text.length) offsets.push(offset++)
  return offsets
}
