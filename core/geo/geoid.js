import { GEOID_ROWS, GEOID_STEP_DEGREES } from './geoid.generated.js'

/** Interpolates linearly between the results of `getValue` at the integers around `fractionalIndex`. */
function interpolateValue(fractionalIndex, getValue) {
  const weight = fractionalIndex % 1
  return getValue(Math.floor(fractionalIndex)) * (1 - weight) + getValue(Math.ceil(fractionalIndex)) * weight
}

/** Returns the height of mean sea level above the WGS 84 ellipsoid, in metres. It is about 37 in Tokyo. */
export function getGeoidHeightM({ lat, lon }) {
  const rows = GEOID_ROWS.split('\n')
  return interpolateValue((lat + 90) / GEOID_STEP_DEGREES, (rowIndex) => {
    const heights = rows[rowIndex].split(' ')
    return interpolateValue((lon + 180) / GEOID_STEP_DEGREES, (columnIndex) => Number(heights[columnIndex]))
  })
}
