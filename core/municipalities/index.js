export const findMunicipality = () => null
export const findAreaCenter = () => null
export const normalizeAreaCode = (text) => text.trim()
