const MAX_SLICE_DURATION_MS = 25

/**
 * Calls `processItem` for each item, and yields to the event loop whenever a
 * slice has run for `MAX_SLICE_DURATION_MS`, so that taps are still handled.
 */
export async function processInSlices<Item>(
  items: Iterable<Item>,
  processItem: (item: Item) => void | Promise<void>,
): Promise<void> {
  let sliceStartTime = Date.now()
  for (const item of items) {
    const pendingResult = processItem(item)
    if (pendingResult) await pendingResult
    if (Date.now() - sliceStartTime >= MAX_SLICE_DURATION_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0))
      sliceStartTime = Date.now()
    }
  }
}
