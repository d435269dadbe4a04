import { dictionary } from '@/__tests__/support/dictionary'
import {
  createRelease,
  NEXT_VERSION,
} from '@/__tests__/support/dictionary-release'
import { createFakeDictionaryFiles } from '@/__tests__/support/fake-dictionary-files'
import {
  deleteObsoleteFiles,
  openNewestDictionary,
} from '@/core/dictionary-update/installed-dictionary'

const release = createRelease()
const FILE_NAME = `${NEXT_VERSION}.dict`

function createFilesWithDownload(bytes = release.bytes) {
  const files = createFakeDictionaryFiles()
  files.storedFiles.set(FILE_NAME, bytes)
  return files
}

describe('openNewestDictionary', () => {
  it('opens a newer download without reading the bundled file', async () => {
    const files = createFilesWithDownload()
    const readBundled = jest.spyOn(files, 'readBundled')

    expect((await openNewestDictionary(files)).version).toBe(NEXT_VERSION)
    expect(readBundled).not.toHaveBeenCalled()
  })

  it.each([0, 1])(
    'reads no download that the bundled version exceeds by %d',
    async (difference) => {
      const files = createFilesWithDownload()
      files.bundledVersion = NEXT_VERSION + difference
      const readFile = jest.spyOn(files, 'readFile')

      await openNewestDictionary(files)

      expect(readFile).not.toHaveBeenCalled()
    },
  )

  it('falls back to the bundled file when the download is truncated', async () => {
    const files = createFilesWithDownload(release.bytes.subarray(0, 4096))

    expect((await openNewestDictionary(files)).version).toBe(dictionary.version)
  })

  it.each(['listFileNames', 'readFile'] as const)(
    'falls back to the bundled file when %s rejects',
    async (methodName) => {
      const files = createFilesWithDownload()
      files[methodName] = () => Promise.reject(new Error('EIO'))

      expect((await openNewestDictionary(files)).version).toBe(
        dictionary.version,
      )
    },
  )
})

describe('deleteObsoleteFiles', () => {
  it('deletes a partial download', async () => {
    const files = createFilesWithDownload()
    files.storedFiles.set('download.tmp', new Uint8Array(8))

    await deleteObsoleteFiles(files, NEXT_VERSION)

    expect(await files.listFileNames()).toEqual([FILE_NAME])
  })

  it('deletes a download that an app update has superseded', async () => {
    const files = createFilesWithDownload()
    files.bundledVersion = NEXT_VERSION

    await deleteObsoleteFiles(files, NEXT_VERSION)

    expect(await files.listFileNames()).toEqual([])
  })

  it('keeps a newer download that this launch could not read', async () => {
    const files = createFilesWithDownload()

    await deleteObsoleteFiles(files, dictionary.version)

    expect(await files.listFileNames()).toEqual([FILE_NAME])
  })
})
