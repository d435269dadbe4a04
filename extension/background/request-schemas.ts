import * as z from 'zod'

import {
  MAX_ANNOTATION_BATCH_LENGTH,
  MAX_CONTENT_LENGTH,
  MAX_CONTEXT_SENTENCE_LENGTH,
  MAX_LOOKUP_TEXT_LENGTH,
  MAX_URL_LENGTH,
} from '@/core/protocol/limits'
import {
  INTERFACE_LANGUAGES,
  NATIVE_LANGUAGES,
} from '@/core/settings/languages'
import { settingsSchema } from '@/core/settings/settings-schema'

import type { BackgroundApi, MethodName } from '../protocol/background-api'

const MAX_WORDS_PER_SAVE = 1_000

const entryId = z.int()
const offset = z.int().nonnegative()
const range = z.object({ startOffset: offset, endOffset: offset })
const lookupText = z.string().max(MAX_LOOKUP_TEXT_LENGTH)
const pageText = z.string().max(MAX_CONTENT_LENGTH)
// Aligning a sentence to code points can add one code unit at each end.
const contextSentence = z
  .string()
  .max(MAX_CONTEXT_SENTENCE_LENGTH + 2)
  .nullable()
const webUrl = z
  .string()
  .max(MAX_URL_LENGTH)
  .regex(/^https?:\/\//)
  .nullable()

const lookupQuery = range.extend({
  gesture: z.enum(['tap', 'selection']),
  text: lookupText,
})

const popupMatch = range.extend({
  text: lookupText,
  entryId: entryId.nullable(),
  converted: z
    .object({ displayText: lookupText, pinyin: z.string() })
    .optional(),
})

const wordForms = z.object({
  simplified: z.string().min(1),
  traditional: z.string().min(1),
  pinyin: z.string(),
})

const dictWord = wordForms.extend({
  id: entryId,
  traditionalForms: z.array(z.string()),
  taiwanPinyin: z.string().nullable(),
  defs: z.array(z.string()),
  measureWords: z.array(wordForms),
  hskNew: z.int().nullable(),
  hskOld: z.int().nullable(),
  examples: z.array(
    range.extend({ zh: z.string(), pinyin: z.string(), en: z.string() }),
  ),
})

const wordSource = z.object({
  headword: lookupText.min(1),
  sourceUrl: webUrl,
  contextSentence,
})

const wordInput = wordSource.extend({
  word: dictWord,
  translation: z.object({ lang: z.string(), text: z.string() }).nullable(),
})

/** The settings that the extension has controls for, without their fallbacks. */
const { shape } = settingsSchema
const settingsPatch = z
  .strictObject({
    pinyinOn: shape.pinyinOn.unwrap(),
    colorMode: shape.colorMode.unwrap(),
    underlineOn: shape.underlineOn.unwrap(),
    script: shape.script.unwrap(),
    scriptConversionOn: shape.scriptConversionOn.unwrap(),
    ttsEngine: shape.ttsEngine.unwrap(),
    ttsSpeed: shape.ttsSpeed.unwrap(),
    speechNoticeAccepted: shape.speechNoticeAccepted.unwrap(),
  })
  .partial()

const speechRequest = z.object({
  text: pageText,
  engine: shape.ttsEngine.unwrap(),
  speed: shape.ttsSpeed.unwrap(),
})

const rect = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
})

const frameMessage = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('frameLookup'),
    lookupId: z.number(),
    query: lookupQuery,
    contextSentence,
    linkUrl: webUrl,
    position: z.object({ frameIndex: offset, rect }).nullable(),
  }),
  z.object({
    type: z.literal('frameHighlight'),
    lookupId: z.number(),
    range: range.nullable(),
  }),
  z.object({ type: z.literal('frameDismiss') }),
])

const ARGUMENT_SCHEMAS: {
  [Name in MethodName]: z.ZodType<Parameters<BackgroundApi[Name]>>
} = {
  preloadDictionary: z.tuple([]),
  lookUpText: z.tuple([lookupQuery]),
  lookUpWord: z.tuple([dictWord]),
  describeMatch: z.tuple([popupMatch]),
  translateWord: z.tuple([dictWord, z.enum(NATIVE_LANGUAGES).exclude(['en'])]),
  isAnnotationOn: z.tuple([]),
  annotateTexts: z.tuple([
    z
      .array(z.string())
      .refine((texts) => texts.join('').length <= MAX_ANNOTATION_BATCH_LENGTH),
  ]),
  findWordRanges: z.tuple([pageText]),
  buildPrestudy: z.tuple([pageText]),

  getWordStatus: z.tuple([entryId]),
  recordLookup: z.tuple([wordInput]),
  saveWords: z.tuple([
    z.array(wordInput).max(MAX_WORDS_PER_SAVE),
    z.object({ folderId: z.string().optional() }).optional(),
  ]),
  saveEntries: z.tuple([
    z.array(wordSource.extend({ entryId })).max(MAX_WORDS_PER_SAVE),
  ]),
  unsaveWord: z.tuple([entryId]),
  setKnown: z.tuple([
    entryId,
    z.object({ isKnown: z.boolean(), word: dictWord }),
  ]),
  createFolder: z.tuple([z.string(), z.array(z.string())]),

  getTabState: z.tuple([]),
  refreshPreferences: z.tuple([]),
  updateSettings: z.tuple([settingsPatch]),
  setSiteEnabled: z.tuple([z.object({ isEnabled: z.boolean() })]),
  getStrings: z.tuple([z.enum(INTERFACE_LANGUAGES)]),
  getStylesheet: z.tuple([]),
  injectScript: z.tuple([z.enum(['articleScript', 'viewsScript'])]),
  relayMessage: z.tuple([frameMessage]),
  synthesizeSpeech: z.tuple([speechRequest]),
  downloadAudio: z.tuple([z.string().max(MAX_URL_LENGTH)]),
}

const requestSchema = z.object({
  method: z.enum(Object.keys(ARGUMENT_SCHEMAS) as MethodName[]),
  args: z.array(z.unknown()),
  tabId: z.int().optional(),
})

/** Throws unless `message` is a valid call. */
export function parseRequest(message: unknown): z.infer<typeof requestSchema> {
  const { method, args, tabId } = requestSchema.parse(message)
  return { method, args: ARGUMENT_SCHEMAS[method].parse(args), tabId }
}
