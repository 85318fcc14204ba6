export { getCallArea, getCallAreaLabel } from './callAreas.js'
export { getBaseCallsign, isJapaneseCallsign, isPortableCallsign } from './callsignParts.js'
export { findCountry, getCountryLabel, listCountries } from './countryTable.js'
export { resolveCountry } from './resolveCountry.js'
