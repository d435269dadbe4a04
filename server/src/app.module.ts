import { type DynamicModule, Module } from '@nestjs/common'
import { APP_FILTER, APP_GUARD, APP_PIPE, Reflector } from '@nestjs/core'
import { ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler'

import { ErrorResponseFilter } from './common/error-response.filter.js'
import { createThrottlerOptions } from './common/rate-limit.js'
import { ValidationPipe } from './common/validation.pipe.js'
import { createConfigModule, ENVIRONMENT } from './config/config.module.js'
import { DictionaryModule } from './dictionary/dictionary.module.js'
import { EntitlementModule } from './entitlement/entitlement.module.js'
import type { OrderVerifier } from './entitlement/order-verifier.js'
import { HealthModule } from './health/health.module.js'
import type { SpeechProviders } from './speech/providers/speech-provider.js'
import { SpeechModule } from './speech/speech.module.js'
import { TranslationModule } from './translation/translation.module.js'
import type { TranslationProvider } from './translation/translation-provider.js'

/** Each omitted option takes its production value. */
interface AppModuleOptions {
  environmentVariables?: NodeJS.ProcessEnv
  speechProviders?: SpeechProviders
  translationProvider?: TranslationProvider
  orderVerifier?: OrderVerifier
}

@Module({
  providers: [
    { provide: APP_FILTER, useClass: ErrorResponseFilter },
    { provide: APP_GUARD, useClass: ThrottlerGuard },
    { provide: APP_PIPE, useClass: ValidationPipe },
  ],
})
export class AppModule {
  static register(options: AppModuleOptions = {}): DynamicModule {
    return {
      module: AppModule,
      imports: [
        createConfigModule(options.environmentVariables),
        ThrottlerModule.forRootAsync({
          inject: [ENVIRONMENT, Reflector],
          useFactory: createThrottlerOptions,
        }),
        HealthModule,
        DictionaryModule,
        SpeechModule.register(options.speechProviders),
        TranslationModule.register(options.translationProvider),
        EntitlementModule.register(options.orderVerifier),
      ],
    }
  }
}
