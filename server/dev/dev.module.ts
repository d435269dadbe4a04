import { join } from 'node:path'

import { type DynamicModule, Module } from '@nestjs/common'

import { AppModule } from '../src/app.module.js'
import { StubOrderVerifier } from './stub-order-verifier.js'
import { StubSpeechController } from './stub-speech.controller.js'
import { StubSpeechProvider } from './stub-speech.provider.js'
import { StubTranslationProvider } from './stub-translation.provider.js'

const DEFAULT_VARIABLES = {
  DATABASE_PATH: join(import.meta.dirname, '../var/dev.sqlite'),
  DICTIONARY_DIRECTORY: join(import.meta.dirname, '../../assets/generated'),
  // An end-to-end suite makes the requests of many users from one address.
  RATE_LIMIT_VERIFY: '300',
  RATE_LIMIT_DOWNLOAD: '600',
}

@Module({ controllers: [StubSpeechController] })
export class DevModule {
  static register(environmentVariables: NodeJS.ProcessEnv): DynamicModule {
    const speechProvider = new StubSpeechProvider()
    return {
      module: DevModule,
      imports: [
        AppModule.register({
          environmentVariables: {
            ...DEFAULT_VARIABLES,
            ...environmentVariables,
          },
          speechProviders: { kokoro: speechProvider, qwen3: speechProvider },
          translationProvider: new StubTranslationProvider(),
          orderVerifier: new StubOrderVerifier(),
        }),
      ],
      providers: [{ provide: StubSpeechProvider, useValue: speechProvider }],
    }
  }
}
