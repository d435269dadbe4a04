// Usage: node <bundle of this file> <dataDirectory>
// Chromium starts one process per message. Both ways, a message is UTF-8 JSON
// after its byte length.
import { setTimeout } from 'node:timers/promises'

import { handleNativeRequest } from './handle-request'
import { openHostDirectory } from './host-directory'

const HEADER_LENGTH = 4
const STALL_POLL_INTERVAL_MS = 50

async function readMessage(): Promise<string> {
  let bytes = Buffer.alloc(0)
  for await (const chunk of process.stdin) {
    bytes = Buffer.concat([bytes, chunk])
    const bodyLength = bytes.length - HEADER_LENGTH
    if (bodyLength >= 0 && bodyLength >= bytes.readUInt32LE()) break
  }
  return bytes.toString('utf8', HEADER_LENGTH)
}

function writeMessage(message: unknown): void {
  const body = Buffer.from(JSON.stringify(message))
  const header = Buffer.alloc(HEADER_LENGTH)
  header.writeUInt32LE(body.length)
  process.stdout.write(Buffer.concat([header, body]))
}

async function answerMessage(): Promise<void> {
  const host = openHostDirectory(process.argv[2])
  const json = await readMessage()
  host.logRequest(json)
  while ((await host.readBehavior()).isStalled)
    await setTimeout(STALL_POLL_INTERVAL_MS)
  writeMessage(
    (await host.readBehavior()).isFailing
      ? { error: 'isFailing is set' }
      : await handleNativeRequest(JSON.parse(json), host.stores),
  )
}

void answerMessage()
