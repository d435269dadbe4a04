import { createHash } from 'node:crypto'

import type { DownloadOptions } from '@/core/dictionary-update/dictionary-files'

import { dictionary, dictionaryBytes } from './dictionary'

type Bytes = Uint8Array<ArrayBuffer>

/** An in-memory download directory. Every download yields `servedBytes`. */
export function createFakeDictionaryFiles(servedBytes?: Bytes) {
  const storedFiles = new Map<string, Bytes>()

  async function readFile(fileName: string) {
    const bytes = storedFiles.get(fileName)
    if (!bytes) throw new Error(`No such file: ${fileName}`)
    return bytes
  }

  return {
    storedFiles,
    bundledVersion: dictionary.version,
    readBundled: async () => dictionaryBytes,
    listFileNames: async () => [...storedFiles.keys()],
    readFile,
    async downloadFile(
      _url: string,
      fileName: string,
      { onProgress }: DownloadOptions,
    ) {
      if (!servedBytes) throw new Error('Network request failed')
      storedFiles.set(fileName, servedBytes)
      onProgress(servedBytes.length)
    },
    async renameFile(fileName: string, newFileName: string) {
      if (storedFiles.has(newFileName)) {
        throw new Error(`File exists: ${newFileName}`)
      }
      storedFiles.set(newFileName, await readFile(fileName))
      storedFiles.delete(fileName)
    },
    deleteFile: async (fileName: string) => void storedFiles.delete(fileName),
    getFreeByteCount: async () => 1e10,
    computeSha256: async (bytes: Bytes) =>
      Uint8Array.from(createHash('sha256').update(bytes).digest()).buffer,
  }
}
