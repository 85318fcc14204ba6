export { findArea, normalizeAreaCode } from './areaTable.js'
export { findMunicipality } from './findMunicipality.js'
export { findAreaCenter, findNearestMunicipalities, listMunicipalities } from './municipalityTable.js'
export { searchMunicipalities } from './searchMunicipalities.js'
