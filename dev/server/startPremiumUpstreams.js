export const startPremiumUpstreams = async () => ({ environment: {}, close() {} })
