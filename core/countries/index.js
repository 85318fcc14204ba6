export { CALL_AREAS, getCallArea, getCallAreaLabel } from './callAreas.js'
export { getBaseCallsign, isJapaneseCallsign, isPortableCallsign, isSeaOrAirCallsign } from './callsignParts.js'
export { findCountry, getCountryLabel, listCountries } from './countryTable.js'
export { resolveCountry } from './resolveCountry.js'
