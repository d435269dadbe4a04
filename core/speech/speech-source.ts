import { findPartitionIndex } from '../binary-search'
import type { TextRange } from '../protocol/host-messages'
import { containsHan } from '../text/han'
import { findSentenceEnds, splitSentences } from '../text/sentences'
import { processInSlices } from '../time-slicing'
import { findSentenceCut, trimToSpeakable } from './text-cuts'

/** The most text that is scanned without a chance to yield. */
const MAX_BLOCK_LENGTH = 4_000
const BLOCK_CUT_MARGIN = 60

/** A text, and those of its sentences that have something to say. */
export type SpeechSource = { text: string; sentences: TextRange[] }

function findBlockLength(text: string, startOffset: number): number {
  const block = text.slice(startOffset, startOffset + MAX_BLOCK_LENGTH)
  if (block.length < MAX_BLOCK_LENGTH) return block.length
  // Straight quotes are paired within a line, so a line break is the best cut.
  const lineLength = block.lastIndexOf('\n') + 1
  if (lineLength > 0) return lineLength

  const tailOffset = block.length - 2 * BLOCK_CUT_MARGIN
  return (
    findSentenceEnds(block).findLast((offset) => offset < block.length) ??
    tailOffset + findSentenceCut(block.slice(tailOffset), BLOCK_CUT_MARGIN)
  )
}

function* iterateSentenceBlocks(text: string): Generator<TextRange[]> {
  let blockOffset = 0
  while (blockOffset < text.length) {
    const blockEnd = blockOffset + findBlockLength(text, blockOffset)
    yield splitSentences(text.slice(blockOffset, blockEnd)).flatMap(
      (sentence) =>
        trimToSpeakable(text, {
          startOffset: blockOffset + sentence.startOffset,
          endOffset: blockOffset + sentence.endOffset,
        }) ?? [],
    )
    blockOffset = blockEnd
  }
}

export function createSpeechSource(text: string): SpeechSource {
  return { text, sentences: Array.from(iterateSentenceBlocks(text)).flat() }
}

/**
 * `createSpeechSource` for a whole page: it yields to the event loop, and
 * resolves to null when the page has no Chinese text.
 */
export async function createPageSource(
  text: string,
): Promise<SpeechSource | null> {
  const sentences: TextRange[] = []
  let hasChineseText = false
  await processInSlices(iterateSentenceBlocks(text), (block) => {
    sentences.push(...block)
    hasChineseText ||= block.some(({ startOffset, endOffset }) =>
      containsHan(text.slice(startOffset, endOffset)),
    )
  })
  return hasChineseText ? { text, sentences } : null
}

/** The sentence at or after `offset`, or else the last one. */
export function findSentenceIndex(
  { sentences }: SpeechSource,
  offset: number,
): number {
  return findPartitionIndex(
    sentences.length - 1,
    (index) => sentences[index].endOffset <= offset,
  )
}
