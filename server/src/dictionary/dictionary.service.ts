import {
  Inject,
  Injectable,
  Logger,
  ServiceUnavailableException,
} from '@nestjs/common'

import { getErrorMessage } from '../common/error-message.js'
import { ENVIRONMENT } from '../config/config.module.js'
import type { Environment } from '../config/environment.js'
import {
  type DictionaryRelease,
  readRelease,
  readReleaseFingerprint,
} from './dictionary-release.js'

/**
 * Serves a verified copy from memory, so that files being overwritten on disk
 * never reach a client. The copy is replaced once the new files agree.
 */
@Injectable()
export class DictionaryService {
  private readonly logger = new Logger(DictionaryService.name)
  private fingerprint?: string
  private release?: Promise<DictionaryRelease | undefined>

  constructor(@Inject(ENVIRONMENT) private readonly environment: Environment) {}

  async getRelease(): Promise<DictionaryRelease> {
    const release = await this.findRelease()
    if (!release) {
      throw new ServiceUnavailableException('No dictionary is published')
    }
    return release
  }

  private async findRelease(): Promise<DictionaryRelease | undefined> {
    const directory = this.environment.DICTIONARY_DIRECTORY
    if (!directory) return undefined
    const fingerprint = await readReleaseFingerprint(directory)
    if (!fingerprint) return undefined

    if (fingerprint !== this.fingerprint) {
      const previousRelease = this.release
      this.fingerprint = fingerprint
      this.release = readRelease(directory).catch((error: unknown) => {
        this.logger.warn(`Dictionary not loaded. ${getErrorMessage(error)}`)
        return previousRelease
      })
    }
    return this.release
  }
}
