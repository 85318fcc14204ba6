import { normalizeText } from '../text.js'

// A decimal point is required, so that a block number such as `1,2` is not read as a position.
const COORDINATES_PATTERN = /^([+-]?\d{1,2}\.\d+)\s*[,、\s]\s*([+-]?\d{1,3}\.\d+)$/

/** Rounds `degrees` to six decimals, which is about 0.1 m. */
export function roundCoordinate(degrees) {
  return Math.round(degrees * 1e6) / 1e6
}

/** Returns `{ lat, lon }` for text such as `35.68,139.76`, or null. */
export function parseCoordinates(text) {
  const match = COORDINATES_PATTERN.exec(normalizeText(text))
  if (!match) return null
  const lat = Number(match[1])
  const lon = Number(match[2])
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat: roundCoordinate(lat), lon: roundCoordinate(lon) } : null
}
