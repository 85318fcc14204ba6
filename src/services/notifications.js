export const createNotificationsService = () => ({})
