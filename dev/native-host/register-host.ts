import { createHash } from 'node:crypto'
import { mkdir, realpath, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { build } from 'esbuild'

import { BUNDLE_IDENTIFIER } from '@/constants/app'

type Directories = Record<
  'profileDirectory' | 'extensionDirectory' | 'dataDirectory',
  string
>

/** Chromium writes the hash of an unpacked extension's path in the digits a to p. */
async function computeExtensionId(extensionDirectory: string): Promise<string> {
  return createHash('sha256')
    .update(await realpath(extensionDirectory))
    .digest('hex')
    .slice(0, 32)
    .replace(/./g, (digit) => 'abcdefghijklmnop'[parseInt(digit, 16)])
}

function quoteForShell(argument: string): string {
  return `'${argument.replaceAll("'", "'\\''")}'`
}

/** Registers the Node host with one Chromium profile. */
export async function registerNativeHost(
  directories: Directories,
): Promise<void> {
  const { profileDirectory, extensionDirectory, dataDirectory } = directories
  const hostDirectory = path.join(profileDirectory, 'NativeMessagingHosts')
  const bundlePath = path.join(hostDirectory, 'host.cjs')
  const launcherPath = path.join(hostDirectory, 'host.sh')
  await mkdir(hostDirectory, { recursive: true })

  await build({
    entryPoints: ['dev/native-host/main.ts'],
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
  })
  const command = [process.execPath, bundlePath, path.resolve(dataDirectory)]
  await writeFile(
    launcherPath,
    `#!/bin/sh\nexec ${command.map(quoteForShell).join(' ')}\n`,
    { mode: 0o755 },
  )

  const extensionId = await computeExtensionId(extensionDirectory)
  await writeFile(
    path.join(hostDirectory, `${BUNDLE_IDENTIFIER}.json`),
    JSON.stringify({
      name: BUNDLE_IDENTIFIER,
      description: 'Development stand-in for the Swift handler',
      path: launcherPath,
      type: 'stdio',
      allowed_origins: [`chrome-extension://${extensionId}/`],
    }),
  )
}
