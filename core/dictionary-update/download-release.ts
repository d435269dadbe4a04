import { createFailure, createSuccess, type Result } from '../result'
import type { DictionaryFiles, DownloadOptions } from './dictionary-files'
import { TEMPORARY_FILE_NAME } from './file-names'

/** A download of any length may continue while bytes arrive this often. */
export const STALL_TIMEOUT_MS = 30_000

/** A download never takes the space that saved words need. */
const RESERVED_BYTE_COUNT = 5_000_000

export type DownloadError = 'cancelled' | 'corrupt' | 'interrupted' | 'noSpace'

type DownloadResult = Result<void, DownloadError>
type Options = DownloadOptions & { url: string; sizeBytes: number }

async function hasFreeSpace(
  files: DictionaryFiles,
  byteCount: number,
): Promise<boolean> {
  const freeByteCount = await files.getFreeByteCount().catch(() => Infinity)
  return freeByteCount >= byteCount + RESERVED_BYTE_COUNT
}

function transferFile(
  files: DictionaryFiles,
  { url, sizeBytes, signal, onProgress }: Options,
): Promise<DownloadResult> {
  return new Promise((resolve) => {
    const controller = new AbortController()
    const handleStall = (): void => abortTransfer('interrupted')
    let stallTimer = setTimeout(handleStall, STALL_TIMEOUT_MS)

    function finishTransfer(result: DownloadResult): void {
      clearTimeout(stallTimer)
      resolve(result)
    }

    function abortTransfer(error: DownloadError): void {
      finishTransfer(createFailure(error))
      controller.abort()
    }

    function handleProgress(receivedByteCount: number): void {
      if (controller.signal.aborted) return
      if (receivedByteCount > sizeBytes) return abortTransfer('corrupt')
      clearTimeout(stallTimer)
      stallTimer = setTimeout(handleStall, STALL_TIMEOUT_MS)
      onProgress(receivedByteCount)
    }

    signal.addEventListener('abort', () => abortTransfer('cancelled'))
    files
      .downloadFile(url, TEMPORARY_FILE_NAME, {
        signal: controller.signal,
        onProgress: handleProgress,
      })
      .then(
        () => finishTransfer(createSuccess(undefined)),
        () => finishTransfer(createFailure('interrupted')),
      )
  })
}

/** Downloads `url` to the temporary file. Never rejects. */
export async function downloadRelease(
  files: DictionaryFiles,
  options: Options,
): Promise<DownloadResult> {
  if (!(await hasFreeSpace(files, options.sizeBytes))) {
    return createFailure('noSpace')
  }
  if (options.signal.aborted) return createFailure('cancelled')

  const result = await transferFile(files, options)
  if (result.ok || result.error !== 'interrupted') return result
  // The native error has no code that tells a full disk from a lost connection.
  return (await hasFreeSpace(files, 0)) ? result : createFailure('noSpace')
}
