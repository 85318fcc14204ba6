import { isJapaneseCallsign, parseCallsign } from './callsignParts.js'
import { findCountry, findCountryByExactCallsign, findCountryByPrefix } from './countryTable.js'

export const JAPAN_DXCC = 339
const UNITED_STATES_DXCC = 291
const MAX_PREFIX_LENGTH = 5
// KG4 is Guantanamo Bay only alone or with a two-letter suffix.
const MAINLAND_KG4_PATTERN = /^KG4(.|.{3,})$/

function findCountryByLongestPrefix(text) {
  if (MAINLAND_KG4_PATTERN.test(text)) return findCountry(UNITED_STATES_DXCC)
  for (let length = Math.min(text.length, MAX_PREFIX_LENGTH); length > 0; length--) {
    const country = findCountryByPrefix(text.slice(0, length))
    if (country) return country
  }
  return null
}

/** Returns the DXCC entity (see `listCountries`) where the station with the normalized `callsign` operates, or null. */
export function resolveCountry(callsign) {
  const exactCountry = findCountryByExactCallsign(callsign)
  if (exactCountry) return exactCountry

  const { baseCallsign, locationPrefix, areaDigit } = parseCallsign(callsign)
  const locationCountry = locationPrefix && findCountryByLongestPrefix(locationPrefix)
  if (locationCountry) return locationCountry
  // An Ogasawara station that signs JD1ZZZ/1 is on the mainland.
  if (areaDigit && isJapaneseCallsign(baseCallsign)) return findCountry(JAPAN_DXCC)
  return findCountryByExactCallsign(baseCallsign) ?? findCountryByLongestPrefix(baseCallsign)
}
