// Applies the rules of data/readings.tsv, which choose a homograph's reading
// from the spans around it.
import type { Dictionary } from './format'
import {
  LATIN_SPAN,
  NUMBER_SPAN,
  PUNCTUATION_SPAN,
  type Span,
  UNKNOWN_HAN_SPAN,
} from './scan-text'
import { findSortedIndex } from './tables'
import { getDefaultWordIndex } from './words'

/** The bit of each class in `words.classes` and `conditions.classMasks`. */
export const WORD_CLASSES = {
  noun: 1 << 0,
  verb: 1 << 1,
  adjective: 1 << 2,
  adverb: 1 << 3,
  pronoun: 1 << 4,
  numeral: 1 << 5,
  preposition: 1 << 6,
  name: 1 << 7,
  place: 1 << 8,
  surname: 1 << 9,
  time: 1 << 10,
  /** A word of one character. */
  single: 1 << 11,
  /** A character that is no everyday word, so probably part of a name. */
  fragment: 1 << 12,
  latin: 1 << 13,
  /** Punctuation, or either end of the text. */
  boundary: 1 << 14,
}

/**
 * Where a condition looks: from the span `first` to the span `last`, counted
 * from the homograph. The file refers to a position by its index.
 */
export const CONTEXT_POSITIONS = [
  { name: 'prev', first: -1, last: -1, endsAtBoundary: true },
  { name: 'next', first: 1, last: 1, endsAtBoundary: true },
  { name: 'prev2', first: -2, last: -2, endsAtBoundary: true },
  { name: 'next2', first: 2, last: 2, endsAtBoundary: true },
  { name: 'earlier', first: -1, last: -12, endsAtBoundary: true },
  { name: 'later', first: 1, last: 12, endsAtBoundary: true },
  { name: 'near', first: -10, last: 10, endsAtBoundary: false },
]

const SPAN_CLASSES = new Map([
  [UNKNOWN_HAN_SPAN, WORD_CLASSES.single | WORD_CLASSES.fragment],
  [NUMBER_SPAN, WORD_CLASSES.numeral],
  [LATIN_SPAN, WORD_CLASSES.latin],
  [PUNCTUATION_SPAN, WORD_CLASSES.boundary],
])

function isSpanAccepted(
  dictionary: Dictionary,
  conditionIndex: number,
  spanValue: number,
): boolean {
  const classMask = dictionary.conditions.classMasks[conditionIndex]
  if (spanValue < 0)
    return ((SPAN_CLASSES.get(spanValue) ?? 0) & classMask) !== 0

  const wordIndex = getDefaultWordIndex(dictionary, spanValue)
  if ((dictionary.words.classes[wordIndex] & classMask) !== 0) return true
  const { starts, items } = dictionary.conditionWords
  const end = starts[conditionIndex + 1]
  return findSortedIndex(items, wordIndex, starts[conditionIndex], end) >= 0
}

function hasAcceptedSpan(
  dictionary: Dictionary,
  conditionIndex: number,
  spans: Span[],
  spanIndex: number,
): boolean {
  const { first, last, endsAtBoundary } =
    CONTEXT_POSITIONS[dictionary.conditions.items[conditionIndex]]
  const step = first > last ? -1 : 1
  for (let distance = first; distance !== last + step; distance += step) {
    const index = spanIndex + distance
    const value =
      index >= 0 && index < spans.length ? spans[index].value : PUNCTUATION_SPAN
    if (isSpanAccepted(dictionary, conditionIndex, value)) return true
    if (endsAtBoundary && value === PUNCTUATION_SPAN) return false
  }
  return false
}

function isRuleSatisfied(
  dictionary: Dictionary,
  ruleIndex: number,
  spans: Span[],
  spanIndex: number,
): boolean {
  const { starts, isNegated } = dictionary.conditions
  for (let index = starts[ruleIndex]; index < starts[ruleIndex + 1]; index++) {
    const isExpected = isNegated[index] === 0
    if (hasAcceptedSpan(dictionary, index, spans, spanIndex) !== isExpected) {
      return false
    }
  }
  return true
}

/**
 * The word that the headword at `spanIndex` stands for: that of the first rule
 * whose conditions all hold, or else its default.
 */
export function selectWordIndex(
  dictionary: Dictionary,
  spans: Span[],
  spanIndex: number,
): number {
  const { value } = spans[spanIndex]
  const homographIndex = value - dictionary.wordCount
  if (homographIndex < 0) return value

  const { starts, items } = dictionary.rules
  const end = starts[homographIndex + 1]
  for (let index = starts[homographIndex]; index < end; index++) {
    if (isRuleSatisfied(dictionary, index, spans, spanIndex))
      return items[index]
  }
  return getDefaultWordIndex(dictionary, value)
}
