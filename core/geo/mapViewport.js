import { RADIANS_PER_DEGREE } from './distance.js'
import { wrapLongitude } from './greatCircle.js'

// A Web Mercator map is 512 dp square at zoom 0, its lowest zoom, and ends at this latitude.
const WORLD_SIZE = 512
const MAX_LATITUDE = 85.051129
// About 5 km across a phone, so that two stations at one place still have surroundings.
const MAX_ZOOM = 12

/** Returns the distance of `lat` from the top edge of the zoom 0 map, in dp. */
function projectLatitude(lat) {
  const latRadians = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE
  return (0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI)) * WORLD_SIZE
}

function unprojectLatitude(y) {
  return Math.atan(Math.sinh((0.5 - y / WORLD_SIZE) * 2 * Math.PI)) / RADIANS_PER_DEGREE
}

function measureRange(values) {
  const min = Math.min(...values)
  const max = Math.max(...values)
  return { span: max - min, middle: (min + max) / 2 }
}

/**
 * Returns the `{ center, zoom, height }` at which a map of `width` shows all of the continuous `path`, with `padding`
 * on each side. `height` exceeds `minHeight` only if the path is taller than that at zoom 0.
 */
export function fitViewport(path, { width, minHeight, padding }) {
  const lonRange = measureRange(path.map(({ lon }) => lon))
  const yRange = measureRange(path.map(({ lat }) => projectLatitude(lat)))
  const height = Math.max(minHeight, Math.ceil(yRange.span) + 2 * padding)
  const pathWidth = (lonRange.span / 360) * WORLD_SIZE
  const scale = Math.min((width - 2 * padding) / pathWidth, (height - 2 * padding) / yRange.span)
  return {
    center: { lat: unprojectLatitude(yRange.middle), lon: wrapLongitude(lonRange.middle) },
    zoom: Math.min(MAX_ZOOM, Math.log2(Math.max(1, scale))),
    height
  }
}
