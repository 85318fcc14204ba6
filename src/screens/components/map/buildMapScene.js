import {
  calculateGreatCirclePath,
  fitViewport,
  getMyLocation,
  getTheirLocation,
  splitAtDateLine,
  wrapLongitude
} from '@yamabiko/core'

export const MIN_MAP_HEIGHT = 200
// Room for a station's label, and for the map provider's logo below it.
const MAP_PADDING = 48

function createFeature(type, coordinates, properties = {}) {
  return { type: 'Feature', geometry: { type, coordinates }, properties }
}

/**
 * Returns the station at the start of `path`. Its label is on the side that the line does not leave from, and extends
 * towards the middle of the map, so that no edge cuts it off.
 */
function createStationFeature([station, nextPoint], { isWestern, ...properties }) {
  const anchor = `${nextPoint.lat > station.lat ? 'top' : 'bottom'}-${isWestern ? 'left' : 'right'}`
  return createFeature('Point', [wrapLongitude(station.lon), station.lat], { ...properties, anchor })
}

/**
 * Returns what a MapView of `width` draws for `qso`: the viewport (`center`, `zoom`, `height`), and as GeoJSON the
 * `line` and both `stations`, whose properties are `label`, `color` and the label's `anchor`.
 */
export function buildMapScene(qso, { width, colors, myLabel }) {
  const path = calculateGreatCirclePath(getMyLocation(qso), getTheirLocation(qso))
  const reversePath = [...path].reverse()
  const isEastward = path[0].lon < reversePath[0].lon
  const features = [
    createStationFeature(path, { label: myLabel, color: colors.primary, isWestern: isEastward }),
    createStationFeature(reversePath, { label: qso.callsign, color: colors.tertiary, isWestern: !isEastward })
  ]
  return {
    ...fitViewport(path, { width, minHeight: MIN_MAP_HEIGHT, padding: MAP_PADDING }),
    line: createFeature('MultiLineString', splitAtDateLine(path)),
    stations: { type: 'FeatureCollection', features }
  }
}
