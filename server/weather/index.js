export const SETTINGS_SHAPE = {}
export const createProviders = () => ({})
export async function registerRoutes() {}
