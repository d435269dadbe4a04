import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'
import { createInterface } from 'node:readline'

import { onTestFinished } from 'vitest'

import { createTemporaryDirectory } from './temporary-directory.js'
import { createTestClient } from './test-server.js'

export const SERVER_DIRECTORY = join(import.meta.dirname, '../..')

/** Runs an entry point as a child process until the test ends. */
export async function startServerProcess(
  nodeArguments: string[],
  options: { cwd: string; variables?: NodeJS.ProcessEnv },
) {
  const databasePath = join(createTemporaryDirectory(), 'test.sqlite')
  const child = spawn(process.execPath, nodeArguments, {
    cwd: options.cwd,
    env: { PORT: '0', DATABASE_PATH: databasePath, ...options.variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const exitCode = once(child, 'exit').then(() => child.exitCode)
  onTestFinished(async () => {
    child.kill()
    await exitCode
  })

  for await (const line of createInterface(child.stdout)) {
    const baseUrl = /listening on (\S+)/.exec(line)?.[1]
    if (baseUrl) {
      return { child, exitCode, databasePath, ...createTestClient(baseUrl) }
    }
  }
  throw new Error(`Server exited before listening, with code ${await exitCode}`)
}
