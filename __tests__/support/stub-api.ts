import { createApiClient } from '@/core/api/api-client'

/** The real client over `fetchResponse`. The server is unreachable at first. */
export function createStubApi() {
  const fetchResponse = jest.fn<Promise<Response>, [Request]>(() =>
    Promise.reject(new TypeError('Network request failed')),
  )
  return {
    api: createApiClient({
      baseUrl: 'https://api.example.com',
      fetch: fetchResponse,
    }),
    fetchResponse,
    setResponse(body: object, status = 200) {
      fetchResponse.mockImplementation(
        async () => new Response(JSON.stringify(body), { status }),
      )
    },
    /** Later requests are never answered. */
    stallRequests() {
      fetchResponse.mockImplementation(() => new Promise(() => {}))
    },
  }
}
