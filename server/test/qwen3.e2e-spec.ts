import { describe, expect, it } from 'vitest'

import type { SpeechToken } from '../src/speech/speech.schemas.js'
import {
  type EngineHandler,
  replyWithAudio,
  replyWithJson,
  startFakeEngine,
} from './support/fake-engine.js'
import { startTestServer } from './support/test-server.js'
import { createToneSequence } from './support/tone.js'

const audio = createToneSequence(100, 400, 100)
const timestampsHeader = String.raw`[{"word":"\u4f60","start_ms":80,"end_ms":240},{"word":"\u597d","start_ms":240,"end_ms":560}]`

async function startQwen3(handler: EngineHandler, variables = {}) {
  const engine = await startFakeEngine(handler)
  const server = await startTestServer({
    QWEN3_BASE_URL: engine.baseUrl,
    ...variables,
  })
  return {
    engine,
    postSpeech: (fields = {}) =>
      server.postSpeech({ engine: 'qwen3', ...fields }),
  }
}

describe('Qwen3 provider', () => {
  it('sends the request that vLLM-Omni expects', async () => {
    const { engine, postSpeech } = await startQwen3(replyWithAudio())

    await postSpeech().expect(200)

    expect(engine.calls[0]?.url).toBe('/v1/audio/speech')
    expect(engine.calls[0]?.body).toEqual({
      voice: 'vivian',
      language: 'Chinese',
      task_type: 'CustomVoice',
      input: '你好',
      speed: 1,
      response_format: 'pcm',
    })
  })

  it('asks for timestamps when QWEN3_WORD_TIMESTAMPS is true', async () => {
    const { engine, postSpeech } = await startQwen3(replyWithAudio(), {
      QWEN3_WORD_TIMESTAMPS: 'true',
    })

    await postSpeech()

    expect(engine.calls[0]?.body.word_timestamps).toBe(true)
  })

  it('makes one call per sentence, in the original script', async () => {
    const { engine, postSpeech } = await startQwen3(replyWithAudio())

    await postSpeech({ text: '下雨了，我們回家。好嗎？' })

    expect(engine.getInputs()).toEqual(['下雨了，我們回家。', '好嗎？'])
  })

  it.each([
    [1, [80, 240, 560]],
    [2, [40, 120, 280]],
  ])('scales the engine timestamps for speed %d', async (speed, timesMs) => {
    const { postSpeech } = await startQwen3(
      replyWithAudio(audio, { 'X-Word-Timestamps': timestampsHeader }),
    )

    const response = await postSpeech({ text: '“你好！”', speed })

    expect(response.body.tokens).toEqual([
      { text: '“你', start: timesMs[0], end: timesMs[1] },
      { text: '好！”', start: timesMs[1], end: timesMs[2] },
    ])
  })

  it.each([
    ['missing', {}],
    ['omitted', { 'X-Word-Timestamps-Omitted': 'oversize' }],
    ['malformed JSON', { 'X-Word-Timestamps': '[{"word":' }],
    [
      'fewer than the tokens',
      { 'X-Word-Timestamps': '[{"word":"a","start_ms":0,"end_ms":9}]' },
    ],
  ])(
    'estimates timings when the timestamps are %s',
    async (_state, headers) => {
      const { postSpeech } = await startQwen3(replyWithAudio(audio, headers))

      const response = await postSpeech()

      expect(response.body.tokens).toEqual([
        { text: '你', start: 100, end: 300 },
        { text: '好', start: 300, end: 500 },
      ])
    },
  )

  it('places a clause boundary inside a sentence within 30 ms of its pause', async () => {
    const { postSpeech } = await startQwen3(
      replyWithAudio(createToneSequence(123, 1104, 287, 655, 200)),
    )

    const response = await postSpeech({ text: '下雨了，我们回家。' })

    const tokens: SpeechToken[] = response.body.tokens
    expect(Math.abs(tokens[2]!.end - 1227)).toBeLessThanOrEqual(30)
    expect(Math.abs(tokens[3]!.start - 1514)).toBeLessThanOrEqual(30)
  })

  it('answers 502 for truncated audio', async () => {
    const { postSpeech } = await startQwen3(
      replyWithAudio(audio, { 'x-audio-truncated': 'true' }),
    )

    const response = await postSpeech().expect(502)

    expect(response.body.message).toContain('audio is truncated')
  })

  it.each([
    [400, 'BadRequestError'],
    [404, 'NotFoundError'],
    [500, 'InternalServerError'],
  ])('answers 502 for an engine error with status %i', async (code, type) => {
    const error = { message: 'Request failed', type, param: null, code }
    const { postSpeech } = await startQwen3(replyWithJson(code, { error }))

    const response = await postSpeech().expect(502)

    expect(response.body.message).toBe(
      `Engine qwen3 failed: status ${code} (${type})`,
    )
  })
})
