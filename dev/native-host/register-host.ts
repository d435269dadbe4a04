import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { BUNDLE_IDENTIFIER } from '@/constants/app'

type Options = {
  extensionId: string
  profileDirectory: string
  /** The loopback port of the host server. */
  port: number
}

/**
 * Chromium starts a process for each message. Node is slow to start, so that
 * process only copies its standard streams to and from the host server.
 */
function createRelayScript(port: number): string {
  return `#!/usr/bin/env bash
exec 3<>/dev/tcp/127.0.0.1/${port} || exit
cat <&3 &
exec cat >&3
`
}

/** Registers the Node host with one Chromium profile. */
export async function registerNativeHost(options: Options): Promise<void> {
  const { extensionId, profileDirectory, port } = options
  const hostDirectory = path.join(profileDirectory, 'NativeMessagingHosts')
  const relayPath = path.join(hostDirectory, 'relay.sh')
  await mkdir(hostDirectory, { recursive: true })
  await writeFile(relayPath, createRelayScript(port), { mode: 0o755 })
  await writeFile(
    path.join(hostDirectory, `${BUNDLE_IDENTIFIER}.json`),
    JSON.stringify({
      name: BUNDLE_IDENTIFIER,
      description: 'Development stand-in for the Swift handler',
      path: relayPath,
      type: 'stdio',
      allowed_origins: [`chrome-extension://${extensionId}/`],
    }),
  )
}
