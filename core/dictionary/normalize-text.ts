import type { TextRange } from '../protocol/host-messages'
import {
  computeOffsetShifts,
  INVISIBLE_RANGES,
  removeInvisibleCharacters,
  SELECTOR_SURROGATE,
} from '../text/invisible-characters'
import type { Dictionary } from './format'
import { applyReplacements } from './replacement-map'

/** The blocks that `dictionary.lookalikes` has keys in. */
const LOOKALIKE_RANGES =
  '\\u2e80-\\u2fdf\\uf900-\\ufaff\\uff10-\\uff19\\uff21-\\uff3a\\uff41-\\uff5a'

const LOOKALIKE_CHARACTER = new RegExp(`([${LOOKALIKE_RANGES}])`)
/** Every text is scanned for these, and one class is faster than an alternation. */
const IRREGULAR_CHARACTER = new RegExp(
  `[${INVISIBLE_RANGES}${SELECTOR_SURROGATE}${LOOKALIKE_RANGES}]`,
)

type NormalizedText = {
  text: string
  /** How far each code unit has moved, or null when none has. */
  offsetShifts: Int32Array | null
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
    return { text: source, offsetShifts: null }
  }
  // The odd parts are look-alikes, each as long as its replacement. `replace`
  // would return a rope, which is slower to index than a joined string.
  const plainText = source
    .split(LOOKALIKE_CHARACTER)
    .map((part, index) =>
      index % 2 === 1 ? applyReplacements(dictionary.lookalikes, part) : part,
    )
    .join('')
  const text = removeInvisibleCharacters(plainText)
  const hasMoved = text.length < source.length
  return { text, offsetShifts: hasMoved ? computeOffsetShifts(source) : null }
}

/** Rewrites the offsets of `ranges` from the normalized text to its source. */
export function restoreOffsets(
  ranges: TextRange[],
  { offsetShifts }: NormalizedText,
): void {
  if (offsetShifts === null) return
  for (const range of ranges) {
    range.startOffset += offsetShifts[range.startOffset]
    range.endOffset += offsetShifts[range.endOffset - 1]
  }
}
