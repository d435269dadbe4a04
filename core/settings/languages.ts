import type { TranslationLanguage } from '../api/api-client'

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
type NativeLanguage = 'en' | TranslationLanguage

/** Each definition language's own name. English needs no translation. */
const NATIVE_LANGUAGE_NAMES: Record<NativeLanguage, string> = {
  en: 'English',
  ar: 'العربية',
  bg: 'Български',
  bn: 'বাংলা',
  cs: 'Čeština',
  da: 'Dansk',
  de: 'Deutsch',
  el: 'Ελληνικά',
  es: 'Español',
  fa: 'فارسی',
  fi: 'Suomi',
  fil: 'Filipino',
  fr: 'Français',
  he: 'עברית',
  hi: 'हिन्दी',
  hr: 'Hrvatski',
  hu: 'Magyar',
  id: 'Bahasa Indonesia',
  it: 'Italiano',
  ja: '日本語',
  kk: 'Қазақша',
  km: 'ខ្មែរ',
  ko: '한국어',
  lo: 'ລາວ',
  mn: 'Монгол',
  ms: 'Bahasa Melayu',
  my: 'မြန်မာ',
  nb: 'Norsk bokmål',
  ne: 'नेपाली',
  nl: 'Nederlands',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
  ru: 'Русский',
  sk: 'Slovenčina',
  sr: 'Српски',
  sv: 'Svenska',
  sw: 'Kiswahili',
  ta: 'தமிழ்',
  th: 'ไทย',
  tr: 'Türkçe',
  uk: 'Українська',
  ur: 'اردو',
  uz: 'Oʻzbekcha',
  vi: 'Tiếng Việt',
}

export const NATIVE_LANGUAGES = Object.keys(
  NATIVE_LANGUAGE_NAMES,
) as NativeLanguage[]

export type Language = NativeLanguage | InterfaceLanguage

/** Each language's own name. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  ...NATIVE_LANGUAGE_NAMES,
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
}

const RIGHT_TO_LEFT_LANGUAGES: NativeLanguage[] = ['ar', 'fa', 'he', 'ur']

export function getTextDirection(language: NativeLanguage): 'ltr' | 'rtl' {
  return RIGHT_TO_LEFT_LANGUAGES.includes(language) ? 'rtl' : 'ltr'
}
