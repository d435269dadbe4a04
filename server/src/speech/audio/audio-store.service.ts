import { randomBytes } from 'node:crypto'
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises'
import { join, resolve } from 'node:path'

import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationShutdown,
  type OnModuleInit,
  ServiceUnavailableException,
} from '@nestjs/common'
import PQueue from 'p-queue'

import { ENVIRONMENT } from '../../config/config.module.js'
import type { Environment } from '../../config/environment.js'

const AUDIO_TTL_MS = 10 * 60 * 1000
const FILE_NAME_PATTERN = /^[0-9a-f]{32}\.wav$/

interface AudioFile {
  sizeBytes: number
  expiryTimer: NodeJS.Timeout
}

/** Keeps synthesized audio on disk for a limited time and total size. */
@Injectable()
export class AudioStoreService implements OnModuleInit, OnApplicationShutdown {
  readonly directory: string
  private readonly logger = new Logger(AudioStoreService.name)
  private readonly maxTotalBytes: number
  /** Oldest first. */
  private readonly files = new Map<string, AudioFile>()
  /** Concurrent writes would each count the same free space. */
  private readonly writeQueue = new PQueue({ concurrency: 1 })
  private totalBytes = 0

  constructor(@Inject(ENVIRONMENT) environment: Environment) {
    this.directory = resolve(
      environment.AUDIO_DIRECTORY ?? `${environment.DATABASE_PATH}-audio`,
    )
    this.maxTotalBytes = environment.AUDIO_MAX_MEGABYTES * 1024 * 1024
  }

  async onModuleInit(): Promise<void> {
    await mkdir(this.directory, { recursive: true, mode: 0o700 })
    const fileNames = await readdir(this.directory)
    await this.deleteFiles(
      fileNames.filter((fileName) => FILE_NAME_PATTERN.test(fileName)),
    )
  }

  async onApplicationShutdown(): Promise<void> {
    await this.writeQueue.onIdle()
    await this.deleteFiles([...this.files.keys()])
  }

  hasFile(fileName: string): boolean {
    return this.files.has(fileName)
  }

  /** Returns a random file name. Evicts the oldest files to make room. */
  async saveFile(wav: Buffer): Promise<string> {
    if (wav.length > this.maxTotalBytes) {
      throw new ServiceUnavailableException(
        `Audio of ${wav.length} bytes exceeds the storage limit of ${this.maxTotalBytes} bytes`,
      )
    }
    return this.writeQueue.add(async () => {
      for (const oldestFileName of this.files.keys()) {
        if (this.totalBytes + wav.length <= this.maxTotalBytes) break
        await this.deleteFile(oldestFileName)
      }
      return this.createFile(wav)
    })
  }

  private async createFile(wav: Buffer): Promise<string> {
    const fileName = `${randomBytes(16).toString('hex')}.wav`
    // Registered before the write, so that a partly written file expires too.
    this.files.set(fileName, {
      sizeBytes: wav.length,
      expiryTimer: setTimeout(
        () => void this.deleteFile(fileName),
        AUDIO_TTL_MS,
      ),
    })
    this.totalBytes += wav.length
    await writeFile(join(this.directory, fileName), wav, { mode: 0o600 })
    return fileName
  }

  private async deleteFiles(fileNames: string[]): Promise<void> {
    await Promise.all(fileNames.map((fileName) => this.deleteFile(fileName)))
  }

  private async deleteFile(fileName: string): Promise<void> {
    const file = this.files.get(fileName)
    if (file) {
      clearTimeout(file.expiryTimer)
      this.files.delete(fileName)
      this.totalBytes -= file.sizeBytes
    }
    try {
      await rm(join(this.directory, fileName), { force: true })
    } catch (error) {
      this.logger.error(`Cannot delete an audio file: ${String(error)}`)
    }
  }
}
