// Applies the rules of data/readings.tsv, which choose a homograph's reading
// from the spans around it.
import { findSortedIndex } from '../binary-search'
import { isHanCodePoint } from '../text/han'
import type { Dictionary } from './format'
import { type Spans, UNMATCHED } from './trie'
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

const LETTERS = 'abcdefghijklmnopqrstuvwxyz'

/** Quotation marks belong to no class, and do not end a clause. */
const CLASSES_BY_CODE_UNIT = new Map(
  [
    { characters: '0123456789', classes: WORD_CLASSES.numeral },
    {
      characters: LETTERS + LETTERS.toUpperCase(),
      classes: WORD_CLASSES.latin,
    },
    { characters: '"“”‘’「」『』《》〈〉', classes: 0 },
  ].flatMap(({ characters, classes }) =>
    Array.from(characters, (item) => [item.charCodeAt(0), classes] as const),
  ),
)

/** An unmatched span counts as its character that is nearest the homograph. */
function getUnmatchedClasses(
  { text, offsets }: Spans,
  index: number,
  distance: number,
): number {
  const content = text.slice(offsets[index], offsets[index + 1]).trim()
  if (content === '') return WORD_CLASSES.boundary
  const codeUnit = content.charCodeAt(distance < 0 ? content.length - 1 : 0)
  if (isHanCodePoint(codeUnit))
    return WORD_CLASSES.single | WORD_CLASSES.fragment
  return CLASSES_BY_CODE_UNIT.get(codeUnit) ?? WORD_CLASSES.boundary
}

/** Whether a span at the condition's position has a listed class or word. */
function hasAcceptedSpan(
  dictionary: Dictionary,
  conditionIndex: number,
  spans: Spans,
  spanIndex: number,
): boolean {
  const { conditions, conditionWords, words } = dictionary
  const { first, last, endsAtBoundary } =
    CONTEXT_POSITIONS[conditions.items[conditionIndex]]
  const wordStart = conditionWords.starts[conditionIndex]
  const wordEnd = conditionWords.starts[conditionIndex + 1]
  const step = first > last ? -1 : 1
  for (let distance = first; distance !== last + step; distance += step) {
    const index = spanIndex + distance
    let classes = WORD_CLASSES.boundary
    if (index >= 0 && index < spans.spanCount) {
      if (spans.values[index] === UNMATCHED) {
        classes = getUnmatchedClasses(spans, index, distance)
      } else {
        const wordIndex = getDefaultWordIndex(dictionary, spans.values[index])
        if (
          findSortedIndex(
            conditionWords.items,
            wordIndex,
            wordStart,
            wordEnd,
          ) >= 0
        ) {
          return true
        }
        classes = words.classes[wordIndex]
      }
    }
    if ((classes & conditions.classMasks[conditionIndex]) !== 0) return true
    if (endsAtBoundary && classes === WORD_CLASSES.boundary) return false
  }
  return false
}

function isRuleSatisfied(
  dictionary: Dictionary,
  ruleIndex: number,
  spans: Spans,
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
 * The word that the homograph at `spanIndex` stands for: that of the first rule
 * whose conditions all hold, or else its default.
 */
export function resolveHomograph(
  dictionary: Dictionary,
  spans: Spans,
  spanIndex: number,
): number {
  const value = spans.values[spanIndex]
  const homographIndex = value - dictionary.wordCount
  const { starts, items } = dictionary.rules
  const end = starts[homographIndex + 1]
  for (let index = starts[homographIndex]; index < end; index++) {
    if (isRuleSatisfied(dictionary, index, spans, spanIndex)) {
      return items[index]
    }
  }
  return getDefaultWordIndex(dictionary, value)
}
