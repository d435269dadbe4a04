import type { ZodType } from 'zod'

import type { RecordChange, RecordStorage } from './record-storage'

/** Returns null when `json` is missing, malformed or fails `schema`. */
export function parseJson<Value>(
  schema: ZodType<Value>,
  json: string | null,
): Value | null {
  if (json === null) return null
  try {
    return schema.safeParse(JSON.parse(json)).data ?? null
  } catch {
    return null
  }
}

/** An unreadable record reads as null and stays in the store. */
export async function readRecord<Value>(
  storage: RecordStorage,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const [json] = await storage.readValues([key])
  return parseJson(schema, json)
}

/** Reads every record whose key starts with `prefix`, except unreadable ones. */
export async function readRecords<Value>(
  storage: RecordStorage,
  prefix: string,
  schema: ZodType<Value>,
): Promise<Value[]> {
  const values = await storage.readValues(await storage.listKeys(prefix))
  return values
    .map((json) => parseJson(schema, json))
    .filter((record) => record !== null)
}

export function createWrite(key: string, record: unknown): RecordChange {
  return { key, value: JSON.stringify(record) }
}

export function createDeletion(key: string): RecordChange {
  return { key, value: null }
}
