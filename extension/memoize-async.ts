/** Shares one call of `load`. After a rejection, the next call tries again. */
export function memoizeAsync<Value>(
  load: () => Promise<Value>,
): () => Promise<Value> {
  let pendingValue: Promise<Value> | null = null
  return () =>
    (pendingValue ??= load().catch((error: unknown) => {
      pendingValue = null
      throw error
    }))
}
