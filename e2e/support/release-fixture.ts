import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { createRelease } from '@/__tests__/support/dictionary-release'

import { test as base } from './app-fixture'
import { startApiServer } from './servers'

/** The app fixture, with a server that has published a newer dictionary. */
export const test = base.extend({
  apiUrl: [
    async ({}, runTests) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'diandu-release-'))
      const { bytes, manifest } = createRelease()
      await writeFile(path.join(directory, 'dictionary.dict'), bytes)
      await writeFile(
        path.join(directory, 'dictionary.json'),
        JSON.stringify(manifest),
      )
      const server = await startApiServer({ DICTIONARY_DIRECTORY: directory })

      await runTests(server.url)

      server.close()
      await rm(directory, { recursive: true })
    },
    { scope: 'worker' },
  ],
})
