import type { Dictionary } from '../dictionary/format'
import { openDictionary } from '../dictionary/open-dictionary'
import type { DictionaryFiles } from './dictionary-files'
import {
  getInstalledFileName,
  listInstalledVersions,
  TEMPORARY_FILE_NAME,
} from './file-names'

async function readInstalledVersions(
  files: DictionaryFiles,
): Promise<number[]> {
  return listInstalledVersions(await files.listFileNames().catch(() => []))
}

/** Opens the newest readable dictionary, and reads no older one. */
export async function openNewestDictionary(
  files: DictionaryFiles,
): Promise<Dictionary> {
  for (const version of await readInstalledVersions(files)) {
    if (version <= files.bundledVersion) break
    const dictionary = await files
      .readFile(getInstalledFileName(version))
      .then(openDictionary)
      .catch(() => null)
    if (dictionary) return dictionary
  }
  return openDictionary(await files.readBundled())
}

/**
 * Deletes a partial download and the superseded dictionaries. Never rejects:
 * the next launch tries again.
 */
export async function deleteObsoleteFiles(
  files: DictionaryFiles,
  activeVersion: number,
): Promise<void> {
  const supersededFileNames = (await readInstalledVersions(files))
    .filter(
      (version) => version < activeVersion || version <= files.bundledVersion,
    )
    .map(getInstalledFileName)
  for (const fileName of [TEMPORARY_FILE_NAME, ...supersededFileNames]) {
    await files.deleteFile(fileName).catch(() => undefined)
  }
}
