import { describe, expect, it } from 'vitest'

import type { SpeechToken } from '../src/speech/speech.schemas.js'
import { joinTokens } from '../src/speech/timing/text-tokens.js'
import {
  type EngineHandler,
  replyWithAudio,
  replyWithJson,
  startFakeEngine,
} from './support/fake-engine.js'
import { startTestServer } from './support/test-server.js'
import { createToneSequence } from './support/tone.js'

async function startKokoro(...handlers: EngineHandler[]) {
  const engine = await startFakeEngine(...handlers)
  return {
    engine,
    ...(await startTestServer({ KOKORO_BASE_URL: engine.baseUrl })),
  }
}

describe('Kokoro provider', () => {
  it('sends the request that Kokoro-FastAPI expects', async () => {
    const { engine, postSpeech } = await startKokoro(replyWithAudio())

    await postSpeech({ text: '你好。', speed: 1.5 }).expect(200)

    expect(engine.calls[0]?.url).toBe('/v1/audio/speech')
    expect(engine.calls[0]?.body).toEqual({
      model: 'kokoro',
      voice: 'zf_xiaobei',
      lang_code: 'z',
      stream: false,
      input: '你好。',
      speed: 1.5,
      response_format: 'pcm',
    })
  })

  it('makes one call per clause', async () => {
    const { engine, postSpeech } = await startKokoro(replyWithAudio())

    await postSpeech({ text: '下雨了，我们回家。好吗？' })

    expect(engine.getInputs()).toEqual(['下雨了，', '我们回家。', '好吗？'])
  })

  it('places clause boundaries within 30 ms of the voiced audio', async () => {
    const { postSpeech } = await startKokoro(
      replyWithAudio(createToneSequence(237, 713, 304)),
      replyWithAudio(createToneSequence(51, 1288, 95)),
      replyWithAudio(createToneSequence(409, 366, 512)),
    )

    const response = await postSpeech({ text: '下雨了，我们回家。好吗？' })

    const tokens: SpeechToken[] = response.body.tokens
    const errorsMs = [
      tokens[0]!.start - 237,
      tokens[2]!.end - 950,
      tokens[3]!.start - 1305,
      tokens[6]!.end - 2593,
      tokens[7]!.start - 3097,
      tokens[8]!.end - 3463,
    ]
    expect(Math.max(...errorsMs.map(Math.abs))).toBeLessThanOrEqual(30)
  })

  it('splits unpunctuated text that the engine would silently truncate', async () => {
    const { engine, postSpeech } = await startKokoro(replyWithAudio())
    const text = '我们一起学习中文'.repeat(30)

    await postSpeech({ text })

    const inputs = engine.getInputs()
    expect(inputs.join('')).toBe(text)
    expect(inputs.filter((input) => input.length > 50)).toEqual([])
  })

  it.each([
    ['converts Traditional text', '銀行，看著他', ['银行，', '看着他']],
    ['leaves 著 in Simplified text', '效果显著', ['效果显著']],
    ['neutralizes a tag', '你[好](/x/)', ['你(好)(/x/)']],
  ])('%s', async (_title, text, expectedInputs) => {
    const { engine, postSpeech } = await startKokoro(replyWithAudio())

    await postSpeech({ text })

    expect(engine.getInputs()).toEqual(expectedInputs)
  })

  it('returns tokens of the original text after rewriting the input', async () => {
    const { postSpeech } = await startKokoro(replyWithAudio())

    const response = await postSpeech({ text: '銀行[pause:5s]' })

    expect(joinTokens(response.body.tokens)).toBe('銀行[pause:5s]')
  })

  it.each([
    [
      400,
      {
        error: 'validation_error',
        message: 'Voice not found',
        type: 'invalid_request_error',
      },
      'invalid_request_error',
    ],
    [
      500,
      {
        error: 'processing_error',
        message: 'Out of memory',
        type: 'server_error',
      },
      'server_error',
    ],
    [
      422,
      [{ type: 'missing', loc: ['body', 'input'], msg: 'Field required' }],
      'missing',
    ],
  ])(
    'answers 502 for an engine error with status %i',
    async (status, detail, errorType) => {
      const { postSpeech } = await startKokoro(
        replyWithJson(status, { detail }),
      )

      const response = await postSpeech().expect(502)

      expect(response.body.message).toBe(
        `Engine kokoro failed: status ${status} (${errorType})`,
      )
    },
  )
})
