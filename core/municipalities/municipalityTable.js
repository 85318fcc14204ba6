import { createLazyGetter, indexByKeys, parseRows } from '../bundledTables.js'
import { calculateDistanceKm } from '../geo/distance.js'
import { findArea, PREFECTURE_CODE_LENGTH, removeTownLetter } from './areaTable.js'
import { calculateMeanPosition } from './calculateMeanPosition.js'
import { COORDINATE_ROWS } from './coordinates.generated.js'
import { MUNICIPALITY_ROWS } from './municipalities.generated.js'

function createMunicipality([jisCode, areaCode, parentName, name, kanaAddress, romajiName], { lat, lon }) {
  const prefecture = findArea(areaCode.slice(0, PREFECTURE_CODE_LENGTH))
  return {
    jisCode,
    areaCode,
    prefectureCode: prefecture.areaCode,
    parentName,
    name,
    romajiName,
    address: prefecture.name + parentName + name,
    kanaAddress,
    romajiAddress: `${romajiName}, ${prefecture.romajiName}`,
    lat,
    lon
  }
}

/**
 * Returns every city, ward, town and village in JIS order.
 * `parentName` is the county of a town or the designated city of a ward, otherwise ''. `romajiName` includes it.
 */
export const listMunicipalities = createLazyGetter(() => {
  const positionsByJisCode = new Map(
    parseRows(COORDINATE_ROWS).map(([jisCode, lat, lon]) => [jisCode, { lat: Number(lat), lon: Number(lon) }])
  )
  return parseRows(MUNICIPALITY_ROWS).map((row) => createMunicipality(row, positionsByJisCode.get(row[0])))
})

const getMunicipalitiesByAreaCode = createLazyGetter(() =>
  indexByKeys(listMunicipalities(), ({ areaCode }) => [areaCode])
)

function createCounty(area, towns) {
  // The area's names qualify a divided Hokkaido county by its sub-prefecture, which an address omits.
  const [name] = area.name.split('（')
  const [romajiName] = area.romajiName.split(' (')
  return createMunicipality([null, area.areaCode, '', name, null, romajiName], calculateMeanPosition(towns))
}

const getLocalitiesByAreaCode = createLazyGetter(() => {
  const localitiesByAreaCode = new Map()
  getMunicipalitiesByAreaCode().forEach((municipalities, areaCode) => {
    const area = findArea(areaCode)
    localitiesByAreaCode.set(areaCode, area.kind === 'county' ? createCounty(area, municipalities) : municipalities[0])
  })
  return localitiesByAreaCode
})

export function isCounty(locality) {
  return locality.jisCode === null
}

/** Returns everything that an address can name: the municipalities, and the counties in the same shape. */
export function listLocalities() {
  return [...listMunicipalities(), ...[...getLocalitiesByAreaCode().values()].filter(isCounty)]
}

/** Returns the `{ lat, lon }` of the current city, county or ward with the normalized `areaCode`, or null. */
export function findAreaCenter(areaCode) {
  const locality = getLocalitiesByAreaCode().get(removeTownLetter(areaCode))
  return locality ? { lat: locality.lat, lon: locality.lon } : null
}

/**
 * Returns the `count` municipalities whose centres are nearest to `position`, each with its `distanceKm`.
 * The table has no boundaries, so the first need not be the one that contains `position`.
 */
export function findNearestMunicipalities(position, count) {
  return listMunicipalities()
    .map((municipality) => ({ municipality, distanceKm: calculateDistanceKm(position, municipality) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, count)
    .map(({ municipality, distanceKm }) => ({ ...municipality, distanceKm }))
}
