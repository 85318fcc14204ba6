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

/** A label lies on the outer side of its station and extends towards the middle, so that no edge cuts it off. */
function createStationFeature({ lat, lon }, { isNorthern, isWestern, ...properties }) {
  const anchor = `${isNorthern ? 'bottom' : 'top'}-${isWestern ? 'left' : 'right'}`
  return createFeature('Point', [wrapLongitude(lon), lat], { ...properties, anchor })
}

/**
 * Returns what a MapView of `width` draws for `qso`: the viewport (`center`, `zoom`, `height`), and as GeoJSON the
 * `line` and both `stations`, whose properties are `label`, `color` and the label's `anchor`.
 */
export function buildMapScene(qso, { width, colors, myLabel }) {
  const path = calculateGreatCirclePath(getMyLocation(qso), getTheirLocation(qso))
  const myPosition = path[0]
  const theirPosition = path[path.length - 1]
  const isNorthern = myPosition.lat > theirPosition.lat
  const isWestern = myPosition.lon < theirPosition.lon
  const features = [
    createStationFeature(myPosition, { label: myLabel, color: colors.primary, isNorthern, isWestern }),
    createStationFeature(theirPosition, {
      label: qso.callsign,
      color: colors.tertiary,
      isNorthern: !isNorthern,
      isWestern: !isWestern
    })
  ]
  return {
    ...fitViewport(path, { width, minHeight: MIN_MAP_HEIGHT, padding: MAP_PADDING }),
    line: createFeature('MultiLineString', splitAtDateLine(path)),
    stations: { type: 'FeatureCollection', features }
  }
}
