export const createBillingStandIn = () => ({})
