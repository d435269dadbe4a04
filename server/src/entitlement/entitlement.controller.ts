import {
  Body,
  Controller,
  HttpCode,
  HttpStatus,
  Inject,
  Post,
} from '@nestjs/common'
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger'

import { ApiErrorResponses } from '../common/error-response.js'
import { RateLimit } from '../common/rate-limit.js'
import {
  type VerificationRequest,
  verificationRequestSchema,
  type VerificationResponse,
  verificationResponseSchema,
} from './entitlement.schemas.js'
import { ORDER_VERIFIER, type OrderVerifier } from './order-verifier.js'

@Controller('entitlement')
export class EntitlementController {
  constructor(
    @Inject(ORDER_VERIFIER) private readonly orderVerifier: OrderVerifier,
  ) {}

  @Post('verify')
  @HttpCode(HttpStatus.OK)
  @RateLimit('RATE_LIMIT_VERIFY')
  @ApiOperation({ summary: 'Check whether an order unlocks Premium' })
  @ApiOkResponse({ standardSchema: verificationResponseSchema })
  @ApiErrorResponses(400, 413, 429)
  verifyOrder(
    @Body({ schema: verificationRequestSchema }) request: VerificationRequest,
  ): VerificationResponse {
    return { active: this.orderVerifier.isOrderActive(request.orderId) }
  }
}
