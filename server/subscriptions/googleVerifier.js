import { JWT } from 'google-auth-library'

import { createEntitlement, InvalidReceiptError, STORE_TIMEOUT_MS } from './receipts.js'

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3'
const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher'

// A cancelled subscription stays paid until its expiry time.
const PAID_STATES = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'SUBSCRIPTION_STATE_CANCELED']
const UNKNOWN_TOKEN_STATUSES = [400, 404]
// Google answers 410 from 60 days after the expiry.
const EXPIRED_TOKEN_STATUS = 410

/** Returns the verifier of Google Play receipts, which are purchase tokens. `serviceAccount` is the parsed key file. */
export function createGoogleVerifier({ packageName, productId, serviceAccount, fetchImplementation }) {
  const purchasesUrl = `${API_URL}/applications/${packageName}/purchases`
  const client = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: [API_SCOPE],
    transporterOptions: { timeout: STORE_TIMEOUT_MS, fetchImplementation }
  })

  async function verifyReceipt(receipt, log) {
    const tokenPath = `tokens/${encodeURIComponent(receipt)}`
    const { status, data: subscription } = await client.request({
      url: `${purchasesUrl}/subscriptionsv2/${tokenPath}`,
      validateStatus: (statusCode) => [200, EXPIRED_TOKEN_STATUS, ...UNKNOWN_TOKEN_STATUSES].includes(statusCode)
    })
    if (status === EXPIRED_TOKEN_STATUS) return createEntitlement({ productId, isPaid: false })
    if (status !== 200) throw new InvalidReceiptError(`Google Play does not know the token for ${packageName}`)

    const lineItem = subscription.lineItems.find((item) => item.productId === productId)
    if (!lineItem) throw new InvalidReceiptError(`The purchase is not for ${productId}`)
    const entitlement = createEntitlement({
      productId,
      isPaid: PAID_STATES.includes(subscription.subscriptionState),
      expiresAtMs: Date.parse(lineItem.expiryTime),
      willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled === true
    })

    // Google refunds a purchase that is unacknowledged after three days. A failure here must not deny a paid
    // subscription: the app's `finishTransaction` acknowledges too, and the next verification tries again.
    if (entitlement.active && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      const url = `${purchasesUrl}/subscriptions/${productId}/${tokenPath}:acknowledge`
      await client
        .request({ method: 'POST', url, data: {} })
        .catch((error) => log.warn({ err: error }, 'A Google Play purchase was not acknowledged'))
    }
    return entitlement
  }

  return { verifyReceipt }
}
