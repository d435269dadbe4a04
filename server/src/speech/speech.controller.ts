import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  NotFoundException,
  Param,
  Post,
  Res,
} from '@nestjs/common'
import {
  ApiOkResponse,
  ApiOperation,
  ApiPartialContentResponse,
} from '@nestjs/swagger'
import type { Response } from 'express'

import { DisconnectSignal } from '../common/disconnect-signal.decorator.js'
import { ApiErrorResponses } from '../common/error-response.js'
import { RateLimit } from '../common/rate-limit.js'
import { AudioStoreService } from './audio/audio-store.service.js'
import {
  type SpeechRequest,
  speechRequestSchema,
  type SpeechResponse,
  speechResponseSchema,
} from './speech.schemas.js'
import { SpeechService } from './speech.service.js'

const WAV_CONTENT = {
  'audio/wav': { schema: { type: 'string', format: 'binary' } },
}

@Controller('tts')
export class SpeechController {
  constructor(
    private readonly speechService: SpeechService,
    private readonly audioStore: AudioStoreService,
  ) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @RateLimit('RATE_LIMIT_TTS')
  @ApiOperation({ summary: 'Synthesize speech with token timings' })
  @ApiOkResponse({ standardSchema: speechResponseSchema })
  @ApiErrorResponses(400, 413, 429, 502, 503, 504)
  async synthesizeSpeech(
    @Body({ schema: speechRequestSchema }) request: SpeechRequest,
    @DisconnectSignal() disconnectSignal: AbortSignal,
  ): Promise<SpeechResponse> {
    const { fileName, tokens } = await this.speechService.synthesizeSpeech(
      request,
      disconnectSignal,
    )
    return { audioUrl: `/tts/audio/${fileName}`, tokens }
  }

  @Get('audio/:fileName')
  @ApiOperation({ summary: 'Download synthesized audio, whole or by Range' })
  @ApiOkResponse({ content: WAV_CONTENT })
  @ApiPartialContentResponse({ content: WAV_CONTENT })
  @ApiErrorResponses(404, 416, 429)
  downloadAudio(
    @Param('fileName') fileName: string,
    @Res() response: Response,
  ): void {
    if (!this.audioStore.hasFile(fileName)) {
      throw new NotFoundException('Audio file is unknown or has expired')
    }
    response.sendFile(fileName, {
      root: this.audioStore.directory,
      headers: { 'Content-Type': 'audio/wav', 'Cache-Control': 'no-store' },
    })
  }
}
