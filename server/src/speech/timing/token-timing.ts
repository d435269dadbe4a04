import { getDurationMs } from '../audio/pcm.js'
import type { SpeechToken } from '../speech.schemas.js'
import { splitSegments } from './segments.js'
import { countSyllables, type TextToken } from './text-tokens.js'
import { findVoicedSpans, type TimeSpan } from './voiced-spans.js'

function divideBySyllables(tokens: TextToken[], span: TimeSpan): TimeSpan[] {
  const syllableMs = (span.endMs - span.startMs) / countSyllables(tokens)
  let endMs = span.startMs
  return tokens.map((token) => {
    const startMs = endMs
    endMs += token.syllableCount * syllableMs
    return { startMs, endMs }
  })
}

function estimateTokenSpans(tokens: TextToken[], pcm: Buffer): TimeSpan[] {
  const voicedSpans = findVoicedSpans(pcm)
  const clauses = splitSegments(tokens, { unit: 'clause' })
  if (voicedSpans.length === clauses.length) {
    return voicedSpans.flatMap((span, index) =>
      divideBySyllables(clauses[index] ?? [], span),
    )
  }
  // The pauses do not match the punctuation, so only the outer edges are known.
  return divideBySyllables(tokens, {
    startMs: voicedSpans.at(0)?.startMs ?? 0,
    endMs: voicedSpans.at(-1)?.endMs ?? getDurationMs(pcm.length),
  })
}

/**
 * Gives each token a time in `pcm`: from `engineSpans` if there is one per
 * token, otherwise by estimate. The times are ordered and inside the audio.
 */
export function alignTokens(
  tokens: TextToken[],
  pcm: Buffer,
  engineSpans?: TimeSpan[],
): SpeechToken[] {
  const spans =
    engineSpans?.length === tokens.length
      ? engineSpans
      : estimateTokenSpans(tokens, pcm)
  const durationMs = getDurationMs(pcm.length)
  const clampTime = (timeMs: number, minTimeMs: number): number =>
    Math.min(Math.max(Math.round(timeMs), minTimeMs), durationMs)

  let end = 0
  return spans.map((span, index) => {
    const start = clampTime(span.startMs, end)
    end = clampTime(span.endMs, start)
    return { text: tokens[index]?.text ?? '', start, end }
  })
}
