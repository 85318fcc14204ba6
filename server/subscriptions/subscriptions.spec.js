import { DAY_MS } from '@yamabiko/core'

import { createSigningChain } from '../../dev/server/premium/createSigningChain.js'
import { sendApiRequest } from '../../test/server/httpRequests.js'
import { startTestServer } from '../../test/server/startTestServer.js'

let server
let upstreams

beforeAll(async () => {
  server = await startTestServer()
  upstreams = server.standIns.premium
})
afterEach(() => upstreams.failRequests(null))
afterAll(() => server.close())

async function postReceipt(storeName, receipt, targetServer = server) {
  const response = await sendApiRequest(targetServer, 'POST /subscriptions/verify', { body: { storeName, receipt } })
  return { status: response.status, ...response.body }
}

const INVALID_RECEIPT = { status: 422, error: { code: 'invalidReceipt' } }
const UNAVAILABLE = { status: 503, error: { code: 'unavailable' } }

describe.each(['apple', 'google'])('the %s verifier', (storeName) => {
  const sellSubscription = (overrides) => upstreams.stores[storeName].sellSubscription(overrides)

  /** Verifies the receipt of an active subscription to which the store has since applied `changes`. */
  function verifyAfterChange(changes) {
    const { receipt } = Object.assign(sellSubscription(), changes)
    return postReceipt(storeName, receipt)
  }

  test('grants an active subscription until its expiry', async () => {
    const { receipt, expiresAtMs } = sellSubscription()
    expect(await postReceipt(storeName, receipt)).toEqual({
      status: 200,
      active: true,
      productId: 'app.yamabiko.log.premium',
      expiresAt: new Date(expiresAtMs).toISOString(),
      willRenew: true
    })
  })

  test('reports a renewal for the original receipt', async () => {
    const expiresAtMs = Date.now() + 60 * DAY_MS
    expect(await verifyAfterChange({ expiresAtMs })).toMatchObject({ expiresAt: new Date(expiresAtMs).toISOString() })
  })

  test('grants a cancelled subscription for the rest of its period', async () => {
    expect(await verifyAfterChange({ willRenew: false })).toMatchObject({ active: true, willRenew: false })
  })

  test('grants a billing grace period until its end', async () => {
    const graceExpiresAtMs = Date.now() + 6 * DAY_MS
    const result = await verifyAfterChange({ state: 'gracePeriod', expiresAtMs: Date.now() - DAY_MS, graceExpiresAtMs })
    expect(result).toMatchObject({ active: true, expiresAt: new Date(graceExpiresAtMs).toISOString() })
  })

  test.each(['expired', 'refunded', 'onHold'])('grants nothing in the state %s', async (state) => {
    expect(await verifyAfterChange({ state })).toMatchObject({ status: 200, active: false })
  })

  test('grants nothing after the expiry, even if the state is still active', async () => {
    expect(await verifyAfterChange({ expiresAtMs: Date.now() - 1000 })).toMatchObject({ status: 200, active: false })
  })

  test('rejects the receipt of another app', async () => {
    const { receipt } = sellSubscription({ appIdentifier: 'com.example.other' })
    expect(await postReceipt(storeName, receipt)).toMatchObject(INVALID_RECEIPT)
  })

  test('rejects the receipt of another product', async () => {
    const { receipt } = sellSubscription({ productId: 'app.yamabiko.log.other' })
    expect(await postReceipt(storeName, receipt)).toMatchObject(INVALID_RECEIPT)
  })

  test('rejects a receipt that the store never issued', async () => {
    expect(await postReceipt(storeName, 'abcdefghijklmnop.qrstuvwxyz')).toMatchObject(INVALID_RECEIPT)
  })

  test('answers unavailable when the store fails', async () => {
    upstreams.failRequests(/subscriptions/)
    expect(await verifyAfterChange({})).toMatchObject(UNAVAILABLE)
  })
})

