import { once } from 'node:events'
import {
  createServer,
  type IncomingHttpHeaders,
  type OutgoingHttpHeaders,
  type ServerResponse,
} from 'node:http'
import type { AddressInfo } from 'node:net'
import { json } from 'node:stream/consumers'

import { expect, onTestFinished } from 'vitest'

import { createToneSequence } from './tone.js'

interface EngineCall {
  url?: string
  headers: IncomingHttpHeaders
  body: Record<string, unknown>
  response: ServerResponse
}

export type EngineHandler = (response: ServerResponse) => void

/**
 * Serves an engine's HTTP contract on loopback until the test ends. Each call
 * takes the next handler, and the last handler serves all remaining calls.
 */
export async function startFakeEngine(...handlers: EngineHandler[]) {
  const calls: EngineCall[] = []
  const server = createServer((request, response) => {
    void json(request).then((body) => {
      const handler = handlers[calls.length] ?? handlers.at(-1)
      const { url, headers } = request
      calls.push({ url, headers, body: body as EngineCall['body'], response })
      handler?.(response)
    })
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const stopServer = () => {
    server.close()
    server.closeAllConnections()
  }
  onTestFinished(stopServer)
  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    calls,
    stopServer,
    getInputs: () => calls.map((call) => String(call.body.input)),
    async waitForCall(index = 0) {
      await expect.poll(() => calls[index]).toBeDefined()
      return calls[index]!
    },
  }
}

export function replyWithAudio(
  pcm: Buffer = createToneSequence(100, 400, 100),
  headers: OutgoingHttpHeaders = {},
): EngineHandler {
  return (response) =>
    response
      .writeHead(200, { 'Content-Type': 'audio/pcm', ...headers })
      .end(pcm)
}

export function replyWithJson(
  status: number,
  body: object | string,
): EngineHandler {
  return (response) =>
    response
      .writeHead(status, { 'Content-Type': 'application/json' })
      .end(typeof body === 'string' ? body : JSON.stringify(body))
}

export function replyWithCompletion(
  content: string | null,
  finishReason = 'stop',
): EngineHandler {
  return replyWithJson(200, {
    choices: [
      { finish_reason: finishReason, message: { role: 'assistant', content } },
    ],
  })
}

export function replyWithTranslation(translation: string): EngineHandler {
  return replyWithCompletion(JSON.stringify({ translation }))
}

export const withholdResponse: EngineHandler = () => {}

export const withholdBody: EngineHandler = (response) =>
  response.writeHead(200, { 'Content-Length': 1000 }).write('{')

export const resetConnection: EngineHandler = (response) =>
  response.socket?.resetAndDestroy()

export const closeDuringBody: EngineHandler = (response) =>
  response
    .writeHead(200, { 'Content-Type': 'audio/pcm', 'Content-Length': 1000 })
    .write('{}', () => response.destroy())
