import * as z from 'zod'

import { isWebUrl, removeFragment } from './address'

const webUrlSchema = z.string().refine(isWebUrl)

/** Identifies a page of the history, without its content. */
export const pageReferenceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('web'), url: webUrlSchema }),
  z.object({ kind: z.literal('story'), storyId: z.string() }),
  z.object({
    kind: z.literal('text'),
    textId: z.string(),
    characterCount: z.int().nonnegative(),
  }),
])

/** Reader view of the page at `url`. The page can have forged `html`. */
export const articleSourceSchema = z.object({
  kind: z.literal('article'),
  url: webUrlSchema,
  title: z.string(),
  language: z.string().nullable(),
  html: z.string(),
})

export type PageReference = z.infer<typeof pageReferenceSchema>

/** A page that the app generates from its own template. */
export type ReadingSource =
  | { kind: 'story'; storyId: string }
  | { kind: 'text'; textId: string; characterCount: number; text: string }
  | z.infer<typeof articleSourceSchema>

/** What the Browser tab can show. */
export type PageSource =
  | { kind: 'start' }
  | {
      kind: 'web'
      url: string
      /** Set for a page that is reopened, and not for a link or a typed address. */
      restoresScroll?: boolean
    }
  | ReadingSource

export type DocumentSource = Exclude<PageSource, { kind: 'start' }>

export function isReadingSource(source: PageSource): source is ReadingSource {
  return source.kind !== 'start' && source.kind !== 'web'
}

/** The history lists an article as the web page that it came from. */
export function getPageReference(source: DocumentSource): PageReference {
  if (source.kind === 'story') return source
  if (source.kind !== 'text') return { kind: 'web', url: source.url }
  const { kind, textId, characterCount } = source
  return { kind, textId, characterCount }
}

export function getPageId(page: PageReference): string {
  if (page.kind === 'web') return removeFragment(page.url)
  return page.kind === 'story' ? `story:${page.storyId}` : `text:${page.textId}`
}
