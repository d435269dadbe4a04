import { dictionary } from '@/__tests__/support/dictionary'
import {
  copyWithHeaderField,
  createManifest,
  createRelease,
} from '@/__tests__/support/dictionary-release'
import { createFakeDictionaryFiles } from '@/__tests__/support/fake-dictionary-files'
import { createStubApi } from '@/__tests__/support/stub-api'
import { DICTIONARY_FORMAT_VERSION } from '@/core'
import {
  createDictionaryUpdater,
  MAX_DICTIONARY_SIZE_BYTES,
} from '@/core/dictionary-update/dictionary-updater'
import { STALL_TIMEOUT_MS } from '@/core/dictionary-update/download-release'
import { openNewestDictionary } from '@/core/dictionary-update/installed-dictionary'

jest.useFakeTimers()

const OLD_VERSION = dictionary.version + 1
const NEW_VERSION = dictionary.version + 2
const NEWER_FORMAT = DICTIONARY_FORMAT_VERSION + 1
const oldRelease = createRelease(OLD_VERSION)
const release = createRelease(NEW_VERSION)

/** An app that uses an earlier download, and a server that offers a release. */
function createFixture({
  bytes = release.bytes,
  manifest = release.manifest,
} = {}) {
  const server = createStubApi()
  server.setResponse(manifest)
  const files = createFakeDictionaryFiles(bytes)
  files.storedFiles.set(`${OLD_VERSION}.dict`, oldRelease.bytes)
  let activeVersion = OLD_VERSION
  const getActiveVersion = () => activeVersion
  const updater = createDictionaryUpdater({
    api: server.api,
    files,
    getActiveVersion,
    onInstalled: ({ version }) => (activeVersion = version),
  })
  return { updater, files, server, getActiveVersion }
}

type Fixture = ReturnType<typeof createFixture>

async function expectOldDictionaryKept(
  { updater, files, getActiveVersion }: Fixture,
  error: string,
) {
  expect(updater.getState()).toEqual({ status: 'failed', error })
  expect(getActiveVersion()).toBe(OLD_VERSION)
  expect(await files.listFileNames()).toEqual([`${OLD_VERSION}.dict`])
  expect((await openNewestDictionary(files)).version).toBe(OLD_VERSION)
}

/** Starts an update whose download never ends, and returns its options. */
async function startEndlessDownload({ updater, files }: Fixture) {
  const downloadFile = jest
    .spyOn(files, 'downloadFile')
    .mockReturnValueOnce(new Promise(() => {}))
  void updater.startUpdate()
  await jest.advanceTimersByTimeAsync(0)
  return downloadFile.mock.calls[0][2]
}

function addMatchingManifest(bytes: Uint8Array<ArrayBuffer>) {
  return { bytes, manifest: createManifest(bytes, NEW_VERSION) }
}

function flipLastByte(bytes: Uint8Array) {
  const copy = new Uint8Array(bytes)
  copy[copy.length - 1] ^= 1
  return copy
}

describe('a valid release', () => {
  it('becomes the active dictionary', async () => {
    const { updater, getActiveVersion } = createFixture()

    await updater.startUpdate()

    expect(getActiveVersion()).toBe(NEW_VERSION)
  })

  it('is the only file left', async () => {
    const { updater, files } = createFixture()

    await updater.startUpdate()

    expect(await files.listFileNames()).toEqual([`${NEW_VERSION}.dict`])
  })

  it('passes through each state in order', async () => {
    const { updater } = createFixture()
    const statuses = new Set<string>()
    updater.subscribe(() => statuses.add(updater.getState().status))

    await updater.startUpdate()

    expect([...statuses]).toEqual([
      'checking',
      'downloading',
      'installing',
      'updated',
    ])
  })

  it('replaces an unreadable file of the same version', async () => {
    const { updater, files } = createFixture()
    files.storedFiles.set(`${NEW_VERSION}.dict`, new Uint8Array(8))

    await updater.startUpdate()

    expect((await openNewestDictionary(files)).version).toBe(NEW_VERSION)
  })

  it('is downloaded once for a double tap', async () => {
    const { updater, files } = createFixture()
    const downloadFile = jest.spyOn(files, 'downloadFile')

    await Promise.all([updater.startUpdate(), updater.startUpdate()])

    expect(downloadFile).toHaveBeenCalledTimes(1)
  })

  it.each([0, -1])(
    'is up to date at a version difference of %d',
    async (difference) => {
      const version = OLD_VERSION + difference
      const { updater } = createFixture({
        manifest: { ...release.manifest, version },
      })

      await updater.startUpdate()

      expect(updater.getState()).toEqual({ status: 'upToDate' })
    },
  )
})

