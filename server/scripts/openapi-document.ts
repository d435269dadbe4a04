import { NestFactory } from '@nestjs/core'
import {
  DocumentBuilder,
  type OpenAPIObject,
  SwaggerModule,
} from '@nestjs/swagger'

import { AppModule } from '../src/app.module.js'

export const OPENAPI_FILE_URL = new URL('../openapi.json', import.meta.url)

export async function createOpenApiDocument(): Promise<OpenAPIObject> {
  // Preview mode instantiates no provider, so it opens no database.
  const app = await NestFactory.create(
    AppModule.register({ environmentVariables: {} }),
    { preview: true, logger: ['error'] },
  )
  const baseDocument = new DocumentBuilder()
    .setTitle('Diandu API')
    .setDescription('Speech, translation, orders and dictionary updates.')
    .setVersion('1.0.0')
    .build()
  const document = SwaggerModule.createDocument(app, baseDocument, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  })
  await app.close()
  return document
}
