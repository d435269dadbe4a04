import { describe, expect, it, onTestFinished, vi } from 'vitest'

import { startTestServer } from './support/test-server.js'

const ORDER_ID = 'MK5TTTVWJH'

async function exhaustVerifyLimit() {
  const server = await startTestServer()
  for (let count = 0; count < 10; count++) {
    await server.postVerification(ORDER_ID).expect(200)
  }
  return server
}

describe('rate limits', () => {
  it('answers the 11th verification in a minute with 429 and Retry-After', async () => {
    const { postVerification } = await exhaustVerifyLimit()

    const response = await postVerification(ORDER_ID).expect(429)

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0)
    expect(response.body).toEqual({
      statusCode: 429,
      error: 'Too Many Requests',
      message: 'Rate limit exceeded: at most 10 requests per minute',
    })
  })

  it('accepts the client again after Retry-After', async () => {
    const { postVerification } = await exhaustVerifyLimit()
    const { headers } = await postVerification(ORDER_ID).expect(429)

    vi.setSystemTime(Date.now() + Number(headers['retry-after']) * 1000)
    onTestFinished(() => void vi.useRealTimers())

    expect((await postVerification(ORDER_ID)).status).toBe(200)
  })

  it('counts each route separately', async () => {
    const { postVerification, postSpeech } = await exhaustVerifyLimit()

    await postVerification(ORDER_ID).expect(429)

    expect((await postSpeech()).headers['x-ratelimit-remaining']).toBe('599')
  })

  it.each([
    ['/tts', 'RATE_LIMIT_TTS', 'post'],
    ['/translate', 'RATE_LIMIT_TRANSLATE', 'post'],
    ['/dict/download', 'RATE_LIMIT_DOWNLOAD', 'get'],
    ['/dict/version', 'RATE_LIMIT_DEFAULT', 'get'],
  ] as const)(
    'limits a flood of %s to %s, and keeps running',
    async (path, variable, method) => {
      const { http } = await startTestServer({ [variable]: '5' })

      const responses = await Promise.all(
        Array.from({ length: 50 }, () => http[method](path)),
      )

      expect(responses.filter(({ status }) => status === 429)).toHaveLength(45)
      await http.get('/health').expect(200)
    },
  )

  it.each([
    [
      'counts clients of a trusted proxy separately',
      'loopback',
      '192.0.2.1',
      '192.0.2.2',
      200,
    ],
    [
      'ignores X-Forwarded-For without a trusted proxy',
      '',
      '192.0.2.1',
      '192.0.2.2',
      429,
    ],
    [
      'ignores an address that the client prepends',
      'loopback',
      '192.0.2.1',
      '192.0.2.2, 192.0.2.1',
      429,
    ],
    [
      'counts one IPv6 /64 as one client',
      'loopback',
      '2001:db8::1',
      '2001:db8::2',
      429,
    ],
  ])(
    '%s',
    async (
      _title,
      trustedProxies,
      firstHeader,
      secondHeader,
      expectedStatus,
    ) => {
      const { postVerification } = await startTestServer({
        TRUSTED_PROXIES: trustedProxies,
        RATE_LIMIT_VERIFY: '1',
      })
      await postVerification(ORDER_ID).set('X-Forwarded-For', firstHeader)

      const response = await postVerification(ORDER_ID).set(
        'X-Forwarded-For',
        secondHeader,
      )

      expect(response.status).toBe(expectedStatus)
    },
  )
})
