import { Body, Controller, Get, Patch } from '@nestjs/common'

import {
  StubSpeechProvider,
  type StubSpeechSettings,
  stubSpeechSettingsSchema,
} from './stub-speech.provider.js'

@Controller('dev/speech')
export class StubSpeechController {
  constructor(private readonly provider: StubSpeechProvider) {}

  @Get()
  getSettings(): StubSpeechSettings {
    return this.provider.settings
  }

  @Patch()
  updateSettings(
    @Body({ schema: stubSpeechSettingsSchema.partial() })
    changes: Partial<StubSpeechSettings>,
  ): StubSpeechSettings {
    this.provider.settings = { ...this.provider.settings, ...changes }
    return this.provider.settings
  }
}
