import { remoteApi } from '../apis/storeApi.js'
import {
  applyPurchase,
  getOffer,
  manageSubscription,
  purchaseSubscription,
  refreshEntitlement,
  restorePurchase
} from './purchaseFlow.js'

export const entitlementApi = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    getOffer: build.query({ query: () => getOffer }),
    purchaseSubscription: build.mutation({ query: () => purchaseSubscription }),
    restorePurchase: build.mutation({ query: () => restorePurchase }),
    manageSubscription: build.mutation({ query: () => manageSubscription }),
    refreshEntitlement: build.mutation({ query: () => refreshEntitlement }),
    applyPurchase: build.mutation({ query: (purchase) => (context) => applyPurchase(context, purchase) })
  })
})

export const {
  useGetOfferQuery,
  usePurchaseSubscriptionMutation,
  useRestorePurchaseMutation,
  useManageSubscriptionMutation,
  useRefreshEntitlementMutation,
  useApplyPurchaseMutation
} = entitlementApi
