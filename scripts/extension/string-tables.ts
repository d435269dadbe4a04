import type { InterfaceLanguage } from '@/core/settings/languages'
import type { StringTable } from '@/extension/protocol/background-api'
import { flattenTable } from '@/i18n/flatten-table'
import { STRING_TABLES } from '@/i18n/string-tables'

/** Where a browser's `_locales` directories differ from the language tag. */
const MANIFEST_LOCALES: Partial<Record<InterfaceLanguage, string[]>> = {
  'zh-Hans': ['zh_CN'],
  'zh-Hant': ['zh_TW', 'zh_HK'],
  pt: ['pt_BR', 'pt_PT'],
}

export function getManifestLocales(language: InterfaceLanguage): string[] {
  return MANIFEST_LOCALES[language] ?? [language]
}

export function getStringTable(language: InterfaceLanguage): StringTable {
  return flattenTable(STRING_TABLES[language])
}
