export const STORE_TIMEOUT_MS = 6_000

/** The receipt is forged, unknown to its store, or for another app or product. */
export class InvalidReceiptError extends Error {
  name = 'InvalidReceiptError'
}

/** Returns a verifier's result. `isPaid` is the store's status; access also needs `expiresAtMs` in the future. */
export function createEntitlement({ productId, isPaid, expiresAtMs, willRenew }) {
  const active = isPaid && expiresAtMs > Date.now()
  const expiresAt = expiresAtMs ? new Date(expiresAtMs).toISOString() : null
  return { active, productId, expiresAt, willRenew: active && willRenew }
}
