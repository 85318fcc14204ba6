import { createSlice } from '@reduxjs/toolkit'

/** The server's last verdict on the subscription. It is persisted, so it holds offline until `expiresAt`. */
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {
    active: false,
    productId: null,
    expiresAt: null,
    willRenew: false,
    // The receipt behind the verdict, and the store that issued it.
    storeName: null,
    receipt: null,
    isPaymentPending: false
  },
  reducers: {
    setEntitlement(_state, { payload: { active, productId, expiresAt, willRenew, storeName = null, receipt = null } }) {
      return { active, productId, expiresAt, willRenew, storeName, receipt, isPaymentPending: false }
    },
    setIsPaymentPending(state, { payload: isPaymentPending }) {
      state.isPaymentPending = isPaymentPending
    }
  },
  selectors: { selectEntitlement: (state) => state }
})

export const { setEntitlement, setIsPaymentPending } = entitlementSlice.actions
export const { selectEntitlement } = entitlementSlice.selectors

/** The one gate of fill from location, the distance map and ADIF export. */
export function selectIsPremium(state) {
  const { active, expiresAt } = selectEntitlement(state)
  return active && Date.parse(expiresAt) > Date.now()
}

/** Returns `renewing`, `ending` (active, with renewal turned off), `pending`, `lapsed` or `free`. */
export function selectPlanStatus(state) {
  const { productId, willRenew, isPaymentPending } = selectEntitlement(state)
  if (selectIsPremium(state)) return willRenew ? 'renewing' : 'ending'
  if (isPaymentPending) return 'pending'
  return productId ? 'lapsed' : 'free'
}
