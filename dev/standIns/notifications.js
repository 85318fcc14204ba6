export const createNotificationsStandIn = () => ({})
