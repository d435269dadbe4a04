// Exports the iOS and Android release bundles, which fails on an import that
// only the web accepts, and checks that they hold no module from dev/.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import * as z from 'zod'

const OUTPUT_DIRECTORY = 'dist/release'
const PLATFORMS = ['ios', 'android']

const sourceMapSchema = z.object({ sources: z.array(z.string()) })

/** The bundled modules' paths, each starting at the project root with `/`. */
function listBundledModules(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform)
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources)
}

execFileSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    // The Hermes compiler has no Linux build for Arm.
    ...(process.arch === 'x64' ? [] : ['--no-bytecode']),
    ...['--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  },
)

for (const platform of PLATFORMS) {
  const modulePaths = listBundledModules(platform)
  assert(
    modulePaths.includes('/index.tsx'),
    `The ${platform} bundle lacks the production entry /index.tsx`,
  )
  assert.deepEqual(
    modulePaths.filter((modulePath) => modulePath.startsWith('/dev/')),
    [],
  )
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/`)
}
