export const createFilesService = () => ({})
