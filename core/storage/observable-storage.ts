import type { RecordChange, RecordStorage } from './record-storage'

/**
 * `changes` is null when any record may differ: after a failed write, which
 * applied an unknown prefix, or after another process wrote.
 */
type StorageListener = (changes: RecordChange[] | null) => void

export type ObservableStorage = RecordStorage & {
  subscribe: (listener: StorageListener) => () => void
  notifyExternalChange: () => void
}

export function createObservableStorage(
  storage: RecordStorage,
): ObservableStorage {
  const listeners = new Set<StorageListener>()
  const notifyListeners: StorageListener = (changes) =>
    listeners.forEach((listener) => listener(changes))

  return {
    ...storage,
    async applyChanges(changes) {
      try {
        await storage.applyChanges(changes)
      } catch (error) {
        notifyListeners(null)
        throw error
      }
      notifyListeners(changes)
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    notifyExternalChange: () => notifyListeners(null),
  }
}

/** Calls `listener` whenever a key with one of `keyPrefixes` may have changed. */
export function subscribeToKeys(
  storage: ObservableStorage,
  keyPrefixes: string[],
  listener: () => void,
): () => void {
  const isWatched = ({ key }: RecordChange): boolean =>
    keyPrefixes.some((prefix) => key.startsWith(prefix))
  return storage.subscribe((changes) => {
    if (changes === null || changes.some(isWatched)) listener()
  })
}
