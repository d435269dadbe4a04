// OpenCC matches its phrases across word boundaries: 人参 (ginseng) turns
// 有人参加 into 有人蔘加. The longer key 人参加 lets the common word win.

import { groupBy, sortByKeys } from './collections'
import { convertToOpenCc } from './opencc'
import type { Replacements } from './table-builders'
import { readWordStatistics } from './word-statistics'
import { getLowestLevel, NO_LEVEL, type Word } from './words'

/** How many times as frequent as the phrase the word must be. */
const MIN_FREQUENCY_RATIO = 50
/** Each key adds about 20 bytes to the file. */
const MAX_KEY_COUNT = 2_000
/** These phrases are right far more often: 三只是白的, 有了解决办法. */
const PROTECTED_PHRASE = /^[一二两三四五六七八九十百千万几]|了$/

/** `character` and the first character of `word` form a phrase. */
type Overlap = { character: string; word: Word }

function findOverlaps(phrases: Replacements, words: Word[]): Overlap[] {
  const statistics = readWordStatistics()
  const wordsByFirstCharacter = groupBy(
    words.filter(
      (word) => word.simplified.length === 2 && getLowestLevel(word) < NO_LEVEL,
    ),
    (word) => word.simplified[0],
  )
  return [...phrases].flatMap(([phrase, convertedPhrase]) => {
    if (phrase.length !== 2 || PROTECTED_PHRASE.test(phrase)) return []
    const minFrequency =
      (statistics.get(phrase)?.frequency ?? 0) * MIN_FREQUENCY_RATIO
    return (wordsByFirstCharacter.get(phrase[1]) ?? [])
      .filter(
        (word) =>
          word.frequency >= minFrequency &&
          convertToOpenCc(word.simplified)[0] !== convertedPhrase[1],
      )
      .map((word) => ({ character: phrase[0], word }))
  })
}

/** How often each character ends a word. */
function countWordEndings(words: Word[]): Map<string, number> {
  const counts = new Map<string, number>()
  for (const { simplified, frequency } of words) {
    const ending = simplified.slice(-1)
    counts.set(ending, (counts.get(ending) ?? 0) + frequency)
  }
  return counts
}

/** `phrases`, and a key for each of their likeliest overlaps with an HSK word. */
export function addPhraseOverlaps(
  phrases: Replacements,
  words: Word[],
): Replacements {
  const endingCounts = countWordEndings(words)
  const corrections = sortByKeys(
    findOverlaps(phrases, words),
    ({ character, word }) => [
      -(endingCounts.get(character) ?? 0) * word.frequency,
    ],
  )
    .slice(0, MAX_KEY_COUNT)
    .map(({ character, word }): [string, string] => [
      character + word.simplified,
      convertToOpenCc(character) + convertToOpenCc(word.simplified),
    ])
  return new Map([...corrections, ...phrases])
}
