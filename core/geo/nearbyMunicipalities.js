import { findNearestMunicipalities } from '../municipalities/index.js'

// Wide enough for the largest towns of Hokkaido and for outlying islands.
const NEARBY_RADIUS_KM = 100

/** Returns up to `count` municipalities around `position`, nearest first. Far from Japan there are none. */
export function findNearbyMunicipalities(position, count) {
  return findNearestMunicipalities(position, count).filter(({ distanceKm }) => distanceKm <= NEARBY_RADIUS_KM)
}
