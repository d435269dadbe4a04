import {
  findFirstChunk,
  findNextChunk,
  MAX_CHUNK_LENGTH,
  type SpeechChunk,
} from './speech-chunks'
import type { SpeechHost } from './speech-host'
import type { SpeechSource } from './speech-source'
import { requestSynthesis, type SynthesisRequest } from './synthesis'

export const MAX_CONCURRENT_REQUESTS = 2
const MAX_QUEUE_LENGTH = 10
/** One chunk ahead is too little when a long sentence follows a short one. */
const PREFETCH_LENGTH = MAX_CHUNK_LENGTH

/** Requests chunks ahead of playback, and keeps replies until they expire. */
type SynthesisQueue = {
  /** Prefers a chunk that was already requested to a new, short one. */
  findStartChunk: (sentenceIndex: number) => SpeechChunk | null
  /** The requests for `chunk` and those after it. Aborts all other requests. */
  requestFrom: (chunk: SpeechChunk) => SynthesisRequest[]
  abortPending: () => void
  clear: () => void
}

export function createSynthesisQueue(
  host: SpeechHost,
  source: SpeechSource,
): SynthesisQueue {
  const requestsByOffset = new Map<number, SynthesisRequest>()

  function removeRequests(
    shouldRemove: (request: SynthesisRequest) => boolean,
  ): void {
    for (const [offset, request] of requestsByOffset) {
      if (!shouldRemove(request)) continue
      request.discard()
      requestsByOffset.delete(offset)
    }
  }

  function ensureRequest(
    chunk: SpeechChunk,
    predecessor?: SynthesisRequest,
  ): SynthesisRequest {
    const request =
      requestsByOffset.get(chunk.startOffset) ??
      requestSynthesis({ host, text: source.text, chunk, predecessor })
    requestsByOffset.set(chunk.startOffset, request)
    return request
  }

  function requestFrom(firstChunk: SpeechChunk): SynthesisRequest[] {
    removeRequests(({ getStatus }) =>
      ['expired', 'failed'].includes(getStatus()),
    )
    const requests = [ensureRequest(firstChunk)]
    let length = 0
    while (length < PREFETCH_LENGTH && requests.length < MAX_QUEUE_LENGTH) {
      const chunk = findNextChunk(source, requests[requests.length - 1].chunk)
      if (!chunk) break
      requests.push(ensureRequest(chunk, requests.at(-MAX_CONCURRENT_REQUESTS)))
      length += chunk.endOffset - chunk.startOffset
    }
    removeRequests(
      (request) =>
        request.getStatus() === 'pending' && !requests.includes(request),
    )
    return requests
  }

  return {
    requestFrom,
    abortPending: () =>
      removeRequests(({ getStatus }) => getStatus() === 'pending'),
    clear: () => removeRequests(() => true),

    findStartChunk(sentenceIndex) {
      const chunk = findFirstChunk(source, sentenceIndex)
      return chunk && (requestsByOffset.get(chunk.startOffset)?.chunk ?? chunk)
    },
  }
}
