import { readFileSync } from 'node:fs'
import { resolve } from 'node:path'

import { Injectable } from '@nestjs/common'

import { parseOrderFile } from './order-file.js'
import { parseOrderId } from './order-id.js'
import { OrdersRepository } from './orders.repository.js'

const USAGE = `Usage:
  npm run orders -- add <order-id>...     Activate orders, also revoked ones
  npm run orders -- import <file>         Add the new orders of a file, one ID per line
  npm run orders -- revoke <order-id>...  Deactivate orders`

function parseOrderIds(operands: string[]): string[] {
  if (operands.length === 0) throw new Error(USAGE)
  return [...new Set(operands.map(parseOrderId))]
}

/** The operator's command line. A command that throws has changed nothing. */
@Injectable()
export class OrdersCommand {
  constructor(private readonly orders: OrdersRepository) {}

  /** Returns the text to print. */
  runCommand(commandArguments: string[], workingDirectory: string): string {
    const [commandName, ...operands] = commandArguments
    switch (commandName) {
      case 'add':
        return this.addOrders(parseOrderIds(operands))
      case 'revoke':
        return this.revokeOrders(parseOrderIds(operands))
      case 'import':
        if (operands.length !== 1) throw new Error(USAGE)
        return this.importOrders(resolve(workingDirectory, ...operands))
      case '--help':
        return USAGE
      default:
        throw new Error(USAGE)
    }
  }

  private addOrders(orderIds: string[]): string {
    const addedCount = this.orders.activateOrders(orderIds)
    return `Added: ${addedCount}. Already active: ${orderIds.length - addedCount}.`
  }

  private importOrders(filePath: string): string {
    const orderIds = parseOrderFile(readFileSync(filePath))
    const importedCount = this.orders.insertOrders(orderIds)
    return `Imported: ${importedCount}. Already known: ${orderIds.length - importedCount}.`
  }

  private revokeOrders(orderIds: string[]): string {
    const unknownIds = orderIds.filter((id) => !this.orders.hasOrder(id))
    if (unknownIds.length > 0) {
      throw new Error(
        `Nothing was revoked. Unknown order IDs: ${unknownIds.join(', ')}`,
      )
    }
    const revokedCount = this.orders.revokeOrders(orderIds)
    return `Revoked: ${revokedCount}. Already revoked: ${orderIds.length - revokedCount}.`
  }
}
