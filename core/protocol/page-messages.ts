import * as z from 'zod'

import {
  MAX_ANNOTATION_BATCH_LENGTH,
  MAX_CONTEXT_SENTENCE_LENGTH,
  MAX_LANGUAGE_TAG_LENGTH,
  MAX_LOOKUP_TEXT_LENGTH,
  MAX_PART_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_URL_LENGTH,
} from './limits'

const indexSchema = z.int().nonnegative()

/** The content script started in a new document and needs `configure`. */
const readySchema = z.object({ type: z.literal('ready') })

/**
 * A tap or a selection. `text` is the page's original, unconverted text around
 * it. For a tap, the offsets span the tapped character.
 */
const lookupSchema = z
  .object({
    type: z.literal('lookup'),
    requestId: indexSchema,
    gesture: z.enum(['tap', 'selection']),
    text: z.string().max(MAX_LOOKUP_TEXT_LENGTH),
    startOffset: indexSchema,
    endOffset: indexSchema,
    contextSentence: z.string().max(MAX_CONTEXT_SENTENCE_LENGTH),
    linkUrl: z
      .string()
      .max(MAX_URL_LENGTH)
      .regex(/^https?:\/\//)
      .nullable(),
  })
  .refine(
    ({ text, startOffset, endOffset }) =>
      startOffset < endOffset && endOffset <= text.length,
  )

/** A tap that hit no Chinese text. */
const dismissSchema = z.object({ type: z.literal('dismiss') })

const annotateSchema = z
  .object({
    type: z.literal('annotate'),
    requestId: indexSchema,
    texts: z.array(z.string()).max(MAX_ANNOTATION_BATCH_LENGTH),
  })
  .refine(({ texts }) => texts.join('').length <= MAX_ANNOTATION_BATCH_LENGTH)

/** One part of the reply to `extractContent`. Blocks end with a line feed. */
const contentSchema = z.object({
  type: z.literal('content'),
  requestId: indexSchema,
  text: z.string().max(MAX_PART_LENGTH),
  isLastPart: z.boolean(),
  /** The page has more than `MAX_CONTENT_LENGTH` characters. */
  isTruncated: z.boolean(),
  /** The offset in the whole content of the first character on screen. */
  firstVisibleOffset: indexSchema,
  /** The offset in the whole content of the last lookup, if it is inside. */
  lookupOffset: indexSchema.nullable(),
})

/**
 * One part of the reply to `extractArticle`. The joined `html` is sanitized,
 * but a page can forge it: show it under a policy that forbids scripts.
 */
const articleSchema = z.object({
  type: z.literal('article'),
  requestId: indexSchema,
  title: z.string().max(MAX_TITLE_LENGTH),
  /** The page's `lang` attribute. */
  language: z.string().max(MAX_LANGUAGE_TAG_LENGTH).nullable(),
  html: z.string().max(MAX_PART_LENGTH),
  isLastPart: z.boolean(),
})

const noArticleSchema = z.object({
  type: z.literal('noArticle'),
  requestId: indexSchema,
})

/** Scrolling stopped with this share of the page's text above the screen. */
const scrollSchema = z.object({
  type: z.literal('scroll'),
  ratio: z.number().min(0).max(1),
})

export const pageMessageSchema = z.discriminatedUnion('type', [
  readySchema,
  lookupSchema,
  dismissSchema,
  annotateSchema,
  contentSchema,
  articleSchema,
  noArticleSchema,
  scrollSchema,
])

/** A message from the content script to its host. Any page can forge one. */
export type PageMessage = z.infer<typeof pageMessageSchema>
export type LookupMessage = z.infer<typeof lookupSchema>
export type ContentMessage = z.infer<typeof contentSchema>
export type ArticleMessage = z.infer<typeof articleSchema>
