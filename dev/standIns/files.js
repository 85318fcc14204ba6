export const createFilesStandIn = () => ({})
