import { type DynamicModule, Module } from '@nestjs/common'

import { OrdersModule } from '../orders/orders.module.js'
import { OrdersRepository } from '../orders/orders.repository.js'
import { EntitlementController } from './entitlement.controller.js'
import { ORDER_VERIFIER, type OrderVerifier } from './order-verifier.js'

@Module({ imports: [OrdersModule], controllers: [EntitlementController] })
export class EntitlementModule {
  static register(orderVerifier?: OrderVerifier): DynamicModule {
    return {
      module: EntitlementModule,
      providers: [
        orderVerifier
          ? { provide: ORDER_VERIFIER, useValue: orderVerifier }
          : { provide: ORDER_VERIFIER, useExisting: OrdersRepository },
      ],
    }
  }
}
