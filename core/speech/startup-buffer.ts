import type { SynthesisRequest } from './synthesis'
import { MAX_CONCURRENT_REQUESTS } from './synthesis-queue'

/** Covers the error of predicting times from character counts. */
const SAFETY_FACTOR = 1.2

/** How long a chunk took to synthesize, and how long it plays. */
export type ChunkTiming = { latencyMs: number; durationMs: number }

/**
 * Predicts, from the timing of the first chunk, how late each chunk would be if
 * playback started now. A chunk that would be on time has a value of at most 0.
 */
function predictLatenessMs(lengths: number[], first: ChunkTiming): number[] {
  const arrivalTimes: number[] = []
  let playbackTime = 0
  return lengths.map((length, index) => {
    const scale = length / lengths[0]
    const sendTime =
      arrivalTimes[index - MAX_CONCURRENT_REQUESTS] ?? -first.latencyMs
    arrivalTimes.push(sendTime + scale * first.latencyMs)
    const latenessMs = arrivalTimes[index] * SAFETY_FACTOR - playbackTime
    playbackTime += scale * first.durationMs
    return latenessMs
  })
}

function waitForReply(request: SynthesisRequest, maxMs: number): Promise<void> {
  if (maxMs <= 0) return Promise.resolve()
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, maxMs)
    void request.result.then(() => {
      clearTimeout(timer)
      resolve()
    })
  })
}

/**
 * Resolves when playback can start without a gap later. On a slow engine, a
 * short title would otherwise end seconds before the next sentence arrives.
 */
export async function waitForStartupBuffer(
  requests: SynthesisRequest[],
  first: ChunkTiming,
): Promise<void> {
  const lengths = requests.map(
    ({ chunk }) => chunk.endOffset - chunk.startOffset,
  )
  await Promise.all(
    predictLatenessMs(lengths, first).map((latenessMs, index) =>
      waitForReply(requests[index], latenessMs),
    ),
  )
}
