import type { TextRange } from '../protocol/host-messages'
import {
  INVISIBLE_RANGES,
  listVisibleOffsets,
  removeInvisibleCharacters,
  SELECTOR_SURROGATE,
} from '../text/invisible-characters'
import type { Dictionary } from './format'
import { applyReplacements } from './replacement-map'

/** The blocks that `dictionary.lookalikes` has keys in. */
const LOOKALIKE_RANGES =
  '\\u2e80-\\u2fdf\\uf900-\\ufaff\\uff10-\\uff19\\uff21-\\uff3a\\uff41-\\uff5a'

const LOOKALIKE_CHARACTER = new RegExp(`[${LOOKALIKE_RANGES}]`, 'g')
/** Every text is scanned for these, and one class is faster than an alternation. */
const IRREGULAR_CHARACTER = new RegExp(
  `[${INVISIBLE_RANGES}${SELECTOR_SURROGATE}${LOOKALIKE_RANGES}]`,
)

type NormalizedText = {
  text: string
  /** The source offset of each code unit, or null when none has moved. */
  sourceOffsets: number[] | null
}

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
  const text = removeInvisibleCharacters(plainText)
  const hasMoved = text.length < source.length
  return { text, sourceOffsets: hasMoved ? listVisibleOffsets(source) : null }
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
