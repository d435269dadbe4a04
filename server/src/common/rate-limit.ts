import { Reflector } from '@nestjs/core'
import { minutes, type ThrottlerModuleOptions } from '@nestjs/throttler'

import type { Environment } from '../config/environment.js'
import { FixedWindowStorage } from './fixed-window.storage.js'

type RateLimitVariable = Extract<keyof Environment, `RATE_LIMIT_${string}`>

/** Names the variable that holds a route's requests per minute per client. */
export const RateLimit = Reflector.createDecorator<RateLimitVariable>()

export function createThrottlerOptions(
  environment: Environment,
  reflector: Reflector,
): ThrottlerModuleOptions {
  return {
    storage: new FixedWindowStorage(),
    errorMessage: (_context, { limit }) =>
      `Rate limit exceeded: at most ${limit} requests per minute`,
    throttlers: [
      {
        ttl: minutes(1),
        limit: (context) =>
          environment[
            reflector.get(RateLimit, context.getHandler()) ??
              'RATE_LIMIT_DEFAULT'
          ],
      },
    ],
  }
}
