import {
  BadGatewayException,
  ServiceUnavailableException,
} from '@nestjs/common'

export class EngineNotConfiguredException extends ServiceUnavailableException {
  constructor(engineName: string) {
    super(`Engine ${engineName} is not configured`)
  }
}

export class EngineFailedException extends BadGatewayException {
  /** `reason` is logged, so it must not contain request or response text. */
  constructor(engineName: string, reason: string) {
    super(`Engine ${engineName} failed: ${reason}`)
  }
}
