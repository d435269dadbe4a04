import type { AppStorage, RecordStorage } from '@/core/storage/record-storage'

export function createMemoryStorage(
  values = new Map<string, string>(),
): RecordStorage {
  return {
    readValues: async (keys) => keys.map((key) => values.get(key) ?? null),
    listKeys: async (prefix) =>
      [...values.keys()].filter((key) => key.startsWith(prefix)),
    async applyChanges(changes) {
      for (const { key, value } of changes) {
        if (value === null) values.delete(key)
        else values.set(key, value)
      }
    },
  }
}

/** A store that already holds `records`, keyed by storage key. */
export function createSeededStorage(records: Record<string, unknown>) {
  return createMemoryStorage(
    new Map(
      Object.entries(records).map(([key, record]) => [
        key,
        JSON.stringify(record),
      ]),
    ),
  )
}

export function createMemoryAppStorage(
  records: Record<string, unknown> = {},
): AppStorage {
  return {
    records: createSeededStorage(records),
    translations: createMemoryStorage(),
    history: createMemoryStorage(),
  }
}

export const PREMIUM_RECORDS = {
  entitlement: {
    premium: true,
    orderId: 'OK1',
    verifiedAt: '2027-01-01T00:00:00.000Z',
    state: 'active',
  },
}
