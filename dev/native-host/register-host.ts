import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { build } from 'esbuild'

import { BUNDLE_IDENTIFIER } from '@/constants/app'

type Options = {
  extensionId: string
  profileDirectory: string
  dataDirectory: string
}

function quoteForShell(argument: string): string {
  return `'${argument.replaceAll("'", "'\\''")}'`
}

/** Registers the Node host with one Chromium profile. */
export async function registerNativeHost(options: Options): Promise<void> {
  const { extensionId, profileDirectory, dataDirectory } = options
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
  // The host needs no environment, and some variables slow Node's start-up.
  const command = [process.execPath, bundlePath, path.resolve(dataDirectory)]
  await writeFile(
    launcherPath,
    `#!/bin/sh\nexec env -i ${command.map(quoteForShell).join(' ')}\n`,
    { mode: 0o755 },
  )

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
