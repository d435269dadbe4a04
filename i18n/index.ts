// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js'
import '@formatjs/intl-pluralrules/locale-data/en.js'

import { createInstance } from 'i18next'

import { english } from './english'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english }
  }
}

export const i18n = createInstance()

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // The strings are rendered as text, never as HTML.
  interpolation: { escapeValue: false },
})
