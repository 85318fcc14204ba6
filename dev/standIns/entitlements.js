import { DAY_MS } from '@yamabiko/core'

import { setEntitlement } from '../../src/store/entitlement/entitlementSlice.js'

export const DEV_PRODUCT_ID = 'app.yamabiko.log.premium'

/** Returns the action that makes the user a subscriber without a store or a server. */
export function grantPremium({ remainingMs = 30 * DAY_MS, willRenew = true } = {}) {
  const expiresAt = new Date(Date.now() + remainingMs).toISOString()
  return setEntitlement({ active: true, productId: DEV_PRODUCT_ID, expiresAt, willRenew })
}

/** Returns the action that leaves the user with a subscription which ended yesterday. */
export function expirePremium() {
  return grantPremium({ remainingMs: -DAY_MS, willRenew: false })
}
