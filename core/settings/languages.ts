export const INTERFACE_LANGUAGES = [
  'en',
  'zh-Hans',
  'zh-Hant',
  'es',
  'fr',
  'de',
  'pt',
  'it',
  'ru',
  'ja',
  'ko',
  'vi',
  'th',
  'id',
] as const

export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number]
