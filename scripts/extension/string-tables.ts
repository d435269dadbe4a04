import type { InterfaceLanguage } from '@/core/settings/languages'
import type { StringTable } from '@/extension/protocol/background-api'
import { i18n } from '@/i18n'

type NestedTable = { [key: string]: string | NestedTable }

/** Where a browser's `_locales` directories differ from the language tag. */
const MANIFEST_LOCALES: Partial<Record<InterfaceLanguage, string[]>> = {
  'zh-Hans': ['zh_CN'],
  'zh-Hant': ['zh_TW', 'zh_HK'],
  pt: ['pt_BR', 'pt_PT'],
}

export function getManifestLocales(language: InterfaceLanguage): string[] {
  return MANIFEST_LOCALES[language] ?? [language]
}

function flattenTable(
  table: NestedTable = {},
  prefix = '',
): [string, string][] {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTable(value, `${prefix}${key}.`),
  )
}

/** The app's strings in `language`, with English for any that it lacks. */
export async function loadStringTable(
  language: InterfaceLanguage,
): Promise<StringTable> {
  await i18n.changeLanguage(language)
  return Object.fromEntries(
    ['en', language].flatMap((tableLanguage) =>
      flattenTable(i18n.getResourceBundle(tableLanguage, 'translation')),
    ),
  )
}
