import { mkdirSync } from 'node:fs'
import { dirname, join } from 'node:path'

import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common'
import Database from 'better-sqlite3'

import { ENVIRONMENT } from '../config/config.module.js'
import type { Environment } from '../config/environment.js'
import { applyMigrations } from './migrations.js'

const MIGRATIONS_DIRECTORY = join(import.meta.dirname, '../../migrations')

@Injectable()
export class DatabaseService implements OnApplicationShutdown {
  readonly connection: Database.Database

  constructor(@Inject(ENVIRONMENT) environment: Environment) {
    mkdirSync(dirname(environment.DATABASE_PATH), { recursive: true })
    this.connection = new Database(environment.DATABASE_PATH)
    // WAL lets the orders command write while the server reads.
    this.connection.pragma('journal_mode = WAL')
    applyMigrations(this.connection, MIGRATIONS_DIRECTORY)
  }

  onApplicationShutdown(): void {
    this.connection.close()
  }
}
