import { createHash } from 'node:crypto'

import { DICTIONARY_FORMAT_VERSION, openDictionary } from '@/core'
import { HEADER_FIELDS } from '@/core/dictionary/format'

import { dictionary, dictionaryBytes } from './dictionary'

export const NEXT_VERSION = dictionary.version + 1

/** Only a release defines 夜市 in this way. */
export const RELEASE_DEFINITION = 'night bazaar'

export function createManifest(bytes: Uint8Array, version = NEXT_VERSION) {
  return {
    version,
    formatVersion: DICTIONARY_FORMAT_VERSION,
    sizeBytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  }
}

export function copyWithHeaderField(
  bytes: Uint8Array,
  name: keyof typeof HEADER_FIELDS,
  value: number,
) {
  const copy = new Uint8Array(bytes)
  new Uint32Array(copy.buffer)[HEADER_FIELDS[name]] = value
  return copy
}

/** The built dictionary, with another version and one changed definition. */
export function createRelease(version = NEXT_VERSION) {
  const bytes = copyWithHeaderField(dictionaryBytes, 'version', version)
  const { byteOffset, length } = openDictionary(bytes).wordRecords.items
  const records = Buffer.from(bytes.buffer, byteOffset, length)
  const text = records.toString('latin1')
  records.write(text.replaceAll('night market', RELEASE_DEFINITION), 'latin1')
  return { bytes, manifest: createManifest(bytes, version) }
}
