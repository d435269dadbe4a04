import type { TranslationRequest } from './translation.schemas.js'

export const TRANSLATION_ENGINE_NAME = 'translation'

export interface TranslationProvider {
  translateDefinition(
    request: TranslationRequest,
    signal: AbortSignal,
  ): Promise<string>
}

/** Resolves to null when no engine is configured. */
export const TRANSLATION_PROVIDER = Symbol('TRANSLATION_PROVIDER')
