import * as z from 'zod'

import { createFailure, createSuccess, type Result } from '../result'
import type { RecordStorage } from '../storage/record-storage'
import { parseJson } from '../storage/records'
import { SCHEMA_VERSION } from '../storage/schema-version'
import type { BackupSection, RecordEntry } from './backup-section'
import { readSectionRecords } from './section-records'
import {
  BACKUP_SECTION_NAMES,
  BACKUP_SECTIONS,
  type BackupSectionName,
} from './sections'

export const MAX_BACKUP_MEGABYTES = 50

const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024
const FORMAT_NAME = 'diandu-backup'

export type Backup = {
  createdAt: string
  sections: { name: BackupSectionName; entries: RecordEntry<unknown>[] }[]
}

export type BackupError =
  'tooLarge' | 'notBackup' | 'truncated' | 'newerFormat' | 'corrupt'

// Every format version has these two fields.
const markerSchema = z.object({ format: z.literal(FORMAT_NAME) })
const versionSchema = z.object({ schemaVersion: z.int().min(1) })

const bodySchema = z.object({
  createdAt: z.iso.datetime({ offset: true }),
  sections: z.record(z.string(), z.unknown()),
})

/** The store does not fit in a file that `readBackupFile` accepts. */
export class BackupTooLargeError extends Error {}

/** Rejects with `BackupTooLargeError`, so that every backup can be restored. */
export async function createBackupText(
  storage: RecordStorage,
): Promise<string> {
  const sections: Record<string, unknown> = {}
  for (const name of BACKUP_SECTION_NAMES) {
    sections[name] = Object.fromEntries(
      await readSectionRecords(storage, BACKUP_SECTIONS[name]),
    )
  }
  // `format` comes first, so that a truncated file is still recognized.
  const text = JSON.stringify({
    format: FORMAT_NAME,
    schemaVersion: SCHEMA_VERSION,
    createdAt: new Date().toISOString(),
    sections,
  })
  const byteCount = new TextEncoder().encode(text).length
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupTooLargeError(
      `Backup is too large: expected at most ${MAX_BACKUP_BYTES} bytes, received ${byteCount}`,
    )
  }
  return text
}

/** Returns null if any record is invalid. An older file may lack the section. */
function parseSection(
  section: BackupSection<unknown>,
  json: unknown = {},
): RecordEntry<unknown>[] | null {
  const { data: records } = z.record(z.string(), section.schema).safeParse(json)
  if (!records) return null
  const entries = Object.entries(records)
  return entries.every(([id, value]) => section.isValidEntry(id, value))
    ? entries
    : null
}

/** Validates the whole file: one invalid record rejects it. */
export function parseBackupText(text: string): Result<Backup, BackupError> {
  // `trim` also removes a byte order mark, which JSON.parse rejects.
  const json = parseJson(z.unknown(), text.trim())
  if (json === null && text.includes(`"${FORMAT_NAME}"`)) {
    return createFailure('truncated')
  }
  if (!markerSchema.safeParse(json).success) return createFailure('notBackup')

  const { data: header } = versionSchema.safeParse(json)
  if (!header) return createFailure('corrupt')
  if (header.schemaVersion > SCHEMA_VERSION) return createFailure('newerFormat')

  const { data: body } = bodySchema.safeParse(json)
  if (!body) return createFailure('corrupt')
  const sections: Backup['sections'] = []
  for (const name of BACKUP_SECTION_NAMES) {
    const entries = parseSection(BACKUP_SECTIONS[name], body.sections[name])
    if (!entries) return createFailure('corrupt')
    sections.push({ name, entries })
  }
  return createSuccess({ createdAt: body.createdAt, sections })
}

/** Rejects an oversized file without reading it. */
export async function readBackupFile(file: {
  byteCount: number
  readText: () => Promise<string>
}): Promise<Result<Backup, BackupError>> {
  if (file.byteCount > MAX_BACKUP_BYTES) return createFailure('tooLarge')
  return parseBackupText(await file.readText())
}
