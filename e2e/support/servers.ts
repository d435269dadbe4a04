import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync } from 'node:fs'
import { createServer, type RequestListener } from 'node:http'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createInterface } from 'node:readline'

import sirv from 'sirv'

export async function startHttpServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest)
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close()
      server.closeAllConnections()
    },
  }
}

/** Serves the static export of the dev entry. */
export function startPreviewServer() {
  const directory = process.env.PREVIEW_DIRECTORY ?? 'dev/dist'
  return startHttpServer(sirv(directory, { single: true }))
}

/** Starts the server's dev entry on a free port, with an empty database. */
export async function startApiServer(environment: Record<string, string> = {}) {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'diandu-server-'))
  const child = spawn('npm', ['run', 'start:dev', '--prefix', 'server'], {
    stdio: ['ignore', 'pipe', 'ignore'],
    detached: true,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      DATABASE_PATH: path.join(dataDirectory, 'test.sqlite'),
      ...environment,
    },
  })
  for await (const line of createInterface(child.stdout)) {
    const url = /listening on (\S+)/.exec(line)?.[1]
    // A negative id addresses the process group: npm and the server under it.
    if (url) return { url, close: () => void process.kill(-child.pid!) }
  }
  throw new Error('The server exited at start-up. Run: npm ci --prefix server')
}

export type RunningServer = Awaited<ReturnType<typeof startHttpServer>>
