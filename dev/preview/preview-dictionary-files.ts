import type { DictionaryFiles } from '@/core/dictionary-update/dictionary-files'
import { DOWNLOAD_DIRECTORY_NAME } from '@/core/dictionary-update/file-names'
import {
  deviceDictionaryFiles,
  getBundledDictionaryAsset,
} from '@/services/dictionary-files.service'

// The browser's Cache Storage stands in for the download directory.

function openCache(): Promise<Cache> {
  return caches.open(DOWNLOAD_DIRECTORY_NAME)
}

async function getCachedResponse(fileName: string): Promise<Response> {
  const response = await (await openCache()).match(`/${fileName}`)
  if (!response) throw new Error(`No downloaded file named ${fileName}`)
  return response
}

async function readBytes(response: Response): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await response.arrayBuffer())
}

export const previewDictionaryFiles: DictionaryFiles = {
  bundledVersion: deviceDictionaryFiles.bundledVersion,
  computeSha256: deviceDictionaryFiles.computeSha256,

  readBundled: () => fetch(getBundledDictionaryAsset().uri).then(readBytes),

  async listFileNames() {
    const requests = await (await openCache()).keys()
    return requests.map(({ url }) => new URL(url).pathname.slice(1))
  },

  readFile: (fileName) => getCachedResponse(fileName).then(readBytes),

  async downloadFile(url, fileName, { signal, onProgress }) {
    const { ok, status, body } = await fetch(url, { signal })
    if (!ok || !body) throw new Error(`Download failed with status ${status}`)
    let receivedByteCount = 0
    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        receivedByteCount += chunk.length
        onProgress(receivedByteCount)
        controller.enqueue(chunk)
      },
    })
    const response = new Response(body.pipeThrough(progressStream))
    await (await openCache()).put(`/${fileName}`, response)
  },

  async renameFile(fileName, newFileName) {
    const cache = await openCache()
    await cache.put(`/${newFileName}`, await getCachedResponse(fileName))
    await cache.delete(`/${fileName}`)
  },

  async deleteFile(fileName) {
    await (await openCache()).delete(`/${fileName}`)
  },

  async getFreeByteCount() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate()
    return quota - usage
  },
}
