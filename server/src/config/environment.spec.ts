import { readFileSync } from 'node:fs'
import { parseEnv } from 'node:util'

import { describe, expect, it } from 'vitest'

import { parseEnvironment } from './environment.js'

describe('parseEnvironment', () => {
  it('reads .env.example as the defaults', () => {
    const example = readFileSync(
      new URL('../../.env.example', import.meta.url),
      'utf8',
    )

    expect(parseEnvironment({ ...parseEnv(example) })).toEqual(
      parseEnvironment({}),
    )
  })

  it('treats a blank variable as unset', () => {
    expect(parseEnvironment({ PORT: ' ' }).PORT).toBe(3000)
  })

  it.each(['', '/', '/v1', '/v1/ '])(
    'drops the base URL suffix "%s"',
    (suffix) => {
      const variables = { KOKORO_BASE_URL: `http://127.0.0.1:8880${suffix}` }

      expect(parseEnvironment(variables).KOKORO_BASE_URL).toBe(
        'http://127.0.0.1:8880',
      )
    },
  )

  it('splits TRUSTED_PROXIES at commas', () => {
    const variables = { TRUSTED_PROXIES: 'loopback, 10.0.0.0/8' }

    expect(parseEnvironment(variables).TRUSTED_PROXIES).toEqual([
      'loopback',
      '10.0.0.0/8',
    ])
  })

  it.each([
    ['PORT', '70000'],
    ['KOKORO_BASE_URL', 'localhost:8880'],
    ['KOKORO_CONCURRENCY', '0'],
    ['QWEN3_WORD_TIMESTAMPS', 'maybe'],
    ['SPEECH_TIMEOUT_MS', '15000'],
    ['TRUSTED_PROXIES', 'true'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => parseEnvironment({ [name]: value })).toThrow(name)
  })

  it('requires a model name with a translation address', () => {
    const variables = { TRANSLATION_BASE_URL: 'http://127.0.0.1:8000' }

    expect(() => parseEnvironment(variables)).toThrow('TRANSLATION_MODEL')
  })
})
