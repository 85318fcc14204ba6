import { roundCoordinate } from '../geo/coordinates.js'

/** Returns the arithmetic mean of `positions`, a non-empty array of `{ lat, lon }` within one region. */
export function calculateMeanPosition(positions) {
  const calculateMean = (axis) => positions.reduce((sum, position) => sum + position[axis], 0) / positions.length
  return { lat: roundCoordinate(calculateMean('lat')), lon: roundCoordinate(calculateMean('lon')) }
}
