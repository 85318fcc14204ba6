import { jest } from '@jest/globals'
import { DAY_MS } from '@yamabiko/core'

import { createMemoryStorage } from '../../../dev/standIns/memoryStorage.js'
import { startTestServer } from '../../../test/server/startTestServer.js'
import { openTestStore } from '../../../test/store/openTestStore.js'
import { waitUntil } from '../../../test/timing/waitUntil.js'
import { entitlementApi } from './entitlementApi.js'
import { selectEntitlement, selectIsPremium, selectPlanStatus } from './entitlementSlice.js'

const { getOffer, purchaseSubscription, refreshEntitlement, restorePurchase } = entitlementApi.endpoints

let server

beforeAll(async () => {
  server = await startTestServer()
})
afterEach(() => {
  server.standIns.premium.failRequests(null)
  jest.restoreAllMocks()
})
afterAll(() => server.close())

async function openDevice(overrides) {
  const device = await openTestStore({ config: { apiUrl: server.url }, ...overrides })
  return { ...device, billing: device.services.billing, selectValue: (selector) => selector(device.store.getState()) }
}

async function openSubscriberDevice() {
  const device = await openDevice()
  await device.callEndpoint(purchaseSubscription)
  return device
}

/** Returns a device whose payment succeeded while the server could not verify it. */
async function openInterruptedDevice() {
  const device = await openDevice()
  server.standIns.premium.failRequests(/subscriptions/)
  await expect(device.callEndpoint(purchaseSubscription)).rejects.toMatchObject({ code: 'unavailable' })
  server.standIns.premium.failRequests(null)
  return device
}

describe('purchase', () => {
  test.each(['apple', 'google'])('unlocks premium with a receipt from %s', async (storeName) => {
    const { billing, callEndpoint, selectValue } = await openDevice()
    billing.setOptions({ storeName })
    await callEndpoint(purchaseSubscription)
    expect(selectValue(selectIsPremium)).toBe(true)
  })

  test('finishes a verified transaction', async () => {
    const { billing } = await openSubscriberDevice()
    expect(await billing.getEntitlement()).toMatchObject({ isFinished: true })
  })

  test('neither grants nor finishes an unverified transaction', async () => {
    const { billing, selectValue } = await openInterruptedDevice()
    expect(selectValue(selectIsPremium)).toBe(false)
    expect(await billing.getEntitlement()).toMatchObject({ isFinished: false })
  })

  test.each([
    ['cancelled', 'free'],
    ['refused', 'free'],
    ['pending', 'pending']
  ])('that is %s leaves the plan %s', async (outcome, expectedStatus) => {
    const { billing, callEndpoint, selectValue } = await openDevice()
    billing.setOptions({ outcome })
    expect(await callEndpoint(purchaseSubscription)).toBe(outcome)
    expect(selectValue(selectPlanStatus)).toBe(expectedStatus)
  })

  test('is not offered by a build that has no server', async () => {
    const { callEndpoint } = await openDevice({ config: { apiUrl: null } })
    expect(await callEndpoint(getOffer)).toBeNull()
  })
})

describe('restore', () => {
  test('unlocks premium on a second device of the store account', async () => {
    const { billing } = await openSubscriberDevice()
    const { callEndpoint, selectValue } = await openDevice({ billing, storage: createMemoryStorage() })
    await callEndpoint(restorePurchase)
    expect(selectValue(selectIsPremium)).toBe(true)
  })

  test('leaves the entitlement unchanged when the store is unreachable', async () => {
    const { billing, callEndpoint, selectValue } = await openSubscriberDevice()
    const entitlement = selectValue(selectEntitlement)
    billing.setOptions({ outcome: 'unreachable' })
    await expect(callEndpoint(restorePurchase)).rejects.toMatchObject({ code: 'billingUnreachable' })
    expect(selectValue(selectEntitlement)).toEqual(entitlement)
  })
})

describe('refresh', () => {
  test('completes an interrupted purchase after a restart', async () => {
    const { services } = await openInterruptedDevice()
    const { billing, callEndpoint, selectValue } = await openDevice(services)
    await callEndpoint(refreshEntitlement)
    expect(selectValue(selectIsPremium)).toBe(true)
    expect(await billing.getEntitlement()).toMatchObject({ isFinished: true })
  })

  test('extends the expiry after a renewal', async () => {
    const { billing, callEndpoint, selectValue } = await openSubscriberDevice()
    const expiresAtMs = Date.parse(selectValue(selectEntitlement).expiresAt)
    await billing.changeSubscription('renew')
    await callEndpoint(refreshEntitlement)
    expect(Date.parse(selectValue(selectEntitlement).expiresAt)).toBe(expiresAtMs + 30 * DAY_MS)
  })

  test.each([
    ['cancel', 'ending'],
    ['expire', 'lapsed'],
    ['refund', 'lapsed']
  ])('after the store event %s makes the plan %s', async (change, expectedStatus) => {
    const { billing, callEndpoint, selectValue } = await openSubscriberDevice()
    await billing.changeSubscription(change)
    await callEndpoint(refreshEntitlement)
    expect(selectValue(selectPlanStatus)).toBe(expectedStatus)
  })

  test('keeps premium while the store account is signed out', async () => {
    const { billing, callEndpoint, selectValue } = await openSubscriberDevice()
    billing.getEntitlement = async () => ({ status: 'none' })
    await callEndpoint(refreshEntitlement)
    expect(selectValue(selectIsPremium)).toBe(true)
  })

  test('asks the server with the stored receipt while the device cannot reach the store', async () => {
    const { billing, callEndpoint, selectValue } = await openSubscriberDevice()
    await billing.changeSubscription('cancel')
    billing.setOptions({ outcome: 'unreachable' })
    await callEndpoint(refreshEntitlement)
    expect(selectValue(selectPlanStatus)).toBe('ending')
  })

  test('leaves the entitlement unchanged when verification fails', async () => {
    const { callEndpoint, selectValue } = await openSubscriberDevice()
    const entitlement = selectValue(selectEntitlement)
    server.standIns.premium.failRequests(/subscriptions/)
    await expect(callEndpoint(refreshEntitlement)).rejects.toMatchObject({ code: 'unavailable' })
    expect(selectValue(selectEntitlement)).toEqual(entitlement)
  })
})

describe('offline', () => {
  test('premium survives a restart', async () => {
    const { services } = await openSubscriberDevice()
    await waitUntil(async () => (await services.storage.getItem('state'))?.includes('app.yamabiko.log.premium'))
    services.network.setIsOnline(false)
    const { selectValue } = await openDevice(services)
    expect(selectValue(selectIsPremium)).toBe(true)
  })

  test('premium ends at the expiry', async () => {
    const { selectValue } = await openSubscriberDevice()
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(selectValue(selectEntitlement).expiresAt))
    expect(selectValue(selectIsPremium)).toBe(false)
  })
})
