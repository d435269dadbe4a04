import type { Token } from '@/core'
import type { ExampleReference } from '@/core/dictionary/word-records'

import { appendToList, sortByKeys } from './collections'
import type { ExampleSentence } from './example-checks'
import { getLowestLevel } from './words'

const MAX_EXAMPLE_COUNT = 3

function getDifficulty({ tokens }: ExampleSentence): number[] {
  const levels = tokens.map(getLowestLevel)
  const levelSum = levels.reduce((sum, level) => sum + level, 0)
  return [Math.max(...levels), levelSum / levels.length]
}

/**
 * Up to three examples for each word id: the word's own sentences, then the
 * easiest others in which it is a token.
 */
export function selectExamples(
  sentences: ExampleSentence[],
): Map<number, ExampleReference[]> {
  const examplesByWordId = new Map<number, ExampleReference[]>()

  function attachExample(
    { entryId, startOffset }: Token,
    sentenceIndex: number,
  ): void {
    if (entryId === null) return
    const examples = examplesByWordId.get(entryId) ?? []
    const isAttached = examples.some(
      (example) => example.sentenceIndex === sentenceIndex,
    )
    if (examples.length < MAX_EXAMPLE_COUNT && !isAttached) {
      appendToList(examplesByWordId, entryId, { sentenceIndex, startOffset })
    }
  }

  const indexes = sortByKeys([...sentences.keys()], (index) =>
    getDifficulty(sentences[index]),
  )
  for (const index of indexes) {
    const { wordToken } = sentences[index]
    if (wordToken) attachExample(wordToken, index)
  }
  for (const index of indexes) {
    for (const token of sentences[index].tokens) {
      // The surname 张 does not illustrate the measure word.
      if (!token.namePinyin) attachExample(token, index)
    }
  }
  return examplesByWordId
}
