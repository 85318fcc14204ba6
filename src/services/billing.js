export const createBillingService = () => ({})
