import { NestFactory } from '@nestjs/core'

import { getErrorMessage } from './common/error-message.js'
import { createConfigModule } from './config/config.module.js'
import { OrdersCommand } from './orders/orders.command.js'
import { OrdersModule } from './orders/orders.module.js'

async function runOrdersCommand(commandArguments: string[]): Promise<string> {
  const context = await NestFactory.createApplicationContext(
    { module: OrdersModule, imports: [createConfigModule()] },
    { logger: false, abortOnError: false },
  )
  // npm runs scripts in the package directory; INIT_CWD is the operator's.
  const workingDirectory = process.env.INIT_CWD ?? process.cwd()
  try {
    return context
      .get(OrdersCommand)
      .runCommand(commandArguments, workingDirectory)
  } finally {
    await context.close()
  }
}

try {
  console.log(await runOrdersCommand(process.argv.slice(2)))
} catch (error) {
  console.error(getErrorMessage(error))
  process.exitCode = 1
}
