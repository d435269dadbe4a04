import { type ApiClient, createApiClient } from '@/core/api/api-client'
import { isSameOrigin } from '@/core/browser/address'
import { createFailure } from '@/core/result'
import { SPEECH_TIMEOUT_MS } from '@/core/speech/timeout'

import type { TabServices } from '../protocol/background-api'

/** Below every engine's limit on the number of function arguments. */
const ENCODING_CHUNK_LENGTH = 32_768

export type ServerApi = Pick<
  ApiClient,
  'translateDefinition' | 'synthesizeSpeech'
> &
  Pick<TabServices, 'downloadAudio'>

const UNCONFIGURED_API: ServerApi = {
  translateDefinition: async () => createFailure('unavailable'),
  synthesizeSpeech: async () => createFailure('unavailable'),
  downloadAudio: () => Promise.reject(new Error('This build has no apiUrl')),
}

function encodeBase64(bytes: Uint8Array): string {
  let binary = ''
  for (let index = 0; index < bytes.length; index += ENCODING_CHUNK_LENGTH) {
    const chunk = bytes.subarray(index, index + ENCODING_CHUNK_LENGTH)
    binary += String.fromCharCode(...chunk)
  }
  return btoa(binary)
}

export function createServerApi(apiUrl: string | null): ServerApi {
  if (apiUrl === null) return UNCONFIGURED_API

  // The extension has permission for every host, so a reply or a redirect must
  // not be able to send it to another one.
  const fetchFromApi = async (request: Request): Promise<Response> => {
    if (!isSameOrigin(apiUrl, request.url)) {
      throw new Error(
        `Refused ${request.url}: expected the origin of ${apiUrl}`,
      )
    }
    return fetch(request, {
      redirect: 'error',
      credentials: 'omit',
      cache: 'no-store',
    })
  }

  return {
    ...createApiClient({ baseUrl: apiUrl, fetch: fetchFromApi }),
    async downloadAudio(audioUrl) {
      const signal = AbortSignal.timeout(SPEECH_TIMEOUT_MS)
      const response = await fetchFromApi(new Request(audioUrl, { signal }))
      if (!response.ok) {
        throw new Error(`Audio download failed with status ${response.status}`)
      }
      return encodeBase64(new Uint8Array(await response.arrayBuffer()))
    },
  }
}
