import { describe, expect, it, vi } from 'vitest'

import { TranslationService } from '../src/translation/translation.service.js'
import {
  closeDuringBody,
  type EngineHandler,
  replyWithCompletion,
  replyWithJson,
  replyWithTranslation,
  resetConnection,
  startFakeEngine,
  withholdResponse,
} from './support/fake-engine.js'
import { startTestServer } from './support/test-server.js'

const replyWithBanque = replyWithTranslation('banque')

async function startTranslation(handlers = [replyWithBanque], variables = {}) {
  const engine = await startFakeEngine(...handlers)
  const server = await startTestServer({
    TRANSLATION_BASE_URL: engine.baseUrl,
    TRANSLATION_MODEL: 'test-model',
    ...variables,
  })
  return { engine, ...server }
}

describe('chat completions provider', () => {
  it('returns the translation', async () => {
    const { postTranslation } = await startTranslation()

    expect((await postTranslation().expect(200)).body).toEqual({
      text: 'banque',
    })
  })

  it('asks for deterministic JSON output without thinking', async () => {
    const { engine, postTranslation } = await startTranslation()

    await postTranslation()

    expect(engine.calls[0]?.url).toBe('/v1/chat/completions')
    expect(engine.calls[0]?.body).toMatchObject({
      model: 'test-model',
      temperature: 0,
      max_tokens: expect.any(Number),
      chat_template_kwargs: { enable_thinking: false },
      response_format: {
        type: 'json_schema',
        json_schema: { schema: { required: ['translation'] } },
      },
    })
  })

  it('names the target language in the instructions', async () => {
    const { engine, postTranslation } = await startTranslation()

    await postTranslation({ lang: 'vi' })

    expect(engine.calls[0]?.body.messages).toContainEqual({
      role: 'system',
      content: expect.stringContaining('into Vietnamese'),
    })
  })

  it('passes the text and headword as JSON data', async () => {
    const { engine, postTranslation } = await startTranslation()

    await postTranslation({ text: '"bank"', headword: '银行' })

    expect(engine.calls[0]?.body.messages).toEqual([
      { role: 'system', content: expect.not.stringContaining('bank') },
      {
        role: 'user',
        content: String.raw`{"headword":"银行","definition":"\"bank\""}`,
      },
    ])
  })

  it.each<[string, EngineHandler, string]>([
    [
      'a vLLM error',
      replyWithJson(404, {
        error: { message: 'No such model', type: 'NotFoundError' },
      }),
      'status 404 (NotFoundError)',
    ],
    [
      'a llama.cpp error',
      replyWithJson(503, {
        error: { message: 'Loading model', type: 'unavailable_error' },
      }),
      'status 503 (unavailable_error)',
    ],
    [
      'a redirect',
      (response) => response.writeHead(307, { Location: '/other' }).end(),
      'status 307',
    ],
    ['a reset connection', resetConnection, 'connection error'],
    ['a body that ends early', closeDuringBody, 'connection error'],
    ['malformed JSON', replyWithJson(200, '{"choi'), 'malformed chat'],
    ['no choices', replyWithJson(200, { choices: [] }), 'malformed chat'],
    [
      'truncated output',
      replyWithCompletion('{"translation":"ba"}', 'length'),
      'max_tokens',
    ],
    ['null content', replyWithCompletion(null), 'malformed message'],
    ['plain text content', replyWithCompletion('banque'), 'malformed message'],
    ['a blank translation', replyWithTranslation(' '), 'malformed message'],
  ])(
    'answers 502 for %s and does not cache it',
    async (_title, handler, reason) => {
      const { postTranslation } = await startTranslation([
        handler,
        replyWithBanque,
      ])

      const response = await postTranslation().expect(502)

      expect(response.body.message).toContain(reason)
      await postTranslation().expect(200, { text: 'banque' })
    },
  )

  it('answers 504 when the engine does not respond in time', async () => {
    const { postTranslation } = await startTranslation([withholdResponse], {
      TRANSLATION_TIMEOUT_MS: '200',
    })

    expect((await postTranslation()).status).toBe(504)
  })

  it('answers 503 when the engine has no address', async () => {
    const { postTranslation } = await startTestServer()

    expect((await postTranslation()).status).toBe(503)
  })
})

describe('translation cache', () => {
  it('answers a repeated request without the engine', async () => {
    const { engine, postTranslation } = await startTranslation()
    await postTranslation()

    await postTranslation().expect(200, { text: 'banque' })

    expect(engine.calls).toHaveLength(1)
  })

  it.each([
    ['is shared with a new server on the same model', 'test-model', 'banque'],
    ['is not used after the model changes', 'other-model', 'la banque'],
  ])('%s', async (_title, model, text) => {
    const { databasePath, postTranslation } = await startTranslation()
    await postTranslation()

    const newServer = await startTranslation(
      [replyWithTranslation('la banque')],
      { DATABASE_PATH: databasePath, TRANSLATION_MODEL: model },
    )

    expect((await newServer.postTranslation()).body).toEqual({ text })
  })

  it.each([
    { text: 'shore' },
    { headword: '岸' },
    { lang: 'de' },
    { entryId: 8 },
  ])('is not poisoned by a request that differs in %j', async (fields) => {
    const { postTranslation } = await startTranslation([
      replyWithTranslation('rive'),
      replyWithBanque,
    ])

    await postTranslation(fields).expect(200, { text: 'rive' })

    expect((await postTranslation()).body).toEqual({ text: 'banque' })
  })

  it('makes one engine call for identical concurrent requests', async () => {
    const { app, engine, postTranslation } = await startTranslation([
      withholdResponse,
    ])
    const serviceSpy = vi.spyOn(
      app.get(TranslationService),
      'translateDefinition',
    )

    const texts = Array.from(
      { length: 20 },
      async () => (await postTranslation()).body.text,
    )
    await expect.poll(() => serviceSpy).toHaveBeenCalledTimes(20)
    replyWithBanque((await engine.waitForCall()).response)

    expect(new Set(await Promise.all(texts))).toEqual(new Set(['banque']))
    expect(engine.calls).toHaveLength(1)
  })

  it('evicts the oldest row above the row limit', async () => {
    const { engine, postTranslation } = await startTranslation(
      [replyWithBanque],
      { TRANSLATION_CACHE_MAX_ROWS: '2' },
    )
    const entryIds = [1, 2, 3]
    for (const entryId of entryIds) await postTranslation({ entryId })
    engine.stopServer()

    const responses = await Promise.all(
      entryIds.map((entryId) => postTranslation({ entryId })),
    )

    expect(responses.map(({ status }) => status)).toEqual([502, 200, 200])
  })
})
