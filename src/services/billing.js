import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases
} from 'react-native-iap'

const ANDROID_PACKAGE_NAME = 'app.yamabiko.log'

const STATUS_BY_ERROR_CODE = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  // Google Play reports a declined payment as BillingUnavailable.
  [ErrorCode.BillingUnavailable]: 'refused',
  [ErrorCode.IapNotAvailable]: 'refused',
  [ErrorCode.ItemUnavailable]: 'refused',
  [ErrorCode.PurchaseError]: 'refused',
  [ErrorCode.UserError]: 'refused'
}
const ALREADY_OWNED_ERROR_CODES = [ErrorCode.AlreadyOwned, ErrorCode.DuplicatePurchase]

function convertTransaction(transaction) {
  if (transaction.purchaseState === 'pending') return { status: 'pending' }
  // `purchaseToken` is the signed transaction on iOS and the Play purchase token on Android.
  return { status: 'purchased', storeName: transaction.store, receipt: transaction.purchaseToken, transaction }
}

function convertProduct(product) {
  if (product.platform === 'ios') {
    const period = `P${product.subscriptionPeriodNumberIOS}${product.subscriptionPeriodUnitIOS[0].toUpperCase()}`
    return { displayPrice: product.displayPrice, period }
  }
  // The base plan is the offer that has only the recurring phase.
  const basePlan = product.subscriptionOffers.find((offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1)
  if (!basePlan) return null
  const [{ formattedPrice, billingPeriod }] = basePlan.pricingPhasesAndroid.pricingPhaseList
  return { displayPrice: formattedPrice, period: billingPeriod, offerToken: basePlan.offerTokenAndroid }
}

/**
 * The subscription in the App Store or Google Play. `purchase`, `restore` and `getEntitlement` resolve to a purchase:
 * `{ status: 'purchased', storeName, receipt }`, or `{ status }` with `pending`, `cancelled`, `refused` or `none`.
 * Every call rejects if the store is unreachable.
 */
export function createBillingService({ subscriptionProductId: sku }) {
  // The library queues errors while it has no listener, so one added per purchase would receive earlier errors.
  let rejectPurchase = null
  purchaseErrorListener((error) => rejectPurchase?.(error))

  /** Returns `{ displayPrice, period }`, where `period` is an ISO 8601 duration, or null if nothing is on sale. */
  async function getOffer() {
    if (!sku) return null
    await initConnection()
    const [product] = await fetchProducts({ skus: [sku], type: 'subs' })
    return product ? convertProduct(product) : null
  }

  /** Returns the purchase that the store account holds now, without a sign-in dialog. */
  async function getEntitlement() {
    await initConnection()
    const transactions = await getAvailablePurchases()
    const transaction = transactions.find(({ productId }) => productId === sku)
    return transaction ? convertTransaction(transaction) : { status: 'none' }
  }

  /** Calls `listener(purchase)` for each transaction that the store reports. Returns the unsubscribe function. */
  function addPurchaseListener(listener, options) {
    const subscription = purchaseUpdatedListener((transaction) => {
      if (transaction.productId === sku) listener(convertTransaction(transaction))
    }, options)
    return () => subscription.remove()
  }

  function convertError(error) {
    if (ALREADY_OWNED_ERROR_CODES.includes(error.code)) return getEntitlement()
    if (error.code in STATUS_BY_ERROR_CODE) return { status: STATUS_BY_ERROR_CODE[error.code] }
    throw error
  }

  async function requestSubscription() {
    const offer = await getOffer()
    if (!offer) return { status: 'refused' }
    const google = { skus: [sku], subscriptionOffers: [{ sku, offerToken: offer.offerToken }] }

    // The outcome arrives through the listeners, not as the result of `requestPurchase`.
    let removePurchaseListener
    try {
      return await new Promise((resolve, reject) => {
        // For a current subscriber, StoreKit answers with a transaction that it has delivered before.
        removePurchaseListener = addPurchaseListener(resolve, { dedupeTransactionIOS: false })
        rejectPurchase = reject
        requestPurchase({ type: 'subs', request: { apple: { sku }, google } }).catch(reject)
      })
    } finally {
      removePurchaseListener?.()
      rejectPurchase = null
    }
  }

  return {
    getOffer,
    getEntitlement,
    addPurchaseListener,
    purchase: () => requestSubscription().catch(convertError),
    restore: () => initConnection().then(restorePurchases).then(getEntitlement, convertError),
    finishTransaction: ({ transaction }) => finishTransaction({ purchase: transaction, isConsumable: false }),
    openManagement: () => deepLinkToSubscriptions({ skuAndroid: sku, packageNameAndroid: ANDROID_PACKAGE_NAME })
  }
}
