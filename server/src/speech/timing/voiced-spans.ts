import {
  BYTES_PER_MILLISECOND,
  BYTES_PER_SAMPLE,
  getDurationMs,
} from '../audio/pcm.js'

const FRAME_MS = 10
const FULL_SCALE_AMPLITUDE = 32_768
const SILENCE_THRESHOLD_DBFS = -45
/** A shorter silence is a stop consonant rather than a pause. */
const MIN_PAUSE_MS = 150

export interface TimeSpan {
  startMs: number
  endMs: number
}

function measureLevelDbfs(frame: Buffer): number {
  let sumOfSquares = 0
  for (let offset = 0; offset < frame.length; offset += BYTES_PER_SAMPLE) {
    sumOfSquares += frame.readInt16LE(offset) ** 2
  }
  const rms = Math.sqrt(sumOfSquares / (frame.length / BYTES_PER_SAMPLE))
  return 20 * Math.log10(rms / FULL_SCALE_AMPLITUDE)
}

/** Returns the spans of speech between pauses, in order. */
export function findVoicedSpans(pcm: Buffer): TimeSpan[] {
  const durationMs = getDurationMs(pcm.length)
  const spans: TimeSpan[] = []
  for (let startMs = 0; startMs < durationMs; startMs += FRAME_MS) {
    const endMs = Math.min(startMs + FRAME_MS, durationMs)
    const frame = pcm.subarray(
      startMs * BYTES_PER_MILLISECOND,
      endMs * BYTES_PER_MILLISECOND,
    )
    if (measureLevelDbfs(frame) < SILENCE_THRESHOLD_DBFS) continue
    const lastSpan = spans.at(-1)
    if (lastSpan && startMs - lastSpan.endMs < MIN_PAUSE_MS) {
      lastSpan.endMs = endMs
    } else {
      spans.push({ startMs, endMs })
    }
  }
  return spans
}
