import type { ApiResult, TranslationLanguage } from '../api/api-client'
import type { DictWord } from '../dictionary/types'
import { processInSlices } from '../time-slicing'
import type { Translator } from './translator'

// At most 2,400 requests a minute. The server's default limit is 6,000.
const WORKER_COUNT = 4
const MIN_REQUEST_INTERVAL_MS = 100

// The retries outlast the server's one-minute rate limit window.
const RATE_LIMIT_DELAY_MS = 16_000
const MAX_RATE_LIMIT_RETRY_COUNT = 4

/** Past this many failures in a row the server is taken to be unreachable. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 4

type BatchOptions = {
  translator: Translator
  lang: TranslationLanguage
  signal: AbortSignal
  /** Called once per word that was translated, and never after an abort. */
  onTranslation: (entryId: number, text: string) => void
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWait, signal.aborted ? 0 : delayMs)
    function finishWait(): void {
      clearTimeout(timer)
      signal.removeEventListener('abort', finishWait)
      resolve()
    }
    signal.addEventListener('abort', finishWait)
  })
}

async function translateWithRetry(
  word: DictWord,
  { translator, lang, signal }: BatchOptions,
): Promise<ApiResult<string>> {
  for (let retryCount = 0; ; retryCount++) {
    const result = await translator.translateWord(word, lang)
    const isRateLimited = !result.ok && result.error === 'rateLimited'
    if (!isRateLimited || retryCount === MAX_RATE_LIMIT_RETRY_COUNT)
      return result
    await waitForDelay(RATE_LIMIT_DELAY_MS, signal)
    if (signal.aborted) return result
  }
}

/** Translates many words within the server's rate limit, cached words first. */
export async function translateWords(
  words: DictWord[],
  options: BatchOptions,
): Promise<void> {
  const { translator, lang, signal, onTranslation } = options
  const uncachedWords: DictWord[] = []
  await processInSlices(words, async (word) => {
    const text = await translator.readCachedTranslation(word.id, lang)
    if (signal.aborted) return
    if (text === null) uncachedWords.push(word)
    else onTranslation(word.id, text)
  })
  if (signal.aborted) return

  let nextIndex = 0
  let consecutiveFailureCount = 0

  async function runWorker(): Promise<void> {
    while (
      nextIndex < uncachedWords.length &&
      consecutiveFailureCount < MAX_CONSECUTIVE_FAILURE_COUNT
    ) {
      const word = uncachedWords[nextIndex++]
      const [result] = await Promise.all([
        translateWithRetry(word, options),
        waitForDelay(MIN_REQUEST_INTERVAL_MS, signal),
      ])
      if (signal.aborted) return
      consecutiveFailureCount = result.ok ? 0 : consecutiveFailureCount + 1
      if (result.ok) onTranslation(word.id, result.value)
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker))
}
