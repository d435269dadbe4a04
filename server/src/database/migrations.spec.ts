import { writeFileSync } from 'node:fs'
import { join } from 'node:path'

import Database from 'better-sqlite3'
import { afterEach, beforeEach, describe, expect, it } from 'vitest'

import { createTemporaryDirectory } from '../../test/support/temporary-directory.js'
import { applyMigrations } from './migrations.js'

const firstMigration = { '001-first.sql': 'CREATE TABLE first (id)' }
let database: Database.Database

function applyFiles(files: Record<string, string>) {
  const directory = createTemporaryDirectory()
  for (const [fileName, sql] of Object.entries(files)) {
    writeFileSync(join(directory, fileName), sql)
  }
  applyMigrations(database, directory)
}

function listTables() {
  return database.prepare('SELECT name FROM sqlite_schema').pluck().all()
}

beforeEach(() => {
  database = new Database(':memory:')
})
afterEach(() => database.close())

describe('applyMigrations', () => {
  it('applies only the files that are new', () => {
    applyFiles(firstMigration)

    applyFiles({
      ...firstMigration,
      '002-second.sql': 'CREATE TABLE second (id)',
    })

    expect(listTables()).toEqual(['first', 'second'])
  })

  it('rolls back when a file fails', () => {
    const files = { ...firstMigration, '002-invalid.sql': 'CREATE' }

    expect(() => applyFiles(files)).toThrow('incomplete input')
    expect(listTables()).toEqual([])
  })

  it('rejects a gap in the numbering', () => {
    expect(() => applyFiles({ '002-second.sql': '' })).toThrow(
      'expected 1, received 002-second.sql',
    )
  })

  it('rejects a database from a newer release', () => {
    database.pragma('user_version = 5')

    expect(() => applyFiles(firstMigration)).toThrow(
      'expected at most 1, received 5',
    )
  })
})
