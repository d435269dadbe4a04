// Each connection carries one native message and its reply. Both are UTF-8 JSON
// after its byte length.
import { once } from 'node:events'
import { type AddressInfo, createServer, type Socket } from 'node:net'
import { setTimeout } from 'node:timers/promises'

import { handleNativeRequest } from './handle-request'
import type { HostDirectory } from './host-directory'

const HEADER_LENGTH = 4
const STALL_POLL_INTERVAL_MS = 50

async function readMessage(socket: Socket): Promise<string> {
  let bytes = Buffer.alloc(0)
  for await (const chunk of socket.iterator({ destroyOnReturn: false })) {
    bytes = Buffer.concat([bytes, chunk])
    const bodyLength = bytes.length - HEADER_LENGTH
    if (bodyLength >= 0 && bodyLength >= bytes.readUInt32LE()) break
  }
  return bytes.toString('utf8', HEADER_LENGTH)
}

function encodeMessage(message: unknown): Buffer {
  const body = Buffer.from(JSON.stringify(message))
  const header = Buffer.alloc(HEADER_LENGTH)
  header.writeUInt32LE(body.length)
  return Buffer.concat([header, body])
}

async function answerMessage(
  socket: Socket,
  host: HostDirectory,
): Promise<void> {
  const json = await readMessage(socket)
  host.logRequest(json)
  while (socket.readable && (await host.readBehavior()).isStalled)
    await setTimeout(STALL_POLL_INTERVAL_MS, null, { ref: false })
  const reply = (await host.readBehavior()).isFailing
    ? { error: 'isFailing is set' }
    : await handleNativeRequest(JSON.parse(json), host.stores)
  socket.end(encodeMessage(reply), () => socket.destroy())
}

/** Serves the stores of `host` on a free loopback port. */
export async function startHostServer(
  host: HostDirectory,
): Promise<{ port: number; close: () => void }> {
  const server = createServer((socket) => {
    // Chromium reports a connection that closes early as a failed message.
    const closeSocket = (): void => void socket.destroy()
    socket.unref().on('error', closeSocket)
    answerMessage(socket, host).catch(closeSocket)
  })
  await once(server.listen(0, '127.0.0.1').unref(), 'listening')
  const { port } = server.address() as AddressInfo
  return { port, close: () => void server.close() }
}
