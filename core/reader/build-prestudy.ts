import { type Dictionary, findWordById, segmentText, type Token } from '..'
import type { TextRange } from '../protocol/host-messages'
import { getHskLevel, isAboveTarget } from '../settings/hsk-levels'
import { iterateSegments } from '../text/sentences'
import { processInSlices } from '../time-slicing'
import type { Preferences } from './preferences'
import { summarizeWord, type WordSummary } from './word-summary'

const SEGMENT_LENGTH = 2_000

export type PrestudyWord = WordSummary & {
  occurrenceCount: number
  firstRange: TextRange
  isSaved: boolean
}

export type PrestudyModel = {
  /** The unknown words, most frequent first. */
  words: PrestudyWord[]
  tokenCount: number
  knownTokenCount: number
  /** Token counts keyed by HSK level; 0 is a word with no level. */
  levelTokenCounts: Record<number, number>
  targetLevel: number
}

type Occurrences = { firstToken: Token; count: number }

/** Keyed by `entryId`, in order of first occurrence. */
async function countOccurrences(
  dictionary: Dictionary,
  text: string,
): Promise<Map<number, Occurrences>> {
  const occurrencesById = new Map<number, Occurrences>()
  await processInSlices(iterateSegments(text, SEGMENT_LENGTH), (segment) => {
    const segmentedText = text.slice(segment.startOffset, segment.endOffset)
    for (const token of segmentText(dictionary, segmentedText)) {
      if (token.entryId === null) continue
      const occurrences = occurrencesById.get(token.entryId)
      if (occurrences) {
        occurrences.count++
        continue
      }
      const firstToken = {
        ...token,
        startOffset: segment.startOffset + token.startOffset,
        endOffset: segment.startOffset + token.endOffset,
      }
      occurrencesById.set(token.entryId, { firstToken, count: 1 })
    }
  })
  return occurrencesById
}

export async function buildPrestudy(
  dictionary: Dictionary,
  text: string,
  options: Preferences & { savedEntryIds: ReadonlySet<number> },
): Promise<PrestudyModel> {
  const { settings, knownEntryIds, savedEntryIds } = options
  const model: PrestudyModel = {
    words: [],
    tokenCount: 0,
    knownTokenCount: 0,
    levelTokenCounts: {},
    targetLevel: settings.targetLevel,
  }

  const occurrencesById = await countOccurrences(dictionary, text)
  await processInSlices(occurrencesById, ([entryId, { firstToken, count }]) => {
    const level = getHskLevel(firstToken, settings.hskScheme) ?? 0
    model.levelTokenCounts[level] = (model.levelTokenCounts[level] ?? 0) + count
    model.tokenCount += count
    if (!isAboveTarget(firstToken, settings) || knownEntryIds.has(entryId)) {
      model.knownTokenCount += count
      return
    }
    const word = findWordById(dictionary, entryId)
    if (!word) return
    const { startOffset, endOffset } = firstToken
    model.words.push({
      ...summarizeWord(word, settings),
      occurrenceCount: count,
      firstRange: { startOffset, endOffset },
      isSaved: savedEntryIds.has(entryId),
    })
  })

  model.words.sort(
    (left, right) =>
      right.occurrenceCount - left.occurrenceCount ||
      left.firstRange.startOffset - right.firstRange.startOffset,
  )
  return model
}
