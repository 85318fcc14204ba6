import { memoizeByText } from '../memoize.js'
import { findAreaCenter, findMunicipality } from '../municipalities/index.js'
import { parseCoordinates } from './coordinates.js'
import { getGridCenter } from './grids.js'

const findQthCoordinates = memoizeByText(parseCoordinates)

function findQthCenter(qth) {
  return getGridCenter(qth) ?? findMunicipality(qth)
}

/**
 * Returns the most precise `{ lat, lon }` that a station's text fields give without a network, or null.
 * `qth` may hold coordinates, a grid locator or a Japanese address.
 */
export function resolvePosition({ qth, grid, areaCode }) {
  const gridCenter = grid ? getGridCenter(grid) : null
  // A 6-character locator is smaller than most municipalities; a 4-character locator is larger than any.
  const position =
    (qth && findQthCoordinates(qth)) ||
    (grid?.length >= 6 && gridCenter) ||
    (qth && findQthCenter(qth)) ||
    (areaCode && findAreaCenter(areaCode)) ||
    gridCenter
  return position && { lat: position.lat, lon: position.lon }
}

/** Tests whether `lat` and `lon` are the centre of the station's municipality, area or grid square. */
export function isApproximatePosition({ qth, grid, areaCode, lat, lon }) {
  const centers = [qth && findQthCenter(qth), grid && getGridCenter(grid), areaCode && findAreaCenter(areaCode)]
  return centers.some((center) => center && center.lat === lat && center.lon === lon)
}

/** Rounds the centre of a geocoded town to two decimals (about 1 km), by which `isGeocodedCenter` recognizes it. */
export function roundGeocodedCenter({ lat, lon }) {
  return { lat: Math.round(lat * 100) / 100, lon: Math.round(lon * 100) / 100 }
}

/** Tests whether `qth` is a place name whose position has only the precision of a geocoded town. */
export function isGeocodedCenter({ qth, lat, lon }) {
  const center = roundGeocodedCenter({ lat, lon })
  return Boolean(qth) && center.lat === lat && center.lon === lon && !parseCoordinates(qth)
}
