import { RADIANS_PER_DEGREE } from './distance.js'

const SEGMENT_COUNT = 128

function convertToVector({ lat, lon }) {
  const latRadians = lat * RADIANS_PER_DEGREE
  const lonRadians = lon * RADIANS_PER_DEGREE
  return [
    Math.cos(latRadians) * Math.cos(lonRadians),
    Math.cos(latRadians) * Math.sin(lonRadians),
    Math.sin(latRadians)
  ]
}

function convertToPosition([x, y, z]) {
  return { lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE, lon: Math.atan2(y, x) / RADIANS_PER_DEGREE }
}

function findMidpoint(from, to) {
  const toVector = convertToVector(to)
  const sum = convertToVector(from).map((component, index) => component + toVector[index])
  if (Math.hypot(...sum) > 1e-9) return convertToPosition(sum)
  // Every great circle through a point also passes its antipode. This one crosses the equator 90° to the east.
  return { lat: 0, lon: from.lon + 90 }
}

/** Returns the ends of `segmentCount` equal arcs, without `from`. `segmentCount` is a power of two. */
function divideArc(from, to, segmentCount) {
  if (segmentCount === 1) return [to]
  const midpoint = findMidpoint(from, to)
  return [...divideArc(from, midpoint, segmentCount / 2), ...divideArc(midpoint, to, segmentCount / 2)]
}

/** Returns how many times 360° must be subtracted from `lon` to bring it into [-180, 180). */
function countRevolutions(lon) {
  return Math.floor((lon + 180) / 360)
}

export function wrapLongitude(lon) {
  return lon - 360 * countRevolutions(lon)
}

/**
 * Returns the shortest path between two positions as a list of `{ lat, lon }`. Longitudes are continuous, so they
 * pass ±180 where the path crosses the date line.
 */
export function calculateGreatCirclePath(from, to) {
  const path = [{ lat: from.lat, lon: from.lon }]
  for (const { lat, lon } of divideArc(from, to, SEGMENT_COUNT)) {
    const previousLon = path[path.length - 1].lon
    path.push({ lat, lon: previousLon + wrapLongitude(lon - previousLon) })
  }
  return path
}

/** Converts a continuous `path` to the coordinates of a GeoJSON MultiLineString, which is cut at the date line. */
export function splitAtDateLine(path) {
  const lines = [[]]
  path.forEach((point, index) => {
    const previous = path[index - 1] ?? point
    const direction = countRevolutions(point.lon) - countRevolutions(previous.lon)
    if (direction !== 0) {
      const edgeLon = 180 * direction
      const fraction = (edgeLon - wrapLongitude(previous.lon)) / (point.lon - previous.lon)
      const edgeLat = previous.lat + fraction * (point.lat - previous.lat)
      lines[lines.length - 1].push([edgeLon, edgeLat])
      lines.push([[-edgeLon, edgeLat]])
    }
    lines[lines.length - 1].push([wrapLongitude(point.lon), point.lat])
  })
  return lines
}
