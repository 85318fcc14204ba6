export const createLocationStandIn = () => ({})