describe('the old dictionary is kept', () => {
  const { bytes, manifest } = release

  it.each([
    ['a truncated download', () => ({ bytes: bytes.subarray(0, -8) })],
    ['a flipped byte', () => ({ bytes: flipLastByte(bytes) })],
    ['an HTML error page', () => ({ bytes: Buffer.from('<h1>Sign in</h1>') })],
    ['a file of another version', () => addMatchingManifest(oldRelease.bytes)],
    [
      'a file of a newer format',
      () =>
        addMatchingManifest(
          copyWithHeaderField(bytes, 'formatVersion', NEWER_FORMAT),
        ),
    ],
    [
      'a file with an invalid structure',
      () =>
        addMatchingManifest(
          copyWithHeaderField(bytes, 'firstSectionLength', 8),
        ),
    ],
  ])('after %s', async (_title, createDownload) => {
    const fixture = createFixture(createDownload())

    await fixture.updater.startUpdate()

    await expectOldDictionaryKept(fixture, 'corrupt')
  })

  it.each([
    { formatVersion: NEWER_FORMAT },
    { sizeBytes: MAX_DICTIONARY_SIZE_BYTES + 1 },
  ])('when the manifest has %j', async (fields) => {
    const fixture = createFixture({ manifest: { ...manifest, ...fields } })

    await fixture.updater.startUpdate()

    await expectOldDictionaryKept(fixture, 'unsupportedRelease')
  })

  it('when the server is unreachable', async () => {
    const fixture = createFixture()
    fixture.server.fetchResponse.mockRejectedValue(new TypeError('Offline'))

    await fixture.updater.startUpdate()

    await expectOldDictionaryKept(fixture, 'serverUnreachable')
  })

  it('when the server has published no dictionary', async () => {
    const fixture = createFixture()
    fixture.server.setResponse({}, 503)

    await fixture.updater.startUpdate()

    await expectOldDictionaryKept(fixture, 'serverUnavailable')
  })

  it('when the disk is full before the download', async () => {
    const fixture = createFixture()
    fixture.files.getFreeByteCount = async () => manifest.sizeBytes

    await fixture.updater.startUpdate()

    await expectOldDictionaryKept(fixture, 'noSpace')
  })

  it('when the disk fills during the download', async () => {
    const fixture = createFixture()
    fixture.files.downloadFile = async (_url, fileName) => {
      fixture.files.storedFiles.set(fileName, bytes.subarray(0, 1000))
      fixture.files.getFreeByteCount = async () => 0
      throw new Error('ENOSPC')
    }

    await fixture.updater.startUpdate()

    await expectOldDictionaryKept(fixture, 'noSpace')
  })

  it.each([
    ['downloadFile', 'interrupted'],
    ['renameFile', 'saveFailed'],
  ] as const)('when %s rejects', async (methodName, error) => {
    const fixture = createFixture()
    fixture.files[methodName] = () => Promise.reject(new Error('EIO'))

    await fixture.updater.startUpdate()

    await expectOldDictionaryKept(fixture, error)
  })

  it('when the download stalls', async () => {
    const fixture = createFixture()
    await startEndlessDownload(fixture)

    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS)

    await expectOldDictionaryKept(fixture, 'interrupted')
  })

  it('when the download exceeds the manifest’s size', async () => {
    const fixture = createFixture()
    const { onProgress } = await startEndlessDownload(fixture)

    onProgress(manifest.sizeBytes + 1)
    await jest.advanceTimersByTimeAsync(0)

    await expectOldDictionaryKept(fixture, 'corrupt')
  })

  it('when the app is terminated just before the swap', async () => {
    const { updater, files } = createFixture()
    files.renameFile = () => new Promise(() => {})

    void updater.startUpdate()
    await jest.advanceTimersByTimeAsync(0)

    expect(await files.listFileNames()).toContain('download.tmp')
    expect((await openNewestDictionary(files)).version).toBe(OLD_VERSION)
  })
})

describe('a running download', () => {
  it('does not time out while bytes arrive', async () => {
    const fixture = createFixture()
    const { onProgress } = await startEndlessDownload(fixture)

    for (const receivedByteCount of [1, 2, 3]) {
      await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1)
      onProgress(receivedByteCount)
    }

    expect(fixture.updater.getState()).toMatchObject({ receivedByteCount: 3 })
  })

  it('is aborted by cancelDownload, with no failure', async () => {
    const fixture = createFixture()
    const { signal } = await startEndlessDownload(fixture)

    fixture.updater.cancelDownload()
    await jest.advanceTimersByTimeAsync(0)

    expect(signal.aborted).toBe(true)
    expect(fixture.updater.getState()).toEqual({ status: 'idle' })
  })

  it('can be repeated after a timeout', async () => {
    const fixture = createFixture()
    await startEndlessDownload(fixture)
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS)

    await fixture.updater.startUpdate()

    expect(fixture.updater.getState()).toEqual({ status: 'updated' })
  })
})
