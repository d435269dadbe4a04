import { createMMKV } from 'react-native-mmkv'

import {
  createObservableStorage,
  type ObservableStorage,
} from '@/core/storage/observable-storage'
import type { StoreName } from '@/core/storage/record-storage'

/** The Safari extension's handler opens the same files, with the same options. */
export function openStore(name: StoreName): ObservableStorage {
  const mmkv = createMMKV({
    id: name,
    mode: 'multi-process',
    // The default discards the whole store on a checksum error.
    recoveryStrategy: 'recover-on-error',
  })

  return createObservableStorage({
    readValues: async (keys) => keys.map((key) => mmkv.getString(key) ?? null),
    listKeys: async (prefix) =>
      mmkv.getAllKeys().filter((key) => key.startsWith(prefix)),
    async applyChanges(changes) {
      for (const { key, value } of changes) {
        if (value === null) mmkv.remove(key)
        else mmkv.set(key, value)
      }
    },
  })
}
