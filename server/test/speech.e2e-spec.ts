import { describe, expect, it } from 'vitest'

import type { SpeechToken } from '../src/speech/speech.schemas.js'
import { joinTokens } from '../src/speech/timing/text-tokens.js'
import {
  closeDuringBody,
  type EngineHandler,
  replyWithAudio,
  replyWithJson,
  resetConnection,
  startFakeEngine,
  withholdBody,
  withholdResponse,
} from './support/fake-engine.js'
import { startTestServer } from './support/test-server.js'
import { createTone } from './support/tone.js'

async function startSpeech(handlers: EngineHandler[], variables = {}) {
  const engine = await startFakeEngine(...handlers)
  const server = await startTestServer({
    KOKORO_BASE_URL: engine.baseUrl,
    QWEN3_BASE_URL: engine.baseUrl,
    ...variables,
  })
  return { engine, ...server }
}

describe.each(['kokoro', 'qwen3'])('POST /tts with %s', (engineName) => {
  const fields = { engine: engineName }

  it.each([
    ['one character', '好'],
    ['quotes and line breaks', ' \n“你好！”\r\n他说：「再見……」 '],
    ['numbers and Latin words', '2024年GDP增长5.2%，iPhone售价1,299元。'],
    ['astral characters', '𠮷野家👨‍👩‍👧好吃'],
    ['nothing to pronounce', '……'],
    ['2,000 characters', '学而时习之，不亦说乎。'.repeat(200).slice(0, 2000)],
  ])('returns ordered tokens inside the audio for %s', async (_title, text) => {
    const { http, postSpeech } = await startSpeech([
      replyWithAudio(createTone(333)),
    ])

    const { body } = await postSpeech({ ...fields, text }).expect(200)

    const wav: Buffer = (await http.get(body.audioUrl)).body
    const durationMs = (wav.readUInt32LE(40) * 1000) / wav.readUInt32LE(28)
    const tokens: SpeechToken[] = body.tokens
    const timesMs = [
      0,
      ...tokens.flatMap(({ start, end }) => [start, end]),
      durationMs,
    ]
    expect(joinTokens(tokens)).toBe(text)
    expect(timesMs).toEqual(timesMs.toSorted((left, right) => left - right))
  })

  it.each([
    ['a reset connection', resetConnection, 'connection error'],
    ['a body that ends early', closeDuringBody, 'connection error'],
    ['an error with malformed JSON', replyWithJson(500, '{"det'), 'status 500'],
    ['JSON in place of audio', replyWithJson(200, {}), 'not audio'],
    ['empty audio', replyWithAudio(Buffer.alloc(0)), 'received 0 bytes'],
    ['half a sample', replyWithAudio(Buffer.alloc(3)), 'received 3 bytes'],
    ['oversized audio', replyWithAudio(Buffer.alloc(9_000_000)), 'exceeds'],
  ])('answers 502 for %s, then recovers', async (_title, handler, reason) => {
    const { postSpeech } = await startSpeech([handler, replyWithAudio()])

    const response = await postSpeech(fields).expect(502)

    expect(response.body.message).toContain(reason)
    await postSpeech(fields).expect(200)
  })

  it('answers 502 when the engine is not running', async () => {
    const { engine, postSpeech } = await startSpeech([])
    engine.stopServer()

    const response = await postSpeech(fields).expect(502)

    expect(response.body.message).toContain('ECONNREFUSED')
  })

  it.each([
    ['response', withholdResponse],
    ['body', withholdBody],
  ])(
    'answers 504 when the %s does not arrive in time',
    async (_part, handler) => {
      const { postSpeech } = await startSpeech([handler], {
        SPEECH_TIMEOUT_MS: '200',
      })

      const response = await postSpeech(fields).expect(504)

      expect(response.body.message).toBe(
        `Engine ${engineName} timed out after 200 ms`,
      )
    },
  )

  it('answers 503 when the engine has no address', async () => {
    const { postSpeech } = await startTestServer()

    const response = await postSpeech(fields).expect(503)

    expect(response.body.message).toBe(`Engine ${engineName} is not configured`)
  })

  it('sends the API key as a bearer token', async () => {
    const { engine, postSpeech } = await startSpeech([replyWithAudio()], {
      [`${engineName.toUpperCase()}_API_KEY`]: 'test-key',
    })

    await postSpeech(fields)

    expect(engine.calls[0]?.headers.authorization).toBe('Bearer test-key')
  })

  it('cancels the engine call when the client disconnects', async () => {
    const { engine, logLines, postSpeech } = await startSpeech([
      withholdResponse,
    ])
    const request = postSpeech(fields).end(() => {})
    const call = await engine.waitForCall()

    void request.abort()

    await expect.poll(() => call.response.closed).toBe(true)
    expect(logLines.join()).not.toContain('timed out')
  })
})

