import { countSyllables, type TextToken } from './text-tokens.js'

export interface SegmentationOptions {
  unit: 'clause' | 'sentence'
  maxSyllableCount?: number
}

/** Prefers the last clause boundary, then the last word boundary. */
function findSplitIndex(tokens: TextToken[]): number {
  for (const boundary of ['clause', 'word']) {
    const index = tokens.findLastIndex((token) => token.boundary === boundary)
    if (index >= 0) return index + 1
  }
  return tokens.length
}

/** Groups tokens by `unit`, and splits a group above `maxSyllableCount`. */
export function splitSegments(
  tokens: TextToken[],
  { unit, maxSyllableCount = Infinity }: SegmentationOptions,
): TextToken[][] {
  const segments: TextToken[][] = []
  let pendingTokens: TextToken[] = []
  for (const token of tokens) {
    while (
      pendingTokens.length > 0 &&
      countSyllables(pendingTokens) + token.syllableCount > maxSyllableCount
    ) {
      segments.push(pendingTokens.splice(0, findSplitIndex(pendingTokens)))
    }
    pendingTokens.push(token)
    if (token.boundary === 'sentence' || token.boundary === unit) {
      segments.push(pendingTokens)
      pendingTokens = []
    }
  }
  if (pendingTokens.length > 0) segments.push(pendingTokens)
  return segments
}
