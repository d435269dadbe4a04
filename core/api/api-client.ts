import createClient from 'openapi-fetch'

import { createSuccess } from '../result'
import { type ApiResult, sendRequest } from './api-request'
import {
  dictionaryManifestSchema,
  speechResponseSchema,
  translationResponseSchema,
  verificationResponseSchema,
} from './response-schemas'
import type { components, paths } from './schema.generated'

export type { ApiErrorCode, ApiResult } from './api-request'

type Schemas = components['schemas']
export type SpeechEngine = Schemas['SpeechEngine']
export type SpeechRequest = Schemas['SpeechRequest']
export type SpeechResponse = Schemas['SpeechResponse']
export type SpeechToken = Schemas['SpeechToken']
export type TranslationLanguage = Schemas['TranslationLanguage']
export type TranslationRequest = Schemas['TranslationRequest']
export type TranslationResponse = Schemas['TranslationResponse']
export type VerificationResponse = Schemas['VerificationResponse']
export type DictionaryManifest = Schemas['DictionaryManifest']

/** For calls that wait for an engine. The server times out slightly earlier. */
const ENGINE_TIMEOUT_MS = 15_000
const DEFAULT_TIMEOUT_MS = 10_000

export type RequestOptions = {
  signal?: AbortSignal
}

export type ApiClient = {
  /** The result's `audioUrl` is absolute. */
  synthesizeSpeech(
    request: SpeechRequest,
    options?: RequestOptions,
  ): Promise<ApiResult<SpeechResponse>>
  translateDefinition(
    request: TranslationRequest,
    options?: RequestOptions,
  ): Promise<ApiResult<TranslationResponse>>
  /** Fails with `refused` if `orderId` cannot be an order ID. */
  verifyOrder(orderId: string): Promise<ApiResult<VerificationResponse>>
  getDictionaryVersion(): Promise<ApiResult<DictionaryManifest>>
  getDictionaryDownloadUrl(): string
}

type ApiClientOptions = {
  baseUrl: string
  fetch?: (request: Request) => Promise<Response>
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const baseUrl = options.baseUrl.replace(/\/+$/, '')
  const client = createClient<paths>({
    baseUrl,
    fetch: options.fetch,
    // A cookie would identify the device.
    credentials: 'omit',
  })
  // sendRequest parses the body, to tell a malformed one from a network error.
  const parseAs = 'text'

  return {
    async synthesizeSpeech(body, requestOptions) {
      const result = await sendRequest({
        fetchResponse: (signal) =>
          client.POST('/tts', { body, parseAs, signal }),
        responseSchema: speechResponseSchema,
        timeoutMs: ENGINE_TIMEOUT_MS,
        signal: requestOptions?.signal,
      })
      if (!result.ok) return result
      const { audioUrl, tokens } = result.value
      return createSuccess({ audioUrl: baseUrl + audioUrl, tokens })
    },

    translateDefinition: (body, requestOptions) =>
      sendRequest({
        fetchResponse: (signal) =>
          client.POST('/translate', { body, parseAs, signal }),
        responseSchema: translationResponseSchema,
        timeoutMs: ENGINE_TIMEOUT_MS,
        signal: requestOptions?.signal,
      }),

    verifyOrder: (orderId) =>
      sendRequest({
        fetchResponse: (signal) =>
          client.POST('/entitlement/verify', {
            body: { orderId },
            parseAs,
            signal,
          }),
        responseSchema: verificationResponseSchema,
        timeoutMs: DEFAULT_TIMEOUT_MS,
      }),

    getDictionaryVersion: () =>
      sendRequest({
        fetchResponse: (signal) =>
          client.GET('/dict/version', { parseAs, signal }),
        responseSchema: dictionaryManifestSchema,
        timeoutMs: DEFAULT_TIMEOUT_MS,
      }),

    getDictionaryDownloadUrl: () =>
      baseUrl + ('/dict/download' satisfies keyof paths),
  }
}
