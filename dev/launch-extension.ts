import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { type BrowserContext, chromium } from '@playwright/test'

import { writeExtension } from '@/scripts/extension/write-extension'

import { findChromiumPath } from './chromium'
import { openHostDirectory } from './native-host/host-directory'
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
  await registerNativeHost({
    profileDirectory,
    extensionDirectory,
    dataDirectory,
  })
  await openHostDirectory(dataDirectory).writeRecords(records)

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
  // A page that loads before the extension does gets no content script.
  if (context.serviceWorkers().length === 0)
    await context.waitForEvent('serviceworker')
  return context
}
