import { useState } from 'react'

import {
  useManageSubscriptionMutation,
  usePurchaseSubscriptionMutation,
  useRestorePurchaseMutation
} from '../../store/entitlement/entitlementApi.js'

function getOutcome({ data, error }) {
  if (!error) return data
  return ['billingUnreachable', 'invalidReceipt'].includes(error.code) ? error.code : 'unverified'
}

/**
 * Returns `runAction(actionName)` for `purchase`, `restore` and `manage`, the name of the `runningAction`, and the
 * `outcome` of the last one: a result of `applyPurchase`, `billingUnreachable`, `invalidReceipt` or `unverified`.
 */
export function useStoreActions() {
  const [purchase] = usePurchaseSubscriptionMutation()
  const [restore] = useRestorePurchaseMutation()
  const [manage] = useManageSubscriptionMutation()
  const [state, setState] = useState({})

  async function runAction(actionName) {
    setState({ runningAction: actionName })
    const startMutation = { purchase, restore, manage }[actionName]
    setState({ outcome: getOutcome(await startMutation()) })
  }

  return { ...state, runAction }
}
