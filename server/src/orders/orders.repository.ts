import { Injectable } from '@nestjs/common'

import { DatabaseService } from '../database/database.service.js'

interface OrderRow {
  revokedAt: string | null
}

/** Every `orderId` parameter is an output of `orderIdSchema`. */
@Injectable()
export class OrdersRepository {
  constructor(private readonly database: DatabaseService) {}

  hasOrder(orderId: string): boolean {
    return this.findOrder(orderId) !== undefined
  }

  isOrderActive(orderId: string): boolean {
    return this.findOrder(orderId)?.revokedAt === null
  }

  /** Inserts new orders and reactivates revoked ones. Returns their count. */
  activateOrders(orderIds: string[]): number {
    return this.runBatch(
      `INSERT INTO orders (order_id) VALUES (?)
       ON CONFLICT DO UPDATE SET revoked_at = NULL WHERE revoked_at IS NOT NULL`,
      orderIds,
    )
  }

  /** Inserts new orders and returns their count. Revoked ones stay revoked. */
  insertOrders(orderIds: string[]): number {
    return this.runBatch(
      'INSERT INTO orders (order_id) VALUES (?) ON CONFLICT DO NOTHING',
      orderIds,
    )
  }

  /** Returns the count of orders that were active. */
  revokeOrders(orderIds: string[]): number {
    return this.runBatch(
      `UPDATE orders SET revoked_at = CURRENT_TIMESTAMP
       WHERE order_id = ? AND revoked_at IS NULL`,
      orderIds,
    )
  }

  private findOrder(orderId: string): OrderRow | undefined {
    return this.database.connection
      .prepare<[string], OrderRow>(
        'SELECT revoked_at AS revokedAt FROM orders WHERE order_id = ?',
      )
      .get(orderId)
  }

  /** Runs `sql` per ID in one transaction. Returns the changed row count. */
  private runBatch(sql: string, orderIds: string[]): number {
    const { connection } = this.database
    const statement = connection.prepare<[string]>(sql)
    return connection.transaction(() => {
      let rowCount = 0
      for (const orderId of orderIds) rowCount += statement.run(orderId).changes
      return rowCount
    })()
  }
}
