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

/**
 * For each code unit that `removeInvisibleCharacters` keeps, the number that it
 * removes before that one. Adding it to the new offset gives the offset in `text`.
 */
export function computeOffsetShifts(text: string): Int32Array {
  const shifts = new Int32Array(text.length)
  let shift = 0
  let runStart = 0
  for (const match of text.matchAll(INVISIBLE_CHARACTER)) {
    const runEnd = match.index - shift
    shifts.fill(shift, runStart, runEnd)
    runStart = runEnd
    shift += match[0].length
  }
  return shifts.fill(shift, runStart).subarray(0, text.length - shift)
}
