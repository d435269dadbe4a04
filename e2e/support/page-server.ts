import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { text as readText } from 'node:stream/consumers'

import { MESSAGE_RECEIVER_NAME } from '@/core/protocol/message-script'

import type { TestHost } from './page-host'

const MESSAGE_PATH = '/messages'

/** Blocks every request that is not to this server. */
const LOOPBACK_POLICY = "default-src 'self' 'unsafe-inline' data:"

/** Stands in for the WebView's bridge, and keeps messages in order. */
export const BRIDGE_SCRIPT = `
  let delivery = Promise.resolve()
  window.ReactNativeWebView = {
    postMessage(body) {
      delivery = delivery.then(async () => {
        const url = location.origin + '${MESSAGE_PATH}'
        const reply = await (await fetch(url, { method: 'POST', body })).json()
        if (reply) window.${MESSAGE_RECEIVER_NAME}(reply)
      })
    },
  }`

export type PageResponse = {
  body: string | Buffer
  charset?: string
  /** A Content Security Policy to enforce beside the loopback policy. */
  policy?: string
}

/** Serves one page at every path, and passes its messages to `host`. */
export async function startPageServer(host: TestHost) {
  let page: PageResponse = { body: '' }
  const server = createServer(async (request, response) => {
    if (request.url === MESSAGE_PATH) {
      // A navigation aborts the message that is in transit.
      const json = await readText(request).catch(() => null)
      response.end(JSON.stringify(json && host.handleMessage(json)))
      return
    }
    response.writeHead(200, {
      'content-type': `text/html; charset=${page.charset ?? 'utf-8'}`,
      'content-security-policy': [LOOPBACK_POLICY, page.policy ?? []]
        .flat()
        .join(),
      'x-dns-prefetch-control': 'off',
    })
    response.end(page.body)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setPage(response: PageResponse) {
      page = response
    },
    close() {
      server.close()
      server.closeAllConnections()
    },
  }
}

export type PageServer = Awaited<ReturnType<typeof startPageServer>>
