import { Controller, Get, Header, Res } from '@nestjs/common'
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger'
import type { Response } from 'express'

import { ApiErrorResponses } from '../common/error-response.js'
import { RateLimit } from '../common/rate-limit.js'
import {
  type DictionaryManifest,
  dictionaryManifestSchema,
} from './dictionary.schemas.js'
import { DictionaryService } from './dictionary.service.js'
import { DICTIONARY_FILE_NAME } from './dictionary-release.js'

@Controller('dict')
export class DictionaryController {
  constructor(private readonly dictionaryService: DictionaryService) {}

  @Get('version')
  @Header('Cache-Control', 'no-store')
  @ApiOperation({ summary: 'Describe the published dictionary' })
  @ApiOkResponse({ standardSchema: dictionaryManifestSchema })
  @ApiErrorResponses(429, 503)
  async getDictionaryVersion(): Promise<DictionaryManifest> {
    const { manifest } = await this.dictionaryService.getRelease()
    return manifest
  }

  @Get('download')
  @RateLimit('RATE_LIMIT_DOWNLOAD')
  @ApiOperation({ summary: 'Download the published dictionary' })
  @ApiOkResponse({
    content: {
      'application/octet-stream': {
        schema: { type: 'string', format: 'binary' },
      },
    },
  })
  @ApiErrorResponses(429, 503)
  async downloadDictionary(@Res() response: Response): Promise<void> {
    const { manifest, bytes } = await this.dictionaryService.getRelease()
    response
      .attachment(DICTIONARY_FILE_NAME)
      .type('application/octet-stream')
      .set({ 'Cache-Control': 'no-cache', ETag: `"${manifest.sha256}"` })
      .send(bytes)
  }
}
