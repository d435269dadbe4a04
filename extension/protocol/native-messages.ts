// Implemented by targets/safari/SafariWebExtensionHandler.swift.
import * as z from 'zod'

const storeSchema = z.enum(['records', 'translations'])
const keySchema = z.string().min(1)

export const nativeRequestSchema = z.discriminatedUnion('operation', [
  z.object({
    operation: z.literal('readValues'),
    store: storeSchema,
    keys: z.array(keySchema),
  }),
  /** The first `limit` keys with `prefix` that sort after `afterKey`. */
  z.object({
    operation: z.literal('listKeys'),
    store: storeSchema,
    prefix: z.string(),
    afterKey: z.string(),
    limit: z.int().positive(),
  }),
  z.object({
    operation: z.literal('applyChanges'),
    store: storeSchema,
    changes: z.array(
      z.object({ key: keySchema, value: z.string().nullable() }),
    ),
  }),
])

export const nativeErrorSchema = z.object({ error: z.string() })

/** `values` omits a missing key. */
export const valuesReplySchema = z.object({
  values: z.record(z.string(), z.string()),
})
export const keysReplySchema = z.object({ keys: z.array(z.string()) })
export const changesReplySchema = z.object({ changeCount: z.int() })

export type NativeRequest = z.infer<typeof nativeRequestSchema>
export type NativeStoreName = z.infer<typeof storeSchema>
export type NativeReply = z.infer<
  | typeof valuesReplySchema
  | typeof keysReplySchema
  | typeof changesReplySchema
  | typeof nativeErrorSchema
>
