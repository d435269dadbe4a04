import type { DictionaryManifest } from '../api/api-client'
import type { Dictionary } from '../dictionary/format'
import { openDictionary } from '../dictionary/open-dictionary'
import { createFailure, createSuccess, type Result } from '../result'
import type { DictionaryFiles } from './dictionary-files'
import { getInstalledFileName, TEMPORARY_FILE_NAME } from './file-names'

export type InstallError = 'corrupt' | 'saveFailed'

function formatHex(buffer: ArrayBuffer): string {
  return Array.from(new Uint8Array(buffer), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('')
}

/** Returns null unless the temporary file is the dictionary of `manifest`. */
async function openVerifiedDownload(
  files: DictionaryFiles,
  manifest: DictionaryManifest,
): Promise<Dictionary | null> {
  const bytes = await files.readFile(TEMPORARY_FILE_NAME)
  if (bytes.length !== manifest.sizeBytes) return null
  const sha256 = formatHex(await files.computeSha256(bytes))
  if (sha256 !== manifest.sha256) return null
  try {
    const dictionary = openDictionary(bytes)
    return dictionary.version === manifest.version ? dictionary : null
  } catch {
    return null
  }
}

/** Verifies the temporary file, then installs it by one rename. Never rejects. */
export async function installRelease(
  files: DictionaryFiles,
  manifest: DictionaryManifest,
): Promise<Result<Dictionary, InstallError>> {
  try {
    const dictionary = await openVerifiedDownload(files, manifest)
    if (!dictionary) return createFailure('corrupt')

    const fileName = getInstalledFileName(manifest.version)
    // A file of this name exists only if it was unreadable at launch.
    await files.deleteFile(fileName)
    await files.renameFile(TEMPORARY_FILE_NAME, fileName)
    return createSuccess(dictionary)
  } catch {
    return createFailure('saveFailed')
  }
}
