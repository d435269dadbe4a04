import { Inject, Injectable } from '@nestjs/common'

import { ENVIRONMENT } from '../config/config.module.js'
import type { Environment } from '../config/environment.js'
import { EngineNotConfiguredException } from '../upstream/upstream.exceptions.js'
import { UpstreamQueue } from '../upstream/upstream-queue.js'
import { AudioStoreService } from './audio/audio-store.service.js'
import { encodeWav } from './audio/pcm.js'
import {
  SPEECH_PROVIDERS,
  type SpeechProviders,
} from './providers/speech-provider.js'
import type {
  SpeechEngine,
  SpeechRequest,
  SpeechToken,
} from './speech.schemas.js'

@Injectable()
export class SpeechService {
  private readonly queues: Record<SpeechEngine, UpstreamQueue>

  constructor(
    @Inject(ENVIRONMENT) environment: Environment,
    @Inject(SPEECH_PROVIDERS) private readonly providers: SpeechProviders,
    private readonly audioStore: AudioStoreService,
  ) {
    const limits = {
      maxQueueLength: environment.SPEECH_MAX_QUEUE_LENGTH,
      timeoutMs: environment.SPEECH_TIMEOUT_MS,
    }
    this.queues = {
      kokoro: new UpstreamQueue({
        ...limits,
        engineName: 'kokoro',
        concurrency: environment.KOKORO_CONCURRENCY,
      }),
      qwen3: new UpstreamQueue({
        ...limits,
        engineName: 'qwen3',
        concurrency: environment.QWEN3_CONCURRENCY,
      }),
    }
  }

  async synthesizeSpeech(
    request: SpeechRequest,
    disconnectSignal: AbortSignal,
  ): Promise<{ fileName: string; tokens: SpeechToken[] }> {
    const provider = this.providers[request.engine]
    if (!provider) throw new EngineNotConfiguredException(request.engine)
    const { pcm, tokens } = await this.queues[request.engine].runTask(
      (signal) => provider.synthesizeSpeech(request, signal),
      disconnectSignal,
    )
    return { fileName: await this.audioStore.saveFile(encodeWav(pcm)), tokens }
  }
}
