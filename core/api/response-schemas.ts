import * as z from 'zod'

export const speechResponseSchema = z.object({
  // A path, so that the audio can only come from the configured server.
  audioUrl: z.string().startsWith('/'),
  // Timings are optional: without them, the caller estimates its own.
  tokens: z
    .array(z.object({ text: z.string(), start: z.number(), end: z.number() }))
    .default([]),
})

export const translationResponseSchema = z.object({ text: z.string().min(1) })

export const verificationResponseSchema = z.object({ active: z.boolean() })

export const dictionaryManifestSchema = z.object({
  version: z.int().positive(),
  formatVersion: z.int(),
  sizeBytes: z.int().positive(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
})
