import { createBackendClient } from '../../src/store/apis/createBackendClient.js'

const STORAGE_KEY = 'billingStandIn'
const OFFER = { displayPrice: '¥300', period: 'P1M' }
const NO_PURCHASE = { status: 'none' }

export const BILLING_OUTCOMES = ['purchased', 'pending', 'cancelled', 'refused', 'unreachable']

/**
 * The billing service of one store account, which `storage` keeps between launches. The fake stores of the dev server
 * at `config.apiUrl` issue its receipts, so the app verifies them through the real route and the real verifiers.
 */
export function createBillingStandIn({ config, storage }) {
  const devServer = createBackendClient({ apiUrl: config.apiUrl, getIsOnline: () => true })
  const listeners = new Set()
  const options = { outcome: 'purchased', storeName: 'apple' }
  let managementOpenCount = 0

  async function readPurchase() {
    return JSON.parse(await storage.getItem(STORAGE_KEY)) ?? NO_PURCHASE
  }

  async function writePurchase(purchase) {
    await storage.setItem(STORAGE_KEY, JSON.stringify(purchase))
    return purchase
  }

  async function completePayment() {
    const { storeName } = options
    const { receipt } = await devServer.sendRequest({ method: 'POST', path: '/dev/purchases', body: { storeName } })
    return writePurchase({ status: 'purchased', storeName, receipt, isFinished: false })
  }

  /** Wraps `callStore` so that it rejects while the outcome is `unreachable`. */
  function requireStore(callStore) {
    return async (argument) => {
      if (options.outcome === 'unreachable') throw new Error('The billing stand-in is set to `unreachable`')
      return callStore(argument)
    }
  }

  return {
    getOffer: requireStore(() => OFFER),
    getEntitlement: requireStore(readPurchase),
    restore: requireStore(readPurchase),
    purchase: requireStore(() => {
      if (options.outcome === 'purchased') return completePayment()
      if (options.outcome === 'pending') return writePurchase({ status: 'pending' })
      return { status: options.outcome }
    }),
    finishTransaction: requireStore((purchase) => writePurchase({ ...purchase, isFinished: true })),
    openManagement: requireStore(() => {
      managementOpenCount += 1
    }),
    addPurchaseListener(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    // The remaining methods are for tests and dev controls.
    getOptions: () => ({ ...options }),
    /** `outcome` is one of `BILLING_OUTCOMES`, and `storeName` is `apple` or `google`. */
    setOptions: (changes) => Object.assign(options, changes),
    getManagementOpenCount: () => managementOpenCount,
    /** Completes a payment outside the app, as a parent's approval or a convenience store payment does. */
    async approvePayment() {
      const purchase = await completePayment()
      for (const listener of listeners) listener(purchase)
    },
    /** Applies `change` (`renew`, `cancel`, `expire`, `refund`) in the fake store. */
    async changeSubscription(change) {
      const { receipt } = await readPurchase()
      if (!receipt) throw new Error('The store account has no subscription')
      await devServer.sendRequest({ method: 'POST', path: '/dev/purchases/changes', body: { receipt, change } })
      if (change === 'expire' || change === 'refund') await writePurchase(NO_PURCHASE)
    }
  }
}
