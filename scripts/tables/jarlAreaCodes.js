import { readFileSync } from 'node:fs'

import { getRomajiKey } from '../../core/municipalities/nameKeys.js'

const PREFECTURE_CODE_LENGTH = 2
export const CITY_CODE_LENGTH = 4
export const COUNTY_CODE_LENGTH = 5
export const WARD_CODE_LENGTH = 6

const TOKYO_WARDS_CODE = '1001'

// Misspellings in TrustedQSL's config.xml, and codes that are newer than it.
const CORRECTED_NAMES = {
  '01003': 'Akkeshi-gun',
  '0613': 'Kurihara-shi',
  '0616': 'Tomiya-shi',
  '07004': 'Iwaki-gun',
  '06009': 'Tamatsukuri-gun',
  '07008': 'Kitaaizu-gun',
  1001: 'Tokyo 23 wards',
  11002: 'Ashigarakami-gun',
  1708: 'Minamiarupusu-shi',
  180208: 'Chuo-ku',
  180209: 'Hamana-ku',
  22006: 'Kuse-gun',
  22014: 'Yosa-gun',
  2731: 'Tanbasasayama-shi',
  31016: 'Tomata-gun',
  3108: 'Saidaiji-shi',
  4037: 'Nakagawa-shi'
}
// Deleted codes whose names sound like a current one in the same prefecture.
const DELETED_HOMOPHONE_CODES = ['0710', '2712', '32007']
// Tokyo's islands are numbered by sub-prefecture, and so are the Hokkaido counties that span two of them.
const JIS_CODES_BY_AREA_CODE = {
  '01006': '01395 01396 01397 01398 01399 01400',
  '01007': '01571 01584',
  '01014': '01433 01434 01436 01437 01438',
  '01022': '01635 01636',
  '01023': '01452 01453 01454 01455 01456 01457 01458 01459 01464 01465 01468',
  '01042': '01423 01424 01425',
  '01043': '01460 01461 01462',
  '01045': '01486 01487',
  '01046': '01516 01520',
  '01050': '01469 01470 01471',
  '01051': '01643 01644 01645 01646',
  '01073': '01581 01585 01586',
  '01074': '01463',
  '01081': '01472',
  10004: '13361 13362 13363 13364',
  10005: '13381 13382',
  10006: '13401 13402',
  10007: '13421'
}

function readFieldEntries(xml, fieldId) {
  const [fieldXml] = xml.match(new RegExp(`<field Id="${fieldId}".*?</field>`, 's'))
  // The file has `01` in place of an apostrophe, as in `Nan01yo-shi`.
  return [...fieldXml.matchAll(/<enum value="(\d+)"[^>]*>([^<]+)</g)].map(([, areaCode, name]) => [
    areaCode,
    name.trim().replace('01', "'")
  ])
}

/** Returns every current and deleted JARL code in TrustedQSL's `configPath` as `{ areaCode, romajiName, key }`. */
export function readJarlAreas(configPath) {
  const xml = readFileSync(configPath, 'utf8')
  const namesByCode = new Map([
    ...readFieldEntries(xml, 'JA_PREFECTURE'),
    ...readFieldEntries(xml, 'JA_CITY_GUN_KU'),
    ...Object.entries(CORRECTED_NAMES)
  ])
  return [...namesByCode].map(([areaCode, romajiName]) => ({
    areaCode,
    romajiName,
    key: getRomajiKey(romajiName.split('-')[0])
  }))
}

function matchAreaCode(jarlAreas, unit, codePrefix, codeLength) {
  const unitKey = getRomajiKey(unit.romajiStem)
  const matches = jarlAreas.filter(
    ({ areaCode, key }) =>
      key === unitKey &&
      areaCode.length === codeLength &&
      areaCode.startsWith(codePrefix) &&
      !DELETED_HOMOPHONE_CODES.includes(areaCode)
  )
  if (matches.length !== 1) throw new Error(`Expected 1 JARL code for ${unit.name}, found ${matches.length}`)
  return matches[0].areaCode
}

export function matchPrefectureCode(jarlAreas, prefecture) {
  return matchAreaCode(jarlAreas, prefecture, '', PREFECTURE_CODE_LENGTH)
}

export function matchMunicipalityCode(jarlAreas, { jisCode, prefecture, parent, unit }) {
  const override = Object.entries(JIS_CODES_BY_AREA_CODE).find(([, jisCodes]) => jisCodes.includes(jisCode))
  if (override) return override[0]
  if (unit.name.endsWith('市')) return matchAreaCode(jarlAreas, unit, prefecture.areaCode, CITY_CODE_LENGTH)
  if (!unit.name.endsWith('区')) return matchAreaCode(jarlAreas, parent, prefecture.areaCode, COUNTY_CODE_LENGTH)
  const cityCode = parent ? matchAreaCode(jarlAreas, parent, prefecture.areaCode, CITY_CODE_LENGTH) : TOKYO_WARDS_CODE
  return matchAreaCode(jarlAreas, unit, cityCode, WARD_CODE_LENGTH)
}
