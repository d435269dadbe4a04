import type { RecordStorage } from '../storage/record-storage'
import { INTERFACE_LANGUAGES, NATIVE_LANGUAGES } from './languages'
import { createSettingWrites } from './settings-records'
import { DEFAULT_SETTINGS, type Settings } from './settings-schema'

/** Withdrawn and alternative ISO 639 codes, which Android still reports. */
const LANGUAGE_ALIASES = new Map([
  ['in', 'id'],
  ['iw', 'he'],
  ['nn', 'nb'],
  ['no', 'nb'],
  ['tl', 'fil'],
])

/** Without a `Hans` subtag, any of these implies Traditional characters. */
const TRADITIONAL_SUBTAGS = ['hant', 'hk', 'mo', 'tw', 'yue']

function getLanguageCode(languageTag: string): string {
  const subtags = languageTag.toLowerCase().split(/[-_]/)
  const [language] = subtags
  if (language !== 'zh' && language !== 'yue') {
    return LANGUAGE_ALIASES.get(language) ?? language
  }
  const isTraditional =
    !subtags.includes('hans') &&
    subtags.some((subtag) => TRADITIONAL_SUBTAGS.includes(subtag))
  return isTraditional ? 'zh-Hant' : 'zh-Hans'
}

function findLanguage<Language extends string>(
  languageTags: string[],
  supportedLanguages: readonly Language[],
): Language | undefined {
  return languageTags
    .map(getLanguageCode)
    .find((code): code is Language =>
      supportedLanguages.some((language) => language === code),
    )
}

/** For each setting, the first of `languageTags` that it supports. */
export function matchDeviceLanguages(
  languageTags: string[],
): Pick<Settings, 'nativeLang' | 'uiLang'> {
  const { nativeLang, uiLang } = DEFAULT_SETTINGS
  return {
    nativeLang: findLanguage(languageTags, NATIVE_LANGUAGES) ?? nativeLang,
    uiLang: findLanguage(languageTags, INTERFACE_LANGUAGES) ?? uiLang,
  }
}

/** Stores the device's languages, except where a language is already stored. */
export async function initializeLanguages(
  storage: RecordStorage,
  languageTags: string[],
): Promise<void> {
  const writes = createSettingWrites(matchDeviceLanguages(languageTags))
  const storedValues = await storage.readValues(writes.map(({ key }) => key))
  const newWrites = writes.filter((_, index) => storedValues[index] === null)
  if (newWrites.length > 0) await storage.applyChanges(newWrites)
}