describe('App Store receipts', () => {
  const sellSubscription = (overrides) => upstreams.stores.apple.sellSubscription(overrides)
  const decodePayload = (receipt) => JSON.parse(Buffer.from(receipt.split('.')[1], 'base64url'))
  const encodePart = (part) => Buffer.from(JSON.stringify(part)).toString('base64url')

  test('rejects a real transaction signed by another certificate chain', async () => {
    const forgedReceipt = createSigningChain().signPayload(decodePayload(sellSubscription().receipt))
    expect(await postReceipt('apple', forgedReceipt)).toMatchObject(INVALID_RECEIPT)
  })

  test('rejects a receipt whose payload was replaced', async () => {
    const [header, , signature] = sellSubscription({ state: 'expired' }).receipt.split('.')
    const [, activePayload] = sellSubscription().receipt.split('.')
    expect(await postReceipt('apple', [header, activePayload, signature].join('.'))).toMatchObject(INVALID_RECEIPT)
  })

  test.each(['Production', 'Xcode', 'LocalTesting'])('rejects an unsigned %s receipt', async (environment) => {
    const payload = { ...decodePayload(sellSubscription().receipt), environment }
    expect(await postReceipt('apple', `${encodePart({ alg: 'none' })}.${encodePart(payload)}.`)).toMatchObject(
      INVALID_RECEIPT
    )
  })

  test('grants a sandbox purchase, which App Review makes', async () => {
    const { receipt } = sellSubscription({ environment: 'Sandbox' })
    expect(await postReceipt('apple', receipt)).toMatchObject({ active: true })
  })
})

describe('Google Play receipts', () => {
  const sellSubscription = (overrides) => upstreams.stores.google.sellSubscription(overrides)

  test('acknowledges a purchase once', async () => {
    const subscription = sellSubscription()
    await postReceipt('google', subscription.receipt)
    await postReceipt('google', subscription.receipt)
    expect(subscription.acknowledgementCount).toBe(1)
  })

  test('neither grants nor acknowledges a pending payment', async () => {
    const subscription = sellSubscription({ state: 'pending' })
    expect(await postReceipt('google', subscription.receipt)).toMatchObject({ active: false })
    expect(subscription.acknowledgementCount).toBe(0)
  })

  test('grants a paid purchase whose acknowledgement fails', async () => {
    upstreams.failRequests(/:acknowledge$/)
    expect(await postReceipt('google', sellSubscription().receipt)).toMatchObject({ active: true })
  })

  test('reports a token that Google has purged as inactive', async () => {
    const { receipt } = sellSubscription({ state: 'purged' })
    expect(await postReceipt('google', receipt)).toMatchObject({ status: 200, active: false, expiresAt: null })
  })

  test('keeps a receipt with slashes inside the token segment of the URL', async () => {
    const { receipt } = sellSubscription({ appIdentifier: 'com.example.other' })
    const path = `../../../../com.example.other/purchases/subscriptionsv2/tokens/${receipt}`
    expect(await postReceipt('google', path)).toMatchObject(INVALID_RECEIPT)
  })

  test('keeps the token out of the log', async () => {
    const { receipt } = sellSubscription()
    upstreams.failRequests(/subscriptions/)
    await postReceipt('google', receipt)
    expect(JSON.stringify(server.logRecords)).not.toContain(receipt)
  })
})

describe('POST /subscriptions/verify', () => {
  test.each([
    ['an unknown store', 'amazon', 'a'.repeat(20)],
    ['a missing receipt', 'apple', undefined],
    ['an oversized receipt', 'apple', 'a'.repeat(16_385)]
  ])('refuses %s', async (_description, storeName, receipt) => {
    expect(await postReceipt(storeName, receipt)).toMatchObject({ status: 400, error: { code: 'invalidRequest' } })
  })

  test('answers unavailable for a store that has no credentials', async () => {
    const unconfiguredServer = await startTestServer({ providers: { receiptVerifiers: { apple: null, google: null } } })
    const result = await postReceipt('apple', 'a'.repeat(20), unconfiguredServer).finally(unconfiguredServer.close)
    expect(result).toMatchObject(UNAVAILABLE)
  })
})
