// Usage: node scripts/generateMunicipalities.js PATH_OF_TRUSTEDQSL_CONFIG_XML
import { createRequire } from 'node:module'

import {
  CITY_CODE_LENGTH,
  COUNTY_CODE_LENGTH,
  matchMunicipalityCode,
  matchPrefectureCode,
  readJarlAreas,
  WARD_CODE_LENGTH
} from './tables/jarlAreaCodes.js'
import { locateMunicipality } from './tables/locateMunicipality.js'
import { readMunicipalities, readPrefectures } from './tables/readPostalNames.js'
import { formatLines, writeGeneratedModule } from './tables/writeGeneratedModule.js'

// TrustedQSL names the deleted codes in romaji only.
const DELETED_AREA_NAMES = createRequire(import.meta.url)('./tables/deletedAreaNames.json')
const TOKYO_SUBPREFECTURES = {
  10004: { name: '大島支庁', romajiName: 'Oshima-shicho' },
  10005: { name: '三宅支庁', romajiName: 'Miyake-shicho' },
  10006: { name: '八丈支庁', romajiName: 'Hachijo-shicho' },
  10007: { name: '小笠原支庁', romajiName: 'Ogasawara-shicho' }
}
const HOKKAIDO_SUBPREFECTURE_NAMES = {
  Iburi: '胆振',
  Kamikawa: '上川',
  Rumoi: '留萌',
  Shiribeshi: '後志',
  Sorachi: '空知',
  Soya: '宗谷',
  Tokachi: '十勝'
}

const [configPath] = process.argv.slice(2)
if (!configPath) {
  console.error('Usage: node scripts/generateMunicipalities.js PATH_OF_TRUSTEDQSL_CONFIG_XML')
  process.exit(1)
}

const jarlAreas = readJarlAreas(configPath)
const prefectures = readPrefectures().map((row) => ({ ...row, areaCode: matchPrefectureCode(jarlAreas, row) }))
const municipalities = readMunicipalities()
  .map((row) => ({ ...row, prefecture: prefectures.find(({ jisCode }) => row.jisCode.startsWith(jisCode)) }))
  .map((row) => ({ ...row, areaCode: matchMunicipalityCode(jarlAreas, row) }))
  .sort((first, second) => first.jisCode.localeCompare(second.jisCode))

function joinUnits(parent, unit) {
  if (!parent) return unit
  return { name: parent.name + unit.name, romajiName: `${unit.romajiName}, ${parent.romajiName}` }
}

/** Returns `{ name, romajiName }`, or null if no prefecture or municipality uses the code, which is then deleted. */
function getCurrentNames({ areaCode, romajiName }) {
  const prefecture = prefectures.find((row) => row.areaCode === areaCode)
  if (prefecture) return { name: prefecture.name, romajiName: prefecture.romajiStem }

  const municipality = municipalities.find((row) => row.areaCode === areaCode)
  if (!municipality) return null
  if (areaCode.length !== COUNTY_CODE_LENGTH) return joinUnits(municipality.parent, municipality.unit)

  const county = municipality.parent ?? TOKYO_SUBPREFECTURES[areaCode]
  const subprefecture = romajiName.match(/\((.+)\)/)?.[1]
  if (!subprefecture) return county
  return {
    name: `${county.name}（${HOKKAIDO_SUBPREFECTURE_NAMES[subprefecture]}）`,
    romajiName: `${county.romajiName} (${subprefecture})`
  }
}

function getDeletedNames({ areaCode, romajiName }) {
  const name = DELETED_AREA_NAMES[areaCode]
  if (!name) throw new Error(`Deleted code ${areaCode} (${romajiName}) needs an entry in deletedAreaNames.json`)
  const cityCode = areaCode.length === WARD_CODE_LENGTH ? areaCode.slice(0, CITY_CODE_LENGTH) : null
  return joinUnits(municipalities.find((row) => row.areaCode === cityCode)?.unit, { name, romajiName })
}

function formatAreaRow(jarlArea) {
  const currentNames = getCurrentNames(jarlArea)
  const { name, romajiName } = currentNames ?? getDeletedNames(jarlArea)
  return [jarlArea.areaCode, name, romajiName, currentNames ? '' : 'deleted'].join('|')
}

function formatMunicipalityRow({ jisCode, areaCode, prefecture, parent, unit }) {
  const readings = [prefecture, parent, unit].filter(Boolean).map(({ kana }) => kana)
  const { romajiName } = joinUnits(parent, unit)
  return [jisCode, areaCode, parent?.name, unit.name, readings.join(' '), romajiName].join('|')
}

function formatCoordinateRow(municipality) {
  const { lat, lon } = locateMunicipality(municipality)
  return [municipality.jisCode, lat.toFixed(4), lon.toFixed(4)].join('|')
}

writeGeneratedModule('core/municipalities/municipalities.generated.js', 'generateMunicipalities', [
  {
    name: 'AREA_ROWS',
    description: 'Rows of `areaCode|name|romajiName|status`. The status is empty or `deleted`.',
    source: formatLines(
      jarlAreas.sort((first, second) => first.areaCode.localeCompare(second.areaCode)).map(formatAreaRow)
    )
  },
  {
    name: 'MUNICIPALITY_ROWS',
    description: 'Rows of `jisCode|areaCode|parentName|name|kanaAddress|romajiName`.',
    source: formatLines(municipalities.map(formatMunicipalityRow))
  }
])
writeGeneratedModule('core/municipalities/coordinates.generated.js', 'generateMunicipalities', [
  {
    name: 'COORDINATE_ROWS',
    description: 'Rows of `jisCode|lat|lon`. © OpenStreetMap contributors and GeoNames; available under ODbL 1.0.',
    source: formatLines(municipalities.map(formatCoordinateRow))
  }
])
