import { Asset } from 'expo-asset'
import { CryptoDigestAlgorithm, digest } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'

import bundledDictionary from '@/assets/generated/dictionary.dict'
import bundledManifest from '@/assets/generated/dictionary.json'
import type { DictionaryFiles } from '@/core/dictionary-update/dictionary-files'
import { DOWNLOAD_DIRECTORY_NAME } from '@/core/dictionary-update/file-names'

export type { DictionaryFiles }

export function getBundledDictionaryAsset(): Asset {
  return Asset.fromModule(bundledDictionary)
}

function getDownloadDirectory(): Directory {
  return new Directory(Paths.document, DOWNLOAD_DIRECTORY_NAME)
}

function getFile(fileName: string): File {
  return new File(getDownloadDirectory(), fileName)
}

export const deviceDictionaryFiles: DictionaryFiles = {
  bundledVersion: bundledManifest.version,

  async readBundled() {
    // An Android release build must copy the asset out of its package first.
    const { localUri, uri } = await getBundledDictionaryAsset().downloadAsync()
    return new File(localUri ?? uri).bytes()
  },

  async listFileNames() {
    const directory = getDownloadDirectory()
    return directory.exists ? directory.list().map(({ name }) => name) : []
  },

  readFile: async (fileName) => getFile(fileName).bytes(),

  async downloadFile(url, fileName, { signal, onProgress }) {
    getDownloadDirectory().create({ idempotent: true })
    await File.downloadFileAsync(url, getFile(fileName), {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    })
  },

  renameFile: async (fileName, newFileName) =>
    getFile(fileName).rename(newFileName),

  async deleteFile(fileName) {
    const file = getFile(fileName)
    if (file.exists) file.delete()
  },

  getFreeByteCount: async () => Paths.availableDiskSpace,

  computeSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
}
