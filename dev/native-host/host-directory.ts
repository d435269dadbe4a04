import fs from 'node:fs'
import path from 'node:path'

import * as z from 'zod'

import { createWrite, readRecord } from '@/core/storage/records'

import { createFileStorage } from './file-storage'
import type { NativeStores } from './handle-request'

const behaviorSchema = z.object({
  isFailing: z.boolean().optional(),
  /** Holds every reply until the behavior changes. */
  isStalled: z.boolean().optional(),
})

type HostBehavior = z.infer<typeof behaviorSchema>

/** The development counterpart of the app group's container. */
export type HostDirectory = {
  stores: NativeStores
  /** Writes records as the app would. */
  writeRecords: (records: Record<string, unknown>) => Promise<void>
  readBehavior: () => Promise<HostBehavior>
  setBehavior: (behavior: HostBehavior) => Promise<void>
  logRequest: (json: string) => void
  countRequests: () => number
}

export function openHostDirectory(directory: string): HostDirectory {
  const records = createFileStorage(path.join(directory, 'records'))
  const translations = createFileStorage(path.join(directory, 'translations'))
  const options = createFileStorage(path.join(directory, 'options'))
  const logPath = path.join(directory, 'requests.log')
  fs.appendFileSync(logPath, '')

  return {
    stores: { records, translations },
    writeRecords: (newRecords) =>
      records.applyChanges(
        Object.entries(newRecords).map(([key, record]) =>
          createWrite(key, record),
        ),
      ),
    readBehavior: async () =>
      (await readRecord(options, 'behavior', behaviorSchema)) ?? {},
    setBehavior: (behavior) =>
      options.applyChanges([createWrite('behavior', behavior)]),
    logRequest: (json) => fs.appendFileSync(logPath, `${json}\n`),
    countRequests: () =>
      fs.readFileSync(logPath, 'utf8').split('\n').length - 1,
  }
}
