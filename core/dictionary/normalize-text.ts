import type { Dictionary } from './format'
import { applyReplacements } from './replacement-map'

/** Soft hyphens, zero-width and direction marks, and variation selectors. */
const INVISIBLE_RANGES = '\\u00ad\\u200b-\\u200f\\u2060\\ufe00-\\ufe0f\\ufeff'
/** The high surrogate of the ideographic variation selectors. */
const SELECTOR_SURROGATE = '\\udb40'
/** The blocks that `dictionary.lookalikes` has keys in. */
const LOOKALIKE_RANGES =
  '\\u2e80-\\u2fdf\\uf900-\\ufaff\\uff10-\\uff19\\uff21-\\uff3a\\uff41-\\uff5a'

const INVISIBLE_CHARACTER = new RegExp(
  `[${INVISIBLE_RANGES}]|${SELECTOR_SURROGATE}[\\udd00-\\uddef]`,
  'g',
)
const LOOKALIKE_CHARACTER = new RegExp(`[${LOOKALIKE_RANGES}]`, 'g')
/** Every text is scanned for these, and one class is faster than an alternation. */
const IRREGULAR_CHARACTER = new RegExp(
  `[${INVISIBLE_RANGES}${SELECTOR_SURROGATE}${LOOKALIKE_RANGES}]`,
)

export type NormalizedText = {
  text: string
  /** The source offset of each code unit, or null when none has moved. */
  sourceOffsets: number[] | null
}

type TextRange = { startOffset: number; endOffset: number }

/**
 * Prepares text for matching: replaces radicals, compatibility ideographs and
 * full-width letters with their plain forms, and removes invisible characters.
 */
export function normalizeText(
  dictionary: Dictionary,
  source: string,
): NormalizedText {
  if (!IRREGULAR_CHARACTER.test(source)) {
    return { text: source, sourceOffsets: null }
  }
  // Each look-alike and its replacement are one code unit long.
  const plainText = source.replace(LOOKALIKE_CHARACTER, (character) =>
    applyReplacements(dictionary.lookalikes, character),
  )
  if (plainText.search(INVISIBLE_CHARACTER) < 0) {
    return { text: plainText, sourceOffsets: null }
  }

  const sourceOffsets: number[] = []
  let offset = 0
  for (const match of plainText.matchAll(INVISIBLE_CHARACTER)) {
    while (offset < match.index) sourceOffsets.push(offset++)
    offset += match[0].length
  }
  while (offset < plainText.length) sourceOffsets.push(offset++)
  return { text: plainText.replace(INVISIBLE_CHARACTER, ''), sourceOffsets }
}

/** Rewrites the offsets of `ranges` from the normalized text to its source. */
export function restoreOffsets(
  ranges: TextRange[],
  { sourceOffsets }: NormalizedText,
): void {
  if (sourceOffsets === null) return
  for (const range of ranges) {
    range.startOffset = sourceOffsets[range.startOffset]
    range.endOffset = sourceOffsets[range.endOffset - 1] + 1
  }
}
