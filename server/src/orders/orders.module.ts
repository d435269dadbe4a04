import { Module } from '@nestjs/common'

import { DatabaseModule } from '../database/database.module.js'
import { OrdersCommand } from './orders.command.js'
import { OrdersRepository } from './orders.repository.js'

@Module({
  imports: [DatabaseModule],
  providers: [OrdersRepository, OrdersCommand],
  exports: [OrdersRepository],
})
export class OrdersModule {}
