import {
  createSeededStorage,
  PREMIUM_RECORDS,
} from '@/__tests__/support/memory-storage'
import { createStubApi } from '@/__tests__/support/stub-api'
import { createPurchaseSession } from '@/core/premium/purchase-session'
import { FREE_ENTITLEMENT, readEntitlement } from '@/core/settings/entitlement'
import { FakeBilling } from '@/dev/fake-billing'
import { createStoreBilling } from '@/services/billing.service'

jest.useFakeTimers()

const flushPromises = () => jest.advanceTimersByTimeAsync(0)

async function launchSession(storage = createSeededStorage({})) {
  const billing = new FakeBilling()
  const server = createStubApi()
  const session = createPurchaseSession({ billing, api: server.api, storage })
  await session.loadEntitlement()
  session.subscribeToBilling()
  return { session, billing, server, storage }
}

describe('purchasePremium', () => {
  it('stores an active entitlement for a verified order', async () => {
    const { session, billing, server, storage } = await launchSession()
    server.setResponse({ active: true })

    await session.purchasePremium()

    expect(await readEntitlement(storage)).toEqual({
      premium: true,
      orderId: billing.orderId,
      verifiedAt: new Date().toISOString(),
      state: 'active',
    })
  })

  it('is pending, without Premium, until the server answers', async () => {
    const { session, server, storage } = await launchSession()
    server.stallRequests()

    void session.purchasePremium()
    await flushPromises()

    expect(await readEntitlement(storage)).toMatchObject({
      premium: false,
      state: 'pending',
    })
  })

  it('fails when the server does not answer in time', async () => {
    const { session, server } = await launchSession()
    server.stallRequests()

    void session.purchasePremium()
    await jest.runAllTimersAsync()

    expect(session.getState().attempt).toMatchObject({
      error: 'serverUnreachable',
    })
  })

  it('starts one payment for a double tap', async () => {
    const { session, billing } = await launchSession()
    const purchase = jest.spyOn(billing, 'purchase')

    await Promise.all([session.purchasePremium(), session.purchasePremium()])

    expect(purchase).toHaveBeenCalledTimes(1)
  })

  it('reports a failed payment', async () => {
    const { session, billing } = await launchSession()
    billing.setOutcome('failed')

    await session.purchasePremium()

    expect(session.getState().attempt).toMatchObject({ error: 'paymentFailed' })
  })

  it('reports no failure for a cancelled payment', async () => {
    const { session, billing } = await launchSession()
    billing.setOutcome('cancelled')

    await session.purchasePremium()

    expect(session.getState()).toEqual({
      entitlement: FREE_ENTITLEMENT,
      attempt: null,
    })
  })

  it('reports a billing call that rejects', async () => {
    const { session, billing } = await launchSession()
    jest.spyOn(billing, 'purchase').mockRejectedValue(new Error('Disconnected'))

    await session.purchasePremium()

    expect(session.getState().attempt).toMatchObject({
      error: 'billingUnavailable',
    })
  })

  it('activates a deferred purchase when the store reports it', async () => {
    const { session, billing, server } = await launchSession()
    server.setResponse({ active: true })
    billing.setOutcome('deferred')
    await session.purchasePremium()

    billing.setOutcome('purchased')
    await flushPromises()

    expect(session.getState().entitlement.premium).toBe(true)
  })

  it('keeps the order ID in memory when nothing can be stored', async () => {
    const { session, billing, server, storage } = await launchSession()
    server.setResponse({ active: true })
    jest.spyOn(storage, 'applyChanges').mockRejectedValue(new Error('ENOSPC'))

    await session.purchasePremium()

    expect(session.getState()).toMatchObject({
      entitlement: { premium: false, orderId: billing.orderId },
      attempt: { error: 'saveFailed' },
    })
  })
})

