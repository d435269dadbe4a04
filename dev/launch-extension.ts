import { createHash } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { mkdir, realpath, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { type BrowserContext, chromium } from '@playwright/test'

import { writeExtension } from '@/scripts/extension/write-extension'

import { findChromiumPath } from './chromium'
import { openHostDirectory } from './native-host/host-directory'
import { startHostServer } from './native-host/host-server'
import { registerNativeHost } from './native-host/register-host'

type ContextOptions = NonNullable<
  Parameters<typeof chromium.launchPersistentContext>[1]
>

export type LaunchOptions = ContextOptions & {
  /** Defaults to the address of the server's dev entry. */
  apiUrl?: string
  /** Written to the shared store before the launch, keyed by storage key. */
  records?: Record<string, unknown>
  /** Holds the shared stores. The default is deleted with the profile. */
  dataDirectory?: string
}

/** Chromium writes the hash of an unpacked extension's path in the digits a to p. */
async function computeExtensionId(extensionDirectory: string): Promise<string> {
  return createHash('sha256')
    .update(await realpath(extensionDirectory))
    .digest('hex')
    .slice(0, 32)
    .replace(/./g, (digit) => 'abcdefghijklmnop'[parseInt(digit, 16)])
}

/** Presets the extension's "Allow in Incognito" switch in a new profile. */
async function allowPrivateTabs(
  profileDirectory: string,
  extensionId: string,
): Promise<void> {
  const settings = { [extensionId]: { incognito: true } }
  await mkdir(path.join(profileDirectory, 'Default'), { recursive: true })
  await writeFile(
    path.join(profileDirectory, 'Default', 'Preferences'),
    JSON.stringify({ extensions: { settings } }),
  )
}

/**
 * Builds the extension and opens it in Chromium, headless by default, with a
 * temporary profile and the Node native host. The dictionary must be built.
 */
export async function launchExtension(
  options: LaunchOptions = {},
): Promise<BrowserContext> {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'diandu-extension-'))
  process.once('exit', () =>
    rmSync(rootDirectory, { recursive: true, force: true, maxRetries: 3 }),
  )
  const profileDirectory = path.join(rootDirectory, 'profile')
  const extensionDirectory = path.join(rootDirectory, 'extension')
  const {
    apiUrl = 'http://127.0.0.1:3000',
    records = {},
    dataDirectory = path.join(rootDirectory, 'data'),
    args = [],
    ...contextOptions
  } = options

  await writeExtension({
    browserName: 'chromium',
    apiUrl,
    outputDirectory: extensionDirectory,
  })
  const extensionId = await computeExtensionId(extensionDirectory)
  await allowPrivateTabs(profileDirectory, extensionId)

  const host = openHostDirectory(dataDirectory)
  await host.writeRecords(records)
  const { port, close: closeHostServer } = await startHostServer(host)
  await registerNativeHost({ extensionId, profileDirectory, port })

  const context = await chromium.launchPersistentContext(profileDirectory, {
    executablePath: findChromiumPath(),
    headless: true,
    args: [
      `--disable-extensions-except=${extensionDirectory}`,
      `--load-extension=${extensionDirectory}`,
      ...args,
    ],
    ...contextOptions,
  })
  context.once('close', closeHostServer)
  // A page that loads before the extension does gets no content script.
  if (context.serviceWorkers().length === 0)
    await context.waitForEvent('serviceworker')
  return context
}
