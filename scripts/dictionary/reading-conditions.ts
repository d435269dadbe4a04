import { CONTEXT_POSITIONS, WORD_CLASSES } from '@/core/dictionary/readings'

import type { Lexicon } from './lexicon'
import { readDataLines, type ReportFault } from './source-files'
import type { Word } from './words'

export type Condition = {
  positionIndex: number
  isNegated: boolean
  classMask: number
  /** In ascending order. */
  wordIndexes: number[]
}

const CONDITION = /^(\w+)(!?)=(.+)$/
const CLASS_BITS = new Map(Object.entries(WORD_CLASSES))

/** A pattern is a headword, or `*山` or `山*` for the words with that affix. */
function findPatternWords(lexicon: Lexicon, pattern: string): Word[] {
  const affix = pattern.replace('*', '')
  if (pattern.startsWith('*')) {
    return lexicon.words.filter((word) => word.simplified.endsWith(affix))
  }
  if (pattern.endsWith('*')) {
    return lexicon.words.filter((word) => word.simplified.startsWith(affix))
  }
  return lexicon.headwords.get(pattern) ?? []
}

/** Returns a parser for conditions such as `prev=numeral,这,$degree`. */
export function createConditionParser(
  lexicon: Lexicon,
  reportFault: ReportFault,
): (text: string, location: string) => Condition {
  const namedLists = new Map(
    readDataLines('data/reading-word-lists.tsv').map(({ fields }) => [
      fields[0],
      fields[1].split(','),
    ]),
  )
  const wordsByPattern = new Map<string, Word[]>()

  return (text, location) => {
    const [, position, negation, itemList] = CONDITION.exec(text) ?? []
    const positionIndex = CONTEXT_POSITIONS.findIndex(
      ({ name }) => name === position,
    )
    if (positionIndex < 0) reportFault(location, `invalid condition "${text}"`)
    const items =
      itemList?.split(',').flatMap((item) => namedLists.get(item) ?? item) ?? []

    let classMask = 0
    const wordIndexes = new Set<number>()
    for (const item of items) {
      const classBit = CLASS_BITS.get(item)
      if (classBit !== undefined) {
        classMask |= classBit
        continue
      }
      const words = wordsByPattern.get(item) ?? findPatternWords(lexicon, item)
      wordsByPattern.set(item, words)
      if (words.length === 0) reportFault(location, `"${item}" matches no word`)
      for (const word of words) wordIndexes.add(lexicon.getWordIndex(word))
    }
    return {
      positionIndex,
      isNegated: negation === '!',
      classMask,
      wordIndexes: [...wordIndexes].sort((left, right) => left - right),
    }
  }
}
