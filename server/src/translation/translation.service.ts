import { hash } from 'node:crypto'

import { Inject, Injectable } from '@nestjs/common'

import { ENVIRONMENT } from '../config/config.module.js'
import type { Environment } from '../config/environment.js'
import { EngineNotConfiguredException } from '../upstream/upstream.exceptions.js'
import { UpstreamQueue } from '../upstream/upstream-queue.js'
import type { TranslationRequest } from './translation.schemas.js'
import { TranslationCacheRepository } from './translation-cache.repository.js'
import {
  TRANSLATION_ENGINE_NAME,
  TRANSLATION_PROVIDER,
  type TranslationProvider,
} from './translation-provider.js'

/**
 * Covers all input. With `entryId` and `lang` alone, one client could store
 * the translation of any text under an entry that other clients read.
 */
function createCacheKey(request: TranslationRequest, model?: string): string {
  const { entryId, lang, text, headword } = request
  return hash('sha256', JSON.stringify([model, entryId, lang, text, headword]))
}

@Injectable()
export class TranslationService {
  private readonly queue: UpstreamQueue
  private readonly inFlightTranslations = new Map<string, Promise<string>>()

  constructor(
    @Inject(ENVIRONMENT) private readonly environment: Environment,
    @Inject(TRANSLATION_PROVIDER)
    private readonly provider: TranslationProvider | null,
    private readonly cache: TranslationCacheRepository,
  ) {
    this.queue = new UpstreamQueue({
      engineName: TRANSLATION_ENGINE_NAME,
      concurrency: environment.TRANSLATION_CONCURRENCY,
      maxQueueLength: environment.TRANSLATION_MAX_QUEUE_LENGTH,
      timeoutMs: environment.TRANSLATION_TIMEOUT_MS,
    })
  }

  async translateDefinition(request: TranslationRequest): Promise<string> {
    if (!this.provider) {
      throw new EngineNotConfiguredException(TRANSLATION_ENGINE_NAME)
    }
    const cacheKey = createCacheKey(request, this.environment.TRANSLATION_MODEL)
    const existingTranslation =
      this.cache.findTranslation(cacheKey) ??
      this.inFlightTranslations.get(cacheKey)
    if (existingTranslation !== undefined) return existingTranslation

    const translation = this.fetchTranslation(
      this.provider,
      request,
      cacheKey,
    ).finally(() => this.inFlightTranslations.delete(cacheKey))
    this.inFlightTranslations.set(cacheKey, translation)
    return translation
  }

  /** Continues after a disconnect, since other clients may share the result. */
  private async fetchTranslation(
    provider: TranslationProvider,
    request: TranslationRequest,
    cacheKey: string,
  ): Promise<string> {
    const translatedText = await this.queue.runTask((signal) =>
      provider.translateDefinition(request, signal),
    )
    this.cache.saveTranslation(cacheKey, translatedText)
    return translatedText
  }
}
