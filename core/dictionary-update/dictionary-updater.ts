import type { ApiClient, DictionaryManifest } from '../api/api-client'
import {
  type Dictionary,
  DICTIONARY_FORMAT_VERSION,
} from '../dictionary/format'
import { createObservable, type Observable } from '../observable'
import type { DictionaryFiles } from './dictionary-files'
import { type DownloadError, downloadRelease } from './download-release'
import { type InstallError, installRelease } from './install-release'
import { deleteObsoleteFiles } from './installed-dictionary'

/** The whole file is held in memory. This is about ten times the bundled one. */
export const MAX_DICTIONARY_SIZE_BYTES = 250_000_000

type UpdateError =
  | Exclude<DownloadError, 'cancelled'>
  | InstallError
  | 'serverUnreachable'
  | 'serverUnavailable'
  | 'unsupportedRelease'

export type UpdateState =
  | { status: 'idle' | 'checking' | 'upToDate' | 'installing' | 'updated' }
  | { status: 'downloading'; receivedByteCount: number; sizeBytes: number }
  | { status: 'failed'; error: UpdateError }

export type DictionaryUpdater = Observable<UpdateState> & {
  /** Does nothing while an update is running. A failure changes no dictionary. */
  startUpdate: () => Promise<void>
  cancelDownload: () => void
}

type Options = {
  api: Pick<ApiClient, 'getDictionaryVersion' | 'getDictionaryDownloadUrl'>
  files: DictionaryFiles
  getActiveVersion: () => number
  onInstalled: (dictionary: Dictionary) => void
}

function isSupportedRelease(manifest: DictionaryManifest): boolean {
  return (
    manifest.formatVersion === DICTIONARY_FORMAT_VERSION &&
    manifest.sizeBytes <= MAX_DICTIONARY_SIZE_BYTES
  )
}

function createFailedState(error: UpdateError): UpdateState {
  return { status: 'failed', error }
}

export function createDictionaryUpdater({
  api,
  files,
  getActiveVersion,
  onInstalled,
}: Options): DictionaryUpdater {
  const { getState, setState, subscribe } = createObservable<UpdateState>({
    status: 'idle',
  })
  let runningUpdate: AbortController | null = null

  /** Returns the final state. */
  async function runUpdate(signal: AbortSignal): Promise<UpdateState> {
    setState({ status: 'checking' })
    const response = await api.getDictionaryVersion()
    if (!response.ok) {
      const isUnreachable = ['unreachable', 'timeout'].includes(response.error)
      return createFailedState(
        isUnreachable ? 'serverUnreachable' : 'serverUnavailable',
      )
    }
    const manifest = response.value
    if (manifest.version <= getActiveVersion()) return { status: 'upToDate' }
    if (!isSupportedRelease(manifest)) {
      return createFailedState('unsupportedRelease')
    }

    const { sizeBytes } = manifest
    const reportProgress = (receivedByteCount: number): void =>
      setState({ status: 'downloading', receivedByteCount, sizeBytes })
    reportProgress(0)
    const download = await downloadRelease(files, {
      url: api.getDictionaryDownloadUrl(),
      sizeBytes,
      signal,
      onProgress: reportProgress,
    })
    if (!download.ok) {
      const { error } = download
      return error === 'cancelled'
        ? { status: 'idle' }
        : createFailedState(error)
    }

    setState({ status: 'installing' })
    const installation = await installRelease(files, manifest)
    if (!installation.ok) return createFailedState(installation.error)
    onInstalled(installation.value)
    return { status: 'updated' }
  }

  return {
    getState,
    subscribe,
    async startUpdate() {
      if (runningUpdate) return
      runningUpdate = new AbortController()
      const finalState = await runUpdate(runningUpdate.signal)
      await deleteObsoleteFiles(files, getActiveVersion())
      runningUpdate = null
      setState(finalState)
    },
    cancelDownload: () => runningUpdate?.abort(),
  }
}
