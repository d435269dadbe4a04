// Compiles the data packages and data/ into the dictionary file and its manifest.
import { createHash } from 'node:crypto'

import { DICTIONARY_FORMAT_VERSION } from '@/core'

import { compileDictionary } from './dictionary/compile-dictionary'
import { DICTIONARY_PATH, MANIFEST_PATH } from './dictionary/dictionary-file'
import { readDataLines } from './dictionary/source-files'
import { writeFileAtomically } from './write-file'

const MAX_VERSION = 0xffffffff

function readVersion(): number {
  const [{ location, fields }] = readDataLines('data/version.txt')
  const version = Number(fields[0])
  if (!Number.isInteger(version) || version < 1 || version > MAX_VERSION) {
    throw new Error(
      `${location}: expected an integer from 1 to ${MAX_VERSION}, received ${fields[0]}`,
    )
  }
  return version
}

function writeDictionary(bytes: Uint8Array, version: number): void {
  const manifest = {
    version,
    formatVersion: DICTIONARY_FORMAT_VERSION,
    sizeBytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  }
  writeFileAtomically(DICTIONARY_PATH, bytes)
  writeFileAtomically(MANIFEST_PATH, `${JSON.stringify(manifest, null, 2)}\n`)
}

const version = readVersion()
const faults: string[] = []
const bytes = compileDictionary(version, (location, cause) => {
  faults.push(`${location}: ${cause}`)
})

if (faults.length > 0) {
  console.error(`${faults.join('\n')}\nFaults in data/: ${faults.length}`)
  process.exitCode = 1
} else {
  writeDictionary(bytes, version)
  console.log(
    `Built ${DICTIONARY_PATH}: version ${version}, ${bytes.length} bytes`,
  )
}
