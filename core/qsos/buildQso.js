import { getBand, normalizeFrequency } from '../bands.js'
import { normalizeCallsign } from '../callsigns.js'
import { resolveCountry } from '../countries/index.js'
import { roundCoordinate } from '../geo/coordinates.js'
import { calculateDistanceKm } from '../geo/distance.js'
import { normalizeGrid } from '../geo/grids.js'
import { isApproximatePosition, isGeocodedCenter, resolvePosition } from '../geo/positions.js'
import { memoizeByText } from '../memoize.js'
import { normalizeReport } from '../modes.js'
import { normalizeAreaCode } from '../municipalities/index.js'
import { resolveQslFields } from './qslStates.js'
import { getMyLocation, getTheirLocation } from './qsoFields.js'

function trimText(text) {
  return text.trim()
}

/** Returns the normalized `text`, or null if it is blank. SQLite and PostgreSQL text cannot hold U+0000. */
function cleanText(text, normalizeValue = trimText) {
  if (!text) return null
  return normalizeValue(text.includes('\0') ? text.replaceAll('\0', '') : text) || null
}

/** Returns `cleanText` for a short code, of which a log has few distinct values. */
function createCodeCleaner(normalizeValue) {
  const cleanCode = memoizeByText((text) => cleanText(text, normalizeValue))
  return (text) => (text ? cleanCode(text) : null)
}

const cleanAreaCode = createCodeCleaner(normalizeAreaCode)
const cleanGrid = createCodeCleaner(normalizeGrid)
const cleanMyCallsign = createCodeCleaner(normalizeCallsign)
const cleanReport = createCodeCleaner(normalizeReport)

function getPosition(location) {
  if (location.lat == null || location.lon == null) return resolvePosition(location)
  return { lat: roundCoordinate(location.lat), lon: roundCoordinate(location.lon) }
}

/**
 * Builds the content of a Qso (`QSO_CONTENT_FIELDS`) from typed or imported `input`, without validating it.
 * `input.callsign` and `input.datetimeUtc` (ISO, with milliseconds) are required.
 * Band, country, coordinates and `qslSent` are derived where `input` lacks them; the distance is always derived.
 */
export function buildQso(input) {
  const callsign = normalizeCallsign(input.callsign)
  const frequencyMhz = cleanText(input.frequencyMhz, normalizeFrequency)
  const { qslRoute, qslSent, qslSentDate, qslRcvd, qslRcvdDate } = resolveQslFields(input)

  const theirQth = cleanText(input.theirQth)
  const theirAreaCode = cleanAreaCode(input.theirAreaCode)
  const theirGrid = cleanGrid(input.theirGrid)
  const theirPosition = getPosition({
    qth: theirQth,
    areaCode: theirAreaCode,
    grid: theirGrid,
    lat: input.theirLat,
    lon: input.theirLon
  })

  const myQth = cleanText(input.myQth)
  const myAreaCode = cleanAreaCode(input.myAreaCode)
  const myGrid = cleanGrid(input.myGrid)
  const myPosition = getPosition({ qth: myQth, areaCode: myAreaCode, grid: myGrid, lat: input.myLat, lon: input.myLon })

  return {
    callsign,
    datetimeUtc: input.datetimeUtc,
    frequencyMhz,
    band: getBand(frequencyMhz) ?? input.band ?? null,
    mode: input.mode ?? 'other',
    submode: cleanText(input.submode),
    rstSent: cleanReport(input.rstSent),
    rstRcvd: cleanReport(input.rstRcvd),
    name: cleanText(input.name),
    theirQth,
    theirAreaCode,
    theirGrid,
    theirLat: theirPosition?.lat ?? null,
    theirLon: theirPosition?.lon ?? null,
    country: input.country ?? resolveCountry(callsign)?.name ?? null,
    myCallsign: cleanMyCallsign(input.myCallsign),
    myQth,
    myAreaCode,
    myGrid,
    myLat: myPosition?.lat ?? null,
    myLon: myPosition?.lon ?? null,
    myAltitudeM: input.myAltitudeM ?? null,
    weather: cleanText(input.weather),
    distanceKm: myPosition && theirPosition ? calculateDistanceKm(myPosition, theirPosition) : null,
    radioPresetId: input.radioPresetId ?? null,
    antennaPresetId: input.antennaPresetId ?? null,
    powerW: input.powerW ?? null,
    qslRoute,
    qslSent,
    qslSentDate,
    qslRcvd,
    qslRcvdDate,
    remarks: cleanText(input.remarks),
    sourceFields: input.sourceFields ?? null
  }
}

/** Tests whether either end of the contact's distance is the centre of a municipality, town or grid square. */
export function isApproximateDistance(qso) {
  const locations = [getMyLocation(qso), getTheirLocation(qso)]
  return locations.some((location) => isApproximatePosition(location) || isGeocodedCenter(location))
}