describe('speech queue', () => {
  const variables = { KOKORO_CONCURRENCY: '1', SPEECH_MAX_QUEUE_LENGTH: '1' }
  const handlers = [withholdResponse, replyWithAudio()]

  it('queues up to the limit and refuses the rest with 503', async () => {
    const { engine, postSpeech } = await startSpeech(handlers, variables)

    const statuses = Array.from(
      { length: 3 },
      async () => (await postSpeech()).status,
    )

    expect(await Promise.race(statuses)).toBe(503)
    const call = await engine.waitForCall()
    expect(engine.calls).toHaveLength(1)
    replyWithAudio()(call.response)
    expect(
      (await Promise.all(statuses)).filter((status) => status === 200),
    ).toHaveLength(2)
  })

  it('serves one engine while the other is at its limit', async () => {
    const { engine, postSpeech } = await startSpeech(handlers, variables)
    void postSpeech({ engine: 'kokoro' }).end(() => {})
    const kokoroCall = await engine.waitForCall()

    await postSpeech({ engine: 'qwen3' }).expect(200)

    expect(kokoroCall.response.closed).toBe(false)
  })
})

describe('GET /tts/audio/:fileName', () => {
  const pcm = createTone(100)

  async function synthesizeAudio() {
    const server = await startSpeech([replyWithAudio(pcm)])
    const audioUrl: string = (await server.postSpeech()).body.audioUrl
    return { audioUrl, ...server }
  }

  it('serves the samples as a WAV file', async () => {
    const { http, audioUrl } = await synthesizeAudio()

    const response = await http
      .get(audioUrl)
      .expect('Content-Type', 'audio/wav')

    expect(response.body.subarray(44)).toEqual(pcm)
  })

  it('has a new 128-bit name for each identical request', async () => {
    const { audioUrl, postSpeech } = await synthesizeAudio()

    expect(audioUrl).toMatch(/^\/tts\/audio\/[0-9a-f]{32}\.wav$/)
    expect((await postSpeech()).body.audioUrl).not.toBe(audioUrl)
  })

  it('answers a Range request with 206', async () => {
    const { http, audioUrl } = await synthesizeAudio()

    const response = await http
      .get(audioUrl)
      .set('Range', 'bytes=0-3')
      .expect(206)

    expect(response.headers['content-range']).toBe('bytes 0-3/4844')
    expect(response.body.toString()).toBe('RIFF')
  })

  it('answers a Range beyond the file with 416', async () => {
    const { http, audioUrl } = await synthesizeAudio()

    const response = await http.get(audioUrl).set('Range', 'bytes=5000-')

    expect(response.body.statusCode).toBe(416)
  })

  it.each([`${'0'.repeat(32)}.wav`, '..%2Ftest.sqlite'])(
    'answers 404 for %s',
    async (fileName) => {
      const { http } = await synthesizeAudio()

      expect((await http.get(`/tts/audio/${fileName}`)).status).toBe(404)
    },
  )
})
