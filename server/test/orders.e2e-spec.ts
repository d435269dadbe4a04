import { writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { describe, expect, it } from 'vitest'

import { OrdersCommand } from '../src/orders/orders.command.js'
import { createTemporaryDirectory } from './support/temporary-directory.js'
import { startTestServer } from './support/test-server.js'

const APPLE_ID = 'MK5TTTVWJH'
const GOOGLE_ID = 'GPA.1234-5678-9012-34567'

async function startOrders() {
  const { app, postVerification } = await startTestServer()
  const directory = createTemporaryDirectory()
  const runCommand = (...commandArguments: string[]) =>
    app.get(OrdersCommand).runCommand(commandArguments, directory)
  return {
    runCommand,
    importLines: (...lines: string[]) => {
      writeFileSync(join(directory, 'orders.txt'), lines.join('\n'))
      return runCommand('import', 'orders.txt')
    },
    isActive: async (orderId: string): Promise<boolean> =>
      (await postVerification(orderId).expect(200)).body.active,
  }
}

describe('orders and POST /entitlement/verify', () => {
  it('reports an unknown order as inactive', async () => {
    const { isActive } = await startOrders()

    expect(await isActive(APPLE_ID)).toBe(false)
  })

  it('activates an added order', async () => {
    const { runCommand, isActive } = await startOrders()

    expect(runCommand('add', APPLE_ID)).toBe('Added: 1. Already active: 0.')
    expect(await isActive(APPLE_ID)).toBe(true)
  })

  it('matches an ID that the operator and the user typed differently', async () => {
    const { runCommand, isActive } = await startOrders()

    runCommand('add', `${GOOGLE_ID}..0`)

    expect(await isActive(' ｇｐａ．1234-5678-9012-34567\n')).toBe(true)
  })

  it('deactivates a revoked order', async () => {
    const { runCommand, isActive } = await startOrders()
    runCommand('add', APPLE_ID, GOOGLE_ID)

    expect(runCommand('revoke', APPLE_ID)).toBe(
      'Revoked: 1. Already revoked: 0.',
    )
    expect(await isActive(APPLE_ID)).toBe(false)
    expect(await isActive(GOOGLE_ID)).toBe(true)
  })

  it('revokes nothing if one ID is unknown', async () => {
    const { runCommand, isActive } = await startOrders()
    runCommand('add', APPLE_ID)

    expect(() => runCommand('revoke', APPLE_ID, GOOGLE_ID)).toThrow(
      `Unknown order IDs: ${GOOGLE_ID}`,
    )
    expect(await isActive(APPLE_ID)).toBe(true)
  })

  it('reactivates a revoked order that is added again', async () => {
    const { runCommand, isActive } = await startOrders()

    for (const command of ['add', 'revoke', 'add'])
      runCommand(command, APPLE_ID)

    expect(await isActive(APPLE_ID)).toBe(true)
  })

  it('imports the new orders of a file', async () => {
    const { runCommand, importLines, isActive } = await startOrders()
    runCommand('add', APPLE_ID)

    expect(importLines(APPLE_ID, GOOGLE_ID)).toBe(
      'Imported: 1. Already known: 1.',
    )
    expect(await isActive(GOOGLE_ID)).toBe(true)
  })

  it('keeps an order revoked when an old file is imported again', async () => {
    const { runCommand, importLines, isActive } = await startOrders()
    importLines(APPLE_ID)
    runCommand('revoke', APPLE_ID)

    importLines(APPLE_ID)

    expect(await isActive(APPLE_ID)).toBe(false)
  })

  it('imports nothing from a file with an invalid line', async () => {
    const { importLines, isActive } = await startOrders()

    expect(() => importLines(APPLE_ID, '2.00E+15')).toThrow('Line 2')
    expect(await isActive(APPLE_ID)).toBe(false)
  })

  it.each(['list', 'add', 'revoke', 'import', 'import a b'])(
    'prints the usage for "%s"',
    async (commandLine) => {
      const { runCommand } = await startOrders()

      expect(() => runCommand(...commandLine.split(' '))).toThrow('Usage:')
    },
  )
})
