import type { ZodType } from 'zod'

import type { RecordStorage } from '@/core/storage/record-storage'

import {
  changesReplySchema,
  keysReplySchema,
  nativeErrorSchema,
  type NativeRequest,
  type NativeStoreName,
  valuesReplySchema,
} from '../protocol/native-messages'

// A native reply may be at most 1 MB. These counts allow 100 bytes a key and
// 10 KB a record; a saved word has about 30 bytes and 1 KB.
const MAX_KEYS_PER_REPLY = 10_000
const MAX_VALUES_PER_REPLY = 100

const REPLY_TIMEOUT_MS = 15_000

/** A handler that never replies would block the queue of word operations. */
function rejectOnTimeout(pendingReply: Promise<unknown>): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No native reply in ${REPLY_TIMEOUT_MS} ms`)),
      REPLY_TIMEOUT_MS,
    )
    void pendingReply.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}

export function createNativeStorage(
  store: NativeStoreName,
  sendNativeMessage: (request: NativeRequest) => Promise<unknown>,
): RecordStorage {
  async function sendRequest<Reply>(
    request: NativeRequest,
    replySchema: ZodType<Reply>,
  ): Promise<Reply> {
    const reply = await rejectOnTimeout(sendNativeMessage(request))
    const failure = nativeErrorSchema.safeParse(reply).data
    if (failure) {
      throw new Error(`Native ${request.operation} failed: ${failure.error}`)
    }
    return replySchema.parse(reply)
  }

  return {
    async readValues(allKeys) {
      const allValues: (string | null)[] = []
      while (allValues.length < allKeys.length) {
        const startIndex = allValues.length
        const keys = allKeys.slice(
          startIndex,
          startIndex + MAX_VALUES_PER_REPLY,
        )
        const { values } = await sendRequest(
          { operation: 'readValues', store, keys },
          valuesReplySchema,
        )
        allValues.push(...keys.map((key) => values[key] ?? null))
      }
      return allValues
    },

    async listKeys(prefix) {
      const limit = MAX_KEYS_PER_REPLY
      const allKeys: string[] = []
      while (true) {
        const afterKey = allKeys.at(-1) ?? ''
        const { keys } = await sendRequest(
          { operation: 'listKeys', store, prefix, afterKey, limit },
          keysReplySchema,
        )
        allKeys.push(...keys)
        if (keys.length < limit) return allKeys
      }
    },

    async applyChanges(changes) {
      await sendRequest(
        { operation: 'applyChanges', store, changes },
        changesReplySchema,
      )
    },
  }
}
