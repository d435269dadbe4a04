import { createFailure } from '../result'
import type { SpeechResult } from './speech-host'

export const SPEECH_TIMEOUT_MS = 15_000

/**
 * Aborts `controller` if `pendingResult` takes over `SPEECH_TIMEOUT_MS`. Any
 * abort resolves to `timeout` at once, even where the host ignores the signal.
 */
export function applyTimeout<Value>(
  pendingResult: Promise<SpeechResult<Value>>,
  controller: AbortController,
): Promise<SpeechResult<Value>> {
  const timer = setTimeout(() => controller.abort(), SPEECH_TIMEOUT_MS)
  const abortResult = new Promise<SpeechResult<Value>>((resolve) => {
    controller.signal.addEventListener('abort', () =>
      resolve(createFailure('timeout')),
    )
  })
  return Promise.race([pendingResult, abortResult]).finally(() =>
    clearTimeout(timer),
  )
}
