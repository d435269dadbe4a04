import { type DynamicModule, Module } from '@nestjs/common'

import { ENVIRONMENT } from '../config/config.module.js'
import type { Environment } from '../config/environment.js'
import { AudioStoreService } from './audio/audio-store.service.js'
import {
  SPEECH_PROVIDERS,
  type SpeechProviders,
} from './providers/speech-provider.js'
import { createSpeechProviders } from './providers/speech-providers.factory.js'
import { SpeechController } from './speech.controller.js'
import { SpeechService } from './speech.service.js'

@Module({
  controllers: [SpeechController],
  providers: [SpeechService, AudioStoreService],
})
export class SpeechModule {
  static register(speechProviders?: SpeechProviders): DynamicModule {
    return {
      module: SpeechModule,
      providers: [
        {
          provide: SPEECH_PROVIDERS,
          inject: [ENVIRONMENT],
          useFactory: (environment: Environment) =>
            speechProviders ?? createSpeechProviders(environment),
        },
      ],
    }
  }
}
