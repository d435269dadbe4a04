import type {
  ApiErrorCode,
  RequestOptions,
  SpeechRequest,
} from '@/core/api/api-client'
import { createFailure, createSuccess } from '@/core/result'

export const CHARACTER_MS = 250

/** Says each character in `CHARACTER_MS`, and answers on Jest's clock. */
export function createFakeSpeechServer() {
  const server = {
    getLatencyMs: (_durationMs: number) => 100,
    getError: (_text: string): ApiErrorCode | null => null,
    listRequestedTexts: (): string[] =>
      server.synthesizeSpeech.mock.calls.map(([{ text }]) => text),

    // It ignores the abort signal, as a reply already on its way does.
    synthesizeSpeech: jest.fn(
      async ({ text }: SpeechRequest, _options?: RequestOptions) => {
        const tokens = Array.from(text, (character, index) => ({
          text: character,
          start: index * CHARACTER_MS,
          end: (index + 1) * CHARACTER_MS,
        }))
        const durationMs = tokens.length * CHARACTER_MS
        const latencyMs: number = server.getLatencyMs(durationMs)
        const error: ApiErrorCode | null = server.getError(text)
        await new Promise((resolve) => setTimeout(resolve, latencyMs))
        const audioUrl = `https://api.example.com/audio?durationMs=${durationMs}&text=${encodeURIComponent(text)}`
        return error
          ? createFailure(error)
          : createSuccess({ audioUrl, tokens })
      },
    ),
  }
  return server
}
