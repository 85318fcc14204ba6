import { findCountryByPrefix } from './countryTable.js'

const JAPANESE_PREFIX_PATTERN = /^(J[A-S]|[78][J-N])/
const AREA_DIGIT_PATTERN = /^\d$/
const SEA_AND_AIR_SUFFIXES = ['MM', 'AM']
const PORTABLE_SUFFIXES = ['P', 'M', 'A', 'R', 'LH', ...SEA_AND_AIR_SUFFIXES]
// Beacon, a number, or a word such as QRP or YOTA, whose first letters must not be read as a country prefix.
const OTHER_SUFFIX_PATTERN = /^(B|\d+|[A-Z]{3,})$/

function isOperatingSuffix(part) {
  return PORTABLE_SUFFIXES.includes(part) || OTHER_SUFFIX_PATTERN.test(part)
}

/** Tests whether `part` is a prefix (`VP2E`, `JR1`) rather than a complete callsign, which ends in a letter. */
function isPrefix(part) {
  return /\d$/.test(part) || findCountryByPrefix(part) !== null
}

function isLocationFirst(firstPart, secondPart) {
  if (isPrefix(firstPart) !== isPrefix(secondPart)) return isPrefix(firstPart)
  return firstPart.length <= secondPart.length
}

/**
 * Splits `callsign` into `{ baseCallsign, locationPrefix, areaDigit, suffixes }`.
 * `KH6/JA1XYZ/P` has the location prefix `KH6`, and `JA1XYZ/7` has the area digit `7`. Absent values are null.
 */
export function parseCallsign(callsign) {
  if (!callsign.includes('/')) return { baseCallsign: callsign, locationPrefix: null, areaDigit: null, suffixes: [] }

  const [firstPart = '', ...laterParts] = callsign.split('/').filter(Boolean)
  const suffixes = laterParts.filter(isOperatingSuffix)
  const areaDigit = suffixes.find((suffix) => AREA_DIGIT_PATTERN.test(suffix)) ?? null
  const secondPart = laterParts.find((part) => !suffixes.includes(part)) ?? null

  return secondPart && isLocationFirst(firstPart, secondPart)
    ? { baseCallsign: secondPart, locationPrefix: firstPart, areaDigit, suffixes }
    : { baseCallsign: firstPart, locationPrefix: secondPart, areaDigit, suffixes }
}

/** Returns the home callsign within a portable form: `JA1XYZ` for `JA1XYZ/7`, `JA1XYZ/KH6` and `KH6/JA1XYZ`. */
export function getBaseCallsign(callsign) {
  return parseCallsign(callsign).baseCallsign
}

/** Tests whether `callsign` says that the station is away from its home location. `/QRP` alone does not. */
export function isPortableCallsign(callsign) {
  const { locationPrefix, areaDigit, suffixes } = parseCallsign(callsign)
  return locationPrefix !== null || areaDigit !== null || suffixes.some((suffix) => PORTABLE_SUFFIXES.includes(suffix))
}

/** Tests whether `callsign` is maritime mobile or aeronautical mobile. */
export function isSeaOrAirCallsign(callsign) {
  return parseCallsign(callsign).suffixes.some((suffix) => SEA_AND_AIR_SUFFIXES.includes(suffix))
}

/** Tests whether Japan issued the base callsign of `callsign`, wherever the station operates. */
export function isJapaneseCallsign(callsign) {
  return JAPANESE_PREFIX_PATTERN.test(getBaseCallsign(callsign))
}
