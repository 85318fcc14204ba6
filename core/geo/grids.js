import { memoizeByText } from '../memoize.js'
import { normalizeText } from '../text.js'
import { roundCoordinate } from './coordinates.js'

const GRID_PATTERN = /^[A-R]{2}\d{2}([A-X]{2}(\d{2})?)?$/

// The symbols of each character pair of a Maidenhead locator: field, square, subsquare, extended square.
const PAIR_ALPHABETS = ['ABCDEFGHIJKLMNOPQR', '0123456789', 'ABCDEFGHIJKLMNOPQRSTUVWX', '0123456789']

export function normalizeGrid(text) {
  return normalizeText(text).toUpperCase()
}

/** Tests a normalized `grid` for a locator of 4, 6 or 8 characters. */
export function isValidGrid(grid) {
  return GRID_PATTERN.test(grid)
}

/** Returns the centre `{ lat, lon }` of the locator in `text`, or null if `text` is no locator. */
export const getGridCenter = memoizeByText((text) => {
  const grid = normalizeGrid(text)
  if (!isValidGrid(grid)) return null

  let lat = -90
  let lon = -180
  let cellHeight = 180
  for (let index = 0; index < grid.length; index += 2) {
    const alphabet = PAIR_ALPHABETS[index / 2]
    cellHeight /= alphabet.length
    lon += alphabet.indexOf(grid[index]) * cellHeight * 2
    lat += alphabet.indexOf(grid[index + 1]) * cellHeight
  }
  return { lat: roundCoordinate(lat + cellHeight / 2), lon: roundCoordinate(lon + cellHeight) }
})

/** Returns the 6-character locator that contains the position. */
export function calculateGrid({ lat, lon }) {
  const subsquareCount = 18 * 10 * 24
  let lonIndex = Math.floor((lon + 180) * 12) % subsquareCount
  let latIndex = Math.min(Math.floor((lat + 90) * 24), subsquareCount - 1)

  let grid = ''
  for (const alphabet of PAIR_ALPHABETS.slice(0, 3).reverse()) {
    grid = alphabet[lonIndex % alphabet.length] + alphabet[latIndex % alphabet.length] + grid
    lonIndex = Math.floor(lonIndex / alphabet.length)
    latIndex = Math.floor(latIndex / alphabet.length)
  }
  return grid
}
