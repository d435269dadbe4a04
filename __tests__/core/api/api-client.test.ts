import { type ApiClient, createApiClient } from '@/core/api/api-client'

const BASE_URL = 'https://api.example.test'
const speechRequest = { text: '你好', engine: 'kokoro', speed: 1 } as const
const translationRequest = { entryId: 7, text: 'bank', lang: 'fr' } as const
const tokens = [{ text: '你好', start: 0, end: 500 }]

const calls: [string, (client: ApiClient) => Promise<unknown>, number][] = [
  [
    'synthesizeSpeech',
    (client) => client.synthesizeSpeech(speechRequest),
    15_000,
  ],
  [
    'translateDefinition',
    (client) => client.translateDefinition(translationRequest),
    15_000,
  ],
  ['verifyOrder', (client) => client.verifyOrder('MK5TTTVWJH'), 10_000],
  ['getDictionaryVersion', (client) => client.getDictionaryVersion(), 10_000],
]

function createTestClient(
  createResponse: () => Response | Promise<Response>,
  baseUrl = BASE_URL,
) {
  const requests: Request[] = []
  const client = createApiClient({
    baseUrl,
    fetch: async (request) => {
      requests.push(request)
      return createResponse()
    },
  })
  return { client, requests }
}

function createPendingResponse() {
  return new Promise<Response>(() => {})
}

beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] }),
)
afterEach(() => jest.useRealTimers())

describe('synthesizeSpeech', () => {
  it('posts the request as JSON', async () => {
    const { client, requests } = createTestClient(() => Response.json({}))

    await client.synthesizeSpeech(speechRequest)

    expect(requests[0].url).toBe(`${BASE_URL}/tts`)
    expect(await requests[0].json()).toEqual(speechRequest)
  })

  it.each([
    [BASE_URL, `${BASE_URL}/tts/audio/a.wav`],
    [`${BASE_URL}/`, `${BASE_URL}/tts/audio/a.wav`],
    [`${BASE_URL}/diandu`, `${BASE_URL}/diandu/tts/audio/a.wav`],
  ])('makes audioUrl absolute under %s', async (baseUrl, audioUrl) => {
    const { client } = createTestClient(
      () => Response.json({ audioUrl: '/tts/audio/a.wav', tokens }),
      baseUrl,
    )

    expect(await client.synthesizeSpeech(speechRequest)).toEqual({
      ok: true,
      value: { audioUrl, tokens },
    })
  })

  it('accepts a response without timings', async () => {
    const { client } = createTestClient(() =>
      Response.json({ audioUrl: '/a.wav' }),
    )

    expect(await client.synthesizeSpeech(speechRequest)).toMatchObject({
      value: { tokens: [] },
    })
  })

  it('rejects an audioUrl on another server', async () => {
    const { client } = createTestClient(() =>
      Response.json({ audioUrl: 'https://other.example.test/a.wav', tokens }),
    )

    expect(await client.synthesizeSpeech(speechRequest)).toMatchObject({
      error: 'invalidResponse',
    })
  })

  it('cancels the request when the signal aborts', async () => {
    const { client, requests } = createTestClient(createPendingResponse)
    const controller = new AbortController()

    const result = client.synthesizeSpeech(speechRequest, {
      signal: controller.signal,
    })
    controller.abort()

    expect(await result).toEqual({ ok: false, error: 'aborted' })
    expect(requests[0].signal.aborted).toBe(true)
  })
})

describe('translateDefinition', () => {
  it('returns the translated text', async () => {
    const { client } = createTestClient(() => Response.json({ text: 'banque' }))

    expect(await client.translateDefinition(translationRequest)).toEqual({
      ok: true,
      value: { text: 'banque' },
    })
  })

  it('sends nothing when the signal has already aborted', async () => {
    const { client, requests } = createTestClient(createPendingResponse)

    const result = await client.translateDefinition(translationRequest, {
      signal: AbortSignal.abort(),
    })

    expect(result).toEqual({ ok: false, error: 'aborted' })
    expect(requests).toEqual([])
  })
})

describe('verifyOrder', () => {
  it.each([true, false])('returns active: %s', async (active) => {
    const { client } = createTestClient(() => Response.json({ active }))

    expect(await client.verifyOrder('MK5TTTVWJH')).toEqual({
      ok: true,
      value: { active },
    })
  })

  it('sends only the order ID, without cookies', async () => {
    const { client, requests } = createTestClient(() => Response.json({}))

    await client.verifyOrder('MK5TTTVWJH')

    expect(await requests[0].json()).toEqual({ orderId: 'MK5TTTVWJH' })
    expect(requests[0].credentials).toBe('omit')
  })

  it.each([
    [400, 'refused'],
    [413, 'refused'],
    [429, 'rateLimited'],
    [500, 'unavailable'],
    [502, 'unavailable'],
    [503, 'unavailable'],
    [504, 'timeout'],
  ])('maps status %i to %s', async (status, error) => {
    const { client } = createTestClient(() => new Response('Error', { status }))

    expect(await client.verifyOrder('MK5TTTVWJH')).toEqual({ ok: false, error })
  })
})

describe('dictionary updates', () => {
  it('returns the manifest', async () => {
    const manifest = {
      version: 2027010901,
      formatVersion: 1,
      sizeBytes: 1024,
      sha256: 'a'.repeat(64),
    }
    const { client } = createTestClient(() => Response.json(manifest))

    expect(await client.getDictionaryVersion()).toEqual({
      ok: true,
      value: manifest,
    })
  })

  it('builds the download URL', () => {
    const client = createApiClient({ baseUrl: `${BASE_URL}/` })

    expect(client.getDictionaryDownloadUrl()).toBe(`${BASE_URL}/dict/download`)
  })
})

describe.each(calls)('failures of %s', (_name, callMethod, timeoutMs) => {
  it('reports a network error as unreachable', async () => {
    const { client } = createTestClient(() =>
      Promise.reject(new TypeError('Network request failed')),
    )

    expect(await callMethod(client)).toEqual({
      ok: false,
      error: 'unreachable',
    })
  })

  it.each([
    ['a captive portal page', '<html>Sign in to Wi-Fi</html>'],
    ['JSON of another shape', '{"status":"ok"}'],
    ['an empty body', ''],
  ])('reports %s as invalidResponse', async (_description, body) => {
    const { client } = createTestClient(() => new Response(body))

    expect(await callMethod(client)).toEqual({
      ok: false,
      error: 'invalidResponse',
    })
  })

  it(`cancels the request after ${timeoutMs} ms`, async () => {
    const { client, requests } = createTestClient(createPendingResponse)

    const result = callMethod(client)
    jest.advanceTimersByTime(timeoutMs - 1)
    expect(requests[0].signal.aborted).toBe(false)
    jest.advanceTimersByTime(1)

    expect(await result).toEqual({ ok: false, error: 'timeout' })
    expect(requests[0].signal.aborted).toBe(true)
  })

  it('times out when the body never ends', async () => {
    const { client } = createTestClient(
      () => new Response(new ReadableStream()),
    )

    const result = callMethod(client)
    await jest.advanceTimersByTimeAsync(timeoutMs)

    expect(await result).toEqual({ ok: false, error: 'timeout' })
  })

  it('leaves no timer running', async () => {
    const { client } = createTestClient(() => Response.json({}))

    await callMethod(client)

    expect(jest.getTimerCount()).toBe(0)
  })
})
