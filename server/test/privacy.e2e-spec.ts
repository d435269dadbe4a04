import { describe, expect, it } from 'vitest'

import { AppModule } from '../src/app.module.js'
import { DatabaseService } from '../src/database/database.service.js'
import {
  replyWithAudio,
  replyWithJson,
  replyWithTranslation,
  startFakeEngine,
} from './support/fake-engine.js'
import { startTestServer } from './support/test-server.js'

const PRIVATE_TEXT = '私人日记'
const PRIVATE_DATA_PATTERN = /私人|MK5TTTVWJH|192\.0\.2\.1|127\.0\.0\.1|diary/
const clientHeaders = {
  'X-Forwarded-For': '192.0.2.1',
  Referer: 'https://example.test/diary',
}

/** Sends private data down the success and failure paths of each route. */
async function sendPrivateRequests() {
  const engine = await startFakeEngine(
    replyWithAudio(),
    replyWithTranslation('journal'),
    replyWithJson(400, {
      error: { message: PRIVATE_TEXT, type: PRIVATE_TEXT },
    }),
  )
  const server = await startTestServer({
    TRUSTED_PROXIES: 'loopback',
    KOKORO_BASE_URL: engine.baseUrl,
    TRANSLATION_BASE_URL: engine.baseUrl,
    TRANSLATION_MODEL: 'test-model',
  })
  for (const [entryId, status] of [200, 502].entries()) {
    await server
      .postSpeech({ text: PRIVATE_TEXT })
      .set(clientHeaders)
      .expect(status)
    await server
      .postTranslation({ entryId, text: 'diary', headword: PRIVATE_TEXT })
      .set(clientHeaders)
      .expect(status)
  }
  await server.postVerification('MK5TTTVWJH').set(clientHeaders).expect(200)
  await server.http.post('/tts').type('json').send(PRIVATE_TEXT).expect(400)
  await server.http.get('/diary').expect(404)
  return server
}

describe('privacy', () => {
  it('logs engine failures without request data', async () => {
    const { logLines } = await sendPrivateRequests()

    expect(logLines.join()).toContain('Engine kokoro failed')
    expect(logLines.join()).not.toMatch(PRIVATE_DATA_PATTERN)
  })

  it('stores the translation without request data', async () => {
    const { app } = await sendPrivateRequests()

    const databaseText = app
      .get(DatabaseService)
      .connection.serialize()
      .toString()

    expect(databaseText).toContain('journal')
    expect(databaseText).not.toMatch(PRIVATE_DATA_PATTERN)
  })

  it('logs the stack of an unexpected error without its message', async () => {
    const translationProvider = {
      translateDefinition: () =>
        Promise.reject(new RangeError(`Invalid input:\n${PRIVATE_TEXT}`)),
    }
    const { postTranslation, logLines } = await startTestServer(
      {},
      (environmentVariables) =>
        AppModule.register({ environmentVariables, translationProvider }),
    )

    await postTranslation().expect(500)

    expect(logLines.join()).toMatch(/RangeError\n +at /)
    expect(logLines.join()).not.toContain(PRIVATE_TEXT)
  })
})
