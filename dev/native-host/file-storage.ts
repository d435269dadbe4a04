import fs from 'node:fs'
import path from 'node:path'

import type { RecordStorage } from '@/core/storage/record-storage'

const RECORD_EXTENSION = '.json'

function readFileIfPresent(filePath: string): string | null {
  try {
    return fs.readFileSync(filePath, 'utf8')
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null
    throw error
  }
}

/** One file per key, so that several processes can write at once, as in MMKV. */
export function createFileStorage(directory: string): RecordStorage {
  fs.mkdirSync(directory, { recursive: true })
  const getFilePath = (key: string): string =>
    path.join(directory, encodeURIComponent(key) + RECORD_EXTENSION)

  return {
    readValues: async (keys) => keys.map(getFilePath).map(readFileIfPresent),

    listKeys: async (prefix) =>
      fs
        .readdirSync(directory)
        .filter((fileName) => fileName.endsWith(RECORD_EXTENSION))
        .map((fileName) => decodeURIComponent(path.parse(fileName).name))
        .filter((key) => key.startsWith(prefix)),

    async applyChanges(changes) {
      const temporaryPath = path.join(directory, `${process.pid}.tmp`)
      for (const { key, value } of changes) {
        if (value === null) {
          fs.rmSync(getFilePath(key), { force: true })
        } else {
          // A rename is atomic, so no reader sees half of a record.
          fs.writeFileSync(temporaryPath, value)
          fs.renameSync(temporaryPath, getFilePath(key))
        }
      }
    },
  }
}
