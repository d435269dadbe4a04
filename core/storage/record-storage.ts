/** One write. A null `value` deletes the key. */
export type RecordChange = { key: string; value: string | null }

/**
 * A key-value store with one JSON record per key. It is asynchronous so that
 * both MMKV and native messaging fit. Every method rejects on an I/O failure.
 */
export type RecordStorage = {
  /** Returns one value per key, in order, and null for a missing key. */
  readValues: (keys: string[]) => Promise<(string | null)[]>
  listKeys: (prefix: string) => Promise<string[]>
  /** Applies the changes in order. An interruption leaves a prefix applied. */
  applyChanges: (changes: RecordChange[]) => Promise<void>
}

/**
 * `records` holds the learner's data. The translation cache and the browsing
 * history are written often, so they have stores of their own and a checksum
 * error in them cannot affect saved words.
 */
export type StoreName = 'records' | 'translations' | 'history'

export type AppStorage = Record<StoreName, RecordStorage>
