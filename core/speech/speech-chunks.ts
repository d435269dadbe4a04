import type { TextRange } from '../protocol/host-messages'
import { createSpeechSource, type SpeechSource } from './speech-source'
import { findSentenceCut, trimToSpeakable } from './text-cuts'

/** About what a slow engine synthesizes within the request timeout. */
export const MAX_CHUNK_LENGTH = 60
/** The learner waits for the first chunk, so it is shorter. */
const MAX_FIRST_CHUNK_LENGTH = 30

/** The text of one request: a sentence, or a part of a long one. */
export type SpeechChunk = TextRange & { sentenceIndex: number }

function findChunkInSentence(
  { text, sentences }: SpeechSource,
  sentenceIndex: number,
  { minOffset, maxLength }: { minOffset: number; maxLength: number },
): SpeechChunk | null {
  const sentence = sentences.at(sentenceIndex)
  if (!sentence) return null

  let startOffset = Math.max(minOffset, sentence.startOffset)
  while (startOffset < sentence.endOffset) {
    const remainder = text.slice(startOffset, sentence.endOffset)
    const endOffset = startOffset + findSentenceCut(remainder, maxLength)
    const range = trimToSpeakable(text, { startOffset, endOffset })
    if (range) return { ...range, sentenceIndex }
    startOffset = endOffset
  }
  return null
}

/** Returns null when `source` has no sentence at `sentenceIndex`. */
export function findFirstChunk(
  source: SpeechSource,
  sentenceIndex: number,
): SpeechChunk | null {
  const limits = { minOffset: 0, maxLength: MAX_FIRST_CHUNK_LENGTH }
  return findChunkInSentence(source, sentenceIndex, limits)
}

/** Returns null after the last chunk. */
export function findNextChunk(
  source: SpeechSource,
  { sentenceIndex, endOffset }: SpeechChunk,
): SpeechChunk | null {
  const limits = { minOffset: endOffset, maxLength: MAX_CHUNK_LENGTH }
  return (
    findChunkInSentence(source, sentenceIndex, limits) ??
    findChunkInSentence(source, sentenceIndex + 1, limits)
  )
}

/** The chunks that a job requests when it reads `text` from its start. */
export function splitSpeechChunks(text: string): TextRange[] {
  const source = createSpeechSource(text)
  const ranges: TextRange[] = []
  let chunk = findFirstChunk(source, 0)
  while (chunk) {
    ranges.push({ startOffset: chunk.startOffset, endOffset: chunk.endOffset })
    chunk = findNextChunk(source, chunk)
  }
  return ranges
}
