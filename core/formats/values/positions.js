import { memoizeByText } from '../../memoize.js'
import { parseDecimalDegrees } from './numbers.js'

const ADIF_LOCATION_PATTERN = /^([NSEW]) ?(\d{1,3}) ([0-5]?\d(?:[.,]\d+)?)$/i

const parseDegrees = memoizeByText((text) => {
  const match = ADIF_LOCATION_PATTERN.exec(text)
  if (!match) return parseDecimalDegrees(text)
  const degrees = Number(match[2]) + Number(match[3].replace(',', '.')) / 60
  return 'SWsw'.includes(match[1]) && degrees !== 0 ? -degrees : degrees
})

/** Returns `{ lat, lon }` for decimal degrees or ADIF locations such as `N035 40.800`, or null. */
export function parsePosition(latText, lonText) {
  if (!latText || !lonText) return null
  const lat = parseDegrees(latText)
  const lon = parseDegrees(lonText)
  return lat !== null && lon !== null && Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null
}

/** Like `parsePosition`, for files of other programs, several of which write 0, 0 for an unknown position. */
export function parseKnownPosition(latText, lonText) {
  const position = parsePosition(latText, lonText)
  return position && (position.lat !== 0 || position.lon !== 0) ? position : null
}

/** Returns an ADIF location. `hemispheres` is `NS` or `EW`. */
export function formatAdifLocation(degrees, hemispheres) {
  const milliminutes = Math.round(Math.abs(degrees) * 60_000)
  const wholeDegrees = String(Math.floor(milliminutes / 60_000)).padStart(3, '0')
  const minutes = ((milliminutes % 60_000) / 1000).toFixed(3).padStart(6, '0')
  return `${hemispheres[degrees < 0 ? 1 : 0]}${wholeDegrees} ${minutes}`
}
