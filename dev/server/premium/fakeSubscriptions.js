import { randomInt } from 'node:crypto'

import { DAY_MS } from '@yamabiko/core'

import { DEV_PRODUCT_ID } from '../../standIns/entitlements.js'

export const APP_IDENTIFIER = 'app.yamabiko.log'

const BILLING_PERIOD_MS = 30 * DAY_MS

/** The store's side of each event, as a function from a subscription to its changed fields. */
export const SUBSCRIPTION_CHANGES = {
  renew: ({ expiresAtMs }) => ({ state: 'active', willRenew: true, expiresAtMs: expiresAtMs + BILLING_PERIOD_MS }),
  cancel: () => ({ willRenew: false }),
  expire: () => ({ state: 'expired', willRenew: false, expiresAtMs: Date.now() }),
  refund: () => ({ state: 'refunded', willRenew: false })
}

/**
 * Returns a subscription as both fake stores keep it. `state` is `active`, `gracePeriod` (paid until
 * `graceExpiresAtMs`), `onHold`, `expired` or `refunded`; Google Play also has `pending` and `purged`.
 */
export function createSubscription(overrides) {
  return {
    id: String(2e15 + randomInt(1e12)),
    appIdentifier: APP_IDENTIFIER,
    productId: DEV_PRODUCT_ID,
    state: 'active',
    purchasedAtMs: Date.now(),
    expiresAtMs: Date.now() + BILLING_PERIOD_MS,
    willRenew: true,
    ...overrides
  }
}
