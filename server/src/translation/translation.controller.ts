import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common'
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger'

import { ApiErrorResponses } from '../common/error-response.js'
import { RateLimit } from '../common/rate-limit.js'
import {
  type TranslationRequest,
  translationRequestSchema,
  type TranslationResponse,
  translationResponseSchema,
} from './translation.schemas.js'
import { TranslationService } from './translation.service.js'

@Controller('translate')
export class TranslationController {
  constructor(private readonly translationService: TranslationService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @RateLimit('RATE_LIMIT_TRANSLATE')
  @ApiOperation({ summary: 'Translate an English definition' })
  @ApiOkResponse({ standardSchema: translationResponseSchema })
  @ApiErrorResponses(400, 413, 429, 502, 503, 504)
  async translateDefinition(
    @Body({ schema: translationRequestSchema }) request: TranslationRequest,
  ): Promise<TranslationResponse> {
    return { text: await this.translationService.translateDefinition(request) }
  }
}
