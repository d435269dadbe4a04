import type { DynamicModule } from '@nestjs/common'
import { ConfigModule, getConfigToken, registerAs } from '@nestjs/config'

import { parseEnvironment } from './environment.js'

const NAMESPACE = 'environment'

/** Injection token of the validated `Environment`. */
export const ENVIRONMENT = getConfigToken(NAMESPACE)

/** Reads `variables` if given, otherwise `process.env` and the `.env` file. */
export function createConfigModule(
  variables?: NodeJS.ProcessEnv,
): Promise<DynamicModule> {
  return ConfigModule.forRoot({
    isGlobal: true,
    ignoreEnvFile: variables !== undefined,
    load: [
      registerAs(NAMESPACE, () => parseEnvironment(variables ?? process.env)),
    ],
  })
}
