export const createLocationService = () => ({})
