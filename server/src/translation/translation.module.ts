import { type DynamicModule, Module } from '@nestjs/common'

import { ENVIRONMENT } from '../config/config.module.js'
import type { Environment } from '../config/environment.js'
import { DatabaseModule } from '../database/database.module.js'
import { createTranslationProvider } from './chat-translation.provider.js'
import { TranslationController } from './translation.controller.js'
import { TranslationService } from './translation.service.js'
import { TranslationCacheRepository } from './translation-cache.repository.js'
import {
  TRANSLATION_PROVIDER,
  type TranslationProvider,
} from './translation-provider.js'

@Module({
  imports: [DatabaseModule],
  controllers: [TranslationController],
  providers: [TranslationService, TranslationCacheRepository],
})
export class TranslationModule {
  static register(translationProvider?: TranslationProvider): DynamicModule {
    return {
      module: TranslationModule,
      providers: [
        {
          provide: TRANSLATION_PROVIDER,
          inject: [ENVIRONMENT],
          useFactory: (environment: Environment) =>
            translationProvider ?? createTranslationProvider(environment),
        },
      ],
    }
  }
}
