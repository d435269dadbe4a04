export type DownloadOptions = {
  signal: AbortSignal
  onProgress: (receivedByteCount: number) => void
}

/**
 * The bundled dictionary, and one directory for downloaded ones. Every method
 * rejects on an I/O failure.
 */
export type DictionaryFiles = {
  bundledVersion: number
  readBundled: () => Promise<Uint8Array>
  listFileNames: () => Promise<string[]>
  readFile: (fileName: string) => Promise<Uint8Array<ArrayBuffer>>
  /** Replaces the file. Rejects on an HTTP error status, and when aborted. */
  downloadFile: (
    url: string,
    fileName: string,
    options: DownloadOptions,
  ) => Promise<void>
  /** No file may be named `newFileName` yet. */
  renameFile: (fileName: string, newFileName: string) => Promise<void>
  /** Does nothing if the file is missing. */
  deleteFile: (fileName: string) => Promise<void>
  getFreeByteCount: () => Promise<number>
  computeSha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<ArrayBuffer>
}
