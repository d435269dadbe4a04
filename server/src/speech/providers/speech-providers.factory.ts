import type { Environment } from '../../config/environment.js'
import { HttpSpeechProvider } from './http-speech.provider.js'
import { createKokoroProfile } from './kokoro.profile.js'
import { createQwen3Profile } from './qwen3.profile.js'
import type { SpeechProviders } from './speech-provider.js'

const SPEECH_PATH = '/v1/audio/speech'

export function createSpeechProviders(
  environment: Environment,
): SpeechProviders {
  const providers: SpeechProviders = {}
  if (environment.KOKORO_BASE_URL) {
    providers.kokoro = new HttpSpeechProvider(
      {
        engineName: 'kokoro',
        url: environment.KOKORO_BASE_URL + SPEECH_PATH,
        apiKey: environment.KOKORO_API_KEY,
      },
      createKokoroProfile({ voice: environment.KOKORO_VOICE }),
    )
  }
  if (environment.QWEN3_BASE_URL) {
    providers.qwen3 = new HttpSpeechProvider(
      {
        engineName: 'qwen3',
        url: environment.QWEN3_BASE_URL + SPEECH_PATH,
        apiKey: environment.QWEN3_API_KEY,
      },
      createQwen3Profile({
        voice: environment.QWEN3_VOICE,
        hasWordTimestamps: environment.QWEN3_WORD_TIMESTAMPS,
      }),
    )
  }
  return providers
}
