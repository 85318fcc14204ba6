import { CITY_CODE_LENGTH, findArea, PREFECTURE_CODE_LENGTH } from '../municipalities/areaTable.js'

const TOKYO_WARDS_CODE = '1001'
// Each of these changes took effect at midnight JST.
const TOKYO_WARDS_SPLIT_AT = '2010-03-31T15:00:00.000Z'
const HAMAMATSU_WARDS_MERGED_AT = '2023-12-31T15:00:00.000Z'
// The source table has no dates, so a deleted code that is absent here counts whenever the contact was made.
const DELETION_TIMES_BY_CODE = {
  [TOKYO_WARDS_CODE]: TOKYO_WARDS_SPLIT_AT,
  180201: HAMAMATSU_WARDS_MERGED_AT,
  180202: HAMAMATSU_WARDS_MERGED_AT,
  180203: HAMAMATSU_WARDS_MERGED_AT,
  180204: HAMAMATSU_WARDS_MERGED_AT,
  180205: HAMAMATSU_WARDS_MERGED_AT,
  180206: HAMAMATSU_WARDS_MERGED_AT,
  2722: '2019-04-30T15:00:00.000Z',
  40010: '2018-09-30T15:00:00.000Z'
}
const AWARDS_BY_AREA_KIND = { prefecture: 'waja', city: 'jcc', county: 'jcg', ward: 'waku' }

function isTokyoWard({ kind, areaCode }) {
  return kind === 'ward' && areaCode.startsWith(TOKYO_WARDS_CODE)
}

/** Returns the award in which `area` is itself an entity. Tokyo's wards count as cities. */
export function getAreaAward(area) {
  return isTokyoWard(area) ? 'jcc' : AWARDS_BY_AREA_KIND[area.kind]
}

function createCredit(award, entityKey) {
  return { award, entityKey, start: null, end: DELETION_TIMES_BY_CODE[entityKey] ?? null }
}

/**
 * Returns what a contact with `areaCode` counts for, as `{ award, entityKey, start, end }`.
 * A credit applies to contacts from the ISO timestamp `start` until before `end`; null means no limit.
 */
export function getAreaCredits(areaCode) {
  const area = findArea(areaCode)
  if (!area) return []
  const ownCredit = createCredit(getAreaAward(area), area.areaCode)
  if (area.kind === 'prefecture') return [ownCredit]

  const prefectureCredit = createCredit('waja', areaCode.slice(0, PREFECTURE_CODE_LENGTH))
  if (area.kind !== 'ward') return [prefectureCredit, ownCredit]

  const cityCredit = createCredit('jcc', areaCode.slice(0, CITY_CODE_LENGTH))
  return [prefectureCredit, cityCredit, isTokyoWard(area) ? { ...ownCredit, start: TOKYO_WARDS_SPLIT_AT } : ownCredit]
}
