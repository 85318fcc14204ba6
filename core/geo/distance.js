const EARTH_RADIUS_KM = 6371
export const RADIANS_PER_DEGREE = Math.PI / 180

/** Returns the haversine distance between two `{ lat, lon }` positions, rounded to 0.1 km. */
export function calculateDistanceKm(from, to) {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2
  const longitudeTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2
  const haversine =
    latitudeTerm + Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE) * longitudeTerm
  const distanceKm = 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)))
  return Math.round(distanceKm * 10) / 10
}
