import type { RecordStorage } from '@/core/storage/record-storage'
import {
  type NativeReply,
  type NativeRequest,
  nativeRequestSchema,
  type NativeStoreName,
} from '@/extension/protocol/native-messages'

export type NativeStores = Record<NativeStoreName, RecordStorage>

async function runOperation(
  request: NativeRequest,
  store: RecordStorage,
): Promise<NativeReply> {
  switch (request.operation) {
    case 'readValues': {
      const values = await store.readValues(request.keys)
      const entries = request.keys
        .map((key, index) => [key, values[index]])
        .filter(([, value]) => value !== null)
      return { values: Object.fromEntries(entries) }
    }
    case 'listKeys': {
      const keys = await store.listKeys(request.prefix)
      const laterKeys = keys.filter((key) => key > request.afterKey)
      return { keys: laterKeys.sort().slice(0, request.limit) }
    }
    case 'applyChanges':
      await store.applyChanges(request.changes)
      return { changeCount: request.changes.length }
  }
}

/** Answers a native message as the Swift handler does. Never rejects. */
export async function handleNativeRequest(
  message: unknown,
  stores: NativeStores,
): Promise<NativeReply> {
  try {
    const request = nativeRequestSchema.parse(message)
    return await runOperation(request, stores[request.store])
  } catch (error) {
    return { error: String(error) }
  }
}
