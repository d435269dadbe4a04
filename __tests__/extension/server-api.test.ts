import { startHttpServer } from '@/e2e/support/servers'
import { createServerApi } from '@/extension/background/server-api'

const AUDIO = Buffer.alloc(100_000, Buffer.from([0, 127, 128, 255]))

async function startServers() {
  const handleOtherRequest = jest.fn((_, response) => response.end())
  const otherServer = await startHttpServer(handleOtherRequest)
  const apiServer = await startHttpServer(({ url }, response) => {
    if (url === '/redirect')
      response.writeHead(302, { location: otherServer.url })
    if (url === '/expired') response.writeHead(404)
    response.end(AUDIO)
  })
  return {
    apiServer,
    otherServer,
    handleOtherRequest,
    api: createServerApi(apiServer.url),
  }
}

let servers: Awaited<ReturnType<typeof startServers>>
beforeAll(async () => {
  servers = await startServers()
})
afterAll(() => {
  servers.apiServer.close()
  servers.otherServer.close()
})

it('downloads audio as Base64', async () => {
  const { api, apiServer } = servers
  expect(await api.downloadAudio(`${apiServer.url}/audio`)).toBe(
    AUDIO.toString('base64'),
  )
})

it('rejects an error response', async () => {
  const { api, apiServer } = servers
  await expect(api.downloadAudio(`${apiServer.url}/expired`)).rejects.toThrow(
    'status 404',
  )
})

it('refuses a URL of another origin', async () => {
  const { api, otherServer, handleOtherRequest } = servers
  await expect(api.downloadAudio(otherServer.url)).rejects.toThrow('Refused')
  expect(handleOtherRequest).not.toHaveBeenCalled()
})

it('follows no redirect', async () => {
  const { api, apiServer, handleOtherRequest } = servers
  await expect(api.downloadAudio(`${apiServer.url}/redirect`)).rejects.toThrow()
  expect(handleOtherRequest).not.toHaveBeenCalled()
})
