// How definitions and queries become English search terms. The build and the
// search share these rules.

/** Indexed only where one is a whole gloss, as "of" is for 的. */
export const STOP_WORDS = new Set(
  'a an and as at be by etc for from in is of on one or s sb sth that the to with'.split(
    ' ',
  ),
)

/** Lower-case words without accents. "To listen to sb" gives only "listen". */
export function splitTerms(text: string): string[] {
  const phrase = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()
    .replace(/^(to be|to|an?|the) /, '')
    .replace(/( (sb|sth|to))+$/, '')
  return phrase === '' ? [] : phrase.split(' ')
}

/** The terms of each gloss: "to eat (a meal); to consume" has two glosses. */
export function splitGlosses(defs: string[]): string[][] {
  return defs
    .flatMap((definition) => definition.replace(/\([^()]*\)/g, '').split(';'))
    .map(splitTerms)
    .filter((terms) => terms.length > 0)
}

export type GlossMatch = {
  wordIndex: number
  glossIndex: number
  /** The number of terms in the gloss besides the query's. */
  extraTermCount: number
  isExact: boolean
}

/** Lower for a common word, an early gloss and a short gloss. */
function getMatchCost({
  wordIndex,
  glossIndex,
  extraTermCount,
}: GlossMatch): number {
  // The offset keeps a late gloss of a very common word from winning.
  return (wordIndex + 1000) * (glossIndex + 1) ** 1.5 * (extraTermCount + 1)
}

/** Orders exact matches before partial ones, and each group by cost. */
export function compareGlossMatches(
  left: GlossMatch,
  right: GlossMatch,
): number {
  return (
    Number(right.isExact) - Number(left.isExact) ||
    getMatchCost(left) - getMatchCost(right)
  )
}
