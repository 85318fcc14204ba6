import { useEffect } from 'react'
import { useSelector } from 'react-redux'

import { useServices } from '../screens/hooks/useServices.js'
import { selectIsOnline } from '../store/device/deviceSlice.js'
import { useApplyPurchaseMutation, useRefreshEntitlementMutation } from '../store/entitlement/entitlementApi.js'
import { selectEntitlement } from '../store/entitlement/entitlementSlice.js'
import { useForegroundListener } from './useForegroundListener.js'

// A longer delay overflows the timer's signed 32-bit integer and fires at once.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1
// A timer can fire slightly before the wall clock reaches its target.
const EXPIRY_MARGIN_MS = 1000

/**
 * Keeps the entitlement current: at launch, on reconnection, in the foreground, at its expiry, and when the store
 * reports a transaction. A failed attempt changes nothing, and the next trigger repeats it.
 */
export function useEntitlementRefresh() {
  const { billing } = useServices()
  const isOnline = useSelector(selectIsOnline)
  const { expiresAt } = useSelector(selectEntitlement)
  const [refreshEntitlement] = useRefreshEntitlementMutation()
  const [applyPurchase] = useApplyPurchaseMutation()

  useEffect(() => billing.addPurchaseListener(applyPurchase), [billing, applyPurchase])

  useEffect(() => {
    if (isOnline) refreshEntitlement()
  }, [isOnline, refreshEntitlement])

  useForegroundListener(refreshEntitlement)

  // The refresh dispatches an action even offline, so screens evaluate `selectIsPremium` again at the expiry.
  useEffect(() => {
    const delayMs = expiresAt ? Date.parse(expiresAt) + EXPIRY_MARGIN_MS - Date.now() : 0
    if (delayMs <= 0 || delayMs > MAX_TIMER_DELAY_MS) return undefined
    const timer = setTimeout(() => refreshEntitlement(), delayMs)
    return () => clearTimeout(timer)
  }, [expiresAt, refreshEntitlement])
}
