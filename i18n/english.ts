import base from './locales/en.json'
import extension from './locales/parts/extension.json'
import home from './locales/parts/home.json'
import settings from './locales/parts/settings.json'
import speech from './locales/parts/speech.json'
import words from './locales/parts/words.json'

export const english = {
  ...base,
  ...words,
  ...settings,
  ...speech,
  ...home,
  ...extension,
}
