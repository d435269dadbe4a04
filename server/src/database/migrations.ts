import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import type { Database } from 'better-sqlite3'

function listMigrationFiles(directory: string): string[] {
  const fileNames = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.sql'))
    .toSorted()
  for (const [index, fileName] of fileNames.entries()) {
    if (Number.parseInt(fileName, 10) !== index + 1) {
      throw new Error(
        `Invalid migration number: expected ${index + 1}, received ${fileName}`,
      )
    }
  }
  return fileNames
}

/** Applies the files numbered above `PRAGMA user_version`, in one transaction. */
export function applyMigrations(database: Database, directory: string): void {
  const fileNames = listMigrationFiles(directory)
  const transaction = database.transaction(() => {
    const version = Number(database.pragma('user_version', { simple: true }))
    if (version > fileNames.length) {
      throw new Error(
        `Unsupported database user_version: expected at most ${fileNames.length}, received ${version}`,
      )
    }
    for (const fileName of fileNames.slice(version)) {
      database.exec(readFileSync(join(directory, fileName), 'utf8'))
    }
    database.pragma(`user_version = ${fileNames.length}`)
  })
  // The write lock comes first, so two processes cannot apply the same file.
  transaction.immediate()
}
