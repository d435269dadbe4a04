import { subtle } from 'node:crypto'
import { readFile, stat } from 'node:fs/promises'
import { join } from 'node:path'

import { parseJson } from '../common/parse-json.js'
import {
  type DictionaryManifest,
  dictionaryManifestSchema,
} from './dictionary.schemas.js'

export const DICTIONARY_FILE_NAME = 'dictionary.dict'
const MANIFEST_FILE_NAME = 'dictionary.json'

export interface DictionaryRelease {
  manifest: DictionaryManifest
  bytes: Buffer
}

/** Changes whenever either file does. Undefined if either is inaccessible. */
export async function readReleaseFingerprint(
  directory: string,
): Promise<string | undefined> {
  try {
    const fileStats = await Promise.all([
      stat(join(directory, MANIFEST_FILE_NAME)),
      stat(join(directory, DICTIONARY_FILE_NAME)),
    ])
    return fileStats
      .map(({ ino, size, ctimeMs }) => `${ino}:${size}:${ctimeMs}`)
      .join()
  } catch {
    return undefined
  }
}

/** Throws unless the manifest describes exactly the bytes that were read. */
export async function readRelease(
  directory: string,
): Promise<DictionaryRelease> {
  const manifestBytes = await readFile(join(directory, MANIFEST_FILE_NAME))
  const manifest = parseJson(
    new TextDecoder().decode(manifestBytes),
    dictionaryManifestSchema,
  )
  if (!manifest) {
    throw new Error(
      `Invalid ${MANIFEST_FILE_NAME}: expected JSON with version, formatVersion, sizeBytes and sha256`,
    )
  }
  const bytes = await readFile(join(directory, DICTIONARY_FILE_NAME))
  if (bytes.length !== manifest.sizeBytes) {
    throw new Error(
      `Mismatched sizeBytes: expected ${manifest.sizeBytes}, received ${bytes.length}`,
    )
  }
  const digest = await subtle.digest('SHA-256', bytes)
  const sha256 = Buffer.from(digest).toString('hex')
  if (sha256 !== manifest.sha256) {
    throw new Error(
      `Mismatched sha256: expected ${manifest.sha256}, received ${sha256}`,
    )
  }
  return { manifest, bytes }
}
