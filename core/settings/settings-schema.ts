import * as z from 'zod'

import { INTERFACE_LANGUAGES, NATIVE_LANGUAGES } from './languages'

/** Each field has its own `catch`, so an invalid value resets only itself. */
export const settingsSchema = z.object({
  hskScheme: z.enum(['new', 'old']).catch('new'),
  targetLevel: z.int().min(1).max(7).catch(3),

  pinyinOn: z.boolean().catch(false),
  zhuyinOn: z.boolean().catch(false),
  colorMode: z.enum(['tone', 'hsk', 'off']).catch('off'),
  /** The mode that the toolbar's Colors toggle turns back on. */
  lastColorMode: z.enum(['tone', 'hsk']).catch('hsk'),
  underlineOn: z.boolean().catch(false),
  /** Limits Pinyin and colors to words above the target level. */
  aboveLevelOnly: z.boolean().catch(false),
  script: z.enum(['simp', 'trad', 'tradHK', 'tradTW']).catch('simp'),
  scriptConversionOn: z.boolean().catch(false),
  autoSave: z.boolean().catch(true),

  defMode: z.enum(['en', 'native', 'both']).catch('en'),
  nativeLang: z.enum(NATIVE_LANGUAGES).catch('en'),

  ttsEngine: z.enum(['kokoro', 'qwen3']).catch('kokoro'),
  ttsSpeed: z.number().min(0.5).max(2).catch(1),
  speechNoticeAccepted: z.boolean().catch(false),

  uiLang: z.enum(INTERFACE_LANGUAGES).catch('en'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  onboardingCompleted: z.boolean().catch(false),

  readerFontSize: z.int().min(16).max(36).catch(22),
  readerLineSpacing: z.enum(['compact', 'normal', 'relaxed']).catch('normal'),
  readerTypeface: z.enum(['serif', 'sans']).catch('serif'),

  exportFields: z
    .array(
      z.enum([
        'pinyin',
        'definition',
        'translation',
        'examples',
        'contextSentence',
      ]),
    )
    .catch(['pinyin', 'definition', 'examples']),
  exportLayout: z.enum(['columns', 'frontBack']).catch('columns'),
})

export type Settings = z.infer<typeof settingsSchema>
export type SettingName = keyof Settings
export type HskScheme = Settings['hskScheme']
export type ChineseScript = Settings['script']

export const SETTING_NAMES: SettingName[] = settingsSchema.keyof().options
export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({})
