import { z } from 'zod'

import { parseJson } from '../common/parse-json.js'
import { EngineFailedException } from './upstream.exceptions.js'

/** Almost three minutes of audio, where one call returns one sentence. */
const MAX_RESPONSE_BYTES = 8 * 1024 * 1024

export interface UpstreamEndpoint {
  engineName: string
  url: string
  apiKey?: string
}

export interface UpstreamResponse {
  headers: Headers
  body: Buffer
}

// An engine's error message may quote its input, so only the type is read.
const typedErrorSchema = z.object({ type: z.string().regex(/^\w{1,64}$/) })
const errorTypeSchema = z.union([
  z.object({ error: typedErrorSchema }).transform(({ error }) => error.type),
  z.object({ detail: typedErrorSchema }).transform(({ detail }) => detail.type),
  z
    .object({ detail: z.array(typedErrorSchema) })
    .transform(({ detail }) => detail[0]?.type),
])

const networkErrorSchema = z.object({ cause: z.object({ code: z.string() }) })

async function readBody(
  response: Response,
  engineName: string,
): Promise<Buffer> {
  const chunks: Uint8Array[] = []
  let byteCount = 0
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new EngineFailedException(
        engineName,
        `response exceeds ${MAX_RESPONSE_BYTES} bytes`,
      )
    }
    chunks.push(chunk)
  }
  return Buffer.concat(chunks)
}

/** Throws `EngineFailedException` unless a complete 2xx response arrives. */
export async function postJson(
  { engineName, url, apiKey }: UpstreamEndpoint,
  requestBody: object,
  signal: AbortSignal,
): Promise<UpstreamResponse> {
  const headers = new Headers({ 'Content-Type': 'application/json' })
  if (apiKey) headers.set('Authorization', `Bearer ${apiKey}`)
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body: JSON.stringify(requestBody),
      // The text must reach no address but the configured one.
      redirect: 'manual',
      signal,
    })
    const body = await readBody(response, engineName)
    if (response.ok) return { headers: response.headers, body }
    const errorType = parseJson(body.toString(), errorTypeSchema)
    throw new EngineFailedException(
      engineName,
      `status ${response.status} (${errorType ?? 'unknown type'})`,
    )
  } catch (error) {
    if (error instanceof EngineFailedException) throw error
    const errorCode = networkErrorSchema.safeParse(error).data?.cause.code
    throw new EngineFailedException(
      engineName,
      `connection error (${errorCode ?? 'unknown code'})`,
    )
  }
}
