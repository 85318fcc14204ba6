export const createBrowserFiles = () => ({})
