import { StoreError } from '../errors.js'
import { selectEntitlement, setEntitlement, setIsPaymentPending } from './entitlementSlice.js'

// The server makes up to three requests to the app store for one receipt.
const VERIFICATION_TIMEOUT_MS = 20_000

function throwBillingError(error) {
  throw new StoreError('billingUnreachable', `The app store request failed: ${error.message}`)
}

async function verifyReceipt(backend, { storeName, receipt }) {
  const entitlement = await backend.sendRequest({
    method: 'POST',
    path: '/subscriptions/verify',
    body: { storeName, receipt },
    timeoutMs: VERIFICATION_TIMEOUT_MS
  })
  if (typeof entitlement?.active !== 'boolean') {
    throw new StoreError('invalidResponse', 'POST /subscriptions/verify returned no `active` field')
  }
  return { ...entitlement, storeName, receipt }
}

/**
 * Applies a `purchase` from the billing service. Returns the server's verdict (`active`, `inactive`) if the purchase
 * has a receipt, and otherwise its `status`. If verification fails, this rejects and changes nothing: the transaction
 * stays unfinished, so the store reports it again.
 */
export async function applyPurchase({ billing, backend, dispatch }, purchase) {
  if (purchase.status === 'pending') dispatch(setIsPaymentPending(true))
  if (purchase.status !== 'purchased') return purchase.status

  const entitlement = await verifyReceipt(backend, purchase)
  dispatch(setEntitlement(entitlement))
  // The next refresh finishes the transaction again, so a failure here is not a failed purchase.
  await billing.finishTransaction(purchase).catch(() => {})
  return entitlement.active ? 'active' : 'inactive'
}

/** Returns the store's `{ displayPrice, period }`, or null if the subscription is not on sale. */
export async function getOffer({ billing, config }) {
  // Without a server, a payment could never be verified.
  if (!config.apiUrl) return null
  return billing.getOffer().catch(throwBillingError)
}

export async function purchaseSubscription(context) {
  return applyPurchase(context, await context.billing.purchase().catch(throwBillingError))
}

export async function restorePurchase(context) {
  return applyPurchase(context, await context.billing.restore().catch(throwBillingError))
}

export async function manageSubscription({ billing }) {
  await billing.openManagement().catch(throwBillingError)
}

/** Picks up an interrupted purchase, a renewal, a cancellation or a refund. It shows no store dialog. */
export async function refreshEntitlement(context) {
  const { billing, backend, dispatch, getState } = context
  const purchase = await billing.getEntitlement().catch(() => null)
  if (purchase?.status === 'purchased') {
    await applyPurchase(context, purchase)
    return
  }
  if (purchase) dispatch(setIsPaymentPending(purchase.status === 'pending'))

  // The store gives no receipt after a refund, but also while it is unreachable or signed out. The server can tell.
  const storedEntitlement = selectEntitlement(getState())
  if (!storedEntitlement.active || !storedEntitlement.receipt) return
  const entitlement = await verifyReceipt(backend, storedEntitlement)
  const hasNewerPurchase = selectEntitlement(getState()).receipt !== storedEntitlement.receipt
  if (!hasNewerPurchase) dispatch(setEntitlement(entitlement))
}
