import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { type AddressInfo, createServer } from 'node:net'

import { expect } from '@playwright/test'

import { type PageDriver, type Point, VIEWPORT } from './page-driver'

const POINTER_DOWN = { type: 'pointerDown', button: 0 }
const POINTER_UP = { type: 'pointerUp', button: 0 }

function createMove({ x, y }: Point) {
  return { type: 'pointerMove', x: Math.round(x), y: Math.round(y) }
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  await once(server.close(), 'close')
  return port
}

async function sendCommand(method: string, url: string, body?: object) {
  const response = await fetch(url, { method, body: JSON.stringify(body) })
  const { value } = await response.json()
  if (!response.ok) {
    throw new Error(`${method} ${url} failed: ${value.error}: ${value.message}`)
  }
  return value
}

/** Drives WebKitGTK's MiniBrowser through WebDriver. It needs a display. */
export async function createWebKitDriver(): Promise<PageDriver> {
  const port = await findFreePort()
  const driverUrl = `http://127.0.0.1:${port}`
  const driverProcess = spawn('WebKitWebDriver', [`--port=${port}`], {
    stdio: 'ignore',
  })
  await once(driverProcess, 'spawn')
  await expect(() => sendCommand('GET', `${driverUrl}/status`)).toPass()

  const { sessionId } = await sendCommand('POST', `${driverUrl}/session`, {
    capabilities: {},
  })
  const sessionUrl = `${driverUrl}/session/${sessionId}`
  const postCommand = (path: string, body: object) =>
    sendCommand('POST', `${sessionUrl}/${path}`, body)
  const performActions = (type: string, actions: object[]) =>
    postCommand('actions', { actions: [{ type, id: type, actions }] })
  await postCommand('window/rect', VIEWPORT)

  return {
    navigate: (url) => postCommand('url', { url }),
    runScript: (script) => postCommand('execute/sync', { script, args: [] }),
    tap: (point) =>
      performActions('pointer', [createMove(point), POINTER_DOWN, POINTER_UP]),
    drag: (start, end) =>
      performActions('pointer', [
        createMove(start),
        POINTER_DOWN,
        createMove(end),
        POINTER_UP,
      ]),
    longPress: (point, duration) =>
      performActions('pointer', [
        createMove(point),
        POINTER_DOWN,
        { type: 'pause', duration },
        POINTER_UP,
      ]),
    scrollWheel: (point, deltaY) =>
      performActions('wheel', [
        { type: 'scroll', ...point, deltaX: 0, deltaY },
      ]),
    typeText: (text) =>
      performActions(
        'key',
        [...text].flatMap((value) => [
          { type: 'keyDown', value },
          { type: 'keyUp', value },
        ]),
      ),
    takeScreenshot: async () =>
      Buffer.from(
        await sendCommand('GET', `${sessionUrl}/screenshot`),
        'base64',
      ),
    async close() {
      await sendCommand('DELETE', sessionUrl).finally(() =>
        driverProcess.kill(),
      )
    },
  }
}
