// An installed download is named after its version, so the newest dictionary is
// found without reading any file, and installing never overwrites the one in use.

export const DOWNLOAD_DIRECTORY_NAME = 'dictionary'
export const TEMPORARY_FILE_NAME = 'download.tmp'

export function getInstalledFileName(version: number): string {
  return `${version}.dict`
}

/** The versions of the installed files among `fileNames`, newest first. */
export function listInstalledVersions(fileNames: string[]): number[] {
  return fileNames
    .filter((fileName) => /^\d+\.dict$/.test(fileName))
    .map((fileName) => Number.parseInt(fileName, 10))
    .sort((first, second) => second - first)
}
