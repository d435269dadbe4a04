import { z } from 'zod'

/** The app abandons a request after 15 s; the rest is left for the network. */
const MAX_TIMEOUT_MS = 14_000

const positiveIntegerSchema = z.coerce.number().int().positive()
const timeoutSchema = positiveIntegerSchema.max(MAX_TIMEOUT_MS).default(13_000)

// OpenAI clients conventionally include /v1 in the base URL, so accept both.
const baseUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform((url) => url.replace(/(\/v1)?\/*$/, ''))
  .optional()

const proxyAddressSchema = z.union(
  [
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
  ],
  'Expected an IP address, a CIDR range, loopback, linklocal or uniquelocal',
)

const environmentSchema = z
  .object({
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TRUSTED_PROXIES: z
      .string()
      .transform((addresses) => addresses.split(/\s*,\s*/))
      .pipe(z.array(proxyAddressSchema))
      .default([]),
    DATABASE_PATH: z.string().default('var/diandu.sqlite'),
    DICTIONARY_DIRECTORY: z.string().optional(),

    AUDIO_DIRECTORY: z.string().optional(),
    AUDIO_MAX_MEGABYTES: positiveIntegerSchema.default(1024),
    SPEECH_TIMEOUT_MS: timeoutSchema,
    SPEECH_MAX_QUEUE_LENGTH: positiveIntegerSchema.default(16),
    KOKORO_BASE_URL: baseUrlSchema,
    KOKORO_API_KEY: z.string().optional(),
    KOKORO_VOICE: z.string().default('zf_xiaobei'),
    KOKORO_CONCURRENCY: positiveIntegerSchema.default(2),
    QWEN3_BASE_URL: baseUrlSchema,
    QWEN3_API_KEY: z.string().optional(),
    QWEN3_VOICE: z.string().default('vivian'),
    QWEN3_WORD_TIMESTAMPS: z.stringbool().default(false),
    QWEN3_CONCURRENCY: positiveIntegerSchema.default(4),

    TRANSLATION_BASE_URL: baseUrlSchema,
    TRANSLATION_API_KEY: z.string().optional(),
    TRANSLATION_MODEL: z.string().optional(),
    TRANSLATION_TIMEOUT_MS: timeoutSchema,
    TRANSLATION_CONCURRENCY: positiveIntegerSchema.default(8),
    TRANSLATION_MAX_QUEUE_LENGTH: positiveIntegerSchema.default(128),
    TRANSLATION_CACHE_MAX_ROWS: positiveIntegerSchema.default(500_000),

    RATE_LIMIT_VERIFY: positiveIntegerSchema.default(10),
    RATE_LIMIT_DOWNLOAD: positiveIntegerSchema.default(30),
    RATE_LIMIT_TTS: positiveIntegerSchema.default(600),
    RATE_LIMIT_TRANSLATE: positiveIntegerSchema.default(6000),
    RATE_LIMIT_DEFAULT: positiveIntegerSchema.default(3000),
  })
  .refine(
    (environment) =>
      !environment.TRANSLATION_BASE_URL || environment.TRANSLATION_MODEL,
    {
      path: ['TRANSLATION_MODEL'],
      error: 'Required when TRANSLATION_BASE_URL is set',
    },
  )

export type Environment = z.infer<typeof environmentSchema>

/** Validates the variables. A blank variable counts as unset. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const trimmedEntries = Object.entries(variables).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ])
  const result = environmentSchema.safeParse(Object.fromEntries(trimmedEntries))
  if (!result.success) {
    throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`)
  }
  return result.data
}
