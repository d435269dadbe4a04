import type { ZodType } from 'zod'

import { createFailure, createSuccess, type Result } from '../result'

export type ApiErrorCode =
  | 'unreachable'
  | 'timeout'
  | 'aborted'
  | 'rateLimited'
  | 'refused'
  | 'unavailable'
  | 'invalidResponse'

export type ApiResult<Value> = Result<Value, ApiErrorCode>

type TextResponse = {
  data?: string
  response: { ok: boolean; status: number }
}

type ApiRequest<Value> = {
  fetchResponse: (signal: AbortSignal) => Promise<TextResponse>
  responseSchema: ZodType<Value>
  timeoutMs: number
  signal?: AbortSignal
}

function getErrorCode(status: number): ApiErrorCode {
  if (status === 429) return 'rateLimited'
  if (status === 408 || status === 504) return 'timeout'
  return status >= 500 ? 'unavailable' : 'refused'
}

function parseResponse<Value>(
  { data = '', response }: TextResponse,
  responseSchema: ZodType<Value>,
): ApiResult<Value> {
  if (!response.ok) return createFailure(getErrorCode(response.status))
  try {
    return createSuccess(responseSchema.parse(JSON.parse(data)))
  } catch {
    return createFailure('invalidResponse')
  }
}

/** Never rejects. `timeoutMs` covers the response body as well as its headers. */
export function sendRequest<Value>({
  fetchResponse,
  responseSchema,
  timeoutMs,
  signal,
}: ApiRequest<Value>): Promise<ApiResult<Value>> {
  if (signal?.aborted) return Promise.resolve(createFailure('aborted'))

  return new Promise((resolve) => {
    const controller = new AbortController()
    const timer = setTimeout(() => cancelRequest('timeout'), timeoutMs)
    const handleAbort = (): void => cancelRequest('aborted')

    function finishRequest(result: ApiResult<Value>): void {
      clearTimeout(timer)
      signal?.removeEventListener('abort', handleAbort)
      resolve(result)
    }

    function cancelRequest(errorCode: ApiErrorCode): void {
      finishRequest(createFailure(errorCode))
      controller.abort()
    }

    signal?.addEventListener('abort', handleAbort)
    fetchResponse(controller.signal).then(
      (response) => finishRequest(parseResponse(response, responseSchema)),
      () => finishRequest(createFailure('unreachable')),
    )
  })
}
