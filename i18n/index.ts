import './plural-rules'

import { createInstance } from 'i18next'

import { STRING_TABLES } from './string-tables'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof STRING_TABLES.en }
  }
}

const resources = Object.fromEntries(
  Object.entries(STRING_TABLES).map(([language, translation]) => [
    language,
    { translation },
  ]),
)

export const i18n = createInstance()

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources,
  initAsync: false,
  // The strings are rendered as text, never as HTML.
  interpolation: { escapeValue: false },
})
