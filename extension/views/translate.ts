// i18next is too large for a bundle that every page loads. This implements the
// part of its template syntax that the string tables use.
import type { TFunction } from 'i18next'

import type { StringTable } from '../protocol/background-api'

type Values = Record<string, string | number>

/** `{{name}}`, `{{name, number}}` or `{{name, number(option: value; ...)}}`. */
const PLACEHOLDER_PATTERN = /{{(\w+)(, *number(?:\((.*?)\))?)?}}/g

function parseNumberOptions(source = ''): Intl.NumberFormatOptions {
  const options = [...source.matchAll(/(\w+): *([\w-]+)/g)]
  return Object.fromEntries(options.map(([, name, value]) => [name, value]))
}

export function createTranslate(
  language: string,
  strings: StringTable,
): TFunction {
  const pluralRules = new Intl.PluralRules(language)

  function findTemplate(key: string, { count }: Values): string {
    const category = typeof count === 'number' && pluralRules.select(count)
    return (
      strings[`${key}_${category}`] ??
      strings[key] ??
      strings[`${key}_other`] ??
      key
    )
  }

  function translate(key: string, values: Values = {}): string {
    return findTemplate(key, values).replace(
      PLACEHOLDER_PATTERN,
      (_, name: string, numberFormat?: string, options?: string) =>
        numberFormat
          ? Number(values[name]).toLocaleString(
              language,
              parseNumberOptions(options),
            )
          : String(values[name]),
    )
  }

  // The app's type checks the keys, and lets the views call its formatters.
  return translate as TFunction
}
