import { Inject, Injectable } from '@nestjs/common'
import type { Statement } from 'better-sqlite3'

import { ENVIRONMENT } from '../config/config.module.js'
import type { Environment } from '../config/environment.js'
import { DatabaseService } from '../database/database.service.js'

/** Evicts in insertion order, so that a cache hit needs no write. */
@Injectable()
export class TranslationCacheRepository {
  private readonly maxRowCount: number
  private readonly selectStatement: Statement<[string], { text: string }>
  private readonly insertStatement: Statement<[string, string]>
  private readonly evictStatement: Statement<[number]>

  constructor(
    @Inject(ENVIRONMENT) environment: Environment,
    private readonly database: DatabaseService,
  ) {
    this.maxRowCount = environment.TRANSLATION_CACHE_MAX_ROWS
    this.selectStatement = database.connection.prepare(
      'SELECT translated_text AS text FROM translation_cache WHERE cache_key = ?',
    )
    this.insertStatement = database.connection.prepare(
      `INSERT INTO translation_cache (cache_key, translated_text) VALUES (?, ?)
       ON CONFLICT (cache_key) DO NOTHING`,
    )
    this.evictStatement = database.connection.prepare(
      `DELETE FROM translation_cache
       WHERE id <= (SELECT max(id) FROM translation_cache) - ?`,
    )
  }

  findTranslation(cacheKey: string): string | undefined {
    return this.selectStatement.get(cacheKey)?.text
  }

  saveTranslation(cacheKey: string, translatedText: string): void {
    this.database.connection.transaction(() => {
      this.insertStatement.run(cacheKey, translatedText)
      this.evictStatement.run(this.maxRowCount)
    })()
  }
}
