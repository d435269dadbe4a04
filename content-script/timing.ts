/** Returns a function that runs `callback` once its calls pause for `delayMs`. */
export function debounce(callback: () => void, delayMs: number): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined
  return () => {
    clearTimeout(timeoutId)
    timeoutId = setTimeout(callback, delayMs)
  }
}

/**
 * Returns a function that runs `callback` at most once per `intervalMs`. A
 * call during an interval runs when that interval ends.
 */
export function throttle(callback: () => void, intervalMs: number): () => void {
  let isWaiting = false
  let hasDeferredCall = false

  function endInterval(): void {
    isWaiting = false
    if (hasDeferredCall) runThrottled()
  }

  function runThrottled(): void {
    hasDeferredCall = isWaiting
    if (isWaiting) return
    isWaiting = true
    setTimeout(endInterval, intervalMs)
    callback()
  }

  return runThrottled
}
