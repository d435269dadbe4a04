import { describe, expect, it } from 'vitest'

import { DevModule } from '../dev/dev.module.js'
import {
  SERVER_DIRECTORY,
  startServerProcess,
} from './support/server-process.js'
import { startTestServer } from './support/test-server.js'

async function startDevServer(variables = {}) {
  const server = await startTestServer(variables, (allVariables) =>
    DevModule.register(allVariables),
  )
  return {
    ...server,
    patchSettings: (settings: object) =>
      server.http.patch('/dev/speech').send(settings),
  }
}

describe('speech stand-in', () => {
  it.each([
    [1, 250],
    [2, 125],
  ])('spaces tokens evenly at speed %d', async (speed, tokenMs) => {
    const { postSpeech } = await startDevServer()

    const response = await postSpeech({ text: '你好！', speed })

    expect(response.body.tokens).toEqual([
      { text: '你', start: 0, end: tokenMs },
      { text: '好！', start: tokenMs, end: 2 * tokenMs },
    ])
  })

  it('serves silence as long as the tokens', async () => {
    const { http, postSpeech } = await startDevServer()
    const { audioUrl } = (await postSpeech({ engine: 'qwen3' })).body

    const wav: Buffer = (await http.get(audioUrl)).body

    expect(wav.subarray(44).equals(Buffer.alloc(24_000))).toBe(true)
  })

  it('fails only while the failure switch is on', async () => {
    const { patchSettings, postSpeech } = await startDevServer()

    await patchSettings({ isFailing: true })
    expect((await postSpeech()).status).toBe(502)

    await patchSettings({ isFailing: false })
    expect((await postSpeech()).status).toBe(200)
  })

  it('runs into the timeout with a large real-time factor', async () => {
    const { patchSettings, postSpeech } = await startDevServer({
      SPEECH_TIMEOUT_MS: '200',
    })

    await patchSettings({ realTimeFactor: 100 })

    expect((await postSpeech()).status).toBe(504)
  })

  it('rejects a misspelled setting', async () => {
    const { patchSettings } = await startDevServer()

    expect((await patchSettings({ failing: true })).status).toBe(400)
  })
})

describe('translation stand-in', () => {
  it('prefixes the language code', async () => {
    const { postTranslation } = await startDevServer()

    expect((await postTranslation()).body).toEqual({ text: '[fr] bank' })
  })
})

describe('order stand-in', () => {
  it.each([
    ['OK123', true],
    [' ok-1 ', true],
    ['NOT-OK', false],
  ])('answers "%s" with active: %s', async (orderId, active) => {
    const { postVerification } = await startDevServer()

    expect((await postVerification(orderId)).body).toEqual({ active })
  })

  it('allows 100 verifications in a minute', async () => {
    const { postVerification } = await startDevServer()

    const responses = await Promise.all(
      Array.from({ length: 100 }, () => postVerification('OK1')),
    )

    expect(responses.filter(({ status }) => status !== 200)).toEqual([])
  })
})

describe('dev entry', () => {
  it('starts from source and allows the browser preview origin', async () => {
    const { http } = await startServerProcess(
      ['--import', '@swc-node/register/esm-register', 'dev/main.ts'],
      { cwd: SERVER_DIRECTORY },
    )

    const response = await http.options('/tts').set({
      Origin: 'http://localhost:8081',
      'Access-Control-Request-Method': 'POST',
    })

    expect(response.headers['access-control-allow-origin']).toBe('*')
  })
})