describe('retryVerification', () => {
  it('activates an unverified purchase after a restart, with no new payment', async () => {
    const firstRun = await launchSession()
    await firstRun.session.purchasePremium()
    const { session, billing, server } = await launchSession(firstRun.storage)
    const purchase = jest.spyOn(billing, 'purchase')
    server.setResponse({ active: true })

    await session.retryVerification()

    expect(session.getState().entitlement.premium).toBe(true)
    expect(purchase).not.toHaveBeenCalled()
  })
})

describe('restoreOrder', () => {
  it.each([' ok-12 34\n', 'ＯＫ－１２３４', 'Ok-12\u00a034'])(
    'sends %j as OK-1234',
    async (input) => {
      const { session, server } = await launchSession()

      await session.restoreOrder(input)

      const [request] = server.fetchResponse.mock.calls[0]
      expect(await request.json()).toEqual({ orderId: 'OK-1234' })
    },
  )

  it('sends no request for blank input', async () => {
    const { session, server } = await launchSession()

    await session.restoreOrder(' \n')

    expect(session.getState().attempt).toMatchObject({ error: 'emptyOrderId' })
    expect(server.fetchResponse).not.toHaveBeenCalled()
  })

  it.each([
    ['orderRefused', 200, { active: false }],
    ['invalidOrderId', 400, {}],
    ['rateLimited', 429, {}],
    ['serverUnreachable', 503, {}],
    ['serverUnreachable', 200, { active: 'yes' }],
  ])('fails with %s for status %d and body %j', async (error, status, body) => {
    const { session, server } = await launchSession()
    server.setResponse(body, status)

    await session.restoreOrder('AB12')

    expect(session.getState()).toEqual({
      entitlement: { ...FREE_ENTITLEMENT, state: 'failed' },
      attempt: { action: 'restore', status: 'failed', error },
    })
  })

  it('keeps the old entitlement when another order is refused', async () => {
    const storage = createSeededStorage(PREMIUM_RECORDS)
    const { session, server } = await launchSession(storage)
    server.setResponse({ active: false })

    await session.restoreOrder('AB12')

    expect(await readEntitlement(storage)).toEqual({
      ...PREMIUM_RECORDS.entitlement,
      state: 'failed',
    })
  })

  it('keeps a paid order’s ID when a restore fails', async () => {
    const { session, billing, storage } = await launchSession()
    await session.purchasePremium()

    await session.restoreOrder('AB12')

    expect((await readEntitlement(storage)).orderId).toBe(billing.orderId)
  })
})

describe('loadEntitlement', () => {
  it.each([
    ['none', FREE_ENTITLEMENT],
    ['failed', { ...FREE_ENTITLEMENT, orderId: 'OK1' }],
    ['active', PREMIUM_RECORDS.entitlement],
  ])('resets a pending state to %s', async (expectedState, entitlement) => {
    const storage = createSeededStorage({
      entitlement: { ...entitlement, state: 'pending' },
    })

    await launchSession(storage)

    expect(await readEntitlement(storage)).toEqual({
      ...entitlement,
      state: expectedState,
    })
  })

  it('keeps Premium without contacting the server', async () => {
    const storage = createSeededStorage(PREMIUM_RECORDS)

    const { session, server } = await launchSession(storage)

    expect(session.getState().entitlement.premium).toBe(true)
    expect(server.fetchResponse).not.toHaveBeenCalled()
  })
})

describe('with a release build’s billing', () => {
  function createReleaseSession() {
    const { api, setResponse } = createStubApi()
    setResponse({ active: true })
    const storage = createSeededStorage({})
    return createPurchaseSession({
      billing: createStoreBilling(),
      api,
      storage,
    })
  }

  it('reports that store billing is unavailable', async () => {
    const session = createReleaseSession()

    await session.purchasePremium()

    expect(session.getState().attempt).toMatchObject({
      error: 'billingUnavailable',
    })
  })

  it('restores an order', async () => {
    const session = createReleaseSession()

    await session.restoreOrder('OK1')

    expect(session.getState().entitlement.premium).toBe(true)
  })
})
