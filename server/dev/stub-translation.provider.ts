import type { TranslationRequest } from '../src/translation/translation.schemas.js'
import type { TranslationProvider } from '../src/translation/translation-provider.js'

/** Prefixes the English text with the language code. */
export class StubTranslationProvider implements TranslationProvider {
  translateDefinition({ lang, text }: TranslationRequest): Promise<string> {
    return Promise.resolve(`[${lang}] ${text}`)
  }
}
