import { hash } from 'node:crypto'
import { rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { describe, expect, it } from 'vitest'

import { createTemporaryDirectory } from './support/temporary-directory.js'
import { startTestServer } from './support/test-server.js'

function createRelease(version: number, content: string) {
  const manifest = {
    version,
    formatVersion: 1,
    sizeBytes: content.length,
    sha256: hash('sha256', content),
  }
  return {
    'dictionary.dict': content,
    'dictionary.json': JSON.stringify(manifest),
  }
}

const firstRelease = createRelease(2027010901, 'first dictionary')
const secondRelease = createRelease(2027020101, 'the second dictionary')

async function startDictionary() {
  const directory = createTemporaryDirectory()
  const { http } = await startTestServer({ DICTIONARY_DIRECTORY: directory })
  return {
    http,
    directory,
    writeFiles: (files: Record<string, string>) => {
      for (const [fileName, content] of Object.entries(files)) {
        writeFileSync(join(directory, fileName), content)
      }
    },
    downloadRelease: async () => ({
      'dictionary.json': (await http.get('/dict/version')).text,
      'dictionary.dict': String((await http.get('/dict/download')).body),
    }),
  }
}

describe('dictionary publishing', () => {
  it('serves the manifest and the file', async () => {
    const { writeFiles, downloadRelease } = await startDictionary()

    writeFiles(firstRelease)

    expect(await downloadRelease()).toEqual(firstRelease)
  })

  it('states the download size, for a progress bar', async () => {
    const { http, writeFiles } = await startDictionary()
    writeFiles(firstRelease)

    const response = await http.get('/dict/download')

    expect(response.headers['content-length']).toBe('16')
  })

  it.each([
    [
      'the new release once both files are replaced',
      secondRelease,
      secondRelease,
    ],
    [
      'the old release while only the manifest is new',
      { 'dictionary.json': secondRelease['dictionary.json'] },
      firstRelease,
    ],
    [
      'the old release while only the file is new',
      { 'dictionary.dict': secondRelease['dictionary.dict'] },
      firstRelease,
    ],
    [
      'the old release while the manifest is partly written',
      { 'dictionary.json': '{"vers' },
      firstRelease,
    ],
  ])('serves %s', async (_title, newFiles, expectedRelease) => {
    const { writeFiles, downloadRelease } = await startDictionary()
    writeFiles(firstRelease)
    await downloadRelease()

    writeFiles(newFiles)

    expect(await downloadRelease()).toEqual(expectedRelease)
  })
})

describe.each(['/dict/version', '/dict/download'])('GET %s', (path) => {
  it('answers 503 without DICTIONARY_DIRECTORY', async () => {
    const { http } = await startTestServer()

    expect((await http.get(path)).status).toBe(503)
  })

  it('answers 503 after the directory is removed', async () => {
    const { http, directory, writeFiles } = await startDictionary()
    writeFiles(firstRelease)
    await http.get(path).expect(200)

    rmSync(directory, { recursive: true })

    expect((await http.get(path)).status).toBe(503)
  })

  it.each([
    ['an empty directory', {}],
    [
      'a file of the wrong size',
      { ...firstRelease, 'dictionary.dict': 'first' },
    ],
    [
      'a file with the wrong hash',
      { ...firstRelease, 'dictionary.dict': 'FIRST dictionary' },
    ],
  ])('answers 503 for %s', async (_title, files) => {
    const { http, writeFiles } = await startDictionary()

    writeFiles(files)

    expect((await http.get(path)).status).toBe(503)
  })
})
