import { type DynamicModule, type NestApplicationOptions } from '@nestjs/common'
import { NestFactory } from '@nestjs/core'
import type { NestExpressApplication } from '@nestjs/platform-express'
import helmet from 'helmet'

import { ENVIRONMENT } from './config/config.module.js'
import type { Environment } from './config/environment.js'

/** Fits 2,000 characters even as escaped surrogate pairs of 12 bytes each. */
const MAX_BODY_SIZE = '32kb'

export async function createApplication(
  rootModule: DynamicModule,
  options: NestApplicationOptions = {},
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(rootModule, {
    ...options,
    bodyParser: false,
  })
  app.set('trust proxy', app.get<Environment>(ENVIRONMENT).TRUSTED_PROXIES)
  // No JSON response is cacheable, so hashing each body would be wasted work.
  app.set('etag', false)
  // The Safari extension plays audio from within pages of any origin.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }))
  app.useBodyParser('json', { limit: MAX_BODY_SIZE })
  return app
}

/** Listens until SIGINT or SIGTERM, then completes the requests in progress. */
export async function startApplication(
  app: NestExpressApplication,
): Promise<void> {
  const { HOST, PORT } = app.get<Environment>(ENVIRONMENT)
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true })
  await app.listen(PORT, HOST)
  console.log(`Diandu server listening on ${await app.getUrl()}`)
}
