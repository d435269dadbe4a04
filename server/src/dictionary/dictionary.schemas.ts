import { z } from 'zod'

export const dictionaryManifestSchema = z
  .object({
    version: z.int().positive().describe('Increases with each data release.'),
    formatVersion: z.int().nonnegative(),
    sizeBytes: z.int().positive(),
    sha256: z.string().regex(/^[0-9a-f]{64}$/),
  })
  .meta({ id: 'DictionaryManifest' })

export type DictionaryManifest = z.infer<typeof dictionaryManifestSchema>
