import { join } from 'node:path'

import type { DynamicModule } from '@nestjs/common'
import supertest from 'supertest'
import { onTestFinished } from 'vitest'

import { AppModule } from '../../src/app.module.js'
import { createApplication } from '../../src/application.js'
import { createTemporaryDirectory } from './temporary-directory.js'

export const SPEECH_REQUEST = { text: '你好', engine: 'kokoro', speed: 1 }
export const TRANSLATION_REQUEST = { entryId: 7, text: 'bank', lang: 'fr' }

export function createTestClient(baseUrl: string) {
  const http = supertest(baseUrl)
  return {
    baseUrl,
    http,
    postSpeech: (fields: object = {}) =>
      http.post('/tts').send({ ...SPEECH_REQUEST, ...fields }),
    postTranslation: (fields: object = {}) =>
      http.post('/translate').send({ ...TRANSLATION_REQUEST, ...fields }),
    postVerification: (orderId: unknown) =>
      http.post('/entitlement/verify').send({ orderId }),
  }
}

function createProductionModule(environmentVariables: NodeJS.ProcessEnv) {
  return AppModule.register({ environmentVariables })
}

/** Runs the server in this process, with a new database, until the test ends. */
export async function startTestServer(
  variables: NodeJS.ProcessEnv = {},
  createRootModule: (
    variables: NodeJS.ProcessEnv,
  ) => DynamicModule = createProductionModule,
) {
  const databasePath = join(createTemporaryDirectory(), 'test.sqlite')
  const logLines: string[] = []
  const recordLog = (...values: unknown[]) => logLines.push(values.join(' '))
  const app = await createApplication(
    createRootModule({ DATABASE_PATH: databasePath, ...variables }),
    {
      logger: { log: recordLog, warn: recordLog, error: recordLog },
      abortOnError: false,
      forceCloseConnections: true,
    },
  )
  await app.listen(0, '127.0.0.1')
  onTestFinished(() => app.close())
  return {
    app,
    databasePath,
    logLines,
    ...createTestClient(await app.getUrl()),
  }
}
