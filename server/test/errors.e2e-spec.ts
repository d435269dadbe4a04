import { describe, expect, it } from 'vitest'

import {
  SPEECH_REQUEST,
  startTestServer,
  TRANSLATION_REQUEST,
} from './support/test-server.js'

const validBodies: Record<string, object> = {
  '/tts': SPEECH_REQUEST,
  '/translate': TRANSLATION_REQUEST,
  '/entitlement/verify': { orderId: 'MK5TTTVWJH' },
}

describe('validation', () => {
  it.each([
    ['/tts', 'text', 'missing', undefined],
    ['/tts', 'text', 'empty', ''],
    ['/tts', 'text', 'blank', ' \n\u3000'],
    ['/tts', 'text', 'too long', '好'.repeat(2001)],
    ['/tts', 'engine', 'unknown', 'espeak'],
    ['/tts', 'speed', 'too low', 0.49],
    ['/tts', 'speed', 'too high', 2.01],
    ['/tts', 'speed', 'a string', '1'],
    ['/translate', 'entryId', 'fractional', 1.5],
    ['/translate', 'entryId', 'an unsafe integer', 2 ** 53],
    ['/translate', 'text', 'too long', 'a'.repeat(2001)],
    ['/translate', 'lang', 'unknown', 'xx'],
    ['/translate', 'headword', 'too long', '好'.repeat(65)],
    ['/entitlement/verify', 'orderId', 'a number', 2000000123456789],
    ['/entitlement/verify', 'orderId', 'SQL', "' OR 1=1"],
  ])(
    '%s answers 400 naming %s when it is %s',
    async (path, field, _state, value) => {
      const { http } = await startTestServer()

      const response = await http
        .post(path)
        .send({ ...validBodies[path], [field]: value })
        .expect(400)

      expect(response.body.message).toMatch(new RegExp(`^${field}: `))
    },
  )
})

describe.each(Object.keys(validBodies))('POST %s', (path) => {
  it.each([
    [400, 'Bad Request', 'malformed JSON', 'json', '{"text":'],
    [400, 'Bad Request', 'an array', 'json', '[]'],
    [
      400,
      'Bad Request',
      'deeply nested JSON',
      'json',
      '['.repeat(16_000) + ']'.repeat(16_000),
    ],
    [400, 'Bad Request', 'a form', 'form', 'text=a'],
    [
      413,
      'Payload Too Large',
      'an oversized body',
      'json',
      JSON.stringify({ text: 'a'.repeat(40_000) }),
    ],
    [
      415,
      'Unsupported Media Type',
      'another charset',
      'application/json; charset=gbk',
      '{}',
    ],
  ])(
    'answers %i %s for %s, and keeps running',
    async (statusCode, error, _title, contentType, body) => {
      const { http } = await startTestServer()

      const response = await http
        .post(path)
        .type(contentType)
        .send(body)
        .expect(statusCode)

      expect(response.body).toEqual({
        statusCode,
        error,
        message: expect.any(String),
      })
      await http.get('/health').expect(200, { status: 'ok' })
    },
  )
})

describe('an unknown route', () => {
  it('answers 404 in the same error shape', async () => {
    const { http } = await startTestServer()

    expect((await http.get('/users')).body).toEqual({
      statusCode: 404,
      error: 'Not Found',
      message: 'Cannot GET /users',
    })
  })
})
