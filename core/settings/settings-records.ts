import * as z from 'zod'

import type { RecordChange, RecordStorage } from '../storage/record-storage'
import { createWrite, parseJson } from '../storage/records'
import { SETTING_NAMES, type Settings, settingsSchema } from './settings-schema'

export const SETTING_KEY_PREFIX = 'setting:'

export async function readSettings(storage: RecordStorage): Promise<Settings> {
  const values = await storage.readValues(
    SETTING_NAMES.map((name) => SETTING_KEY_PREFIX + name),
  )
  const entries = SETTING_NAMES.map((name, index) => [
    name,
    parseJson(z.unknown(), values[index]),
  ])
  return settingsSchema.parse(Object.fromEntries(entries))
}

export function createSettingWrites(patch: Partial<Settings>): RecordChange[] {
  return Object.entries(patch).map(([name, value]) =>
    createWrite(SETTING_KEY_PREFIX + name, value),
  )
}
